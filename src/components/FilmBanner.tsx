import type {ReactNode} from 'react';
import {Image, StyleSheet, View, type ViewProps} from 'react-native';
import bannerArtwork from '../assets/artwork/banner.jpg';
import {FIXED_COLORS} from '../theme/colors';
import {RADIUS, SPACING} from '../theme/layout';

/** A row of content on a strip of film. It is dark in both modes. */
export function FilmBanner({style, children, ...viewProps}: ViewProps): ReactNode {
  return (
    <View {...viewProps} style={[styles.banner, style]}>
      <View style={StyleSheet.absoluteFill}>
        <Image source={bannerArtwork} resizeMode="stretch" style={styles.artwork} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 18,
    paddingRight: 14,
    paddingVertical: 22,
    borderRadius: RADIUS.banner,
    backgroundColor: FIXED_COLORS.filmBase,
    overflow: 'hidden',
  },
  artwork: {width: '100%', height: '100%'},
});
