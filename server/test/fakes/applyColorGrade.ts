import sharp, {type OverlayOptions} from 'sharp';

/** Like a real model, the fake can return another size than it received. */
const MAX_OUTPUT_EDGE_PX = 1536;
const GRAIN_TILE_PX = 256;

type Rgb = [red: number, green: number, blue: number];

export interface ColorGrade {
  /** Each channel becomes `value * gain + offset`, after all other steps. */
  gain: Rgb;
  offset: Rgb;
  saturation?: number;
  sharpenSigma?: number;
  blurSigma?: number;
  /** Evenly spaced colours from the centre to the corners, multiplied with the image. */
  vignette?: string[];
  /** Evenly spaced colours from left to right, multiplied with the image. */
  tint?: string[];
  /** Evenly spaced colours from left to right, screen-blended with the image. */
  lightLeak?: string[];
  /** Standard deviation of the noise, in 8-bit levels. */
  grainSigma?: number;
}

/** Several times faster than sharp's `modulate`, which converts every pixel to LCh. */
function createSaturationMatrix(saturation: number): [Rgb, Rgb, Rgb] {
  const red = 0.299 * (1 - saturation);
  const green = 0.587 * (1 - saturation);
  const blue = 0.114 * (1 - saturation);
  return [
    [red + saturation, green, blue],
    [red, green + saturation, blue],
    [red, green, blue + saturation],
  ];
}

async function createOverlays(
  grade: ColorGrade,
  width: number,
  height: number,
): Promise<OverlayOptions[]> {
  function drawGradient(element: 'linearGradient' | 'radialGradient', colors: string[]): Buffer {
    const stops = colors.map(
      (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
    );
    return Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
        <${element} id="gradient" cy="0.45" r="0.72">${stops.join('')}</${element}>
        <rect width="100%" height="100%" fill="url(#gradient)"/>
      </svg>`,
    );
  }

  const overlays: OverlayOptions[] = [];
  if (grade.vignette) {
    overlays.push({input: drawGradient('radialGradient', grade.vignette), blend: 'multiply'});
  }
  if (grade.tint) {
    overlays.push({input: drawGradient('linearGradient', grade.tint), blend: 'multiply'});
  }
  if (grade.lightLeak) {
    overlays.push({input: drawGradient('linearGradient', grade.lightLeak), blend: 'screen'});
  }
  if (grade.grainSigma) {
    const tilePx = Math.min(GRAIN_TILE_PX, width, height);
    const noise = {type: 'gaussian', mean: 128, sigma: grade.grainSigma} as const;
    const create = {width: tilePx, height: tilePx, channels: 3, background: 'gray', noise} as const;
    const input = await sharp({create}).greyscale().png().toBuffer();
    overlays.push({input, tile: true, blend: 'overlay'});
  }
  return overlays;
}

export async function applyColorGrade(jpeg: Buffer, grade: ColorGrade): Promise<Buffer> {
  const input = await sharp(jpeg).metadata();
  const scale = Math.min(1, MAX_OUTPUT_EDGE_PX / Math.max(input.width, input.height));
  const width = Math.ceil(input.width * scale);
  const height = Math.ceil(input.height * scale);
  const image = sharp(jpeg).resize(width, height);
  if (grade.blurSigma) {
    image.blur(grade.blurSigma);
  }
  if (grade.sharpenSigma) {
    image.sharpen({sigma: grade.sharpenSigma});
  }
  return image
    .recomb(createSaturationMatrix(grade.saturation ?? 1))
    .composite(await createOverlays(grade, width, height))
    .linear(grade.gain, grade.offset)
    .jpeg({quality: 92})
    .toBuffer();
}
