import type {ReactNode} from 'react';
import {AiOptions} from '../ai/AiOptions';
import {AestheticPanel, RetouchPanel} from '../ai/AiPanels';
import {ResultsPanel} from '../ai/ResultsPanel';
import type {AiEdits} from '../ai/useAiEdits';
import {FrameOptions} from '../frames/FrameOptions';
import {FramePanel} from '../frames/FramePanel';
import type {EditSession} from '../useEditSession';
import {AdjustPanel} from './AdjustPanel';
import {FilterOptions} from './FilterOptions';
import {FilterPanel} from './FilterPanel';
import {OptionsRow} from './OptionsRow';
import {StickerPanel} from './StickerPanel';
import {isAiTool, type PanelTool} from './tools';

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
      return <RetouchPanel key={tool} group={tool} session={session} aiEdits={aiEdits} />;
    case 'results':
      return <ResultsPanel project={session.project} />;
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

/** Has one height for every tool, so that the photo does not move when the tool changes. */
export function ToolOptions({tool, session, aiEdits}: ToolPanelProps): ReactNode {
  if (isAiTool(tool)) {
    return <AiOptions session={session} aiEdits={aiEdits} isResultsTab={tool === 'results'} />;
  }
  return (
    <OptionsRow session={session}>
      {tool === 'filters' && <FilterOptions session={session} />}
      {tool === 'frames' && <FrameOptions session={session} />}
    </OptionsRow>
  );
}
