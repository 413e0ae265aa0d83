import type {PropsWithChildren, ReactNode} from 'react';
import type {IconName} from '../theme/icons';
import {Button} from './Button';
import {IconBadge} from './IconBadge';
import {Sheet} from './Sheet';
import {SheetHeading} from './SheetHeading';

interface ConfirmSheetProps extends PropsWithChildren {
  isVisible: boolean;
  icon: IconName;
  title: string;
  message: ReactNode;
  confirmLabel: string;
  cancelLabel: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before an action that cannot be undone. Its children go above the buttons. */
export function ConfirmSheet({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isBusy,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet label={title} isVisible={isVisible} onClose={onClose}>
      <IconBadge icon={icon} color="error" isLarge />
      <SheetHeading title={title}>{message}</SheetHeading>
      {children}
      <Button label={confirmLabel} variant="destructive" isBusy={isBusy} onPress={onConfirm} />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
