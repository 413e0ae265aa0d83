import type {ReactNode} from 'react';
import {Notice} from '../../components/Notice';
import type {Batch} from '../../project/batch';
import {describeItemFailure, formatPhotoNumbers} from '../../text/batchText';
import type {ErrorMessage} from '../../text/errorMessages';

interface FailureGroup extends ErrorMessage {
  tone: 'error' | 'info';
  photoNumbers: number[];
}

function groupFailures({items, preset}: Batch): FailureGroup[] {
  const groupByTitle = new Map<string, FailureGroup>();
  items.forEach((item, index) => {
    const message = describeItemFailure(item, preset);
    if (message) {
      const photoNumbers = [...(groupByTitle.get(message.title)?.photoNumbers ?? []), index + 1];
      groupByTitle.set(message.title, {
        ...message,
        tone: item.failure ? 'error' : 'info',
        photoNumbers,
      });
    }
  });
  return [...groupByTitle.values()];
}

/** One notice for each cause of failure, with the photos that it affected. */
export function FailureNotices({batch}: {batch: Batch}): ReactNode {
  return groupFailures(batch).map(({tone, title, detail, photoNumbers}) => (
    <Notice
      key={title}
      tone={tone}
      title={`${formatPhotoNumbers(photoNumbers)}: ${title}`}
      detail={detail}
    />
  ));
}
