import type {ReactNode, Ref} from 'react';
import {Image, type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import logoArtwork from '../../assets/artwork/logo.png';
import {AppText} from '../../components/AppText';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {fitRect, type Size} from '../../project/geometry';
import {LIGHT_PALETTE} from '../../theme/colors';
import {SPACING} from '../../theme/layout';
import type {Comparison, PreviewImage} from '../../workflows/renderPreviews';

/** The largest size of each photo, as fractions of the card's size. Their corners may overlap. */
const BEFORE_BOUNDS = {width: 0.62, height: 0.38};
const AFTER_BOUNDS = {width: 0.88, height: 0.54};

interface LabeledPhotoProps {
  label: string;
  image: PreviewImage;
  bounds: Size;
  cardSize: Size;
  style: StyleProp<ViewStyle>;
}

function LabeledPhoto({label, image, bounds, cardSize, style}: LabeledPhotoProps): ReactNode {
  const {width, height} = fitRect(image, {
    width: bounds.width * cardSize.width,
    height: bounds.height * cardSize.height,
  });
  return (
    <View style={[styles.photo, style]}>
      <AppText variant="overline" color="paperText" allowFontScaling={false} style={styles.label}>
        {label}
      </AppText>
      <View style={styles.photoBorder}>
        <Image source={{uri: image.uri}} fadeDuration={0} style={{width, height}} />
      </View>
    </View>
  );
}

interface ComparisonCardProps {
  comparison: Comparison;
  ref: Ref<View>;
}

/** The 4:5 view that is captured. */
export function ComparisonCard({comparison: {before, after}, ref}: ComparisonCardProps): ReactNode {
  const [cardSize, handleLayout] = useLayoutSize();
  return (
    <View
      ref={ref}
      collapsable={false}
      accessible
      role="img"
      aria-label="Before and after"
      onLayout={handleLayout}
      style={styles.card}
    >
      {cardSize && (
        <>
          <LabeledPhoto
            label="Before"
            image={before}
            bounds={BEFORE_BOUNDS}
            cardSize={cardSize}
            style={styles.before}
          />
          <LabeledPhoto
            label="After"
            image={after}
            bounds={AFTER_BOUNDS}
            cardSize={cardSize}
            style={styles.after}
          />
        </>
      )}
      <View style={styles.brand}>
        <Image source={logoArtwork} fadeDuration={0} style={styles.logo} />
        <AppText variant="cardTitle" color="paperText" allowFontScaling={false}>
          Safelight
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {aspectRatio: 4 / 5, backgroundColor: LIGHT_PALETTE.tileSurface},
  photo: {position: 'absolute'},
  before: {top: SPACING.md, left: SPACING.md},
  after: {
    right: SPACING.md,
    bottom: SPACING.md,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
  },
  label: {margin: SPACING.xs},
  photoBorder: {padding: SPACING.xs, backgroundColor: LIGHT_PALETTE.tileSurface},
  brand: {
    position: 'absolute',
    left: SPACING.lg,
    bottom: 13,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  logo: {width: 20, height: 20},
});
