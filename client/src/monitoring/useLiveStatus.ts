import { siteStatusAt, type SiteStatus } from '@sugarhouse/core/monitoring/siteStatus';
import { useEffect, useMemo, useState } from 'react';
import type { LiveSite, SiteClock } from './siteSource';

const CLOCK_TICK_MS = 10_000;

/** A site's last known readings, ageing by its clock whether or not new ones arrive. */
export function useLiveStatus(site: LiveSite, clock: SiteClock): { now: number; status: SiteStatus } {
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), CLOCK_TICK_MS);
    return () => clearInterval(timer);
  }, [clock]);

  return useMemo(() => {
    const latest = new Map(site.latest.map((reading) => [reading.sensorId, reading]));
    return { now, status: siteStatusAt(site, (sensorId) => latest.get(sensorId), now) };
  }, [site, now]);
}
