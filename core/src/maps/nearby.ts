import Flatbush from 'flatbush';
import type { PlanePoint } from './geodesy';

export type Box = [minX: number, minY: number, maxX: number, maxY: number];

export const boxAround = (points: readonly PlanePoint[]): Box =>
  points.reduce<Box>(
    (box, [x, y]) => [Math.min(box[0], x), Math.min(box[1], y), Math.max(box[2], x), Math.max(box[3], y)],
    [Infinity, Infinity, -Infinity, -Infinity],
  );

/** Finds things by place, so that no step compares every line with every other. */
export class Nearby<Thing> {
  private readonly index: Flatbush | null;

  constructor(
    private readonly things: readonly Thing[],
    pointsOf: (thing: Thing) => readonly PlanePoint[],
  ) {
    this.index = things.length > 0 ? new Flatbush(things.length) : null;
    for (const thing of things) this.index?.add(...boxAround(pointsOf(thing)));
    this.index?.finish();
  }

  /** Nearest first, measured to each thing's box. */
  within([x, y]: PlanePoint, radiusM: number, limit = Infinity): Thing[] {
    return this.index?.neighbors(x, y, limit, radiusM).map((at) => this.things[at]!) ?? [];
  }

  touching(box: Box): Thing[] {
    return this.index?.search(...box).map((at) => this.things[at]!) ?? [];
  }
}
