import type { Consent } from '@sugarhouse/core/monitoring/protocol';
import { publishedMap } from '@sugarhouse/core/monitoring/publication';
import type { MapDocument } from '@sugarhouse/core/records/map';
import type { Database } from '../db/tables';
import { consentOf, readSiteMap } from './sites';
import type { SiteRow } from './tables';

export interface Publication {
  site: SiteRow;
  consent: Consent;
}

export const NO_CONSENT = { publicName: null, showsNames: 0, published: null } as const;

/** Taking consent back also withdraws the site, and giving it again does not publish it. */
export async function setConsent(db: Database, site: SiteRow, consent: Consent | null): Promise<void> {
  await db
    .updateTable('sites')
    .set(
      consent
        ? { publicName: consent.publicName.trim(), showsNames: consent.showsNames ? 1 : 0 }
        : NO_CONSENT,
    )
    .where('id', '=', site.id)
    .where('accountId', '=', site.accountId)
    .execute();
}

export async function findPublication(db: Database): Promise<Publication | undefined> {
  const site = await db.selectFrom('sites').selectAll().where('published', '=', 1).executeTakeFirst();
  const consent = site && consentOf(site);
  return site && consent ? { site, consent } : undefined;
}

export async function readPublishedMap(
  db: Database,
  { site, consent }: Publication,
): Promise<MapDocument | undefined> {
  const document = await readSiteMap(db, site);
  return document && publishedMap(document, consent);
}

/** False if nothing was published. */
export async function withdraw(db: Database): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('sites')
    .set({ published: null })
    .where('published', '=', 1)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Shows a site to guests in place of any other. A refusal leaves the other standing. */
export function publish(db: Database, site: SiteRow): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await withdraw(transaction);
    const { numUpdatedRows } = await transaction
      .updateTable('sites')
      .set({ published: 1 })
      .where('id', '=', site.id)
      .where('publicName', 'is not', null)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n)
      throw new Error(
        `The owner of ${site.name} has not consented. They can in the app: Monitor, the site, Site setup, Show to guests.`,
      );
  });
}

/** What guests would miss in a site, for the operator who publishes it. */
export async function readSiteGaps(db: Database, site: SiteRow): Promise<string[]> {
  return [
    !(await readSiteMap(db, site)) && 'It has no map. Its owner can choose one in Site setup.',
    site.simulated === null && 'It has no readings yet.',
    site.simulated === 1 && 'Its readings are simulated, and guests are told so.',
  ].filter((gap) => gap !== false);
}
