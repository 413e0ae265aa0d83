import {
  FilterMode,
  MipmapMode,
  type SkColor,
  Skia,
  type SkImage,
  TileMode,
} from '@shopify/react-native-skia';
import type {Point, Rect} from '../../project/geometry';
import type {Fill} from './paint';

type ShaderFill = Exclude<Fill, string>;

/** CSS colours by position along the gradient, in whole percent. */
type ColorStops = Record<number, string>;

type Line = readonly [startX: number, startY: number, endX: number, endY: number];

/** In frame units. Under 2 pixels of a 12 MP export, so nearest sampling shows no blocks. */
const TEXEL_SIZE = 0.6;
const SPECKLE_CONTRAST = 4;

function parseColorStops(stops: ColorStops): [colors: SkColor[], positions: number[]] {
  return [
    Object.values(stops).map(color => Skia.Color(color)),
    Object.keys(stops).map(percent => Number(percent) / 100),
  ];
}

export function createLinearGradient(
  [startX, startY, endX, endY]: Line,
  stops: ColorStops,
): ShaderFill {
  const start = {x: startX, y: startY};
  const end = {x: endX, y: endY};
  return (paint, track) =>
    paint.setShader(
      track(Skia.Shader.MakeLinearGradient(start, end, ...parseColorStops(stops), TileMode.Clamp)),
    );
}

export function createRadialGradient(center: Point, radius: number, stops: ColorStops): ShaderFill {
  return (paint, track) =>
    paint.setShader(
      track(
        Skia.Shader.MakeRadialGradient(center, radius, ...parseColorStops(stops), TileMode.Clamp),
      ),
    );
}

/** Stretches `image` over `target`. */
export function createImageFill(
  image: SkImage,
  target: Rect,
  filterMode = FilterMode.Linear,
): ShaderFill {
  return (paint, track) => {
    const matrix = track(Skia.Matrix());
    matrix.translate(target.x, target.y);
    matrix.scale(target.width / image.width(), target.height / image.height());
    const {Clamp} = TileMode;
    paint.setShader(
      track(image.makeShaderOptions(Clamp, Clamp, filterMode, MipmapMode.None, matrix)),
    );
  };
}

/** Repeats `texture`. On a CPU surface, linear sampling costs three times as much as nearest. */
export function createTextureFill(texture: SkImage, texelSize: number = TEXEL_SIZE): ShaderFill {
  return (paint, track) => {
    const matrix = track(Skia.Matrix());
    matrix.scale(texelSize, texelSize);
    const {Repeat} = TileMode;
    paint.setShader(
      track(
        texture.makeShaderOptions(Repeat, Repeat, FilterMode.Nearest, MipmapMode.Nearest, matrix),
      ),
    );
  };
}

/**
 * `color` with gaps where `texture` is dark, as a rubber stamp or a wax pencil leaves. `coverage`
 * is the opacity where `texture` is middle grey.
 */
export function createSpeckledFill(color: string, texture: SkImage, coverage: number): ShaderFill {
  return (paint, track) => {
    createTextureFill(texture)(paint, track);
    const colorRows = Array.from(Skia.Color(color).slice(0, 3), value => [0, 0, 0, 0, value]);
    const alphaRow = [SPECKLE_CONTRAST, 0, 0, 0, coverage - SPECKLE_CONTRAST / 2];
    paint.setColorFilter(track(Skia.ColorFilter.MakeMatrix([...colorRows.flat(), ...alphaRow])));
  };
}
