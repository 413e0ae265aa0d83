import type {PropsWithChildren, ReactNode} from 'react';
import {NetworkError} from '../api/errors';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {getErrorMessage} from '../text/errorMessages';
import {IconBadge} from './IconBadge';
import {StateMessage} from './StateMessage';

interface ErrorStateProps extends PropsWithChildren {
  error: unknown;
}

/** Explains `error` in place of content that could not load. Its children are the buttons. */
export function ErrorState({error, children}: ErrorStateProps): ReactNode {
  const {title, detail} = getErrorMessage(error);
  const icon = error instanceof NetworkError ? 'cloud-offline' : 'alert-circle';
  useAnnouncement(title);
  return (
    <StateMessage artwork={<IconBadge icon={icon} isLarge />} title={title} detail={detail}>
      {children}
    </StateMessage>
  );
}
