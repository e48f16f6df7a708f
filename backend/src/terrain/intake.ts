import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import type { HeightUnit, TerrainFacts, TerrainFile } from '@sugarhouse/core/terrain/coverage';
import { HttpError } from '../http/errors';
import type { Services } from '../http/routes';
import type { OnProgress } from '../workers';
import { pathsOf, removeFromDisk, type Owner } from './catalog';
import type { Conversion } from './convert';

export type Converter = (conversion: Conversion, onProgress: OnProgress) => Promise<TerrainFacts>;

const HEARTBEAT_MS = 500;

/** One file on its way in. Its row shows progress to any server process, and ends `ready` or `failed`. */
export class Intake {
  readonly id = randomUUID();
  readonly paths: ReturnType<typeof pathsOf>;
  private progress = 0;
  private heartbeat?: NodeJS.Timeout;

  constructor(
    private readonly services: Services,
    private readonly owner: Owner,
    private readonly name: string,
  ) {
    this.paths = pathsOf(services.config, owner, this.id);
  }

  async begin(): Promise<TerrainFile> {
    const { db, now } = this.services;
    const file = {
      id: this.id,
      name: this.name,
      status: 'reading',
      progress: 0,
      message: null,
      facts: null,
    } as const;
    await fs.mkdir(path.dirname(this.paths.pyramid), { recursive: true });
    await db
      .insertInto('terrainFiles')
      .values({ ...file, accountId: this.owner, updatedAt: now() })
      .execute();
    // A missed beat is made up by the next.
    this.heartbeat = setInterval(
      () => this.update({ progress: this.progress }).catch(() => undefined),
      HEARTBEAT_MS,
    );
    return { ...file, owner: this.owner ? 'account' : 'server' };
  }

  /** Rejects with a message that names the file. */
  async read(converter: Converter, geoTiff: string, heightUnit?: HeightUnit): Promise<TerrainFacts> {
    try {
      const conversion = { geoTiff, pyramid: this.paths.pyramid, heightUnit };
      const facts = await converter(conversion, (fraction) => (this.progress = fraction));
      await fs.rm(this.paths.upload, { force: true });
      clearInterval(this.heartbeat);
      const isWanted = await this.update({ status: 'ready', progress: 1, facts: JSON.stringify(facts) });
      if (!isWanted) await this.abandon();
      return facts;
    } catch (error) {
      const isRefusal = error instanceof HttpError && error.statusCode === 422;
      const message = `${this.name} ${isRefusal ? error.message : 'could not be stored. Add it again.'}`;
      await this.abandon();
      await this.update({ status: 'failed', message });
      throw isRefusal ? new HttpError(422, message) : error;
    }
  }

  async abandon(): Promise<void> {
    clearInterval(this.heartbeat);
    await removeFromDisk(this.services.config, this.owner, this.id);
  }

  /** False once the file has been removed. */
  private async update(
    changes: Partial<Pick<TerrainFile, 'status' | 'progress' | 'message'>> & { facts?: string },
  ): Promise<boolean> {
    const { numUpdatedRows } = await this.services.db
      .updateTable('terrainFiles')
      .set({ ...changes, updatedAt: this.services.now() })
      .where('id', '=', this.id)
      .where('status', '=', 'reading')
      .executeTakeFirstOrThrow();
    return numUpdatedRows > 0;
  }
}
