import {type PropsWithChildren, type ReactNode, useState} from 'react';
import {Overlay} from './Overlay';
import {SheetPanel} from './SheetPanel';

interface SheetProps extends PropsWithChildren {
  /** Names the dialog for screen readers. */
  label: string;
  isVisible: boolean;
  /** A tool's sheet leaves the photo above it undimmed, and only its handle drags it. */
  variant?: 'modal' | 'tool';
  minHeight?: number;
  /** Receives the y of the open sheet's top edge, which the keyboard raises. */
  onTopChange?: (top: number) => void;
  onClose: () => void;
}

/**
 * A bottom sheet. It keeps its last children while it slides out. They render above the
 * navigator, so they navigate through callbacks and cannot call `useNavigation`. The sheet rises
 * above the keyboard and scrolls to its end, so a form puts its field and its button last.
 */
export function Sheet({children, ...panelProps}: SheetProps): ReactNode {
  const [retainedChildren, setRetainedChildren] = useState<ReactNode>(null);
  if (panelProps.isVisible && retainedChildren !== children) {
    setRetainedChildren(children);
  }
  if (!retainedChildren) {
    return null;
  }
  return (
    <Overlay isModal={panelProps.isVisible}>
      <SheetPanel {...panelProps} onHidden={() => setRetainedChildren(null)}>
        {retainedChildren}
      </SheetPanel>
    </Overlay>
  );
}
