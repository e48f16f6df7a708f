import { expect, test } from 'vitest';
import { toCsv, withoutFormulaGuard } from './csv';

test('formulas stay text and numbers stay numbers', () => {
  expect(toCsv([['=1+1', '@x\ny', -5, '-5.25', 'a,"b"', null]])).toBe(
    '\uFEFF"\'=1+1","\'@x\ny",-5,-5.25,"a,""b""",\r\n',
  );
});

test('the guard comes off only where it was put on', () => {
  expect(["'=1+1", "'tis", '=x'].map(withoutFormulaGuard)).toEqual(['=1+1', "'tis", '=x']);
});
