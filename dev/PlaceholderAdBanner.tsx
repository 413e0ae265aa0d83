import {type ReactNode, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../src/components/AppText';
import {useTheme} from '../src/providers/ThemeProvider';
import type {AdBannerProps} from '../src/services/views';
import {RADIUS} from '../src/theme/layout';

export function PlaceholderAdBanner({style, onLoad}: AdBannerProps): ReactNode {
  const {palette} = useTheme();
  useEffect(() => onLoad(), [onLoad]);
  return (
    <View
      aria-label="Advertisement"
      style={[styles.banner, {backgroundColor: palette.tileSurface}, style]}
    >
      <AppText variant="overline" color="textSecondary">
        Ad
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.badge},
});
