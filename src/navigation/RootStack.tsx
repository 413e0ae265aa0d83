import type {StaticParamList} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {ThemeProvider} from '../providers/ThemeProvider';
import {AboutScreen} from '../screens/about/AboutScreen';
import {BatchScreen} from '../screens/batch/BatchScreen';
import {ReframeScreen} from '../screens/batch/ReframeScreen';
import {CameraScreen} from '../screens/camera/CameraScreen';
import {ComparisonScreen} from '../screens/comparison/ComparisonScreen';
import {ConsentScreen} from '../screens/consent/ConsentScreen';
import {CreditHistoryScreen} from '../screens/creditHistory/CreditHistoryScreen';
import {CreditStoreScreen} from '../screens/creditStore/CreditStoreScreen';
import {EditorScreen} from '../screens/editor/EditorScreen';
import {SignInCodeScreen} from '../screens/signIn/SignInCodeScreen';
import {SignInEmailScreen} from '../screens/signIn/SignInEmailScreen';
import {MOTION} from '../theme/motion';
import {Tabs} from './Tabs';

// No screen is a native modal, which on iOS would cover the sheets and toasts.
export const RootStack = createNativeStackNavigator({
  initialRouteName: 'Tabs',
  screenOptions: ({theme}) => ({
    headerShown: false,
    animationDuration: MOTION.pageDurationMs,
    // Android draws light icons for 'auto', in both themes.
    statusBarStyle: theme.dark ? 'light' : 'dark',
  }),
  screens: {
    Tabs,
    About: AboutScreen,
    CreditHistory: CreditHistoryScreen,
    SignInCode: SignInCodeScreen,
    SignInEmail: SignInEmailScreen,
  },
  groups: {
    Dark: {
      // The back swipe would compete with drags that start near the left edge.
      screenOptions: {gestureEnabled: false, statusBarStyle: 'light'},
      screenLayout: ({children}) => <ThemeProvider mode="dark">{children}</ThemeProvider>,
      screens: {
        Camera: CameraScreen,
        Comparison: {screen: ComparisonScreen, options: {gestureEnabled: true}},
        Editor: EditorScreen,
        Reframe: ReframeScreen,
      },
    },
    Modal: {
      screenOptions: {animation: 'slide_from_bottom'},
      screens: {
        Batch: BatchScreen,
        Consent: ConsentScreen,
        CreditStore: CreditStoreScreen,
      },
    },
  },
});

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}
