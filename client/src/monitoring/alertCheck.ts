import { describeCondition } from '@sugarhouse/core/monitoring/alerts';
import { NEWS_PATH, type AlertNews, type NewsReply } from '@sugarhouse/core/monitoring/protocol';
import { FINEST_STEP_MS } from '@sugarhouse/core/monitoring/series';
import { METRIC_NAMES } from '@sugarhouse/core/monitoring/site';
import { ceilTo } from '@sugarhouse/core/monitoring/time';
import { formatInstant, formatReading } from '@sugarhouse/core/monitoring/wording';
import type { UnitSystem } from '@sugarhouse/core/units/measures';
import type { Runtime } from '../runtime';
import type { AlertNotice, AlertTarget, PushChannel } from './pushChannel';
import { deviceClock } from './siteSource';

/** The sensor, at the first step of the timeline by which the reading had arrived. */
export const targetOf = (
  siteId: string,
  { sensorId, at }: { sensorId: string; at: number },
): AlertTarget => ({
  siteId,
  sensorId,
  at: String(ceilTo(at, FINEST_STEP_MS)),
});

const noticeOf = (alert: AlertNews, system: UnitSystem): AlertNotice => ({
  id: `${alert.ruleId}/${alert.firedAt}`,
  title: `${alert.sensorName}: ${formatReading(alert.value, alert.kind, system)}`,
  body: `${METRIC_NAMES[alert.kind]} ${describeCondition(alert, alert.kind, system)} at ${alert.siteName}. ${formatInstant(alert.at, deviceClock.utcOffsetAt)}`,
  target: targetOf(alert.siteId, alert),
});

export interface AlertCheck {
  hasSites: boolean;
  /** How many alerts the user was told of just now. */
  told: number;
}

/**
 * Asks the server what has fired, and tells this device of each alert once, however many tabs or background runs
 * ask. `otherwise` gets those that the channel could not raise, and says whether it showed them.
 */
export async function checkForAlerts(
  runtime: Pick<Runtime, 'api' | 'storage' | 'state' | 'session'>,
  channel: PushChannel,
  otherwise?: (notices: AlertNotice[]) => boolean,
): Promise<AlertCheck> {
  const { api, storage, state } = runtime;
  const accountId = runtime.session?.accountId;
  if (!accountId) return { hasSites: false, told: 0 };
  const { hasSites, alerts } = await api.get<NewsReply>(NEWS_PATH);
  if (alerts.length === 0 || runtime.session?.accountId !== accountId) return { hasSites, told: 0 };

  const system = (state.getState().preferences.units as UnitSystem | undefined) ?? 'us';
  const key = `monitoring/${accountId}/told`;
  return storage.exclusive(key, async () => {
    const toldAt: Record<string, number> = JSON.parse((await storage.read([key]))[0] ?? '{}');
    const raised: AlertNews[] = [];
    const left: AlertNews[] = [];
    for (const alert of alerts.filter(({ ruleId, firedAt }) => !(toldAt[ruleId]! >= firedAt)))
      ((await channel.receive(noticeOf(alert, system))) ? raised : left).push(alert);
    if (left.length > 0 && otherwise?.(left.map((alert) => noticeOf(alert, system)))) raised.push(...left);

    for (const { ruleId, firedAt } of raised) toldAt[ruleId] = firedAt;
    if (raised.length > 0) await storage.write([[key, JSON.stringify(toldAt)]]);
    return { hasSites, told: raised.length };
  });
}
