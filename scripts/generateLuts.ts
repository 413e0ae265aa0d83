import {join} from 'node:path';
import sharp from 'sharp';
import {AESTHETIC_GRADES, type Toning} from '../src/catalog/aestheticGrades';
import {AESTHETIC_IDS} from '../src/catalog/aiEditIds';
import type {Rgb} from '../src/catalog/filters';
import {clamp} from '../src/project/geometry';
import {LUT_EDGE} from '../src/renderer/aesthetics/aestheticShader';

const OUTPUT_DIRECTORY = join(__dirname, '../src/assets/luts');
const MIDDLE_GRAY = 0.18;
/** The linear value of white after the shader has expanded the highlights. */
const EXPANDED_WHITE = 8.38;
const CHANNELS = [0, 1, 2] as const;

/** The inverse of the shader's mapping from linear light to a LUT index. */
function convertIndexToLight(index: number): number {
  const ratio = (index / (LUT_EDGE - 1)) ** 2;
  return ratio / (1 - ratio);
}

/** A sigmoid that keeps middle gray and reaches 1 at infinite `light`. */
function applyToneCurve(light: number, contrast: number): number {
  return 1 / (1 + (1 / MIDDLE_GRAY - 1) * (MIDDLE_GRAY / light) ** contrast);
}

function encodeSrgb(linear: number): number {
  return linear <= 0.0031308 ? 12.92 * linear : 1.055 * linear ** (1 / 2.4) - 0.055;
}

function computeChannelValue(index: number, contrast: number): number {
  const tone = applyToneCurve(convertIndexToLight(index), contrast);
  return encodeSrgb(Math.min(1, tone / applyToneCurve(EXPANDED_WHITE, contrast)));
}

/** Returns the 8-bit colour of the LUT entry at `indexes`. */
function computeLutEntry(indexes: Rgb, toning: Toning): number[] {
  const {contrast, saturation, shadowTint, highlightTint, blackLevel, whiteLevel} = toning;
  const color: Rgb = [
    computeChannelValue(indexes[0], contrast),
    computeChannelValue(indexes[1], contrast),
    computeChannelValue(indexes[2], contrast),
  ];
  const luminance = 0.2126 * color[0] + 0.7152 * color[1] + 0.0722 * color[2];
  return CHANNELS.map(channel => {
    const saturated = luminance + (color[channel] - luminance) * saturation;
    const tint = shadowTint[channel] * (1 - luminance) + highlightTint[channel] * luminance;
    const level = blackLevel + clamp(saturated + tint, 0, 1) * (whiteLevel - blackLevel);
    return Math.round(level * 255);
  });
}

function computeLutPixels(toning: Toning): Buffer {
  const bytes: number[] = [];
  for (let green = 0; green < LUT_EDGE; green++) {
    for (let blue = 0; blue < LUT_EDGE; blue++) {
      for (let red = 0; red < LUT_EDGE; red++) {
        bytes.push(...computeLutEntry([red, green, blue], toning));
      }
    }
  }
  return Buffer.from(bytes);
}

async function generateLuts(): Promise<void> {
  const raw = {width: LUT_EDGE * LUT_EDGE, height: LUT_EDGE, channels: 3} as const;
  for (const aestheticId of AESTHETIC_IDS) {
    await sharp(computeLutPixels(AESTHETIC_GRADES[aestheticId]), {raw})
      .png({adaptiveFiltering: true, compressionLevel: 9})
      .toFile(join(OUTPUT_DIRECTORY, `${aestheticId}.png`));
  }
}

generateLuts();
