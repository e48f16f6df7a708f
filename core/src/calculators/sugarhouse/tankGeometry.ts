import { CUBIC_INCHES_PER_GALLON } from '../measures';

/** All in inches. A cylinder on its side is a tank whose curve is as deep as its radius, and which closes again. */
export interface Tank {
  shape: 'rectangular' | 'verticalCylinder' | 'horizontalCylinder' | 'roundBottom';
  width: number;
  length: number;
  /** The depth of a round bottom's curved part. */
  curve: number;
  /** The depth of each of a horizontal cylinder's two dished ends. */
  dish: number;
}

/** The area of a circle below a level. */
function segment(radius: number, depth: number): number {
  const angle = 2 * Math.acos(Math.min(Math.max(1 - depth / radius, -1), 1));
  return (radius ** 2 * (angle - Math.sin(angle))) / 2;
}

/** The wet part of the tank's end, or the floor of an upright cylinder, in square inches. */
export function sectionArea({ shape, width, curve }: Tank, depth: number): number {
  const radius = width / 2;
  switch (shape) {
    case 'rectangular':
      return width * depth;
    case 'verticalCylinder':
      return Math.PI * radius ** 2;
    case 'horizontalCylinder':
      return segment(radius, depth);
    case 'roundBottom':
      // A shallow bottom is a half circle squashed to the curve's depth.
      return (
        (curve / radius) * segment(radius, (Math.min(depth, curve) * radius) / curve) +
        width * Math.max(depth - curve, 0)
      );
  }
}

export const dishedEndsGallons = ({ width, dish }: Tank, depth: number): number =>
  (Math.PI * dish * depth ** 2 * (1 - depth / (1.5 * width))) / CUBIC_INCHES_PER_GALLON;

export function gallonsAt(tank: Tank, depth: number): number {
  const run = tank.shape === 'verticalCylinder' ? depth : tank.length;
  return (sectionArea(tank, depth) * run) / CUBIC_INCHES_PER_GALLON + dishedEndsGallons(tank, depth);
}
