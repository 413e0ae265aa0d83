import type {FrameChoice} from '../../project/params';
import type {FrameDesign} from './FrameDesign';

const NO_FRAME: FrameDesign = {
  computeLayout: photoSize => ({size: photoSize, slots: [{rect: {x: 0, y: 0, ...photoSize}}]}),
  drawFrame: () => {},
};

const FRAME_DESIGNS: Partial<Record<FrameChoice, FrameDesign>> = {none: NO_FRAME};

export function getFrameDesign(frameId: FrameChoice): FrameDesign {
  return FRAME_DESIGNS[frameId] ?? NO_FRAME;
}
