import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** The wall clock at `moment`, as records store it. */
export const toLocalDateTime = (moment: Date): string => format(moment, "yyyy-MM-dd'T'HH:mm:ss");
export const toLocalDate = (moment: Date): string => format(moment, 'yyyy-MM-dd');
export const dayOf = (localDateTime: string): string => localDateTime.slice(0, 10);

/** `Mar 14, 2026`, in every time zone. `pattern` is a date-fns pattern for the day alone. */
export const formatDay = (localDate: string, pattern = 'MMM d, yyyy'): string =>
  format(parseISO(`${dayOf(localDate)}T12:00`), pattern);

/** `11:30 PM`. Read on a fixed winter day, since the reader's zone may skip that hour on the real one. */
export const formatTime = (localDateTime: string): string =>
  format(parseISO(`2001-01-15${localDateTime.slice(10)}`), 'h:mm a');

export const formatDayAndTime = (localDateTime: string): string =>
  `${formatDay(localDateTime)}, ${formatTime(localDateTime)}`;
