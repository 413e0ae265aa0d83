import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AESTHETIC_COST} from '../../catalog/aesthetics';
import {AppText} from '../../components/AppText';
import {BusyOverlay} from '../../components/BusyOverlay';
import {Button} from '../../components/Button';
import {formatCount} from '../../components/formatting';
import {useBalance} from '../../hooks/queries/useBalance';
import {useWorkflow} from '../../hooks/useWorkflow';
import {type Batch, getBatchPhase, listItemIds} from '../../store/batchStore';
import {SPACING} from '../../theme/layout';
import {cancelBatch} from '../../workflows/batch/runBatch';
import {saveBatchToGallery} from '../../workflows/batch/saveBatch';
import {shareProjects} from '../../workflows/shareProjects';
import {showToast} from '../../workflows/toasts';
import type {BatchActions} from './useBatchActions';

interface BatchFooterProps {
  batch: Batch;
  actions: BatchActions;
}

/** A component of its own, so that a free batch never requests the balance. */
function BalanceText(): ReactNode {
  const {balance, isStale} = useBalance();
  const credits = formatCount(balance, 'credit');
  return `${isStale ? 'You last had' : 'You have'} ${credits}. A failed photo costs nothing.`;
}

function ReviewFooter({batch, actions}: BatchFooterProps): ReactNode {
  const projectIds = listItemIds(batch, ['importing', 'imported']);
  const isFree = batch.preset.aestheticId === null;
  const cost = isFree ? 'Free' : formatCount(projectIds.length * AESTHETIC_COST, 'credit');
  return (
    <>
      <AppText variant="caption" color="textSecondary" align="center">
        {isFree ? 'This look runs on your phone and sends nothing.' : <BalanceText />}
      </AppText>
      <Button
        label={`Apply to ${formatCount(projectIds.length, 'photo')} · ${cost}`}
        isDisabled={getBatchPhase(batch) === 'importing'}
        isBusy={actions.isChecking}
        onPress={() => actions.startItems(projectIds)}
      />
    </>
  );
}

function RunningFooter(): ReactNode {
  const cancellation = useWorkflow(cancelBatch);
  return (
    <Button
      label="Cancel the rest"
      variant="secondary"
      isBusy={cancellation.isPending}
      onPress={cancellation.mutate}
    />
  );
}

function FinishedFooter({batch}: BatchFooterProps): ReactNode {
  const navigation = useNavigation();
  const projectIds = listItemIds(batch, ['succeeded']);
  const totalCount = projectIds.length;
  const savedCount = batch.items.filter(item => item.isInGallery).length;
  const isSaved = savedCount === totalCount;
  const sharing = useWorkflow(shareProjects);
  const saving = useWorkflow(async context => {
    await saveBatchToGallery(context);
    const title = `${formatCount(totalCount, 'photo')} saved to your gallery`;
    showToast(context, {tone: 'success', title});
  });

  if (totalCount === 0) {
    return <Button label="Done" variant="secondary" onPress={navigation.goBack} />;
  }
  return (
    <>
      <View style={styles.row}>
        <Button
          label={isSaved ? 'Saved' : 'Save all'}
          icon={isSaved ? 'checkmark' : 'download-outline'}
          isDisabled={isSaved}
          onPress={saving.mutate}
          style={styles.fill}
        />
        <Button
          label="Share all"
          icon="share-outline"
          variant="secondary"
          onPress={() => sharing.mutate(projectIds)}
          style={styles.fill}
        />
      </View>
      <Button label="Done" variant="text" onPress={navigation.goBack} />
      {saving.isPending && (
        <BusyOverlay label={`Saving ${Math.min(savedCount + 1, totalCount)} of ${totalCount}`} />
      )}
      {sharing.isPending && <BusyOverlay label="Preparing your set" />}
    </>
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
  footer: {gap: SPACING.sm, paddingTop: SPACING.md},
  row: {flexDirection: 'row', gap: 10},
  fill: {flex: 1},
});
