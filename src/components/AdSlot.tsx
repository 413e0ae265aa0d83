import {useIsFocused} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsOnline} from '../hooks/useIsOnline';
import {useTabBarLayout} from '../hooks/useTabBarLayout';
import {useToastOffset} from '../hooks/useToastOffset';
import {useAppContext} from '../providers/AppContextProvider';
import {useTheme} from '../providers/ThemeProvider';
import {SPACING} from '../theme/layout';

const EXPANDED_HEIGHT = 61;

/**
 * The bottom of a tab screen: the ad banner, and the space of the tab bar. The banner loads only
 * while the screen is focused, and takes no space until it has an ad.
 */
export function AdSlot(): ReactNode {
  const {AdBanner} = useAppContext().services;
  const {palette} = useTheme();
  const {reservedHeight} = useTabBarLayout();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [hasAd, setHasAd] = useState(false);
  const isExpanded = hasAd && isOnline;
  useToastOffset(reservedHeight + (isExpanded ? EXPANDED_HEIGHT + SPACING.sm : 0));
  return (
    <View
      // Flattening this view when it expands would detach the banner's web view.
      collapsable={false}
      aria-hidden={!isExpanded}
      style={[
        isExpanded ? styles.expanded : styles.collapsed,
        {marginBottom: reservedHeight, borderColor: palette.border},
      ]}
    >
      {isFocused && isOnline && (
        <AdBanner
          style={styles.banner}
          onLoad={() => setHasAd(true)}
          onError={() => setHasAd(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  collapsed: {height: 0, overflow: 'hidden'},
  expanded: {height: EXPANDED_HEIGHT, paddingTop: 10, borderTopWidth: 1},
  banner: {width: 320, height: 50, alignSelf: 'center'},
});
