import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, SINGLE_LINE} from '../../components/AppText';
import {PressableScale} from '../../components/PressableScale';
import {ThumbnailImage} from '../../components/ThumbnailImage';
import {useProject} from '../../hooks/useProject';
import {useThumbnail} from '../../hooks/useThumbnail';
import {FIXED_COLORS} from '../../theme/colors';
import {SPACING} from '../../theme/layout';

const THUMBNAIL_SIZE = {width: 44, height: 44};
const THUMBNAIL_RADIUS = 10;
const BORDER_WIDTH = 2;

interface FinishCapturesButtonProps {
  latestProjectId: string;
  isDisabled: boolean;
  onPress: () => void;
}

export function FinishCapturesButton({
  latestProjectId,
  isDisabled,
  onPress,
}: FinishCapturesButtonProps): ReactNode {
  const thumbnail = useThumbnail(latestProjectId, useProject(latestProjectId));
  return (
    <PressableScale aria-label="Done" disabled={isDisabled} onPress={onPress} style={styles.button}>
      <View style={styles.border}>
        <ThumbnailImage
          thumbnail={thumbnail}
          size={THUMBNAIL_SIZE}
          borderRadius={THUMBNAIL_RADIUS}
        />
      </View>
      <AppText variant="buttonSmall" {...SINGLE_LINE} style={styles.label}>
        Done
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  border: {
    borderRadius: THUMBNAIL_RADIUS + BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: FIXED_COLORS.buttonText,
  },
  label: {flexShrink: 1},
});
