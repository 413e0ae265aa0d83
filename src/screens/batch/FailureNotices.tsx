import type {ReactNode} from 'react';
import {Notice} from '../../components/Notice';
import type {BatchItem} from '../../store/batchStore';
import {BATCH_MESSAGES, type ErrorMessage} from '../../text/errorMessages';

interface FailureGroup extends ErrorMessage {
  photoNumbers: number[];
}

function groupFailures(items: BatchItem[]): FailureGroup[] {
  const groupByTitle = new Map<string, FailureGroup>();
  items.forEach(({status, errorMessage}, index) => {
    if (status === 'failed' || status === 'rejected') {
      const message = errorMessage ?? BATCH_MESSAGES.import_interrupted;
      const photoNumbers = groupByTitle.get(message.title)?.photoNumbers ?? [];
      groupByTitle.set(message.title, {...message, photoNumbers: [...photoNumbers, index + 1]});
    }
  });
  return [...groupByTitle.values()];
}

interface FailureNoticesProps {
  items: BatchItem[];
}

/** One notice for each cause of failure, with the photos that it affected. */
export function FailureNotices({items}: FailureNoticesProps): ReactNode {
  return groupFailures(items).map(({title, detail, photoNumbers}) => (
    <Notice
      key={title}
      tone="error"
      title={`${photoNumbers.length === 1 ? 'Photo' : 'Photos'} ${photoNumbers.join(', ')}: ${title}`}
      detail={detail}
    />
  ));
}
