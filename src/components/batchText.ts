import {type Batch, getBatchPhase, listItemIds} from '../store/batchStore';
import {formatCount} from './formatting';

function getFinishedTitle(succeededCount: number, itemCount: number): string {
  if (succeededCount === 0) {
    return 'No prints were made';
  }
  return succeededCount === itemCount ? 'Your set is ready' : 'Your set is partly done';
}

/** The heading of the Batch screen, and of the row in Prints that leads to it. */
export function describeBatch(batch: Batch): {title: string; detail: string} {
  const itemCount = batch.items.length;
  const succeededCount = listItemIds(batch, ['succeeded']).length;
  const progress = `${succeededCount} of ${itemCount} done`;
  switch (getBatchPhase(batch)) {
    case 'importing': {
      const photoNumber = itemCount - listItemIds(batch, ['importing']).length + 1;
      return {title: 'Match your set', detail: `Opening photo ${photoNumber} of ${itemCount}`};
    }
    case 'review': {
      const photoCount = formatCount(listItemIds(batch, ['imported']).length, 'photo');
      return {title: 'Match your set', detail: `${photoCount} ready for this look`};
    }
    case 'running': {
      const failedCount = listItemIds(batch, ['failed', 'rejected']).length;
      const detail = failedCount > 0 ? `${progress} · ${failedCount} failed` : progress;
      return {title: 'Matching your set', detail};
    }
    case 'finished':
      return {title: getFinishedTitle(succeededCount, itemCount), detail: progress};
  }
}
