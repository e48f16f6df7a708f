import { escape } from 'html-escaper';
import { mapOutline } from '../bom/mapOutline';
import { formatContents } from '../maps/wording';
import type { MapDocument } from '../records/map';
import type { UnitSystem } from '../units/measures';
import { formatShareId } from './shareId';

/** Three pages of codes. */
export const MAX_PRINTED_FRAMES = 30;

/** A longer name is set smaller, or it would push the code onto a second page. */
const LONG_NAME = 40;

export type PrintedCode = { url: string; shareId: string } | { frames: readonly string[] };

const STYLE = `
@page { margin: 0.5in }
body { max-width: 7.2in; margin: 0.2in auto 0; font: 13pt/1.35 system-ui, sans-serif; color: #111827; text-align: center }
h1 { margin: 0; font-size: 28pt; line-height: 1.15; color: #0F4A2F; overflow-wrap: anywhere }
h1.long { font-size: 15pt }
p { margin: 0.08in 0 }
svg { display: block; width: 100% }
.outline { margin: 0.15in 0; border: 1px solid #6B7280; border-radius: 12px }
.code { width: 3.4in; margin: 0 auto }
.id { font: 700 22pt ui-monospace, monospace }
.small { font-size: 10pt; overflow-wrap: anywhere }
figure { display: inline-block; width: 2.2in; margin: 0 0.05in; font-size: 9pt; break-inside: avoid }`;

function codeSection(code: PrintedCode, qrMarkup: (value: string) => string): string {
  if ('url' in code) {
    return `<div class="code">${qrMarkup(code.url)}</div><p class="id">${formatShareId(code.shareId)}</p>
<p>Point any phone’s camera here to open this map, read-only.<br>Or type the ID into Sugarhouse, under Import via QR.</p>
<p class="small">${escape(code.url)}</p>`;
  }
  const { frames } = code;
  const figures = frames.map(
    (frame, at) =>
      `<figure>${qrMarkup(frame)}<figcaption>${at + 1} of ${frames.length}</figcaption></figure>`,
  );
  const what = frames.length === 1 ? 'this code' : `all ${frames.length} codes, in any order`;
  return `<p>In Sugarhouse, tap Import via QR and scan ${what}.<br>It needs no signal.</p>${figures.join('')}`;
}

/** A page for the pump-house wall: the map's name, its outline and its code. */
export function renderWallSheet(
  document: MapDocument,
  code: PrintedCode,
  qrMarkup: (value: string) => string,
  system: UnitSystem,
): string {
  const name = escape(document.map.name);
  const simulated = document.map.terrain === 'sample' ? ' · Simulated hillside' : '';
  return `<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width"><title>${name}</title><style>${STYLE}</style></head><body>
<h1${document.map.name.length > LONG_NAME ? ' class="long"' : ''}>${name}</h1><p>${formatContents(document)}${simulated}</p>
<div class="outline">${mapOutline(document, { system })}</div>${codeSection(code, qrMarkup)}</body></html>`;
}
