import { escape } from 'html-escaper';
import type { MapDocument } from '../../records/map';
import type { Profile } from '../../records/profile';
import { formatCents, formatCount } from '../../units/format';
import { severityOf, type Finding } from '../check/finding';
import {
  costLines,
  costLineText,
  costText,
  incompleteText,
  isPlainCount,
  needText,
  orderText,
  scopeText,
  titleOf,
} from '../list/itemText';
import type { Item, Materials } from '../list/materials';
import { byItem } from '../list/views';
import { mapOutline } from '../mapOutline';

export interface OrderSheet {
  document: MapDocument;
  materials: Materials;
  findings: Finding[];
  producer?: Pick<Profile, 'producerName' | 'address'>;
  /** Today, as it should read. */
  date: string;
}

const MAX_PROBLEMS = 6;

const STYLE = `
@page { margin: 0.55in }
body { font: 10pt/1.3 system-ui, sans-serif; color: #111827; margin: 0; overflow-wrap: anywhere }
header { display: flex; justify-content: space-between; gap: 24pt; border-bottom: 2pt solid #0F4A2F; padding-bottom: 6pt }
h1 { font-size: 18pt; margin: 0 } p { margin: 2pt 0 } .from { text-align: right; white-space: pre-line }
.muted { color: #4B5563 } .kind { color: #0F4A2F; font-weight: 700; text-transform: uppercase; letter-spacing: 0.06em }
svg { display: block; width: 100%; max-height: 2.9in; margin: 6pt 0 }
table { width: 100%; border-collapse: collapse } tr, aside, .sums { break-inside: avoid }
th, td { padding: 2.5pt 5pt; text-align: left; border-bottom: 0.5pt solid #D1D5DB }
.group th { color: #0F4A2F; padding-top: 8pt; border-bottom: 1pt solid #0F4A2F } .group { break-after: avoid }
.number { text-align: right; white-space: nowrap } .buy { font-weight: 700; white-space: nowrap }
.sums { width: 60%; margin: 10pt 0 10pt auto } .sums tr:last-child { font-weight: 700; font-size: 12pt }
aside { border: 1pt solid #92400E; padding: 4pt 8pt }`;

/** A page to hand a dealer: only what is to be bought, with a box to tick and room to write in a price. */
export function orderSheetHtml({ document, materials, findings, producer, date }: OrderSheet): string {
  const { system } = materials;
  const row = (item: Item) =>
    `<tr><td>☐</td><td class="buy">${orderText(item, system)}</td><td>${escape(item.name)}</td><td class="muted">${isPlainCount(item) ? '' : needText(item, system)}</td><td class="number">${item.priceCents === null ? '' : formatCents(item.priceCents)}</td><td class="number${item.costCents === null ? ' muted' : ''}">${costText(item)}</td></tr>`;
  const sections = byItem({ ...materials, items: materials.items.filter(({ packs }) => packs > 0) }).map(
    ({ title, items }) => `<tr class="group"><th colspan="6">${title}</th></tr>${items.map(row).join('')}`,
  );
  const sums = costLines(materials).map(
    (line) =>
      `<tr><td>${line.label}</td><td class="muted">${line.key === 'total' || line.cents === null || !line.incomplete ? '' : 'incomplete'}</td><td class="number">${costLineText(line)}</td></tr>`,
  );
  const problems =
    materials.purpose === 'build' ? findings.filter((finding) => severityOf(finding) === 'problem') : [];
  const warning = `<aside><b>The design check found ${formatCount(problems.length, 'problem')}</b>${problems
    .slice(0, MAX_PROBLEMS)
    .map(({ title }) => `<p>${escape(title)}.</p>`)
    .join('')}</aside>`;
  const from = [producer?.producerName, producer?.address, date].filter(Boolean).join('\n');

  return `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>${titleOf(materials)}: ${escape(document.map.name)}</title><style>${STYLE}</style></head><body>
<header><div><p class="kind">${titleOf(materials)}</p><h1>${escape(document.map.name)}</h1><p class="muted">${scopeText(materials)}</p></div><p class="from">${escape(from)}</p></header>
${mapOutline(document, { system })}
<table><thead><tr><th></th><th>Buy</th><th>Item</th><th>For</th><th class="number">Price</th><th class="number">Cost</th></tr></thead><tbody>${sections.join('')}</tbody></table>
<table class="sums">${sums.join('')}</table>
<p class="number"><b>${incompleteText(materials.total)}</b></p>
${problems.length > 0 ? warning : ''}
</body></html>`;
}
