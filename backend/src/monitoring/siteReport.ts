import type { Database } from '../db/tables';
import { readSensors } from './sites';
import type { SensorRow } from './tables';

/** What the operator is told of a site. */
export interface SiteReport {
  id: string;
  name: string;
  account: string;
  hasKey: boolean;
  lastPostAt: string | null;
  guests: 'no consent' | 'owner consents' | 'published';
  sensors: Pick<SensorRow, 'id' | 'channel' | 'name' | 'kind' | 'unit' | 'fullAt'>[];
}

export async function listSites(db: Database): Promise<SiteReport[]> {
  const sites = await db
    .selectFrom('sites')
    .innerJoin('accounts', 'accounts.id', 'sites.accountId')
    .selectAll('sites')
    .select('email')
    .orderBy('sites.createdAt')
    .execute();
  return Promise.all(
    sites.map(async (site) => ({
      id: site.id,
      name: site.name,
      account: site.email,
      hasKey: site.keyHash !== null,
      lastPostAt: site.lastPostAt === null ? null : new Date(site.lastPostAt).toISOString(),
      guests: site.published ? 'published' : site.publicName === null ? 'no consent' : 'owner consents',
      sensors: (await readSensors(db, site)).map(({ id, channel, name, kind, unit, fullAt }) => ({
        id,
        channel,
        name,
        kind,
        unit,
        fullAt,
      })),
    })),
  );
}

export const describeSite = ({
  id,
  name,
  account,
  hasKey,
  lastPostAt,
  guests,
  sensors,
}: SiteReport): string =>
  [
    `${id}  ${name} (${account})`,
    `  ${hasKey ? 'has a key' : 'no key'}; last post: ${lastPostAt ?? 'none'}; guests: ${guests}`,
    ...sensors.map((sensor) => `  ${sensor.channel}: ${sensor.name}, ${sensor.kind} in ${sensor.unit}`),
  ].join('\n');
