import type {DrawStyle} from '../drawing/paint';

export interface StickerLayer extends DrawStyle {
  path: string;
}

/** Paths are SVG path data in a square from (0, 0) to (100, 100). */
export interface StickerDesign {
  /** Closed paths. The white outline and the shadow surround their union. */
  silhouettePaths: readonly string[];
  /** From back to front. */
  layers: readonly StickerLayer[];
}
