import type { ZodError } from 'zod';
import { isDiskFull } from '../http/errors';

export const asOneLine = (text: string): string => text.trim().replace(/\s*[\r\n]\s*/g, ' ');

function describe(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // By name, since loading zod would double the start of every command.
  if (error.name === 'ZodError')
    return (error as ZodError).issues
      .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
      .join('; ');
  // Node reports a host that refuses on each of its addresses with no message of its own.
  if (error instanceof AggregateError && !error.message) return describe(error.errors[0]);
  return isDiskFull(error) ? `The disk is full or failing (${error.message}).` : error.message;
}

export const errorLine = (error: unknown): string => `error: ${asOneLine(describe(error))}`;
