import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {type AiEditChoice, getChosenEdit} from '../../../catalog/aiEdits';
import {AppText, SINGLE_LINE} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {CostLabel} from '../../../components/CostLabel';
import {IconButton} from '../../../components/IconButton';
import {PressableScale} from '../../../components/PressableScale';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useIsNarrowScreen} from '../../../hooks/useIsNarrowScreen';
import type {Project} from '../../../project/project';
import {findRecoverableJob} from '../../../project/projectJobs';
import {findMatchingResult, getBaseResult} from '../../../project/projectResults';
import {useAppContext} from '../../../providers/AppContextProvider';
import {useTheme} from '../../../providers/ThemeProvider';
import {formatCount} from '../../../text/formatting';
import {RADIUS, SPACING} from '../../../theme/layout';
import {MAX_CONTROL_FONT_SCALE} from '../../../theme/typography';
import {UPLOAD_MAX_EDGE_PX} from '../../../workflows/aiJobs/createJobInput';
import {queueAiEdit} from '../../../workflows/projects/editProject';
import {OPTIONS_ROW_HEIGHT} from '../dock/OptionsRow';
import type {AiEdits} from './useAiEdits';

interface BarAction {
  label: string;
  status: string;
  /** 0 for an action that spends nothing. */
  cost: number;
  run: (edit: AiEditChoice) => void;
}

function getBarAction(
  project: Project,
  edit: AiEditChoice,
  {applyEdit, chooseEdit}: AiEdits,
): BarAction {
  const {cost, description} = getChosenEdit(edit);
  const result = findMatchingResult(project, edit);
  if (findRecoverableJob(project, edit)) {
    return {label: 'Retry', status: 'Not finished · no extra cost', cost: 0, run: applyEdit};
  }
  if (!result) {
    return {
      label: 'Apply',
      status: description,
      cost,
      run: applyEdit,
    };
  }
  return result === getBaseResult(project)
    ? {label: 'New take', status: 'Yours, showing now', cost, run: applyEdit}
    : {label: 'Restore', status: 'Yours, already paid for', cost: 0, run: chooseEdit};
}

interface ApplyBarProps {
  project: Project;
  edit: AiEditChoice;
  aiEdits: AiEdits;
}

/** The queued edit, in the options row. */
export function ApplyBar({project, edit, aiEdits}: ApplyBarProps): ReactNode {
  const context = useAppContext();
  const {palette} = useTheme();
  const {name} = getChosenEdit(edit);
  const {label, status, cost, run} = getBarAction(project, edit, aiEdits);
  const statusVariant = useIsNarrowScreen() ? 'label' : 'footnote';
  const sizeLimit = `up to ${UPLOAD_MAX_EDGE_PX} px`;
  useAnnouncement(`${name}. ${status}`);

  return (
    <Card style={styles.bar}>
      <View style={styles.text}>
        <AppText variant="buttonSmall" {...SINGLE_LINE}>
          {name}
        </AppText>
        <AppText variant={statusVariant} color="textSecondary" {...SINGLE_LINE}>
          {status}
        </AppText>
      </View>
      <PressableScale
        aria-label={
          cost > 0 ? `${label} ${name} for ${formatCount(cost, 'credit')}` : `${label} ${name}`
        }
        accessibilityHint={cost > 0 ? `The result is ${sizeLimit}` : undefined}
        onPress={() => run(edit)}
        style={[styles.applyButton, {backgroundColor: palette.buttonFill}]}
      >
        <View style={styles.buttonRow}>
          <AppText
            variant="buttonSmall"
            color="buttonText"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {label}
          </AppText>
          {cost > 0 && (
            <CostLabel
              cost={cost}
              variant="buttonSmall"
              color="buttonText"
              iconColor="buttonText"
            />
          )}
        </View>
        {cost > 0 && (
          <AppText variant="label" color="buttonText" allowFontScaling={false}>
            {sizeLimit}
          </AppText>
        )}
      </PressableScale>
      <IconButton
        icon="close"
        label={`Remove ${name}`}
        iconSize={18}
        color="textSecondary"
        onPress={() => queueAiEdit(context, project.id, null)}
        style={styles.removeButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: OPTIONS_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.md,
    paddingLeft: 14,
  },
  text: {flex: 1, marginRight: SPACING.xs},
  applyButton: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: RADIUS.tile,
  },
  buttonRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  removeButton: {marginHorizontal: -2},
});
