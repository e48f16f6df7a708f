export type TypedNumber =
  { status: 'empty' } | { status: 'number'; value: number } | { status: 'invalid'; message: string };

const PLAIN = /^(\d+\.?\d*|\.\d+)$/;
const COMMA_GROUPED = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const POINT_GROUPED = /^[1-9]\d{0,2}(\.\d{3})+,\d*$/;
const SPACE_GROUPED = /^[1-9]\d{0,2}(\s\d{3})+([.,]\d*)?$/;
const ONE_COMMA_GROUP = /^[1-9]\d{0,2},\d{3}$/;
const MAX_LENGTH = 24;

function withDecimalPoint(digits: string): string {
  if (COMMA_GROUPED.test(digits)) return digits.replaceAll(',', '');
  if (POINT_GROUPED.test(digits)) return digits.replaceAll('.', '').replace(',', '.');
  return (SPACE_GROUPED.test(digits) ? digits.replace(/\s/g, '') : digits).replace(',', '.');
}

/**
 * Reads a number as people type it: `2,5` is 2.5 and `1,200` is 1200.
 * Pass `fine` for a field where three decimals are plausible, such as a rate: there `1,200` is asked about.
 */
export function parseTypedNumber(typed: string, { fine = false } = {}): TypedNumber {
  const trimmed = typed.trim();
  if (trimmed === '') return { status: 'empty' };
  const digits = trimmed.replace(/^[-−+]/, '');
  if (fine && ONE_COMMA_GROUP.test(digits)) {
    return { status: 'invalid', message: `Type ${digits.replace(',', '')} or ${digits.replace(',', '.')}.` };
  }
  const plain = digits.length > MAX_LENGTH ? '' : withDecimalPoint(digits);
  if (!PLAIN.test(plain)) return { status: 'invalid', message: 'Enter a number, such as 2.5.' };
  return { status: 'number', value: /^[-−]/.test(trimmed) ? 0 - Number(plain) : Number(plain) };
}
