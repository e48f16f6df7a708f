import type { Share, ShareRequest } from '@sugarhouse/core/sharing/protocol';
import type { Database } from '../db/tables';
import { HttpError } from '../http/errors';

export async function endShare(db: Database, accountId: string, mapId: string): Promise<void> {
  await db
    .updateTable('shares')
    .set({ isLive: 0 })
    .where('accountId', '=', accountId)
    .where('mapId', '=', mapId)
    .where('isLive', '=', 1)
    .execute();
}

/** Brings a map's code to what `request` asks. Call it under the account's write lock. */
export async function settleShare(
  db: Database,
  accountId: string,
  mapId: string,
  request: ShareRequest,
): Promise<Omit<Share, 'origin'>> {
  const latest = await db
    .selectFrom('shares')
    .selectAll()
    .where('accountId', '=', accountId)
    .where('mapId', '=', mapId)
    .orderBy('isLive', 'desc')
    .limit(1)
    .executeTakeFirst();
  const live = latest?.isLive ? latest : undefined;
  const withNotes = request.withNotes ?? live?.withNotes === 1;
  const notesColumn = { withNotes: withNotes ? (1 as const) : (0 as const) };

  const { shareId, resume, replace } = request;
  const isStartAsked = live ? replace && live.id !== shareId : replace || resume || !latest;
  if (!shareId || !isStartAsked) {
    if (!live) return { shareId: null, withNotes: false };
    await db.updateTable('shares').set(notesColumn).where('id', '=', live.id).execute();
    return { shareId: live.id, withNotes };
  }

  await endShare(db, accountId, mapId);
  const started = await db
    .insertInto('shares')
    .values({ id: shareId, accountId, mapId, isLive: 1, ...notesColumn })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!started) throw new HttpError(409, 'That share ID has been used. Try again.');
  return { shareId: started.id, withNotes };
}
