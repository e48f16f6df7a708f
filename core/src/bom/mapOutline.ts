import { escape } from 'html-escaper';
import { featuresOf, positionsOf } from '../maps/document';
import { boundsOf, centerOf, localPlane, type Position } from '../maps/geodesy';
import { diameterName, featureName } from '../maps/names';
import type { Line, MapDocument } from '../records/map';
import { formatNumber } from '../units/format';
import { METRES, type UnitSystem } from '../units/measures';

export interface OutlineOptions {
  width?: number;
  height?: number;
  system?: UnitSystem;
}

const MARGIN = 34;
const INK = '#111827';
const PIPE = '#0F4A2F';
const FADED = '#6B7280';
/** Past this many, names would hide the lines. */
const MAX_LABELS = 14;
const MAX_LETTERS = 30;
const LETTER_WIDTH = 5.6;
const LINE_HEIGHT = 12;
const LABEL_GAP = 9;
/** A map of one pin still gets a sensible scale. */
const LEAST_SPAN_M = 50;

function strokeOf({ lineKind, status, diameterIn }: Line): string {
  const width = lineKind === 'lateral' || status === 'notTubing' ? 0.6 : Math.min(4, 1.8 * diameterIn);
  const dashes = { planned: 'none', existing: '6 4', notTubing: '1 3' }[status];
  return `stroke="${status === 'planned' ? PIPE : FADED}" stroke-width="${width}" stroke-dasharray="${dashes}"`;
}

/** The longest round length (1, 2 or 5 of some power of ten) that fits in a quarter of the width. */
function scaleBar(pixelsPerM: number, width: number, height: number, system: UnitSystem): string {
  const { factor, symbol } = METRES[system];
  const room = (width / 4 / pixelsPerM) * factor;
  const power = 10 ** Math.floor(Math.log10(room));
  const length = power * ([5, 2].find((step) => step * power <= room) ?? 1);
  const pixels = ((length / factor) * pixelsPerM).toFixed(1);
  return `<path d="M10 ${height - 13}v4h${pixels}v-4" fill="none" stroke="${INK}"/><text x="14" y="${height - 14}">${formatNumber(length)} ${symbol}</text>`;
}

/** Writes each label on the side away from the middle, else on the other, and leaves out one that would cover another. */
function labeller(width: number): (at: [number, number], text: string) => string {
  const taken: { left: number; right: number; y: number }[] = [];
  return ([x, y], text) => {
    const letters = [...text];
    const short = letters.length > MAX_LETTERS ? `${letters.slice(0, MAX_LETTERS - 1).join('')}…` : text;
    const length = Math.min(letters.length, MAX_LETTERS) * LETTER_WIDTH;
    const sides = [
      {
        left: x - LABEL_GAP - length,
        right: x - LABEL_GAP,
        y,
        anchor: `x="${x - LABEL_GAP}" text-anchor="end"`,
      },
      { left: x + LABEL_GAP, right: x + LABEL_GAP + length, y, anchor: `x="${x + LABEL_GAP}"` },
    ];
    const side = (x <= width / 2 ? sides : sides.reverse()).find(
      ({ left, right }) =>
        left >= 0 &&
        right <= width &&
        taken.every(
          (other) => right < other.left || left > other.right || Math.abs(y - other.y) > LINE_HEIGHT,
        ),
    );
    if (!side) return '';
    taken.push(side);
    // Drawn twice, since not every SVG renderer can paint a stroke behind its fill.
    const write = (paint: string) => `<text ${side.anchor} y="${y + 4}" ${paint}>${escape(short)}</text>`;
    return write('stroke="#fff" stroke-width="3"') + write('');
  };
}

/** A map as a small self-contained SVG, north up, that prints well in grey. Existing lines are dashed. */
export function mapOutline(
  drawing: Omit<MapDocument, 'map'>,
  { width = 640, height = 300, system = 'us' }: OutlineOptions = {},
): string {
  const svg = (body: string) =>
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" role="img" aria-label="Map" font-family="sans-serif" font-size="11" fill="${INK}">${body}</svg>`;
  const bounds = boundsOf(featuresOf(drawing).flatMap(positionsOf));
  if (!bounds) return svg('');
  const plane = localPlane(centerOf(bounds));
  const [spanX, spanY] = plane
    .toXY([bounds.north, bounds.east])
    .map((half) => Math.max(2 * half, LEAST_SPAN_M));
  const pixelsPerM = Math.min((width - 2 * MARGIN) / spanX!, (height - 2 * MARGIN) / spanY!);
  const place = (position: Position): [number, number] => {
    const [x, y] = plane.toXY(position);
    return [
      Math.round(width * 5 + x * pixelsPerM * 10) / 10,
      Math.round(height * 5 - y * pixelsPerM * 10) / 10,
    ];
  };
  const points = (positions: readonly Position[]) => positions.map(place).join(' ');
  const label = labeller(width);

  const { areas, lines, pins } = drawing;
  const mainlines = lines.filter(({ lineKind, status }) => lineKind === 'mainline' && status !== 'notTubing');
  const outlets = pins.filter(({ type }) => type === 'tank' || type === 'pumpHouse');
  const middleOf = ({ points: path }: Line): Position => {
    const [before, after] = [path[Math.floor((path.length - 1) / 2)]!, path[Math.floor(path.length / 2)]!];
    return [(before[0] + after[0]) / 2, (before[1] + after[1]) / 2];
  };
  return svg(
    [
      ...areas.map(({ polygon }) => `<polygon points="${points(polygon)}" fill="#E6F4EC" stroke="#B7D3C6"/>`),
      ...lines.map(
        (line) =>
          `<polyline points="${points(line.points)}" fill="none" stroke-linejoin="round" ${strokeOf(line)}/>`,
      ),
      ...pins.map((pin) => {
        const [x, y] = place([pin.lat, pin.lon]);
        return `<circle cx="${x}" cy="${y}" r="${outlets.includes(pin) ? 5 : 2.5}" stroke="#fff"/>`;
      }),
      ...(outlets.length > MAX_LABELS ? [] : outlets).map((pin) =>
        label(place([pin.lat, pin.lon]), featureName(pin)),
      ),
      ...(mainlines.length > MAX_LABELS ? [] : mainlines).map((line) =>
        label(place(middleOf(line)), `${diameterName(line.diameterIn)} · ${featureName(line)}`),
      ),
      scaleBar(pixelsPerM, width, height, system),
      `<path d="M${width - 16} 8l5 14l-5-3l-5 3z"/><text x="${width - 16}" y="34" text-anchor="middle">N</text>`,
    ].join(''),
  );
}
