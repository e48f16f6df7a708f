import type { SiteHistory } from './protocol';
import { EMPTY_SERIES, joinSeries, lastReadingAt, seriesOfReadings, type Series } from './series';
import type { Reading, Site } from './site';
import { siteStatusAt, type SiteStatus } from './siteStatus';
import { DAY_MS, floorTo } from './time';

export interface SiteFrame {
  at: number;
  status: SiteStatus;
}

/** A roll-up knows each sensor's last reading only on its steps, so the frame stands on one and says so. */
export function frameAt(site: Site, history: SiteHistory, cursor: number): SiteFrame {
  const at = floorTo(cursor, history.stepMs);
  return { at, status: siteStatusAt(site, (sensorId) => lastReadingAt(seriesOf(history, sensorId), at), at) };
}

export const seriesOf = (history: SiteHistory | undefined, sensorId: string | undefined): Series =>
  history?.series[sensorId ?? ''] ?? EMPTY_SERIES;

/** Carries a history on to the readings that have come in since it was fetched. */
export function withLatest(history: SiteHistory, latest: readonly Reading[]): SiteHistory {
  const newer = latest.filter(
    ({ sensorId, at }) =>
      at < history.span.to + DAY_MS && at > (seriesOf(history, sensorId).lastAt.at(-1) ?? 0),
  );
  if (newer.length === 0) return history;
  const series = { ...history.series };
  for (const { sensorId, at, value } of newer)
    series[sensorId] = joinSeries([seriesOf(history, sensorId), seriesOfReadings([at], [value])]);
  return { ...history, series };
}
