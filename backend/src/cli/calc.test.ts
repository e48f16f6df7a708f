import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { Command } from 'commander';
import { describe, expect, it, vi } from 'vitest';
import { addCalcCommand } from './calc';

const cases = JSON.parse(
  readFileSync(new URL('../../../core/src/calculators/fixtures/cases.json', import.meta.url), 'utf8'),
);

async function calc(...args) {
  const log = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  const program = new Command().option('--json');
  addCalcCommand(program);
  try {
    await program.parseAsync(['calc', ...args], { from: 'user' });
    return log.mock.calls.join('\n');
  } finally {
    log.mockRestore();
  }
}

describe('sugarhouse calc', () => {
  it.each(cases)('$calculator $inputs', async ({ calculator, inputs, expected, tolerance }) => {
    const outputs = JSON.parse(await calc(calculator, '--inputs', JSON.stringify(inputs), '--json'));
    const offBy = (name) => (outputs[name] === expected[name] ? 0 : Math.abs(outputs[name] - expected[name]));
    expect(Math.max(...Object.keys(expected).map(offBy))).toBeLessThanOrEqual(tolerance);
  });

  it('prints the result with its citation, lists the calculators and describes one', async () => {
    expect(await calc('sapToSyrup', '--inputs', '{"sapBrix":2.5,"targetBrix":66.9}')).toMatch(
      /35\.24 : 1[^]*p\. 13/,
    );
    expect(JSON.parse(await calc('--json'))).toHaveLength(20);
    expect(await calc('lift')).toMatch(/liftFt +0 to 35 ft/);
  });

  it.each([
    [['syrup'], /no calculator is named "syrup"/],
    [['lift', '--inputs', '{liftFt:3}'], /must be a JSON object/],
    [['lift', '--inputs', '[]'], /must be a JSON object/],
    [['lift', '--inputs', '{"height":3}'], /"height": No such input. The inputs are liftFt, vacuumInHg/],
    [['lift', '--inputs', '{"liftFt":"3","vacuumInHg":20}'], /"liftFt": Enter a number from 0 to 35 ft/],
  ])('refuses %j', async (args, message) => {
    await expect(calc(...args)).rejects.toThrow(message);
  });

  it('exits non-zero with one line and nothing on standard output', { timeout: 60_000 }, async () => {
    const main = fileURLToPath(new URL('main.ts', import.meta.url));
    const args = ['--import', 'tsx', main, 'calc', 'sapToSyrup', '--inputs', '{"sapBrix":66}', '--json'];
    await expect(promisify(execFile)(process.execPath, args)).rejects.toMatchObject({
      code: 1,
      stdout: '',
      stderr: 'error: "sapBrix": Enter 0.5 to 35 Brix.\n',
    });
  });
});
