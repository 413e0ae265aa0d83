import type {Point} from '../../project/geometry';

export function createPolylinePath(points: readonly Point[]): string {
  return `M${points.map(({x, y}) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;
}

export function createPolygonPath(points: readonly Point[]): string {
  return `${createPolylinePath(points)}Z`;
}

export function createEllipsePath(x: number, y: number, radiusX: number, radiusY: number): string {
  const arc = `a${radiusX} ${radiusY} 0 0 1`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

export function createCirclePath(x: number, y: number, radius: number): string {
  return createEllipsePath(x, y, radius, radius);
}

/** A four-pointed star with concave sides. */
export function createGlintPath(x: number, y: number, radius: number): string {
  const curve = `Q${x} ${y}`;
  return `M${x} ${y - radius}${curve} ${x + radius} ${y}${curve} ${x} ${y + radius}${curve} ${x - radius} ${y}${curve} ${x} ${y - radius}Z`;
}

/** Returns the point at `distance` from `center`, `angleDegrees` clockwise from straight up. */
export function computePolarPoint(center: Point, distance: number, angleDegrees: number): Point {
  const radians = (angleDegrees * Math.PI) / 180;
  return {x: center.x + distance * Math.sin(radians), y: center.y - distance * Math.cos(radians)};
}

/** A triangle that points right, with its bottom left corner at (`x`, `y`). */
export function createArrowPath(x: number, y: number, height: number): string {
  return `M${x} ${y}v${-height}l${height} ${height / 2}z`;
}
