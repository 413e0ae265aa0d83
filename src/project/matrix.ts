import type {Point} from './geometry';

/** An affine transform: (x, y) maps to x * `xAxis` + y * `yAxis` + `origin`. */
export interface Matrix {
  xAxis: Point;
  yAxis: Point;
  origin: Point;
}

/** Ignores the translation. */
export function transformVector({xAxis, yAxis}: Matrix, {x, y}: Point): Point {
  'worklet';
  return {x: x * xAxis.x + y * yAxis.x, y: x * xAxis.y + y * yAxis.y};
}

export function transformPoint(matrix: Matrix, point: Point): Point {
  'worklet';
  const {x, y} = transformVector(matrix, point);
  return {x: x + matrix.origin.x, y: y + matrix.origin.y};
}

/** Returns the transform that applies `matrices` from first to last. */
export function composeMatrices(...matrices: Matrix[]): Matrix {
  'worklet';
  return matrices.reduce((first, second) => ({
    xAxis: transformVector(second, first.xAxis),
    yAxis: transformVector(second, first.yAxis),
    origin: transformPoint(second, first.origin),
  }));
}

export function createTranslation(x: number, y: number): Matrix {
  'worklet';
  return {xAxis: {x: 1, y: 0}, yAxis: {x: 0, y: 1}, origin: {x, y}};
}

export function createScaling(x: number, y: number): Matrix {
  'worklet';
  return {xAxis: {x, y: 0}, yAxis: {x: 0, y}, origin: {x: 0, y: 0}};
}

/** Rotates clockwise. Right angles are exact, so that they move whole pixels to whole pixels. */
export function createRotation(degrees: number): Matrix {
  'worklet';
  const radians = (degrees * Math.PI) / 180;
  const isRightAngle = degrees % 90 === 0;
  const cosine = isRightAngle ? Math.round(Math.cos(radians)) : Math.cos(radians);
  const sine = isRightAngle ? Math.round(Math.sin(radians)) : Math.sin(radians);
  return {xAxis: {x: cosine, y: sine}, yAxis: {x: -sine, y: cosine}, origin: {x: 0, y: 0}};
}

function computeDeterminant({xAxis, yAxis}: Matrix): number {
  'worklet';
  return xAxis.x * yAxis.y - xAxis.y * yAxis.x;
}

/** Returns the factor by which `matrix` scales lengths, averaged over both axes. */
export function computeMeanScale(matrix: Matrix): number {
  'worklet';
  return Math.sqrt(Math.abs(computeDeterminant(matrix)));
}

export function invertMatrix(matrix: Matrix): Matrix {
  'worklet';
  const {xAxis, yAxis, origin} = matrix;
  const determinant = computeDeterminant(matrix);
  return composeMatrices(createTranslation(-origin.x, -origin.y), {
    xAxis: {x: yAxis.y / determinant, y: -xAxis.y / determinant},
    yAxis: {x: -yAxis.x / determinant, y: xAxis.x / determinant},
    origin: {x: 0, y: 0},
  });
}

/** Returns the 3 × 3 matrix in row-major order, as Skia takes it. */
export function listMatrixValues({xAxis, yAxis, origin}: Matrix): number[] {
  'worklet';
  return [xAxis.x, yAxis.x, origin.x, xAxis.y, yAxis.y, origin.y, 0, 0, 1];
}
