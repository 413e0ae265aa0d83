import {type Batch, getBatchPhase, listItemIds} from '../store/batchStore';
import {formatCount} from './formatting';

interface BatchText {
  title: string;
  detail: string;
}

function describePartialResult(succeededCount: number, itemCount: number): BatchText {
  const uneditedCount = itemCount - succeededCount;
  return {
    title: succeededCount === 1 ? '1 print is ready' : `${succeededCount} prints are ready`,
    detail: `${uneditedCount} of ${itemCount} photos ${uneditedCount === 1 ? "wasn't" : "weren't"} edited`,
  };
}

/** The heading of the Batch screen, and of the row in Prints that leads to it. */
export function describeBatch(batch: Batch): BatchText {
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
      if (succeededCount === 0) {
        return {title: 'No prints were made', detail: progress};
      }
      return succeededCount === itemCount
        ? {title: 'Your set is ready', detail: progress}
        : describePartialResult(succeededCount, itemCount);
  }
}
