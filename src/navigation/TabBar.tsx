import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import isEqual from 'fast-deep-equal';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {FloatingBar, FloatingBarButton} from '../components/FloatingBar';
import {TAB_ROLE} from '../components/tabRole';
import {useAppContext} from '../providers/AppContextProvider';
import {FIXED_COLORS} from '../theme/colors';

const ICON_SIZE = 20;

export function TabBar({state, descriptors, navigation}: BottomTabBarProps): ReactNode {
  const {haptics} = useAppContext().services;
  const focusedOptions = descriptors[state.routes[state.index]?.key ?? '']?.options;
  // A screen hides the bar with the option that hides React Navigation's own.
  if (isEqual(focusedOptions?.tabBarStyle, {display: 'none'})) {
    return null;
  }
  return (
    <FloatingBar role="tablist">
      {state.routes.map((route, index) => {
        const {title, tabBarIcon} = descriptors[route.key]?.options ?? {};
        const isSelected = index === state.index;
        const color = isSelected ? 'buttonText' : 'tabBarText';
        return (
          <FloatingBarButton
            key={route.key}
            role={TAB_ROLE}
            label={title}
            color={color}
            aria-selected={isSelected}
            onPress={() => {
              haptics.playEffect('selection');
              navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
              navigation.navigate(route.name);
            }}
            style={isSelected && styles.selectedTab}
          >
            {tabBarIcon?.({focused: isSelected, color: FIXED_COLORS[color], size: ICON_SIZE})}
          </FloatingBarButton>
        );
      })}
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  selectedTab: {backgroundColor: FIXED_COLORS.buttonFill},
});
