import type { ImportPlan } from '@sugarhouse/core/imports/plan/planImport';
import type {
  ImportPreview,
  ImportRequest,
  PastImport,
  PreviewRequest,
} from '@sugarhouse/core/imports/protocol';
import { whyNotReady } from '@sugarhouse/core/imports/wording';
import { toLocalDate } from '@sugarhouse/core/units/dates';
import { HttpError } from '../http/errors';
import type { Services } from '../http/routes';
import { Commit } from '../sync/commit';
import { JobThread } from '../workers';
import type { FileJob } from './planFile';
import { findImport, readCounter, readLog, saveInTurns } from './storedImports';

const MAX_BACKLOG = 12;
const MAX_ATTEMPTS = 3;
const THREAD_MEMORY_MB = 1024;

const logChanged = (): Error =>
  new HttpError(409, 'Your log has changed since the preview. Check the new figures, then import.');

/** Previews and imports files. Nothing is kept between the two, so any server process can take either. */
export class Importer {
  private readonly thread = new JobThread<FileJob, ImportPlan>('imports/planFile', {
    maxOldGenerationSizeMb: THREAD_MEMORY_MB,
  });

  constructor(private readonly services: Services) {}

  close(): Promise<void> {
    return this.thread.close();
  }

  async preview(accountId: string, request: PreviewRequest): Promise<ImportPreview> {
    return (await this.plan(accountId, request, null)).preview;
  }

  /** The plan is made outside the transaction, which then checks that nothing was written in between. */
  async import(accountId: string, request: ImportRequest): Promise<PastImport> {
    const { db, now } = this.services;
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
      const counter = await readCounter(db, accountId);
      const earlier = await findImport(db, accountId, request.id);
      if (earlier) return earlier;

      const { preview, drafts } = await this.plan(accountId, request, request.id);
      if ((await readCounter(db, accountId)) !== counter) continue;
      if (preview.fingerprint !== request.fingerprint) throw logChanged();
      const obstacle = whyNotReady(preview);
      if (obstacle) throw new HttpError(422, obstacle);

      const { id, fileName } = request;
      const { loads, gallons, payments, barrels } = preview;
      const done = { id, fileName, loads, gallons, payments, barrels, importedAt: now(), undoneAt: null };
      const isStored = await Commit.run(db, accountId, done.importedAt, async (commit) => {
        if (commit.seq !== counter) return false;
        await commit.db
          .insertInto('imports')
          .values({ ...done, accountId })
          .execute();
        await saveInTurns(commit, drafts);
        return true;
      });
      if (isStored) return done;
    }
    throw logChanged();
  }

  private async plan(
    accountId: string,
    request: PreviewRequest,
    importId: string | null,
  ): Promise<ImportPlan> {
    const { db, now } = this.services;
    const { fileName, content, answers, system } = request;
    if (this.thread.backlog >= MAX_BACKLOG)
      throw new HttpError(429, 'The server is reading other files. Try again in a minute.');
    const bytes = Buffer.from(content, 'base64');
    const log = await readLog(db, accountId);
    const today = toLocalDate(new Date(now()));
    return this.thread.run({ fileName, bytes, answers, system, log, today, importId }).catch((error) => {
      if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
      throw new HttpError(422, `${fileName} is too large to read. Split it by season.`);
    });
  }
}
