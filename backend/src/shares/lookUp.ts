import { createHash } from 'node:crypto';
import { documentBounds } from '@sugarhouse/core/maps/document';
import { padBounds } from '@sugarhouse/core/maps/geodesy';
import type { MapDocument } from '@sugarhouse/core/records/map';
import { PROBLEM_MESSAGES } from '@sugarhouse/core/sharing/problems';
import { sharedCopy } from '@sugarhouse/core/sharing/sharedCopy';
import { isShareId, tidyShareId } from '@sugarhouse/core/sharing/shareId';
import { LRUCache } from 'lru-cache';
import type { Database } from '../db/tables';
import { HttpError } from '../http/errors';
import { readMapDocument } from '../sync/records';
import type { TerrainScope } from '../terrain/catalog';

const TERRAIN_MARGIN_M = 150;
/** The edges fall on thousandths of a degree, so that a small edit leaves a receiver's saved tiles current. */
const EDGES_PER_DEGREE = 1000;
const CACHED_JSON_BYTES = 20e6;

/** All that a share ID may see. */
export interface SharedView {
  document: MapDocument;
  version: string;
  terrain: TerrainScope;
  jsonBytes: number;
}

function terrainAround(document: MapDocument, accountId: string): TerrainScope {
  const drawn = documentBounds(document);
  if (!drawn || document.map.terrain !== 'server') return { accountId: null };
  const { south, west, north, east } = padBounds(drawn, TERRAIN_MARGIN_M);
  const down = (degrees: number): number => Math.floor(degrees * EDGES_PER_DEGREE) / EDGES_PER_DEGREE;
  return {
    accountId,
    bounds: { south: down(south), west: down(west), north: -down(-north), east: -down(-east) },
  };
}

/**
 * Every tile is a look-up, so a map is read once for each commit of its account. The code itself is
 * read every time, and so dies at once on every server process.
 */
export function createLookUp(db: Database): (shareId: string) => Promise<SharedView> {
  const views = new LRUCache<string, SharedView>({
    maxSize: CACHED_JSON_BYTES,
    sizeCalculation: ({ jsonBytes }) => jsonBytes,
  });

  return async (typed) => {
    const shareId = tidyShareId(typed);
    const share =
      isShareId(shareId) &&
      (await db
        .selectFrom('shares')
        .innerJoin('syncCounters', 'syncCounters.accountId', 'shares.accountId')
        .select(['shares.accountId', 'mapId', 'withNotes', 'isLive', 'lastCommit'])
        .where('shares.id', '=', shareId)
        .executeTakeFirst());
    if (!share) throw new HttpError(404, PROBLEM_MESSAGES.unknown);
    if (!share.isLive) throw new HttpError(410, PROBLEM_MESSAGES.revoked);

    const key = `${shareId} ${share.withNotes} ${share.lastCommit}`;
    const cached = views.get(key);
    if (cached) return cached;
    const whole = await readMapDocument(db, share.accountId, share.mapId);
    if (!whole) throw new HttpError(410, PROBLEM_MESSAGES.revoked);
    const document = sharedCopy(whole, { withNotes: share.withNotes === 1 });
    const json = JSON.stringify(document);
    const version = createHash('sha256').update(json).digest('base64url').slice(0, 16);
    const view = {
      document,
      version,
      terrain: terrainAround(document, share.accountId),
      jsonBytes: json.length,
    };
    views.set(key, view);
    return view;
  };
}
