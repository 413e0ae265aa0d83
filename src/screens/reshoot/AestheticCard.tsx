import type {ReactNode} from 'react';
import {Image, StyleSheet, Text, View} from 'react-native';
import {AESTHETICS} from '../../catalog/aesthetics';
import type {AestheticId} from '../../catalog/aiEditIds';
import {AppText} from '../../components/AppText';
import {PressableScale} from '../../components/PressableScale';
import {useAppContext} from '../../providers/AppContextProvider';
import {FIXED_COLORS} from '../../theme/colors';
import {RADIUS, SPACING} from '../../theme/layout';
import {FONT_FAMILIES, MAX_CONTROL_FONT_SCALE} from '../../theme/typography';

interface AestheticCardProps {
  aestheticId: AestheticId;
  onPress: () => void;
}

export function AestheticCard({aestheticId, onPress}: AestheticCardProps): ReactNode {
  const {LinearGradient} = useAppContext().services;
  const {name, mood, previewAsset} = AESTHETICS[aestheticId];
  const hasWhiteBorder = aestheticId === 'summer-instant';
  const hasLetterbox = aestheticId === 'movie-still';
  const isFullBleed = !hasWhiteBorder && !hasLetterbox;
  return (
    <PressableScale
      aria-label={`${name}. ${mood}`}
      onPress={onPress}
      style={[styles.card, hasWhiteBorder && styles.whiteCard]}
    >
      <View
        style={[
          isFullBleed && StyleSheet.absoluteFill,
          hasWhiteBorder && styles.borderedPhoto,
          hasLetterbox && styles.letterboxedPhoto,
        ]}
      >
        <Image source={previewAsset} style={styles.photo} />
      </View>
      {aestheticId === 'y2k-digicam-flash' && (
        <Text allowFontScaling={false} style={styles.dateStamp}>
          {'03  8  14'}
        </Text>
      )}
      <View style={styles.caption}>
        {isFullBleed && (
          <LinearGradient
            colors={[FIXED_COLORS.overlayTransparent, FIXED_COLORS.scrim, FIXED_COLORS.overlayFill]}
            locations={[0, 0.55, 1]}
            style={styles.captionGradient}
          />
        )}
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
    aspectRatio: 4 / 5,
    justifyContent: 'flex-end',
    borderRadius: RADIUS.card,
    backgroundColor: FIXED_COLORS.overlayOpaque,
    overflow: 'hidden',
  },
  whiteCard: {backgroundColor: FIXED_COLORS.paper},
  borderedPhoto: {flex: 1, marginTop: SPACING.md, marginHorizontal: SPACING.md},
  letterboxedPhoto: {flex: 1, marginTop: 26},
  photo: {position: 'absolute', width: '100%', height: '100%'},
  captionGradient: {position: 'absolute', top: -48, left: 0, right: 0, bottom: 0},
  dateStamp: {
    zIndex: 1,
    alignSelf: 'flex-end',
    marginRight: SPACING.md,
    fontFamily: FONT_FAMILIES.sevenSegment,
    fontSize: 11,
    color: FIXED_COLORS.dateStamp,
  },
  caption: {
    gap: 1,
    paddingLeft: SPACING.md,
    paddingRight: 2,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
