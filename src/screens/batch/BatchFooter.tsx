import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {useBalance} from '../../hooks/queries/useBalance';
import {useWorkflow} from '../../hooks/useWorkflow';
import {type Batch, getBatchPhase, listItemIds} from '../../project/batch';
import {formatCount} from '../../text/formatting';
import {FREE_PRESET_NOTE} from '../../text/presetText';
import {SPACING} from '../../theme/layout';
import {cancelBatch} from '../../workflows/batch/runBatch';
import {FinishedFooter} from './FinishedFooter';
import {useStartItems} from './useStartItems';

/** Its spaces do not break, so it wraps as a whole. */
const FAILURE_NOTE = 'A failed photo costs nothing.'.replaceAll(' ', '\u00A0');

interface BatchFooterProps {
  batch: Batch;
}

/** A component of its own, so that a free batch never requests the balance. */
function BalanceText(): ReactNode {
  const {balance, isStale} = useBalance();
  if (balance === null) {
    return FAILURE_NOTE;
  }
  const credits = formatCount(balance, 'credit');
  return `${isStale ? 'You last had' : 'You have'} ${credits}. ${FAILURE_NOTE}`;
}

function ReviewFooter({batch}: BatchFooterProps): ReactNode {
  const action = useStartItems(
    batch.preset,
    'Apply to',
    listItemIds(batch, ['importing', 'imported']),
  );
  const isFree = batch.preset.aestheticId === null;
  return (
    <>
      <AppText variant="caption" color="textSecondary" align="center">
        {isFree ? FREE_PRESET_NOTE : <BalanceText />}
      </AppText>
      <Button {...action} isDisabled={getBatchPhase(batch) === 'importing'} />
    </>
  );
}

function RunningFooter(): ReactNode {
  const cancelMutation = useWorkflow(cancelBatch);
  return (
    <Button
      label="Cancel the rest"
      variant="secondary"
      isBusy={cancelMutation.isPending}
      onPress={cancelMutation.mutate}
    />
  );
}

const FOOTER_BY_PHASE = {
  importing: ReviewFooter,
  review: ReviewFooter,
  running: RunningFooter,
  finished: FinishedFooter,
};

export function BatchFooter(props: BatchFooterProps): ReactNode {
  const Footer = FOOTER_BY_PHASE[getBatchPhase(props.batch)];
  return (
    <View style={styles.footer}>
      <Footer {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {gap: SPACING.sm},
});
