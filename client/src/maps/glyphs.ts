import type { Pin } from '@sugarhouse/core/records/map';
import { INK } from './inks';
import type { SceneMark } from './scene';

/** A square picture, as SVG that both map views can show. It never holds a user's text. */
export interface Glyph {
  svg: string;
  size: number;
}

const glyph = (size: number, body: string, box = size): Glyph => ({
  size,
  svg: `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${-box / 2} ${-box / 2} ${box} ${box}" stroke-linecap="round" stroke-linejoin="round">${body}</svg>`,
});

const disc = (radius: number, fill: string, stroke: string = INK.paper, width = 2): string =>
  `<circle r="${radius}" fill="${fill}" stroke="${stroke}" stroke-width="${width}"/>`;

const strokes = (path: string, color: string = INK.paper): string =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="1.8"/>`;

const PIN_PATHS: Record<Pin['type'], string> = {
  pumpHouse: 'M-7 -1L0 -7L7 -1M-5 -2V6H5V-2M0 6V2',
  tank: 'M-6 -4A6 2.5 0 0 1 6 -4A6 2.5 0 0 1 -6 -4V4A6 2.5 0 0 0 6 4V-4',
  gateway:
    'M0 -2L-3 7M0 -2L3 7M-3.5 -5A5 5 0 0 0 -3.5 1M3.5 -5A5 5 0 0 1 3.5 1M-6.5 -6.5A9 9 0 0 0 -6.5 2.5M6.5 -6.5A9 9 0 0 1 6.5 2.5',
  node: 'M-5 -1H5V6H-5ZM2 -1V-7M-2 2.5H-1',
  sensor: 'M-6 5A7 7 0 1 1 6 5M0 2L3 -2',
  other: 'M-4 7V-6H6L3 -2.5L6 1H-4',
};

export const pinGlyph = (type: Pin['type'], color: string, size = 30): Glyph =>
  glyph(size, disc(13.5, color) + strokes(PIN_PATHS[type]), 30);

/** Points `degrees` clockwise from north. */
export const arrowGlyph = (color: string, degrees: number): Glyph =>
  glyph(
    24,
    `<path transform="rotate(${degrees})" d="M0 -8L7 7L0 3L-7 7Z" fill="${color}" stroke="${INK.paper}" stroke-width="1.5"/>`,
  );

/** Handles are drawn small inside a target that is wide enough for a thumb. */
const HANDLE_SIZE = 44;

export function markGlyph(shape: SceneMark['shape'], color: string): Glyph {
  switch (shape) {
    case 'dot':
      return glyph(14, disc(5, color));
    case 'uphill':
      return glyph(22, disc(9.5, color) + strokes('M-4 4L4 -4M-1.5 -4H4V1.5'));
    case 'warning':
      return glyph(22, disc(9.5, color) + strokes('M0 -5V1M0 4.6V5'));
    case 'here':
      return glyph(36, `<circle r="17" fill="${color}" fill-opacity="0.2"/>${disc(7, color, INK.paper, 3)}`);
    case 'handle':
      return glyph(HANDLE_SIZE, disc(8, INK.paper, color, 3.5));
    case 'activeHandle':
      return glyph(HANDLE_SIZE, disc(15, 'none', color) + disc(10, color, INK.paper, 3));
    case 'ring':
      return glyph(HANDLE_SIZE, disc(20, 'none', color, 2.5));
    case 'addHandle':
      return glyph(HANDLE_SIZE, disc(7.5, INK.paper, color, 1.2) + strokes('M-3.5 0H3.5M0 -3.5V3.5', color));
  }
}
