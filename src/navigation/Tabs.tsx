import {Ionicons} from '@react-native-vector-icons/ionicons/static';
import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import {MeScreen} from '../screens/me/MeScreen';
import {PrintsScreen} from '../screens/prints/PrintsScreen';
import {ReshootScreen} from '../screens/reshoot/ReshootScreen';
import {TabBar} from './TabBar';

function createTabOptions(
  title: string,
  icon: 'aperture' | 'albums' | 'person',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({focused, ...iconProps}) => (
      <Ionicons {...iconProps} name={focused ? icon : `${icon}-outline`} aria-hidden />
    ),
  };
}

export const Tabs = createBottomTabNavigator({
  screenOptions: {headerShown: false},
  tabBar: props => <TabBar {...props} />,
  screens: {
    Reshoot: {screen: ReshootScreen, options: createTabOptions('Re-shoot', 'aperture')},
    Prints: {screen: PrintsScreen, options: createTabOptions('Prints', 'albums')},
    Me: {screen: MeScreen, options: createTabOptions('Me', 'person')},
  },
});
