import type {ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {AESTHETIC_COST} from '../../catalog/aesthetics';
import {RETOUCH_COST} from '../../catalog/retouches';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {PressableScale} from '../../components/PressableScale';
import type {PricedPack} from '../../hooks/queries/usePricedPacks';
import {useTheme} from '../../providers/ThemeProvider';
import {FIXED_COLORS} from '../../theme/colors';
import {RADIUS, SPACING} from '../../theme/layout';

export const PACK_OPTION_HEIGHT = 92;

interface PackOptionProps {
  pack: PricedPack;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PackOption({pack, isSelected, isDisabled, onPress}: PackOptionProps): ReactNode {
  const {palette, dark: isDark} = useTheme();
  const {name, credits, displayPrice, artworkAsset} = pack;
  const description = `${credits / AESTHETIC_COST} looks or ${credits / RETOUCH_COST} retouches`;
  return (
    <PressableScale
      role="radio"
      aria-label={`${name}, ${credits} credits, ${displayPrice}`}
      accessibilityHint={description}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
    >
      <Card style={styles.card}>
        <View style={[styles.artworkTile, isDark && styles.lightTile]}>
          <Image source={artworkAsset} resizeMode="contain" style={styles.artwork} />
        </View>
        <View style={styles.text}>
          <AppText variant="overline" color="textSecondary">
            {name}
          </AppText>
          <View style={styles.priceRow}>
            <AppText variant="bannerTitle">{credits} credits</AppText>
            <AppText variant="subheading">{displayPrice}</AppText>
          </View>
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        </View>
      </Card>
      {isSelected && (
        <View style={[StyleSheet.absoluteFill, styles.outline, {borderColor: palette.accent}]} />
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: PACK_OPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: SPACING.lg,
  },
  artworkTile: {width: 64, height: 64},
  // The artwork's black caps are invisible on a dark card.
  lightTile: {padding: 6, borderRadius: RADIUS.tile, backgroundColor: FIXED_COLORS.packTile},
  artwork: {width: '100%', height: '100%'},
  text: {flex: 1},
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  outline: {borderWidth: 2, borderRadius: RADIUS.card},
});
