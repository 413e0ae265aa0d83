import type {ReactNode} from 'react';
import {formatCount} from '../text/formatting';
import {AppText} from './AppText';
import {Button} from './Button';
import {ShareControls} from './share/ShareControls';
import {Sheet} from './Sheet';

interface ShareSheetProps {
  projectIds: string[];
  isVisible: boolean;
  onClose: () => void;
}

/** Shares projects in the chosen format, and then closes. It stays open to list any that failed. */
export function ShareSheet({projectIds, isVisible, onClose}: ShareSheetProps): ReactNode {
  return (
    <Sheet label="Share" isVisible={isVisible} onClose={onClose}>
      <AppText variant="heading" role="heading" align="center">
        {projectIds.length === 1 ? 'Share' : `Share ${formatCount(projectIds.length, 'print')}`}
      </AppText>
      <ShareControls projectIds={projectIds} previewHeightFraction={0.34} onShared={onClose} />
      <Button label="Done" variant="text" onPress={onClose} />
    </Sheet>
  );
}
