import { CITATIONS, furtherReading } from './citations';
import { isChoice, type Calculator, type Condition, type Field } from './declaration';
import { optionsText, rangeText, type Result } from './run';

/** A result with its advice, working and sources, for a terminal. */
export function resultText({ id }: Calculator, result: Result): string {
  const figures = [result.headline, ...(result.beside ? [result.beside] : []), ...result.details];
  const reading = furtherReading(id);
  return [
    figures.map(({ label, text }) => `${label}: ${text}`),
    [result.advice, ...result.cautions],
    result.working.map(([step, arithmetic]) => `${step}: ${arithmetic}`),
    [`Source: ${CITATIONS[id].source}`, ...(reading ? [`Further reading: ${reading}`] : [])],
  ]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

const conditionText = (condition: Condition): string =>
  Object.entries(condition)
    .map(([name, values]) => `when ${name} is ${values.join(' or ')}`)
    .join(' and ');

function acceptedText(field: Field): string {
  const accepted = isChoice(field) ? optionsText(field) : rangeText(field, 'us');
  const optional = !isChoice(field) && field.optional ? '; optional' : '';
  const fallback = field.default === undefined ? '' : `; default ${JSON.stringify(field.default)}`;
  return `${accepted}${optional}${fallback}${field.when ? `; ${conditionText(field.when)}` : ''}`;
}

/** Every input with what it accepts, and an example. */
export function inputsText({ title, summary, fields, example }: Calculator): string {
  const lines = Object.entries(fields).flatMap(([name, field]) => {
    const variants = (field.variants ?? []).filter((variant) =>
      ['min', 'options', 'default'].some((key) => key in variant),
    );
    return [
      `  ${name.padEnd(24)}${acceptedText(field)}`,
      ...variants.map((variant) => `  ${''.padEnd(24)}${acceptedText({ ...field, ...variant } as Field)}`),
    ];
  });
  return [`${title}. ${summary}.`, ...lines, `Example: --inputs '${JSON.stringify(example)}'`].join('\n');
}
