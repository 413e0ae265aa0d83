import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {getChosenEdit} from '../../../catalog/aiEdits';
import {AppText, SINGLE_LINE} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Pulse} from '../../../components/Pulse';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useElapsedSeconds} from '../../../hooks/useElapsedSeconds';
import {useTheme} from '../../../providers/ThemeProvider';
import {AI_JOB_PHASES, type AiJobRun} from '../../../store/aiJobStore';
import {AI_JOB_PHASE_NAMES, describeRunPhase} from '../../../text/aiJobText';
import {formatDuration} from '../../../text/formatting';
import {RADIUS, SIZE, SPACING} from '../../../theme/layout';
import {DockSurface} from '../dock/DockSurface';

interface AiProgressProps {
  run: AiJobRun;
  onCancel: () => void;
}

/** Replaces the dock while a job runs. */
export function AiProgress({run, onCancel}: AiProgressProps): ReactNode {
  const {palette} = useTheme();
  const elapsedSeconds = useElapsedSeconds(run.startedAt);
  const currentIndex = AI_JOB_PHASES.indexOf(run.phase);
  const title = run.isWaitingForConnection
    ? describeRunPhase(run)
    : `${describeRunPhase(run)} your photo`;
  useAnnouncement(title);

  return (
    <DockSurface coversOptionsRow>
      <View style={styles.content}>
        <View>
          <AppText variant="heading" role="heading" {...SINGLE_LINE}>
            {title}
          </AppText>
          <View style={styles.detailRow}>
            <AppText color="textSecondary" {...SINGLE_LINE} style={styles.fill}>
              {getChosenEdit(run.edit).name}
            </AppText>
            <AppText role="timer" color="textSecondary" {...SINGLE_LINE} style={styles.timer}>
              {formatDuration(elapsedSeconds)}
            </AppText>
          </View>
        </View>
        <View
          accessible
          role="progressbar"
          aria-label={`Step ${currentIndex + 1} of ${AI_JOB_PHASES.length}`}
          style={styles.steps}
        >
          {AI_JOB_PHASES.map((phase, index) => (
            <View key={phase} style={styles.fill}>
              <View
                style={[
                  styles.stepBar,
                  {backgroundColor: index < currentIndex ? palette.accent : palette.track},
                ]}
              >
                {index === currentIndex && <Pulse color="accent" style={styles.fill} />}
              </View>
              <AppText
                variant="caption"
                color={index === currentIndex ? 'textPrimary' : 'textSecondary'}
                {...SINGLE_LINE}
              >
                {AI_JOB_PHASE_NAMES[phase]}
              </AppText>
            </View>
          ))}
        </View>
        <AppText variant="caption" color="textSecondary" align="center" {...SINGLE_LINE}>
          You can leave. It carries on in Prints.
        </AppText>
        {run.phase === 'downloading' ? (
          <View style={styles.buttonSpace} />
        ) : (
          <Button label="Cancel" variant="secondary" onPress={onCancel} />
        )}
      </View>
    </DockSurface>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xxl,
    paddingTop: SPACING.xxl,
    paddingBottom: SPACING.md,
  },
  buttonSpace: {height: SIZE.button},
  detailRow: {flexDirection: 'row', gap: SPACING.sm, marginTop: 2},
  timer: {fontVariant: ['tabular-nums']},
  fill: {flex: 1},
  steps: {flexDirection: 'row', gap: 6},
  stepBar: {height: 6, marginBottom: 6, borderRadius: RADIUS.pill, overflow: 'hidden'},
});
