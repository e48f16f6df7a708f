import { escape } from 'html-escaper';
import type { Statement } from './statement';
import { wordEntry, wordStatement, type StatementLine } from './statementText';

const STYLE = `
*{box-sizing:border-box}
body{margin:0;background:#F5F6F8;color:#111827;font:16px/1.4 system-ui,sans-serif;font-variant-numeric:tabular-nums}
main{max-width:46rem;margin:auto;padding:16px;overflow-wrap:anywhere}
header{background:#0F4A2F;color:#fff;border-radius:18px;padding:20px}
header p{margin:0;color:#B7D3C6}
h1{margin:2px 0;font-size:1.5rem;line-height:1.2}
header .label{margin-top:18px}
header .balance{color:#fff;font-size:2.5rem;font-weight:800;line-height:1.15}
nav{display:flex;flex-wrap:wrap;gap:8px;margin-top:16px}
nav a{padding:13px 18px;border-radius:12px;background:#fff;color:#0F4A2F;font-weight:600;text-decoration:none}
nav a[aria-current]{background:#0F4A2F;color:#fff}
dl{display:grid;grid-template-columns:repeat(auto-fit,minmax(9.5rem,1fr));gap:8px;margin:16px 0}
dl div,table{background:#fff;border-radius:16px}
dl div{padding:12px 14px}
dt,small,footer,thead{color:#4B5563;font-size:.8125rem}
dd{margin:0;font-size:1.25rem;font-weight:700}
table{width:100%;border-collapse:collapse;font-size:.9375rem}
th,td{padding:10px 12px 10px 0;text-align:right;vertical-align:top}
th:first-child{padding-left:14px;text-align:left}
tbody tr{border-top:1px solid #E5E7EB;break-inside:avoid}
tbody th{font-weight:600}
td,thead th{overflow-wrap:normal}
small{display:block;font-weight:400}
.paid{color:#047857;white-space:nowrap}
.sum td{font-weight:700}
footer{padding:16px 4px}
@media screen and (max-width:30rem){tr{display:grid;grid-template-columns:1fr auto;grid-template-rows:auto 1fr;padding:10px 0}
th,td{padding-block:0}th:first-child{grid-row:span 2}td{font-weight:600}td+td{color:#4B5563;font-size:.8125rem;font-weight:400}}
@media print{body{background:none;font-size:11pt}main{max-width:none;padding:0}nav{display:none}
header,dl div{background:none;padding:0}header,header p,header .balance,.paid{color:#000}}`;

const page = (title: string, body: string): string => `<!doctype html>
<html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow"><meta name="referrer" content="no-referrer">
<title>${escape(title)}</title><style>${STYLE}</style></head>
<body><main>${body}</main></body></html>`;

const row = (line: StatementLine): string =>
  `<tr><th scope="row"><small>${escape(line.when)}</small>${escape(line.title)}<small>${escape(line.detail)}</small></th>` +
  `<td${line.isPayment ? ' class="paid"' : ''}>${escape(line.amount)}</td><td>${escape(line.balance)}</td></tr>`;

const sumRow = (label: string, balance: string): string =>
  `<tr class="sum"><th scope="row" colspan="2">${label}</th><td>${escape(balance)}</td></tr>`;

function seasonLinks({ years, year }: Statement): string {
  if (years.every((each) => each === year)) return '';
  const links = years.map(
    (each) => `<a href="?season=${each}"${each === year ? ' aria-current="page"' : ''}>${each}</a>`,
  );
  return `<nav aria-label="Seasons">${links.join('')}</nav>`;
}

/** The supplier's page, whole in one document: no script and nothing to fetch. It never shows a load's note. */
export function renderStatementPage(statement: Statement): string {
  const text = wordStatement(statement);
  const updated = new Date(statement.updatedAt).toISOString().slice(0, 16).replace('T', ' ');
  return page(
    `${text.title}: ${statement.supplier.name}`,
    `<header><p>${escape(text.title)}</p><h1>${escape(statement.supplier.name)}</h1><p>${escape(text.buyer)}</p>
<p class="label">${escape(text.balanceLabel)}</p><p class="balance">${escape(text.balance)}</p>
<p>${escape(text.rate)}</p>${text.caveat ? `<p>${escape(text.caveat)}</p>` : ''}</header>
${seasonLinks(statement)}
<dl>${[...text.sap, ...text.money].map(([label, value]) => `<div><dt>${escape(label)}</dt><dd>${escape(value)}</dd></div>`).join('')}</dl>
<table><thead><tr><th scope="col">Load or payment</th><th scope="col">Amount</th><th scope="col">Balance</th></tr></thead>
<tbody>${sumRow('Opening balance', text.opening)}
${statement.entries.map((entry) => row(wordEntry(entry, statement))).join('\n')}
${sumRow('Closing balance', text.closing)}</tbody></table>
<footer>Last updated ${updated} UTC. A load logged without signal appears once the sugarhouse is back online.</footer>`,
  );
}

export const renderMissingStatementPage = (): string =>
  page(
    'Statement not found',
    '<header><h1>This statement link does not work</h1><p>It may have been replaced. Ask the sugarhouse for a new one.</p></header>',
  );
