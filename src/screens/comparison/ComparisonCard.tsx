import type {ReactNode, Ref} from 'react';
import {Image, PixelRatio, StyleSheet, Text, View, type ViewStyle} from 'react-native';
import glowArtwork from '../../assets/artwork/glow.jpg';
import logoArtwork from '../../assets/artwork/logo.png';
import {fitRect, type Rect, type Size} from '../../project/geometry';
import {FIXED_COLORS} from '../../theme/colors';
import {FONT_FAMILIES} from '../../theme/typography';
import type {Comparison} from '../../workflows/images/renderPreviews';
import {BEFORE_BORDER, CARD_WIDTH, computeComparisonLayout, LABEL_HEIGHT} from './comparisonLayout';

const OUTPUT_WIDTH_PX = 1440;
/** Points in one card unit. A capture has the view's pixels, so the view has the file's size. */
const UNIT = OUTPUT_WIDTH_PX / PixelRatio.get() / CARD_WIDTH;
const PERFORATION_COUNT = 18;

function getRectStyle({x, y, width, height}: Rect): ViewStyle {
  return {
    position: 'absolute',
    left: x * UNIT,
    top: y * UNIT,
    width: width * UNIT,
    height: height * UNIT,
  };
}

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
  /** The area in which the card is shown. It does not affect the capture. */
  bounds: Size;
  ref: Ref<View>;
}

/** The view that is captured, inside a parent that scales it to `bounds`. */
export function ComparisonCard({
  comparison: {before, after},
  bounds,
  ref,
}: ComparisonCardProps): ReactNode {
  const {cardSize, beforeRect, afterRect, brandRect} = computeComparisonLayout(before, after);
  const size = {width: cardSize.width * UNIT, height: cardSize.height * UNIT};
  const scale = fitRect(size, bounds).width / size.width;
  const offset = {left: (bounds.width - size.width) / 2, top: (bounds.height - size.height) / 2};
  const afterLabelRect = {
    x: 0,
    y: afterRect.y + afterRect.height,
    width: afterRect.x + afterRect.width,
    height: LABEL_HEIGHT,
  };
  return (
    <View style={[styles.scaler, offset, {transform: [{scale}]}]}>
      <View
        ref={ref}
        collapsable={false}
        accessible
        role="img"
        aria-label="Before and after"
        style={[styles.card, size]}
      >
        <Image source={glowArtwork} resizeMode="stretch" fadeDuration={0} style={styles.glow} />
        <PerforationRow />
        <View style={[getRectStyle(beforeRect), styles.before]}>
          <Image source={{uri: before.uri}} fadeDuration={0} style={styles.photo} />
          <Text allowFontScaling={false} style={[styles.label, styles.beforeLabel]}>
            Before
          </Text>
        </View>
        <View style={[getRectStyle(afterRect), styles.after]}>
          <Image source={{uri: after.uri}} fadeDuration={0} style={styles.photo} />
        </View>
        <View style={getRectStyle(afterLabelRect)}>
          <Text allowFontScaling={false} style={[styles.label, styles.afterLabel]}>
            After
          </Text>
        </View>
        <View style={[getRectStyle(brandRect), styles.brand]}>
          <Image source={logoArtwork} fadeDuration={0} style={styles.logo} />
          <Text allowFontScaling={false} style={styles.brandName}>
            Safelight
          </Text>
        </View>
        <PerforationRow />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scaler: {position: 'absolute'},
  card: {justifyContent: 'space-between', backgroundColor: FIXED_COLORS.filmBase},
  glow: {position: 'absolute', width: '100%', height: '100%', opacity: 0.65},
  perforationRow: {flexDirection: 'row', justifyContent: 'space-around', marginVertical: 6 * UNIT},
  perforation: {
    width: 9 * UNIT,
    height: 6 * UNIT,
    borderRadius: 1.5 * UNIT,
    backgroundColor: FIXED_COLORS.overlayLine,
  },
  photo: {flex: 1, width: '100%'},
  before: {
    padding: BEFORE_BORDER * UNIT,
    paddingBottom: 0,
    backgroundColor: FIXED_COLORS.paper,
    transform: [{rotate: '-2deg'}],
  },
  after: {borderWidth: UNIT / 2, borderColor: FIXED_COLORS.overlayLine},
  label: {
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 10 * UNIT,
    lineHeight: LABEL_HEIGHT * UNIT,
    letterSpacing: 0.9 * UNIT,
    textTransform: 'uppercase',
  },
  beforeLabel: {color: FIXED_COLORS.paperText, textAlign: 'center'},
  afterLabel: {color: FIXED_COLORS.overlayCreditIcon, textAlign: 'right'},
  brand: {alignItems: 'center', justifyContent: 'center', gap: 2 * UNIT},
  logo: {width: 28 * UNIT, height: 28 * UNIT},
  brandName: {
    fontFamily: FONT_FAMILIES.heading,
    fontSize: 15 * UNIT,
    color: FIXED_COLORS.overlayText,
  },
});
