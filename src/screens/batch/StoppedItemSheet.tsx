import type {ReactNode} from 'react';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {SheetHeading} from '../../components/SheetHeading';
import {useWorkflow} from '../../hooks/useWorkflow';
import type {Batch} from '../../project/batch';
import {describeItemFailure} from '../../text/batchText';
import {removeBatchItems} from '../../workflows/batch/closeBatch';
import {useStartItems} from './useStartItems';

interface StoppedItemSheetProps {
  batch: Batch;
  /** A failed or cancelled item, or null while the sheet is closed. */
  projectId: string | null;
  onClose: () => void;
}

/** Says why one photo is unfinished, and offers its retry with the cost. */
export function StoppedItemSheet({batch, projectId, onClose}: StoppedItemSheetProps): ReactNode {
  const index = batch.items.findIndex(item => item.projectId === projectId);
  const item = batch.items[index];
  const message = item && describeItemFailure(item, batch.preset);
  const projectIds = item ? [item.projectId] : [];
  const retryAction = useStartItems(batch.preset, 'Retry', projectIds);
  const removeMutation = useWorkflow(removeBatchItems);

  return (
    <Sheet label={`Photo ${index + 1}`} isVisible={Boolean(message)} onClose={onClose}>
      {message && (
        <SheetHeading overline={`Photo ${index + 1}`} title={message.title}>
          {message.detail}
        </SheetHeading>
      )}
      <Button
        label={retryAction.label}
        icon="refresh"
        onPress={() => {
          retryAction.onPress();
          onClose();
        }}
      />
      {batch.items.length > 1 && (
        <Button
          label="Remove from the set"
          variant="secondary"
          onPress={() => removeMutation.mutate(projectIds)}
        />
      )}
    </Sheet>
  );
}
