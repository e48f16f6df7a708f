import { MAX_BATCH_RECORDS } from '@sugarhouse/core/sync/protocol';
import { ApiError, type ApiClient } from '../api/apiClient';
import type { RecordStore } from '../store/recordStore';
import { syncRound, type RoundResult } from './syncRound';

const AFTER_EDIT_MS = 250;
const POLL_MS = 30_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;
const SMALLEST_BATCH = 20;

export interface SyncStatus {
  isSyncing: boolean;
  /** Why the last attempt failed, until one succeeds. */
  error: string | null;
  lastSyncedAt: number | null;
}

export interface EngineOptions {
  store: RecordStore;
  api: ApiClient;
  now: () => number;
  onStatus?: (status: Partial<SyncStatus>) => void;
}

/** Decides when one account's store syncs: soon after an edit, every half minute, and with back-off after a failure. */
export class SyncEngine {
  private batchSize = MAX_BATCH_RECORDS;
  private failures = 0;
  private running?: Promise<void>;
  private isAskedAgain = false;
  private timer?: ReturnType<typeof setTimeout>;
  private unsubscribe?: () => void;
  private isStopped = false;

  constructor(private readonly options: EngineOptions) {}

  start(firstDelayMs: number): void {
    const { store } = this.options;
    this.unsubscribe = store.subscribe(() => {
      if (store.unsent.queued.size > 0 && !this.running && this.failures === 0) this.schedule(AFTER_EDIT_MS);
    });
    this.schedule(firstDelayMs);
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribe?.();
    clearTimeout(this.timer);
  }

  /** Resolves once nothing is pending and all that the server held when it was called has been pulled. */
  sync(): Promise<void> {
    this.isAskedAgain = true;
    return (this.running ??= this.run());
  }

  private async run(): Promise<void> {
    const { onStatus, now } = this.options;
    clearTimeout(this.timer);
    onStatus?.({ isSyncing: true });
    try {
      let round: RoundResult | undefined;
      do {
        this.isAskedAgain = false;
        round = await syncRound({ ...this.options, batchSize: this.batchSize }, round?.next);
      } while ((round.hasMore || this.isAskedAgain) && !this.isStopped);
      this.failures = 0;
      this.batchSize = Math.min(MAX_BATCH_RECORDS, this.batchSize * 2);
      onStatus?.({ isSyncing: false, error: null, lastSyncedAt: now() });
      this.schedule(POLL_MS);
    } catch (error) {
      // A weak signal may carry a smaller batch within the time limit.
      if (error instanceof ApiError && error.timedOut)
        this.batchSize = Math.max(SMALLEST_BATCH, Math.floor(this.batchSize / 4));
      onStatus?.({ isSyncing: false, error: (error as Error).message });
      this.schedule(Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** this.failures++));
      throw error;
    } finally {
      this.running = undefined;
    }
  }

  private schedule(delayMs: number): void {
    if (!this.unsubscribe || this.isStopped) return;
    clearTimeout(this.timer);
    // The failure has been reported through onStatus.
    this.timer = setTimeout(() => this.sync().catch(() => undefined), delayMs);
  }
}
