import { escape } from 'html-escaper';
import { LABEL_SIZE, type Box, type LabelLayout, type LabelLine } from './labelLayout';

const STYLE = `
@page { size: 4in 6in; margin: 0 }
body { margin: 0; font-family: Helvetica, Arial, sans-serif; -webkit-text-size-adjust: none }
svg { display: block }
body > svg { width: 100%; max-width: 4in; break-inside: avoid }
body > svg + svg { break-before: page }`;

const place = ({ left, top, width, height }: Box): string =>
  `x="${left}" y="${top}" width="${width}" height="${height}"`;

/** Where a sans-serif baseline falls in its line. */
const BASELINE = 0.79;

const drawLine = ({ text, left, top, width, height, size, bold, reversed }: LabelLine): string =>
  `<text x="${left + width / 2}" y="${top + height * BASELINE}" font-size="${size}" ` +
  `font-weight="${bold ? 700 : 400}" fill="${reversed ? '#fff' : '#000'}">${escape(text)}</text>`;

// A point short of the page, so that rounding in a print engine cannot spill onto a second label.
const VIEW_BOX = `0 0 ${LABEL_SIZE.width} ${LABEL_SIZE.height - 1}`;

/**
 * One 4 x 6 page per label. It is drawn as SVG, because printing drops CSS backgrounds and phones disagree
 * on the size of a CSS point. `drawQr` returns the SVG markup of a code.
 */
export function renderLabelPages(labels: readonly LabelLayout[], drawQr: (value: string) => string): string {
  const pages = labels.map(
    ({ bars, lines, qr }) =>
      `<svg viewBox="${VIEW_BOX}" text-anchor="middle">` +
      bars.map((bar) => `<rect ${place(bar)}/>`).join('') +
      lines.map(drawLine).join('') +
      `<svg ${place(qr)}>${drawQr(qr.value)}</svg></svg>`,
  );
  const title = labels.length === 1 ? labels[0]?.title : undefined;
  return (
    `<!doctype html><html lang="en"><head><meta charset="utf-8">` +
    `<meta name="viewport" content="width=device-width, initial-scale=1">` +
    `<title>${escape(title ?? 'Barrel labels')}</title><style>${STYLE}</style></head>` +
    `<body>${pages.join('')}</body></html>`
  );
}
