import type {ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {AESTHETICS} from '../../catalog/aesthetics';
import type {AestheticId} from '../../catalog/aiEditIds';
import {AppText} from '../../components/AppText';
import {PressableScale} from '../../components/PressableScale';
import {useAppContext} from '../../providers/AppContextProvider';
import {FIXED_COLORS} from '../../theme/colors';
import {RADIUS, SPACING} from '../../theme/layout';
import {MAX_CONTROL_FONT_SCALE} from '../../theme/typography';

interface AestheticCardProps {
  aestheticId: AestheticId;
  onPress: () => void;
}

/** A caption that wraps makes the card taller, so that it covers no more of the photo. */
export function AestheticCard({aestheticId, onPress}: AestheticCardProps): ReactNode {
  const {LinearGradient} = useAppContext().services;
  const {name, mood, previewAsset} = AESTHETICS[aestheticId];
  const hasWhiteBorder = aestheticId === 'summer-instant';

  return (
    <PressableScale
      aria-label={`${name}. ${mood}`}
      onPress={onPress}
      style={[styles.card, hasWhiteBorder && styles.whiteCard]}
    >
      {!hasWhiteBorder && (
        <View style={styles.fullBleedPhoto}>
          <Image source={previewAsset} style={styles.photo} />
          <LinearGradient
            colors={[
              FIXED_COLORS.overlayTransparent,
              FIXED_COLORS.scrim,
              FIXED_COLORS.overlayOpaque,
            ]}
            locations={[0.54, 0.77, 1]}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <View style={styles.pictureArea}>
        {hasWhiteBorder && (
          <View style={styles.borderedPhoto}>
            <Image source={previewAsset} style={styles.photo} />
          </View>
        )}
      </View>
      <View style={styles.caption}>
        <AppText
          variant="cardTitle"
          color={hasWhiteBorder ? 'paperText' : 'overlayText'}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {name}
        </AppText>
        <AppText
          variant="footnote"
          color={hasWhiteBorder ? 'paperText' : 'overlayTextSecondary'}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {mood}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    borderRadius: RADIUS.card,
    backgroundColor: FIXED_COLORS.overlayOpaque,
    overflow: 'hidden',
  },
  pictureArea: {aspectRatio: 1.08},
  fullBleedPhoto: {position: 'absolute', width: '100%', aspectRatio: 4 / 5},
  whiteCard: {backgroundColor: FIXED_COLORS.paper},
  borderedPhoto: {flex: 1, marginTop: SPACING.md, marginHorizontal: SPACING.md},
  photo: {position: 'absolute', width: '100%', height: '100%'},
  caption: {
    gap: 1,
    paddingLeft: SPACING.md,
    paddingRight: 2,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
