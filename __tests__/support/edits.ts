import {NO_ADJUST} from '../../src/project/colorParams';
import {composeCrops} from '../../src/project/crop';
import {type Crop, NO_CROP} from '../../src/project/cropParams';
import type {LocalEdit} from '../../src/project/op';
import {getWorkingEdits} from '../../src/project/project';
import type {StickerParams} from '../../src/project/stickerParams';
import {commitEdit} from '../../src/workflows/projects/editProject';
import type {TestContext} from './testContext';

export const SEPIA_EDIT: LocalEdit = {
  kind: 'filter',
  params: {filterId: 'sepia', strength: 100, grain: 0, isGrainCustom: false},
};
export const LEFT_HALF = {x: 0, y: 0, w: 0.5, h: 1};
export const TOP_HALF = {x: 0, y: 0, w: 1, h: 0.5};

export function createWarmthEdit(warmth: number): LocalEdit {
  return {kind: 'adjust', params: {...NO_ADJUST, warmth}};
}

/** By default a heart at the centre. */
export function createStickerParams(overrides: Partial<StickerParams> = {}): StickerParams {
  return {
    instanceId: 'first',
    stickerId: 'heart',
    anchor: 'output',
    x: 0.5,
    y: 0.5,
    scale: 1,
    rotation: 0,
    ...overrides,
  };
}

export function createStickerEdit(
  action: 'add' | 'transform' | 'remove',
  overrides?: Partial<StickerParams>,
): LocalEdit {
  return {kind: 'sticker', params: {...createStickerParams(overrides), action}};
}

/** Crops the project's current base. */
export async function commitCrop(
  context: TestContext,
  projectId: string,
  crop: Partial<Crop>,
): Promise<void> {
  const project = await context.stores.projects.getProject(projectId);
  const {base} = getWorkingEdits(project);
  await commitEdit(context, projectId, {
    kind: 'crop',
    params: composeCrops(base.sourceRegion, {...NO_CROP, ...crop}, project.sourceSize),
  });
}
