import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {DARK_PALETTE} from '../../theme/colors';
import type {IconName} from '../../theme/icons';
import {RADIUS, SPACING} from '../../theme/layout';

interface LensArtworkProps {
  badgeIcon: IconName;
}

export function LensArtwork({badgeIcon}: LensArtworkProps): ReactNode {
  return (
    <View style={[styles.circle, styles.outerRing]}>
      <View style={[styles.circle, styles.innerRing]}>
        <Icon name="aperture" size={72} color="accent" />
      </View>
      <View style={[styles.circle, styles.badge]}>
        <Icon name={badgeIcon} color="buttonText" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: DARK_PALETTE.border,
  },
  outerRing: {
    width: 136,
    height: 136,
    marginBottom: SPACING.sm,
    backgroundColor: DARK_PALETTE.surface,
    boxShadow: `0 0 80px 12px ${DARK_PALETTE.accentSurface}`,
  },
  innerRing: {width: 104, height: 104, backgroundColor: DARK_PALETTE.overlayOpaque},
  badge: {
    position: 'absolute',
    right: -SPACING.xs,
    bottom: -SPACING.xs,
    width: 46,
    height: 46,
    borderWidth: 3,
    borderColor: DARK_PALETTE.backgroundTop,
    backgroundColor: DARK_PALETTE.buttonFill,
  },
});
