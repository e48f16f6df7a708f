import { takeBatch, type SyncPosition } from '@sugarhouse/core/sync/protocol';
import type { Database } from '../db/tables';
import type { PushResult } from './push';

export interface PulledPage {
  position: SyncPosition;
  more: boolean;
  /** Each record's JSON as stored, so that a page is sent without being parsed. */
  bodies: string[];
}

export async function isKnownCommit(db: Database, accountId: string, commit: string): Promise<boolean> {
  const row = await db
    .selectFrom('syncCommits')
    .select('id')
    .where('accountId', '=', accountId)
    .where('id', '=', commit)
    .executeTakeFirst();
  return row !== undefined;
}

/** The changes after `cursor`, in commit order. */
export async function pull(
  db: Database,
  accountId: string,
  cursor: number,
  limit: number,
  ownSeqs: PushResult['ownSeqs'],
): Promise<PulledPage> {
  // Read first: everything up to this counter is committed, whatever is being written now.
  const head = await db
    .selectFrom('syncCounters')
    .select(['seq', 'lastCommit'])
    .where('accountId', '=', accountId)
    .executeTakeFirst();
  const headSeq = head?.seq ?? 0;
  const { after, through } = ownSeqs ?? { after: 0, through: 0 };
  const rows = await db
    .selectFrom('records')
    .select(['seq', 'body'])
    .where('accountId', '=', accountId)
    // A device that was up to date starts after its own records, and spares the database reading past them.
    .where('seq', '>', cursor === after ? through : cursor)
    .where('seq', '<=', headSeq)
    .where((where) => where.or([where('seq', '<=', after), where('seq', '>', through)]))
    .orderBy('seq')
    .limit(limit + 1)
    .execute();
  const page = takeBatch(rows.slice(0, limit), ({ body }) => body.length);
  const more = page.length < rows.length;
  return {
    position: { cursor: more ? page.at(-1)!.seq : headSeq, commit: head?.lastCommit ?? null },
    more,
    bodies: page.map(({ body }) => body),
  };
}
