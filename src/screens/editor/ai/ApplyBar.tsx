import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {type AiEditChoice, getChosenEdit} from '../../../catalog/aiEdits';
import {AppText, SINGLE_LINE} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {CostLabel} from '../../../components/CostLabel';
import {IconButton} from '../../../components/IconButton';
import {PressableScale} from '../../../components/PressableScale';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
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

const SEPARATOR_WIDTH = 9;
const DETAIL_TEXT = {variant: 'label', color: 'textSecondary', ...SINGLE_LINE} as const;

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
    return {label: 'Apply', status: description, cost, run: applyEdit};
  }
  return result === getBaseResult(project)
    ? {label: 'New take', status: 'Yours, showing now', cost, run: applyEdit}
    : {label: 'Restore', status: 'Yours, already paid for', cost: 0, run: chooseEdit};
}

/** Its separator lies in the gap before it, and is therefore clipped when it starts a line. */
function SizeLimit(): ReactNode {
  return (
    <View>
      <AppText {...DETAIL_TEXT} aria-hidden align="center" style={styles.separator}>
        ·
      </AppText>
      <AppText {...DETAIL_TEXT}>up to {UPLOAD_MAX_EDGE_PX} px</AppText>
    </View>
  );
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
  useAnnouncement(`${name}. ${status}`);

  return (
    <Card style={styles.bar}>
      <View style={styles.text}>
        <AppText variant="buttonSmall" {...SINGLE_LINE}>
          {name}
        </AppText>
        <View style={styles.details}>
          <AppText {...DETAIL_TEXT}>{status}</AppText>
          {cost > 0 && <SizeLimit />}
        </View>
      </View>
      <PressableScale
        aria-label={
          cost > 0 ? `${label} ${name} for ${formatCount(cost, 'credit')}` : `${label} ${name}`
        }
        onPress={() => run(edit)}
        style={[styles.applyButton, {backgroundColor: palette.buttonFill}]}
      >
        <AppText
          variant="buttonSmall"
          color="buttonText"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {label}
        </AppText>
        {cost > 0 && (
          <CostLabel cost={cost} variant="buttonSmall" color="buttonText" iconColor="buttonText" />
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
    minHeight: OPTIONS_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.md,
    paddingVertical: 3,
    paddingLeft: SPACING.md,
  },
  text: {flex: 1, marginRight: SPACING.xs},
  details: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SEPARATOR_WIDTH, overflow: 'hidden'},
  separator: {position: 'absolute', left: -SEPARATOR_WIDTH, width: SEPARATOR_WIDTH},
  applyButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    borderRadius: RADIUS.tile,
  },
  removeButton: {marginHorizontal: -2},
});
