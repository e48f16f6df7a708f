import fs from 'node:fs/promises';
import path from 'node:path';
import type { Bounds } from '@sugarhouse/core/maps/geodesy';
import type { TerrainFile } from '@sugarhouse/core/terrain/coverage';
import { overlapOf } from '@sugarhouse/core/terrain/tiles';
import { accountFolder } from '../accounts/accountFolder';
import type { Config } from '../config';
import type { Services } from '../http/routes';
import type { Patch } from './sampling';

/** An account's id, or null for the operator. */
export type Owner = string | null;

/** Whose terrain a request may see, besides the operator's. With `bounds`, the account's is cut off at them. */
export interface TerrainScope {
  accountId: Owner;
  bounds?: Bounds;
}

/** A reader that has been silent this long has died. */
const SILENCE_MS = 120_000;

const folderOf = (config: Config, owner: Owner): string =>
  path.join(owner ? accountFolder(config, owner) : config.dataDir, 'terrain');

export const pathsOf = (config: Config, owner: Owner, id: string): { pyramid: string; upload: string } => ({
  pyramid: path.join(folderOf(config, owner), `${id}.heights`),
  upload: path.join(folderOf(config, owner), `${id}.upload`),
});

/** The operator's files and the owner's, newest first. */
export async function listFiles({ db, now }: Services, owner: Owner): Promise<TerrainFile[]> {
  const rows = await db
    .selectFrom('terrainFiles')
    .selectAll()
    .where((where) =>
      where.or([
        where('accountId', '=', owner),
        where.and([
          where('accountId', 'is', null),
          ...(owner === null ? [] : [where('status', '=', 'ready')]),
        ]),
      ]),
    )
    .orderBy('updatedAt', 'desc')
    .orderBy('id')
    .execute();
  return rows.map(({ accountId, facts, updatedAt, ...file }) => ({
    ...file,
    owner: accountId ? 'account' : 'server',
    facts: JSON.parse(facts ?? 'null'),
    ...(file.status === 'reading' &&
      now() - updatedAt > SILENCE_MS && {
        status: 'failed',
        message: `${file.name} was interrupted. Add it again.`,
      }),
  }));
}

/** The ground that a scope shows, the finest first, and the newest first among equals. */
export async function patchesFor(
  services: Services,
  { accountId, bounds: limit }: TerrainScope,
): Promise<Patch[]> {
  const patches = (await listFiles(services, accountId)).flatMap(({ id, owner, facts }): Patch[] => {
    const clip = owner === 'account' ? limit : undefined;
    const bounds = facts && overlapOf(facts.bounds, clip ?? facts.bounds);
    if (!bounds) return [];
    const { pyramid } = pathsOf(services.config, owner === 'account' ? accountId : null, id);
    // Devices know a tile by its patches' ids, so a patch that is cut differently needs another.
    const cut = clip
      ? `@${Object.values(bounds)
          .map((edge) => edge.toFixed(5))
          .join('_')}`
      : '';
    return [{ id: id + cut, pyramid, bounds, cellSizeM: facts.cellSizeM, clip }];
  });
  const fineness = ({ cellSizeM }: Patch): number => Number(cellSizeM.toPrecision(2));
  return patches.sort((one, other) => fineness(one) - fineness(other));
}

export async function removeFromDisk(config: Config, owner: Owner, id: string): Promise<void> {
  for (const file of Object.values(pathsOf(config, owner, id))) await fs.rm(file, { force: true });
}

/** False if the owner has no such file. */
export async function removeFile({ db, config }: Services, owner: Owner, id: string): Promise<boolean> {
  const removed = await db
    .deleteFrom('terrainFiles')
    .where('id', '=', id)
    .where('accountId', owner === null ? 'is' : '=', owner)
    .returning('id')
    .executeTakeFirst();
  if (removed) await removeFromDisk(config, owner, removed.id);
  return removed !== undefined;
}
