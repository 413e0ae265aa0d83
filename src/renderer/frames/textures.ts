import type {SkCanvas, SkImage} from '@shopify/react-native-skia';
import {createArray} from '../drawing/createArray';
import {runInDisposalScope} from '../drawing/disposalScope';
import {createImageFill, createTextureFill} from '../drawing/fills';
import {generateImage, rasterizeImage} from '../drawing/images';
import {createRandom, type GetRandom} from '../drawing/random';
import {drawShape, drawWithTransform} from '../drawing/shapes';
import {createLazyRecord} from '../lazyRecord';

/** Seamless grey tiles whose mean is middle grey. They are the same in every project. */
export interface Textures {
  /** White noise. */
  grain: SkImage;
  /** Mottled pulp with fibres. */
  paper: SkImage;
  /** The diamond pattern that is pressed into instant film. */
  emboss: SkImage;
}

const GRAIN_EDGE_PX = 128;
const MOTTLE_EDGE_PX = 32;
const PAPER_EDGE_PX = 384;
const EMBOSS_EDGE_PX = 64;
/** A power of two, so the pattern averages out in small mipmaps and causes no moiré. */
const EMBOSS_PERIOD_PX = 16;

function generateGrayImage(edgePx: number, getLevel: (x: number, y: number) => number): SkImage {
  return generateImage({width: edgePx, height: edgePx}, (x, y) => {
    const level = getLevel(x, y);
    return [level, level, level, 255];
  });
}

function createGrainTexture(getRandom: GetRandom): SkImage {
  return generateGrayImage(GRAIN_EDGE_PX, () => getRandom(0, 256));
}

function drawFibers(canvas: SkCanvas, color: string, getRandom: GetRandom): void {
  const createRandomOffset = (max: number): string =>
    `${getRandom(-max, max)} ${getRandom(-max, max)}`;
  const path = createArray(
    70,
    () =>
      `M${getRandom(24, PAPER_EDGE_PX + 24)} ${getRandom(24, PAPER_EDGE_PX + 24)}q${createRandomOffset(10)} ${createRandomOffset(22)}`,
  ).join('');
  // The copies continue the fibres that cross the right and bottom edges of the tile.
  for (const x of [0, -PAPER_EDGE_PX]) {
    for (const y of [0, -PAPER_EDGE_PX]) {
      drawWithTransform(canvas, {x, y}, () =>
        drawShape(canvas, path, {fill: color, strokeWidth: 1.2}),
      );
    }
  }
}

function createPaperTexture(grain: SkImage, getRandom: GetRandom): SkImage {
  const tile = {x: 0, y: 0, width: PAPER_EDGE_PX, height: PAPER_EDGE_PX};
  return runInDisposalScope(track => {
    const mottle = track(generateGrayImage(MOTTLE_EDGE_PX, () => getRandom(64, 192)));
    return rasterizeImage(PAPER_EDGE_PX, canvas => {
      drawShape(canvas, tile, {fill: createImageFill(mottle, tile)});
      drawShape(canvas, tile, {fill: createImageFill(grain, tile), opacity: 0.55});
      drawShape(canvas, tile, {fill: createTextureFill(grain, 1), opacity: 0.2});
      drawFibers(canvas, '#00000052', getRandom);
      drawFibers(canvas, '#FFFFFF80', getRandom);
    });
  });
}

function createEmbossTexture(getRandom: GetRandom): SkImage {
  const radiansPerPx = (2 * Math.PI) / EMBOSS_PERIOD_PX;
  return generateGrayImage(
    EMBOSS_EDGE_PX,
    (x, y) =>
      getRandom(88, 168) +
      40 * (Math.sin((x + y) * radiansPerPx) + Math.sin((y - x) * radiansPerPx)),
  );
}

export function createTextures(): Textures {
  const textures: Textures = createLazyRecord<Textures>({
    grain: () => createGrainTexture(createRandom(1)),
    paper: () => createPaperTexture(textures.grain, createRandom(2)),
    emboss: () => createEmbossTexture(createRandom(3)),
  });
  return textures;
}
