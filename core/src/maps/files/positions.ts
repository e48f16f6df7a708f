import { lineSchema, type Line, type LinePoint } from '../../records/map';
import type { FilePosition, Shape } from './shapes';

/** Beside stated heights this low, a 0 is a level that someone chose, such as the tank. */
const NEAR_ZERO_M = 50;

/** Some programs write numbers as text, and some French ones with a decimal comma. */
export function numberIn(value: unknown): number {
  if (typeof value === 'number') return value;
  return typeof value === 'string' && value.trim() !== '' ? Number(value.replace(',', '.')) : NaN;
}

export function pointAt([x, y, z]: FilePosition): LinePoint | null {
  const [lon, lat, height] = [numberIn(x), numberIn(y), numberIn(z)];
  // A receiver with no fix writes 0, 0.
  if (!(Math.abs(lat) <= 85 && Math.abs(lon) <= 180) || (lat === 0 && lon === 0)) return null;
  return [lat, lon, height >= -500 && height <= 9000 ? height : null];
}

export type LineHeights = Pick<Line, 'points' | 'heightSource' | 'heightErrorM' | 'typedEndsM'>;

/** Decides which of a line's heights to believe, and names their one source. */
export function judgeHeights(points: LinePoint[], { heights, properties }: Shape): LineHeights {
  const declared = (['terrain', 'typed', 'gps', 'none'] as const).find(
    (it) => it === properties.heightSource,
  );
  const source = declared ?? ({ stated: 'typed', walked: 'gps', unrelated: 'none' } as const)[heights];
  const zeroIsReal =
    source !== 'gps' && (declared || points.some(([, , height]) => height && Math.abs(height) < NEAR_ZERO_M));
  const judged = points.map(([lat, lon, height]): LinePoint => {
    return [lat, lon, source === 'none' || (height === 0 && !zeroIsReal) ? null : height];
  });
  if (!declared && judged.every(([, , height]) => height === null)) {
    return { points: judged, heightSource: 'none' };
  }
  const typedEndsM = lineSchema.shape.typedEndsM.safeParse(properties.typedEndsM).data;
  const heightErrorM = numberIn(properties.heightErrorM);
  return {
    points: judged,
    heightSource: source,
    ...(heightErrorM >= 0 && heightErrorM < Infinity && { heightErrorM }),
    ...(typedEndsM && { typedEndsM }),
  };
}
