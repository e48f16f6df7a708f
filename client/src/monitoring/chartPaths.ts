import type { Trace } from '@sugarhouse/core/monitoring/series';
import { fractionOf, type Span } from '@sugarhouse/core/monitoring/time';

export interface Plot {
  window: Span;
  width: number;
  height: number;
  /** The pixel row of a stored value. */
  yOf: (value: number) => number;
}

const tenths = (pixels: number): number => Math.round(pixels * 10) / 10;
const xOf = (at: number, { window, width }: Plot): number => tenths(fractionOf(at, window) * width);

/** SVG path data with one closed shape for each stretch: out along its highs, and back along its lows. */
export const tracePath = (trace: Trace, plot: Plot): string =>
  trace
    .map((stretch) => {
      const highs = stretch.map(({ at, max }) => `${xOf(at, plot)} ${tenths(plot.yOf(max))}`);
      const lows = stretch.map(({ at, min }) => `${xOf(at, plot)} ${tenths(plot.yOf(min))}`);
      return `M${highs.concat(lows.reverse()).join('L')}Z`;
    })
    .join('');

/** SVG path data with a full-height band for each span in view. */
export const bandsPath = (spans: readonly Span[], plot: Plot): string =>
  spans
    .filter(({ from, to }) => to >= plot.window.from && from <= plot.window.to)
    .map(({ from, to }) => `M${xOf(from, plot)} 0H${xOf(to, plot)}V${plot.height}H${xOf(from, plot)}Z`)
    .join('');
