import {
  type Batch,
  type BatchItem,
  getBatchPhase,
  listItemIds,
  listOutputIds,
} from '../project/batch';
import type {EditPreset} from '../project/editPreset';
import {describeJobFailure} from './aiJobText';
import {type ErrorMessage, getMessageForCode, isDeviceFailure} from './errorMessages';
import {formatCount} from './formatting';
import {EMPTY_PRESET_DETAIL} from './presetText';

interface BatchText {
  title: string;
  detail: string;
}

export const BATCH_MESSAGES = {
  already_running: {
    title: 'A set is still in progress',
    detail: 'Let it finish, or cancel the rest, before you start another.',
  },
  drafts_kept: {
    title: 'A set is still in progress',
    detail: 'Your new shots are waiting in Prints.',
  },
  empty_preset: {
    title: 'No look to duplicate yet',
    detail: EMPTY_PRESET_DETAIL,
  },
  import_interrupted: {
    title: 'Not opened',
    detail: 'Safelight closed before it was done. Your originals are unchanged.',
  },
  cancelled: {title: 'Cancelled', detail: 'A cancelled photo costs nothing.'},
  offline: {title: "You're offline", detail: 'Your set will carry on when you reconnect.'},
  server_busy: {
    title: 'The darkroom is busy',
    detail: 'Your set will carry on by itself in a moment. Waiting costs nothing.',
  },
} satisfies Record<string, ErrorMessage>;

/** Why the item has no saved project. Returns null for an item that has not stopped. */
export function describeItemFailure(
  {status, failure}: BatchItem,
  preset: EditPreset,
): ErrorMessage | null {
  if (!failure) {
    return status === 'cancelled' ? BATCH_MESSAGES.cancelled : null;
  }
  if (failure.errorCode === 'import_interrupted') {
    return BATCH_MESSAGES.import_interrupted;
  }
  // A failure on the device can follow the charge, so its message omits the credits.
  const isJobFailure =
    status === 'failed' && preset.aestheticId && !isDeviceFailure(failure.errorCode);
  return isJobFailure ? describeJobFailure(failure) : getMessageForCode(failure.errorCode);
}

/** "Retry 3 photos · 4 credits". */
export function formatBatchAction(verb: string, photoCount: number, cost: number): string {
  return `${verb} ${formatCount(photoCount, 'photo')} · ${cost === 0 ? 'Free' : formatCount(cost, 'credit')}`;
}

/** "Photo 2", "Photos 2, 5" or "Photos 2–9, 12". */
export function formatPhotoNumbers(photoNumbers: number[]): string {
  const starts = photoNumbers.filter(number => !photoNumbers.includes(number - 1));
  const ends = photoNumbers.filter(number => !photoNumbers.includes(number + 1));
  const ranges = starts.map((start, index) =>
    ends[index] === start ? start : `${start}–${ends[index]}`,
  );
  return `${photoNumbers.length === 1 ? 'Photo' : 'Photos'} ${ranges.join(', ')}`;
}

function describePartialResult(succeededCount: number, itemCount: number): BatchText {
  const uneditedCount = itemCount - succeededCount;
  return {
    title: succeededCount === 1 ? '1 print is ready' : `${succeededCount} prints are ready`,
    detail: `${uneditedCount} of ${itemCount} photos ${uneditedCount === 1 ? "wasn't" : "weren't"} edited`,
  };
}

/** The heading of the Batch screen, and of the row in Prints that opens it. */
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

/** Describes the projects of `listOutputIds`, of which `savedCount` are already in the gallery. */
export function describeBatchOutput(batch: Batch, savedCount: number): string {
  const prints = formatCount(listOutputIds(batch).length, 'print');
  const contents = batch.sourceProjectId ? `${prints}, counting the one you started from` : prints;
  return savedCount > 0 ? `${contents}.\n${savedCount} already in your gallery.` : contents;
}

/** The warning before a batch closes. `captureCount` of its unfinished items are camera captures. */
export function describeBatchClosing(unfinishedCount: number, captureCount: number): string {
  const subject = `${formatCount(unfinishedCount, 'photo')} ${unfinishedCount === 1 ? "isn't" : "aren't"} finished`;
  return captureCount > 0
    ? `${subject}. Your shots stay in Prints as unsaved edits.`
    : `${subject} and will be discarded. Your finished prints and the originals in your gallery stay.`;
}
