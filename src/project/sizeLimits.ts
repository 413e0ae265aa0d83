import type {SizeLimit} from './geometry';

/** A larger photo is refused. */
export const INPUT_LIMIT = {maxPixelCount: 250_000_000, maxByteCount: 100_000_000};

/** A larger photo is downscaled on import. */
export const SOURCE_SIZE_LIMIT = {maxEdgePx: 16_384, maxPixelCount: 25_000_000} satisfies SizeLimit;

/** Includes the border. */
export const EXPORT_SIZE_LIMIT = {maxPixelCount: 40_000_000} satisfies SizeLimit;
