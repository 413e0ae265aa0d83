import type {ReactNode} from 'react';
import {AestheticPanel, RetouchPanel} from '../ai/AiPanels';
import type {AiEdits} from '../ai/useAiEdits';
import type {EditSession} from '../useEditSession';
import {AdjustPanel} from './AdjustPanel';
import {FilterPanel} from './FilterPanel';
import {FramePanel} from './FramePanel';
import {StickerPanel} from './StickerPanel';
import type {PanelTool} from './tools';

interface ToolPanelProps {
  tool: PanelTool;
  session: EditSession;
  aiEdits: AiEdits;
}

export function ToolPanel({tool, session, aiEdits}: ToolPanelProps): ReactNode {
  switch (tool) {
    case 'aesthetics':
      return <AestheticPanel session={session} aiEdits={aiEdits} />;
    case 'scene':
    case 'portrait':
      return <RetouchPanel key={tool} group={tool} aiEdits={aiEdits} />;
    case 'filters':
      return <FilterPanel session={session} />;
    case 'adjust':
      return <AdjustPanel session={session} />;
    case 'frames':
      return <FramePanel session={session} />;
    case 'stickers':
      return <StickerPanel session={session} />;
  }
}
