import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parentPort, Worker, type ResourceLimits } from 'node:worker_threads';
import { HttpError } from './http/errors';

export type OnProgress = (fraction: number) => void;
type Answer<Result> = { progress: number } | { result: Result } | { error: Error; statusCode?: number };

/** `name` is an entry's path under backend/src without `.worker.ts`. The build puts every entry beside the command. */
function launch(name: string, resourceLimits?: ResourceLimits): Worker {
  // A library under geotiff throws on import in a thread that has no workerData.
  const options = { resourceLimits, workerData: {} };
  if (!import.meta.filename.endsWith('.ts')) {
    return new Worker(path.join(import.meta.dirname, `${path.basename(name)}.worker.js`), options);
  }
  // A thread does not inherit tsx from its parent.
  const [tsx, entry] = ['../../node_modules/tsx/dist/esm/api/index.mjs', `${name}.worker.ts`].map((file) =>
    JSON.stringify(pathToFileURL(path.join(import.meta.dirname, file))),
  );
  const start = `import(${tsx}).then(({ register }) => (register(), import(${entry})))`;
  return new Worker(start, { eval: true, execArgv: [], ...options });
}

/** Runs jobs in turn on a thread of their own, which starts with the first job and again after a crash. */
export class JobThread<Job, Result> {
  /** Jobs running or waiting. */
  backlog = 0;
  private worker?: Worker;
  private queue: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  constructor(
    private readonly name: string,
    private readonly resourceLimits?: ResourceLimits,
  ) {}

  run(job: Job, onProgress?: OnProgress): Promise<Result> {
    this.backlog++;
    const result = this.queue.then(() => this.send(job, onProgress)).finally(() => this.backlog--);
    this.queue = result.catch(() => undefined);
    return result;
  }

  /** Fails the jobs that have not finished. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.worker?.terminate();
  }

  private send(job: Job, onProgress?: OnProgress): Promise<Result> {
    const stopping = (): Error => new HttpError(503, 'The server is stopping. Try again.');
    if (this.isClosed) throw stopping();
    const worker = (this.worker ??= launch(this.name, this.resourceLimits));
    return new Promise((resolve, reject) => {
      const lose = (error: Error): void => {
        if (this.worker === worker) this.worker = undefined;
        reject(error);
      };
      for (const event of ['message', 'error', 'exit']) worker.removeAllListeners(event);
      worker.on('error', lose).on('exit', () => lose(stopping()));
      worker.on('message', (answer: Answer<Result>) => {
        if ('progress' in answer) onProgress?.(answer.progress);
        else if ('result' in answer) resolve(answer.result);
        else
          reject(answer.statusCode ? new HttpError(answer.statusCode, answer.error.message) : answer.error);
      });
      worker.postMessage(job);
    });
  }
}

/** The whole of a `*.worker.ts` entry. An HttpError that `handle` throws reaches the caller as one. */
export function answerJobs<Job, Result>(handle: (job: Job, onProgress: OnProgress) => Promise<Result>): void {
  const answer = (message: Answer<Result>): void => parentPort?.postMessage(message);
  parentPort?.on('message', async (job: Job) => {
    try {
      answer({ result: await handle(job, (progress) => answer({ progress })) });
    } catch (thrown) {
      const error = thrown instanceof Error ? thrown : new Error(String(thrown));
      answer({ error, statusCode: error instanceof HttpError ? error.statusCode : undefined });
    }
  });
}
