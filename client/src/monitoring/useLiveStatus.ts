import { siteStatusAt, type SiteStatus } from '@sugarhouse/core/monitoring/siteStatus';
import { useEffect, useMemo, useState } from 'react';
import type { LiveSite, SiteClock } from './siteSource';

const CLOCK_TICK_MS = 10_000;

/** A site's last known readings, ageing by its clock whether or not new ones arrive. */
export function useLiveStatus(site: LiveSite, clock: SiteClock): { now: number; status: SiteStatus } {
  const [ticks, setTicks] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTicks((count) => count + 1), CLOCK_TICK_MS);
    return () => clearInterval(timer);
  }, []);

  return useMemo(() => {
    void ticks;
    // Read again with each new reading too, since the reply that brought it may have corrected the clock.
    const now = clock.now();
    const latest = new Map(site.latest.map((reading) => [reading.sensorId, reading]));
    return { now, status: siteStatusAt(site, (sensorId) => latest.get(sensorId), now) };
  }, [site, clock, ticks]);
}
