import type {IconName} from '../../../theme/icons';

export const TOOL_NAMES = {
  aesthetics: 'Aesthetics',
  scene: 'Scene',
  portrait: 'Portrait',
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

export const TOOL_GROUPS: ToolGroup[] = [
  {name: 'Re-shoot', badge: 'AI', icon: 'sparkles', tools: ['aesthetics', 'scene', 'portrait']},
  {
    name: 'Finish',
    badge: 'Free',
    icon: 'color-wand',
    tools: ['filters', 'adjust', 'frames', 'stickers', 'crop'],
  },
];
