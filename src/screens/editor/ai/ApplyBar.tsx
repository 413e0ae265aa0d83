import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AESTHETIC_IDS, type AiEditId, isAestheticId} from '../../../catalog/aiEditIds';
import {getAiEdit} from '../../../catalog/aiEdits';
import {RETOUCHES} from '../../../catalog/retouches';
import {AppText, SINGLE_LINE} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {PressableScale} from '../../../components/PressableScale';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useIsShortScreen} from '../../../hooks/useIsShortScreen';
import {useTheme} from '../../../providers/ThemeProvider';
import {formatCount} from '../../../text/formatting';
import {RADIUS, SIZE, SPACING} from '../../../theme/layout';
import {MAX_CONTROL_FONT_SCALE} from '../../../theme/typography';
import {TileImage} from '../dock/TileImage';
import {useAestheticTiles} from '../dock/useTiles';
import type {EditSession} from '../useEditSession';

const STATUS_TEXT = 'Not applied yet';

interface ApplyBarProps {
  session: EditSession;
  editId: AiEditId;
  description: string;
  cost: number;
  onApply: () => void;
  onDismiss: () => void;
}

export function ApplyBar({
  session,
  editId,
  description,
  cost,
  onApply,
  onDismiss,
}: ApplyBarProps): ReactNode {
  const {palette} = useTheme();
  const tileUris = useAestheticTiles(session);
  const {name} = getAiEdit(editId);
  const {fontScale} = useWindowDimensions();
  const hasThumbnail = !useIsShortScreen() && fontScale <= 1;
  useAnnouncement(`${STATUS_TEXT}: ${name}. ${description}`);
  return (
    <Card style={styles.bar}>
      {hasThumbnail && (
        <View style={[styles.thumbnail, {backgroundColor: palette.tileSurface}]}>
          {isAestheticId(editId) ? (
            <TileImage uri={tileUris[AESTHETIC_IDS.indexOf(editId)]} />
          ) : (
            <Icon name={RETOUCHES[editId].icon} size={22} />
          )}
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="label" color="accent" {...SINGLE_LINE}>
          {STATUS_TEXT}
        </AppText>
        <AppText variant="buttonSmall" {...SINGLE_LINE}>
          {name}
        </AppText>
        <AppText variant="footnote" color="textSecondary" {...SINGLE_LINE}>
          {description}
        </AppText>
      </View>
      <PressableScale
        aria-label={`Apply ${name} for ${formatCount(cost, 'credit')}`}
        onPress={onApply}
        style={[styles.applyButton, {backgroundColor: palette.buttonFill}]}
      >
        <AppText
          variant="buttonSmall"
          color="buttonText"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          Apply
        </AppText>
        {cost > 0 && (
          <>
            <Icon name="sparkles" size={13} color="buttonText" />
            <AppText
              variant="buttonSmall"
              color="buttonText"
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {cost}
            </AppText>
          </>
        )}
      </PressableScale>
      <IconButton
        icon="close"
        label={`Remove ${name}`}
        iconSize={18}
        color="textSecondary"
        onPress={onDismiss}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  thumbnail: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    overflow: 'hidden',
  },
  text: {flex: 1, marginLeft: 10, marginRight: SPACING.xs},
  applyButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.tile,
  },
});
