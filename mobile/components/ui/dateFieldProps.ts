import type { FieldProps } from './Field';

export interface DateFieldProps extends FieldProps {
  /** `2026-03-14`, or `2026-03-14T23:30:00` with `withTime`. A browser gives '' while the date is incomplete. */
  value: string;
  onChange: (value: string) => void;
  withTime?: boolean;
}
