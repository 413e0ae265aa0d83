import type {ReactNode, Ref} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import glowArtwork from '../../assets/artwork/glow.jpg';
import logoArtwork from '../../assets/artwork/logo.png';
import {AppText} from '../../components/AppText';
import {FIXED_COLORS} from '../../theme/colors';
import {SPACING} from '../../theme/layout';
import type {Comparison} from '../../workflows/images/renderPreviews';
import {computeComparisonLayout} from './comparisonLayout';

const PERFORATION_COUNT = 18;

function PerforationRow(): ReactNode {
  return (
    <View style={styles.perforationRow}>
      {Array.from({length: PERFORATION_COUNT}, (_value, index) => (
        <View key={index} style={styles.perforation} />
      ))}
    </View>
  );
}

interface ComparisonCardProps {
  comparison: Comparison;
  ref: Ref<View>;
}

/** The view that is captured. It is about 4:5, and shorter for a wide photo. */
export function ComparisonCard({comparison: {before, after}, ref}: ComparisonCardProps): ReactNode {
  const cardWidth = useSafeAreaFrame().width - 2 * SPACING.xl;
  const layout = computeComparisonLayout(before, after, cardWidth);
  return (
    <View
      ref={ref}
      collapsable={false}
      accessible
      role="img"
      aria-label="Before and after"
      style={styles.card}
    >
      <Image source={glowArtwork} resizeMode="stretch" fadeDuration={0} style={styles.glow} />
      <PerforationRow />
      <View style={[styles.collage, layout.collageSize]}>
        <View style={styles.after}>
          <Image source={{uri: after.uri}} fadeDuration={0} style={layout.afterSize} />
        </View>
        <View style={[styles.before, {padding: layout.beforeBorderWidth}]}>
          <Image source={{uri: before.uri}} fadeDuration={0} style={layout.beforeSize} />
          <View style={[styles.beforeLabel, {height: layout.beforeLabelHeight}]}>
            <AppText variant="overline" color="paperText" allowFontScaling={false}>
              Before
            </AppText>
          </View>
        </View>
      </View>
      <View style={[styles.caption, {width: layout.collageSize.width}]}>
        <Image source={logoArtwork} fadeDuration={0} style={styles.logo} />
        <AppText
          variant="cardTitle"
          color="overlayText"
          allowFontScaling={false}
          style={styles.brandName}
        >
          Safelight
        </AppText>
        <AppText variant="overline" color="overlayCreditIcon" allowFontScaling={false}>
          After
        </AppText>
      </View>
      <PerforationRow />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', backgroundColor: FIXED_COLORS.filmBase, overflow: 'hidden'},
  glow: {position: 'absolute', width: '100%', height: '100%', opacity: 0.65},
  perforationRow: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-around',
    marginVertical: 6,
  },
  perforation: {width: 9, height: 6, borderRadius: 1.5, backgroundColor: FIXED_COLORS.overlayLine},
  collage: {marginTop: SPACING.md},
  after: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    borderWidth: 1,
    borderColor: FIXED_COLORS.overlayLine,
    boxShadow: `0 4px 16px ${FIXED_COLORS.scrim}`,
  },
  before: {
    position: 'absolute',
    top: 0,
    left: 0,
    alignItems: 'center',
    paddingBottom: 0,
    backgroundColor: FIXED_COLORS.paper,
    boxShadow: `0 3px 10px ${FIXED_COLORS.scrim}`,
    transform: [{rotate: '-3deg'}],
  },
  beforeLabel: {justifyContent: 'center'},
  caption: {
    minWidth: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: SPACING.sm,
  },
  logo: {width: 22, height: 22},
  brandName: {flex: 1},
});
