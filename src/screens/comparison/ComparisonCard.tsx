import type {ReactNode, Ref} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import logoArtwork from '../../assets/artwork/logo.png';
import {AppText} from '../../components/AppText';
import {FIXED_COLORS} from '../../theme/colors';
import {SPACING} from '../../theme/layout';
import type {Comparison} from '../../workflows/renderPreviews';

interface ComparisonCardProps {
  comparison: Comparison;
  ref: Ref<View>;
}

/** The view that is captured. Landscape photos are stacked, and others are side by side. */
export function ComparisonCard({comparison: {before, after}, ref}: ComparisonCardProps): ReactNode {
  const isSideBySide = after.width <= after.height;
  return (
    <View
      ref={ref}
      collapsable={false}
      accessible
      role="img"
      aria-label="Before and after"
      style={styles.card}
    >
      <View style={[styles.photos, isSideBySide && styles.row]}>
        {Object.entries({Before: before, After: after}).map(([label, {uri, width, height}]) => (
          <View key={label} style={[styles.photo, isSideBySide && {flex: (100 * width) / height}]}>
            <View style={{aspectRatio: width / height}}>
              <Image source={{uri}} fadeDuration={0} style={styles.fill} />
            </View>
            <AppText variant="overline" color="tabBarText" allowFontScaling={false}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.footer}>
        <Image source={logoArtwork} fadeDuration={0} style={styles.logo} />
        <AppText variant="cardTitle" color="buttonText" allowFontScaling={false}>
          Safelight
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md, padding: SPACING.md, backgroundColor: FIXED_COLORS.filmBase},
  photos: {gap: SPACING.sm},
  row: {flexDirection: 'row'},
  photo: {gap: 6},
  fill: {flex: 1},
  footer: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2},
  logo: {width: 26, height: 26},
});
