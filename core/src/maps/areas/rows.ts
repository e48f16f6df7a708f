import type { PlanePoint } from '../geodesy';

/**
 * Areas are measured and shared out in west-to-east rows. Unlike polygon clipping, this cannot fail on a scribbled
 * outline, and its time does not depend on how often outlines cross.
 */
export interface Row {
  y: number;
  heightM: number;
}

/** A stretch of a row inside an outline, which winds around it `turns` times, anticlockwise. */
export interface Span {
  from: number;
  to: number;
  turns: number;
}

export function spansInside(outline: readonly PlanePoint[], y: number): Span[] {
  const crossings: { x: number; turn: number }[] = [];
  let previous = outline.at(-1)!;
  for (const corner of outline) {
    if (previous[1] > y !== corner[1] > y) {
      const [low, high] = corner[1] > y ? [previous, corner] : [corner, previous];
      const x = low[0] + ((high[0] - low[0]) * (y - low[1])) / (high[1] - low[1]);
      crossings.push({ x, turn: corner[1] > y ? -1 : 1 });
    }
    previous = corner;
  }
  crossings.sort((one, other) => one.x - other.x);
  let turns = 0;
  return crossings
    .slice(1)
    .map(({ x }, index) => ({ from: crossings[index]!.x, to: x, turns: (turns += crossings[index]!.turn) }))
    .filter((span) => span.turns !== 0 && span.to > span.from);
}

/** What is left of the spans outside the covers. Both lists run west to east. */
export function spansOutside(spans: Span[], covers: Span[]): Span[] {
  const left: Span[] = [];
  let next = 0;
  for (const span of spans) {
    let from = span.from;
    for (; next < covers.length && covers[next]!.from < span.to; next++) {
      const cover = covers[next]!;
      if (cover.from > from) left.push({ ...span, from, to: cover.from });
      from = Math.max(from, cover.to);
      if (cover.to > span.to) break;
    }
    if (from < span.to) left.push({ ...span, from });
  }
  return left;
}

const MAX_CORNER_ROWS = 400;

/** Even rows, cut again at each corner: between corners a width changes evenly, so a row's middle measures it exactly. */
export function rowsBetween(south: number, north: number, count: number, cornerYs: number[] = []): Row[] {
  const corners = [...new Set(cornerYs)]
    .filter((y) => y > south && y < north)
    .sort((one, other) => one - other);
  const every = Math.ceil(corners.length / MAX_CORNER_ROWS);
  const edges = [
    ...Array.from({ length: count + 1 }, (_, index) => south + ((north - south) * index) / count),
    ...corners.filter((_, index) => index % every === 0),
  ].sort((one, other) => one - other);
  return edges.slice(1).map((top, index) => ({ y: (edges[index]! + top) / 2, heightM: top - edges[index]! }));
}
