import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {type AiEditChoice, getChosenEdit} from '../../../catalog/aiEdits';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {IconBadge} from '../../../components/IconBadge';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useIsShortScreen} from '../../../hooks/useIsShortScreen';
import type {JobFailure} from '../../../project/pendingJob';
import type {Project} from '../../../project/project';
import {findRecoverableJob} from '../../../project/projectJobs';
import {useAppContext} from '../../../providers/AppContextProvider';
import {describeJobFailure} from '../../../text/aiJobText';
import {formatCount} from '../../../text/formatting';
import {SPACING} from '../../../theme/layout';
import {dismissJobFailure} from '../../../workflows/aiJobs/jobRecords';
import {DockSurface} from '../dock/DockSurface';

interface AiFailureProps {
  project: Project;
  failure: JobFailure;
  onRetry: (edit: AiEditChoice) => void;
}

/** Replaces the dock after a job has failed, until the user dismisses it. */
export function AiFailure({project, failure, onRetry}: AiFailureProps): ReactNode {
  const context = useAppContext();
  const {title, detail} = describeJobFailure(failure);
  const {name, cost} = getChosenEdit(failure.edit);
  const retryLabel = findRecoverableJob(project, failure.edit)
    ? 'Retry'
    : `Retry · ${formatCount(cost, 'credit')}`;
  const hasBadge = !useIsShortScreen();
  useAnnouncement(`${title}. ${detail}`);

  return (
    <DockSurface coversOptionsRow>
      <ScrollView role="alert" contentContainerStyle={styles.message}>
        {hasBadge && <IconBadge icon="alert-circle" color="error" />}
        <View style={styles.text}>
          <AppText align="center" variant="overline" color="textSecondary">
            {name}
          </AppText>
          <AppText align="center" variant="bannerTitle" role="heading">
            {title}
          </AppText>
          <AppText align="center" variant="caption" color="textSecondary">
            {detail}
          </AppText>
        </View>
      </ScrollView>
      <View style={styles.buttons}>
        <Button
          label="Dismiss"
          variant="secondary"
          onPress={() => dismissJobFailure(context, project.id)}
          style={styles.button}
        />
        {failure.errorCode !== 'refused' && (
          <Button label={retryLabel} onPress={() => onRetry(failure.edit)} style={styles.button} />
        )}
      </View>
    </DockSurface>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxxl,
    paddingVertical: SPACING.md,
  },
  text: {alignSelf: 'stretch', gap: SPACING.xs},
  buttons: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.md,
  },
  button: {flexGrow: 1},
});
