import { useEffect, useState } from 'react';

const TICK_MS = 60_000;

/** The time, renewed each minute, so that "today" moves on while the log lies open through a night's boil. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
