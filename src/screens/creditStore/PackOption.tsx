import type {ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {AESTHETIC_COST} from '../../catalog/aesthetics';
import {RETOUCH_COST} from '../../catalog/retouches';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {PressableScale} from '../../components/PressableScale';
import {Pulse} from '../../components/Pulse';
import {TextSkeleton} from '../../components/TextSkeleton';
import type {PricedPack} from '../../hooks/queries/usePricedPacks';
import {useTheme} from '../../providers/ThemeProvider';
import {FIXED_COLORS} from '../../theme/colors';
import {RADIUS, SPACING} from '../../theme/layout';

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
        {isSelected && (
          <View style={[StyleSheet.absoluteFill, {backgroundColor: palette.accentSurface}]} />
        )}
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

export function PackOptionSkeleton(): ReactNode {
  return (
    <Card style={styles.card}>
      <Pulse style={styles.artworkTile} />
      <View style={styles.text}>
        <TextSkeleton variant="overline" width="40%" />
        <View style={styles.priceRow}>
          <TextSkeleton variant="bannerTitle" width="45%" />
          <TextSkeleton variant="subheading" width={46} />
        </View>
        <TextSkeleton variant="caption" width="65%" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 92,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: SPACING.lg,
  },
  artworkTile: {width: 64, height: 64, borderRadius: RADIUS.tile},
  // The artwork's black caps are invisible on a dark card.
  lightTile: {padding: 6, backgroundColor: FIXED_COLORS.packTile},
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
