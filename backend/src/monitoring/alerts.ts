import { firingReading, type AlertRule } from '@sugarhouse/core/monitoring/alerts';
import { roundStored } from '@sugarhouse/core/monitoring/gateway';
import { MAX_RULES_PER_SENSOR, type AlertNews, type SiteAlerts } from '@sugarhouse/core/monitoring/protocol';
import { thresholdProblem } from '@sugarhouse/core/monitoring/ruleEntry';
import type { Reading } from '@sugarhouse/core/monitoring/site';
import { isStale } from '@sugarhouse/core/monitoring/staleness';
import { DAY_MS } from '@sugarhouse/core/monitoring/time';
import type { Database } from '../db/tables';
import { HttpError } from '../http/errors';
import type { Services } from '../http/routes';
import { requireSensor, sensorsOf } from './sites';
import type { SiteRow } from './tables';

const MAX_HISTORY = 1000;
/** A phone that was out of reach is still told of an alert this old. */
const NEWS_FOR_MS = DAY_MS;

async function readRules(db: Database, site: SiteRow): Promise<AlertRule[]> {
  const rows = await db
    .selectFrom('alertRules')
    .select(['id', 'sensorId', 'comparator', 'threshold', 'enabled', 'lastFiredAt'])
    .where('accountId', '=', site.accountId)
    .where('sensorId', 'in', sensorsOf(db, site).select('id'))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ ...row, enabled: row.enabled === 1 }));
}

/** The caller holds the site's lock, so `lastFiredAt` is what the last batch left, on any server process. */
export async function fireAlerts(
  db: Database,
  site: SiteRow,
  added: readonly Reading[],
  now: number,
): Promise<void> {
  const { accountId } = site;
  const fresh = added.filter(({ at }) => !isStale(at, now));
  if (fresh.length === 0) return;
  for (const rule of await readRules(db, site)) {
    const reading = firingReading(rule, fresh, now);
    if (!reading) continue;
    const { id: ruleId, comparator, threshold } = rule;
    await db
      .updateTable('alertRules')
      .set({ lastFiredAt: now })
      .where('accountId', '=', accountId)
      .where('id', '=', ruleId)
      .execute();
    await db
      .insertInto('firedAlerts')
      .values({ ...reading, accountId, ruleId, comparator, threshold, firedAt: now })
      .execute();
  }
}

export async function readSiteAlerts(db: Database, site: SiteRow): Promise<SiteAlerts> {
  const fired = await db
    .selectFrom('firedAlerts')
    .select(['ruleId', 'sensorId', 'at', 'value', 'firedAt'])
    .where('accountId', '=', site.accountId)
    .where('sensorId', 'in', sensorsOf(db, site).select('id'))
    .orderBy('firedAt', 'desc')
    .limit(MAX_HISTORY)
    .execute();
  return { rules: await readRules(db, site), fired };
}

/** Makes or changes a rule. An edit keeps `lastFiredAt`, so switching off and on does not start the 30 minutes anew. */
export async function saveRule(
  { db, now }: Services,
  site: SiteRow,
  { id, sensorId, comparator, threshold, enabled }: Omit<AlertRule, 'lastFiredAt'>,
): Promise<void> {
  const problem = thresholdProblem(threshold, (await requireSensor(db, site, sensorId)).kind, 'us');
  if (problem) throw new HttpError(400, problem);
  const others = (await readRules(db, site)).filter((rule) => rule.sensorId === sensorId && rule.id !== id);
  if (others.length >= MAX_RULES_PER_SENSOR)
    throw new HttpError(409, `A sensor can have ${MAX_RULES_PER_SENSOR} rules. Delete one first.`);

  const settings = {
    sensorId,
    comparator,
    threshold: roundStored(threshold),
    enabled: enabled ? 1 : 0,
  } as const;
  await db
    .insertInto('alertRules')
    .values({ ...settings, id, accountId: site.accountId, createdAt: now() })
    .onConflict((conflict) => conflict.columns(['accountId', 'id']).doUpdateSet(settings))
    .execute();
}

/** Each rule's newest alert of the last day, oldest first. A device remembers which it has shown. */
export function readNews({ db, now }: Services, accountId: string): Promise<AlertNews[]> {
  return db
    .selectFrom('alertRules as rule')
    .innerJoin('firedAlerts as alert', (join) =>
      join
        .onRef('alert.accountId', '=', 'rule.accountId')
        .onRef('alert.firedAt', '=', 'rule.lastFiredAt')
        .onRef('alert.ruleId', '=', 'rule.id'),
    )
    .innerJoin('sensors', (join) =>
      join.onRef('sensors.accountId', '=', 'alert.accountId').onRef('sensors.id', '=', 'alert.sensorId'),
    )
    .innerJoin('sites', 'sites.id', 'sensors.siteId')
    .select(['ruleId', 'firedAt', 'alert.sensorId', 'at', 'value', 'alert.comparator', 'alert.threshold'])
    .select(['siteId', 'sites.name as siteName', 'sensors.name as sensorName', 'kind'])
    .where('rule.accountId', '=', accountId)
    .where('rule.enabled', '=', 1)
    .where('rule.lastFiredAt', '>', now() - NEWS_FOR_MS)
    .orderBy('firedAt')
    .execute();
}
