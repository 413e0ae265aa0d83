import type {ReactNode} from 'react';
import {type AiEditChoice, getChosenEdit} from '../../../catalog/aiEdits';
import {Button} from '../../../components/Button';
import {IconBadge} from '../../../components/IconBadge';
import {Sheet} from '../../../components/Sheet';
import {SheetHeading} from '../../../components/SheetHeading';
import {formatCount} from '../../../text/formatting';

/** A queued aesthetic whose approximation is on the canvas. */
export interface PreviewedEdit {
  edit: AiEditChoice;
  onApply: () => void;
}

interface UnappliedEditSheetProps extends PreviewedEdit {
  isVisible: boolean;
  onSave: () => void;
  onClose: () => void;
}

/** Asks before a save that would lack the aesthetic that the canvas previews. */
export function UnappliedEditSheet({
  edit,
  isVisible,
  onApply,
  onSave,
  onClose,
}: UnappliedEditSheetProps): ReactNode {
  const {name, cost} = getChosenEdit(edit);

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet label={`${name} isn't applied yet`} isVisible={isVisible} onClose={onClose}>
      <IconBadge icon="eye" isLarge />
      <SheetHeading overline={name} title="Not applied yet">
        You're seeing an approximate preview, which isn't saved with your photo.
      </SheetHeading>
      <Button
        label={`Apply · ${formatCount(cost, 'credit')}`}
        icon="sparkles"
        onPress={() => closeAndRun(onApply)}
      />
      <Button label="Save without it" variant="secondary" onPress={() => closeAndRun(onSave)} />
    </Sheet>
  );
}
