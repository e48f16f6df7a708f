import type { z } from 'zod';
import { numberIn } from './positions';

const squeezed = (text: string): string => text.toLowerCase().replace(/[\s_-]/g, '');

/** What a column is often called instead. A shapefile cuts names to ten letters. */
const OTHER_KEYS: Record<string, string[]> = {
  diameterIn: ['diameter', 'diametre', 'diamètre', 'diam', 'dia', 'pipesize'],
  tapsPerAcre: ['tapsperacr'],
  taps: ['entailles'],
};

/** Also `1,000`, and inches as pipe is sold: `3/4`, `1 1/4"`, `1-1/2 in`. */
function figureIn(value: unknown): number {
  if (typeof value !== 'string') return numberIn(value);
  const text = value.trim().replace(/ ?(["”″]|in\.?|inch(es)?|po)$/i, '');
  const [, whole = 0, over, under] = /^(?:(\d+)[ -])?(\d+)\/(\d+)$/.exec(text) ?? [];
  return under
    ? Number(whole) + Number(over) / Number(under)
    : numberIn(text.replace(/^([1-9]\d{0,2}),(\d{3})$/, '$1$2'));
}

/** Text that a record will accept, from whatever the file held. */
export function textIn(value: unknown, maxLength: number): string {
  const text = typeof value === 'string' || typeof value === 'number' ? String(value) : '';
  return text.replaceAll('\0', '').slice(0, maxLength);
}

/** A shape's properties, whatever their case. A value that makes no sense gives way to the default and is reported. */
export class Properties {
  private readonly values: Map<string, unknown>;

  constructor(
    values: Record<string, unknown>,
    private readonly onUnreadable: (key: string, value: string, used: string) => void,
  ) {
    const given = Object.entries(values).filter(([, value]) => value != null && value !== '');
    this.values = new Map(given.map(([key, value]) => [squeezed(key), value]));
  }

  text(maxLength: number, ...keys: string[]): string {
    return textIn(
      keys.map((key) => this.values.get(key)).find((value) => value !== undefined),
      maxLength,
    );
  }

  number<Value extends number | null>(key: string, schema: z.ZodType<Value>, fallback: Value): Value {
    return this.read(key, fallback, (value) => schema.safeParse(figureIn(value)).data);
  }

  choice<Value extends string | boolean>(key: string, options: readonly Value[], fallback: Value): Value {
    const spelling = (value: unknown): string => squeezed(typeof value === 'object' ? '' : String(value));
    return this.read(key, fallback, (value) => options.find((it) => spelling(it) === spelling(value)));
  }

  private read<Value>(key: string, fallback: Value, parse: (value: unknown) => Value | undefined): Value {
    const value = [squeezed(key), ...(OTHER_KEYS[key] ?? [])]
      .map((each) => this.values.get(each))
      .find((each) => each !== undefined);
    if (value === undefined) return fallback;
    const parsed = parse(value);
    if (parsed === undefined) this.onUnreadable(key, textIn(value, 40), String(fallback ?? 'none'));
    return parsed ?? fallback;
  }
}
