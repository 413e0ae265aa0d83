import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {getChosenEdit} from '../../../catalog/aiEdits';
import {AppText, SINGLE_LINE} from '../../../components/AppText';
import {Chip} from '../../../components/Chip';
import {CostLabel} from '../../../components/CostLabel';
import {getBaseResult} from '../../../project/projectResults';
import {formatCount} from '../../../text/formatting';
import {OptionsRow} from '../dock/OptionsRow';
import type {EditSession} from '../useEditSession';
import {ApplyBar} from './ApplyBar';
import {ResultMenu} from './ResultMenu';
import type {AiEdits} from './useAiEdits';
import {VariantChips} from './VariantChips';

interface AiOptionsProps {
  session: EditSession;
  aiEdits: AiEdits;
  isResultsTab: boolean;
}

/** The options row of the Re-shoot group: the queued edit, or else the result that is the base. */
export function AiOptions({session, aiEdits, isResultsTab}: AiOptionsProps): ReactNode {
  const {project} = session;
  const {queuedEdit} = project;
  const result = getBaseResult(project);

  if (queuedEdit) {
    return (
      <>
        {queuedEdit.variantId && (
          <VariantChips project={project} queuedEdit={queuedEdit} onChoose={aiEdits.chooseEdit} />
        )}
        <ApplyBar project={project} edit={queuedEdit} aiEdits={aiEdits} />
      </>
    );
  }
  if (!result) {
    return (
      <OptionsRow session={session}>
        {isResultsTab && project.aiResults.length === 0 && (
          <AppText
            variant="caption"
            color="textSecondary"
            align="center"
            {...SINGLE_LINE}
            style={styles.hint}
          >
            Every result you pay for is kept here.
          </AppText>
        )}
      </OptionsRow>
    );
  }

  const {name, cost} = getChosenEdit(result.edit);
  return (
    <OptionsRow session={session}>
      <Chip
        label="New take"
        accessibilityLabel={`New take ${name} for ${formatCount(cost, 'credit')}`}
        icon="refresh"
        onPress={() => aiEdits.applyEdit(result.edit)}
      >
        <CostLabel cost={cost} variant="captionStrong" />
      </Chip>
      {/* The key closes an open sheet when a late result becomes the base. */}
      <ResultMenu key={result.jobId} project={project} result={result} />
    </OptionsRow>
  );
}

const styles = StyleSheet.create({
  hint: {flex: 1},
});
