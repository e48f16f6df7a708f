import type { Command } from 'commander';
import { print } from './support';

function parseInputs(json: string): Record<string, unknown> {
  const message = `--inputs must be a JSON object, such as '{"sapBrix":2.5}'`;
  let inputs: unknown;
  try {
    inputs = JSON.parse(json);
  } catch (cause) {
    throw new Error(message, { cause });
  }
  if (typeof inputs !== 'object' || inputs === null || Array.isArray(inputs)) throw new Error(message);
  return inputs as Record<string, unknown>;
}

async function calculate(
  id: string | undefined,
  options: { inputs?: string },
  command: Command,
): Promise<void> {
  const { CALCULATORS, findCalculator } = await import('@sugarhouse/core/calculators/catalog');
  const { inputsText, resultText } = await import('@sugarhouse/core/calculators/plainText');
  const { runCalculator } = await import('@sugarhouse/core/calculators/run');

  if (id === undefined) {
    if (options.inputs !== undefined) throw new Error('name a calculator; `sugarhouse calc` lists them');
    const list = CALCULATORS.map(({ id, title, summary }) => ({ id, title, summary }));
    return print(command, list, list.map(({ id, summary }) => `${id.padEnd(16)}${summary}`).join('\n'));
  }
  const calculator = findCalculator(id);
  if (!calculator)
    throw new Error(`no calculator is named ${JSON.stringify(id)}; \`sugarhouse calc\` lists them`);
  if (options.inputs === undefined) {
    const { fields, outputs, example } = calculator;
    return print(command, { inputs: fields, outputs, example }, inputsText(calculator));
  }
  const { result, problems } = runCalculator(calculator, parseInputs(options.inputs));
  if (!result) {
    throw new Error(problems.map(({ field, message }) => `${JSON.stringify(field)}: ${message}`).join(' '));
  }
  print(command, result.outputs, resultText(calculator, result));
}

export function addCalcCommand(program: Command): void {
  program
    .command('calc')
    .description('run a calculator; without inputs, describe it; without an id, list them all')
    .argument('[id]', 'a calculator, such as sapToSyrup')
    .option('--inputs <json>', 'its inputs, in the units that their names say')
    .action(calculate);
}
