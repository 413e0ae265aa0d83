import {useIsFocused} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useIsOnline} from '../hooks/useIsOnline';
import {useTabBarLayout} from '../hooks/useTabBarLayout';
import {useToastOffset} from '../hooks/useToastOffset';
import {useAppContext} from '../providers/AppContextProvider';
import {useTheme} from '../providers/ThemeProvider';

/**
 * The bottom of a tab screen: the ad banner, and the space of the tab bar. The banner loads only
 * while the screen is focused, and takes no space until it has an ad. A toast replaces it,
 * because ad networks forbid covering a banner.
 */
export function AdSlot(): ReactNode {
  const {services, stores} = useAppContext();
  const hasToast = useStore(stores.toasts, ({toast}) => toast !== null);
  const {palette} = useTheme();
  const {reservedHeight} = useTabBarLayout();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [hasAd, setHasAd] = useState(false);
  const isExpanded = hasAd && isOnline;
  useToastOffset(reservedHeight);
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
      {isFocused && isOnline && !hasToast && (
        <services.AdBanner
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
  expanded: {height: 61, paddingTop: 10, borderTopWidth: 1},
  banner: {width: 320, height: 50, alignSelf: 'center'},
});
