import { qrModules, QUIET_MODULES, type ErrorCorrection } from './qrModules';

/** A code as SVG markup for a printed page. It fills its parent, quiet zone included, and holds no user text. */
export function qrMarkup(value: string, level: ErrorCorrection = 'M'): string {
  const { size, data } = qrModules(value, level);
  const squares = Array.from(data, (dark, index) =>
    dark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  const side = size + 2 * QUIET_MODULES;
  return (
    `<svg viewBox="${-QUIET_MODULES} ${-QUIET_MODULES} ${side} ${side}" shape-rendering="crispEdges">` +
    `<path d="${squares.join('')}"/></svg>`
  );
}
