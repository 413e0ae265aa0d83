import {isAestheticId} from '../../../catalog/aiEditIds';
import {RETOUCHES} from '../../../catalog/retouches';
import type {Project} from '../../../project/project';
import type {IconName} from '../../../theme/icons';

export const TOOL_NAMES = {
  aesthetics: 'Aesthetics',
  scene: 'Scene',
  portrait: 'Portrait',
  results: 'Results',
  filters: 'Filters',
  adjust: 'Adjust',
  frames: 'Frames',
  stickers: 'Stickers',
  crop: 'Crop',
};

export type Tool = keyof typeof TOOL_NAMES;

/** Crop replaces the header and the canvas. Every other tool is only a panel in the dock. */
export type PanelTool = Exclude<Tool, 'crop'>;

interface ToolGroup {
  name: string;
  badge: string;
  icon: IconName;
  tools: [Tool, ...Tool[]];
}

const AI_TOOLS: ToolGroup['tools'] = ['aesthetics', 'scene', 'portrait', 'results'];

export const TOOL_GROUPS: ToolGroup[] = [
  {name: 'Re-shoot', badge: 'AI', icon: 'sparkles', tools: AI_TOOLS},
  {
    name: 'Finish',
    badge: 'Free',
    icon: 'color-wand',
    tools: ['filters', 'adjust', 'frames', 'stickers', 'crop'],
  },
];

export function isAiTool(tool: Tool): boolean {
  return AI_TOOLS.includes(tool);
}

/** The Editor opens on an unseen result, or else on the queued edit, or else on the filters. */
export function getInitialTool({aiResults, queuedEdit}: Project): PanelTool {
  if (aiResults.some(result => result.isNew)) {
    return 'results';
  }
  if (!queuedEdit) {
    return 'filters';
  }
  return isAestheticId(queuedEdit.editId) ? 'aesthetics' : RETOUCHES[queuedEdit.editId].group;
}
