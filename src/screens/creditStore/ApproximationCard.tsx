import type {ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {isAestheticId} from '../../catalog/aiEditIds';
import {type AiEditChoice, getChosenEdit} from '../../catalog/aiEdits';
import {AppText} from '../../components/AppText';
import {Pulse} from '../../components/Pulse';
import {useApproximation} from '../../hooks/queries/useApproximation';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';
import {useProject} from '../../hooks/useProject';
import {FIXED_COLORS} from '../../theme/colors';
import {SPACING} from '../../theme/layout';

interface ApproximationCardProps {
  projectId: string;
  edit: AiEditChoice;
}

/** The user's photo in the approximation of an aesthetic. A retouch has none. */
export function ApproximationCard({projectId, edit}: ApproximationCardProps): ReactNode {
  const approximation = useApproximation(useProject(projectId).project, edit);
  const pictureStyle = useIsShortScreen() ? styles.smallPicture : styles.picture;
  if (!isAestheticId(edit.editId)) {
    return null;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={`Approximate preview of ${getChosenEdit(edit).name}`}
      style={styles.card}
    >
      {approximation ? (
        <Image source={{uri: approximation.uri}} style={pictureStyle} />
      ) : (
        <Pulse style={pictureStyle} />
      )}
      <AppText variant="label" color="paperText" align="center" allowFontScaling={false}>
        Preview
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 3,
    marginRight: SPACING.sm,
    marginTop: 2,
    padding: 5,
    paddingBottom: 4,
    backgroundColor: FIXED_COLORS.paper,
    boxShadow: `0 3px 10px ${FIXED_COLORS.shadow}`,
    transform: [{rotate: '-3deg'}],
  },
  picture: {width: 76, height: 76},
  smallPicture: {width: 48, height: 48},
});
