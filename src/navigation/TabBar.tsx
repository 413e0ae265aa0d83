import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../components/AppText';
import {PressableScale} from '../components/PressableScale';
import {TAB_ROLE} from '../components/tabRole';
import {useTabBarLayout} from '../hooks/useTabBarLayout';
import {useAppContext} from '../providers/AppContextProvider';
import {FIXED_COLORS} from '../theme/colors';
import {PAGE_MARGIN, RADIUS, SIZE} from '../theme/layout';
import {MAX_CONTROL_FONT_SCALE} from '../theme/typography';

const ICON_SIZE = 20;

export function TabBar({state, descriptors, navigation}: BottomTabBarProps): ReactNode {
  const {haptics} = useAppContext().services;
  const {bottomOffset} = useTabBarLayout();
  return (
    <View role="tablist" style={[styles.bar, {bottom: bottomOffset}]}>
      {state.routes.map((route, index) => {
        const {title, tabBarIcon} = descriptors[route.key]?.options ?? {};
        const isSelected = index === state.index;
        const color = isSelected ? 'buttonText' : 'tabBarText';
        return (
          <PressableScale
            key={route.key}
            role={TAB_ROLE}
            aria-label={title}
            aria-selected={isSelected}
            onPress={() => {
              haptics.playEffect('selection');
              navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
              navigation.navigate(route.name);
            }}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            {tabBarIcon?.({focused: isSelected, color: FIXED_COLORS[color], size: ICON_SIZE})}
            <AppText
              variant="footnote"
              color={color}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {title}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    height: SIZE.tabBar,
    flexDirection: 'row',
    padding: 7,
    borderRadius: RADIUS.banner,
    borderWidth: 1,
    borderColor: FIXED_COLORS.overlayBorder,
    backgroundColor: FIXED_COLORS.tabBar,
    boxShadow: `0 8px 20px ${FIXED_COLORS.shadow}`,
  },
  tab: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1, borderRadius: 17},
  selectedTab: {backgroundColor: FIXED_COLORS.buttonFill},
});
