import type { Decision, ImportPreview } from '@sugarhouse/core/imports/protocol';
import {
  describeAfter,
  describeAnswer,
  describeBefore,
  describePlace,
  describeTable,
  describeTotals,
  noteLists,
} from '@sugarhouse/core/imports/wording';
import type { UnitSystem } from '@sugarhouse/core/units/measures';

const OPTIONS_SHOWN = 6;

const section = (title: string, lines: readonly string[]): string[] =>
  lines.length === 0 ? [] : [[title, ...lines.map((line) => `  ${line}`)].join('\n')];

function describeDecision(decision: Decision): string[] {
  const { id, label, detail, options, answer, error } = decision;
  if (answer !== null) return [`${label}: ${describeAnswer(decision)}  [${id}=${answer}]`];
  const flag = (value: string): string =>
    `  --answer ${/^[\w.=-]+$/.test(id + value) ? `${id}=${value}` : JSON.stringify(`${id}=${value}`)}`;
  const ways = options.slice(0, OPTIONS_SHOWN).map((option) => `${flag(option.value)}  ${option.label}`);
  return [[label, detail, error].filter(Boolean).join(' '), ...(ways.length > 0 ? ways : [flag('NUMBER')])];
}

/** The preview that the apps show, for a terminal. */
export function previewText(preview: ImportPreview, system: UnitSystem): string {
  const totals = describeTotals(preview, system);
  return [
    ...section('Would import', totals.length > 0 ? totals : ['Nothing']),
    ...section('Questions', preview.questions.flatMap(describeDecision)),
    ...section(
      'Seasons',
      preview.seasons.flatMap((season) =>
        describeTotals(season, system).map((line) => `${season.year}: ${line}`),
      ),
    ),
    ...section(
      'Balances',
      preview.balances.flatMap((balance) => [
        `${balance.name}: ${describeBefore(balance)} -> ${describeAfter(balance)}`,
        ...balance.remarks.map((remark) => `  ${remark}`),
      ]),
    ),
    ...noteLists(preview).flatMap(({ title, notes }) =>
      section(
        title,
        notes.map((note) => `${describePlace(note)}: ${note.message}`),
      ),
    ),
    ...preview.tables.flatMap((table) =>
      section(describeTable(table), [
        ...[...table.guesses, ...table.columns].flatMap(describeDecision),
        ...table.examples,
      ]),
    ),
  ].join('\n\n');
}
