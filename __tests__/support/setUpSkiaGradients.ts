import type {CanvasKit} from 'canvaskit-wasm';

declare const global: {CanvasKit: CanvasKit};

/**
 * CanvasKit loads outside Jest's sandbox and checks a gradient's colours with `instanceof Array`,
 * which is false for an array from inside. `structuredClone` returns an array of the outer realm.
 */
const {Shader} = global.CanvasKit;
const {MakeLinearGradient, MakeRadialGradient} = Shader;

Shader.MakeLinearGradient = (start, end, colors, ...options) =>
  MakeLinearGradient(start, end, structuredClone(colors), ...options);
Shader.MakeRadialGradient = (center, radius, colors, ...options) =>
  MakeRadialGradient(center, radius, structuredClone(colors), ...options);
