import { MAX_PACKED_BYTES, isPackedMap } from '@sugarhouse/core/sharing/mapFile';
import { ShareProblem } from '@sugarhouse/core/sharing/problems';
import { readCode } from '@sugarhouse/core/sharing/readCode';
import { Observable } from '../maps/observable';
import type { FrameReader } from './codec';
import { loadCodec } from './loadCodec';
import type { ReceivedMaps } from './receivedMaps';
import type { Received } from './receivedShelf';

export interface ReaderState {
  /** How much of a moving code has come, from 0 to 1. */
  fraction: number | null;
  isLookingUp: boolean;
  /** Why the last code or file gave no map. It is a new object each time. */
  problem: Error | null;
  opened: Received | null;
}

/** Turns whatever is scanned, typed or picked into a received map. A problem never ends the scanning. */
export class CodeReader extends Observable<ReaderState> {
  private frameReader?: FrameReader;
  /** A code held in view is read over and over, and is answered once. */
  private refusedText?: string;
  private queue: Promise<void> = Promise.resolve();

  constructor(private readonly received: ReceivedMaps) {
    super({ fraction: null, isLookingUp: false, problem: null, opened: null });
  }

  read = (text: string, source: 'camera' | 'typed'): Promise<void> => {
    if (source === 'camera' && this.state.isLookingUp) return this.queue;
    return this.inTurn(async () => {
      if (source === 'camera' && text === this.refusedText) return;
      await this.follow(text, source).catch((error) => {
        if (source === 'camera') this.refusedText = text;
        throw error;
      });
    });
  };

  readFile(blob: Blob): Promise<void> {
    return this.inTurn(async () => {
      if (blob.size > MAX_PACKED_BYTES) throw new ShareProblem('foreignFile');
      const bytes = new Uint8Array(await blob.arrayBuffer());
      if (!isPackedMap(bytes)) throw new ShareProblem('foreignFile');
      this.set({ opened: await this.received.keepCopy((await loadCodec()).readFile(bytes)) });
    });
  }

  private async follow(text: string, source: 'camera' | 'typed'): Promise<void> {
    const code = readCode(text, source);
    if (code.kind === 'id') {
      this.set({ isLookingUp: true, problem: null });
      return this.set({ opened: await this.received.open(code) });
    }
    const codec = await loadCodec();
    const outcome = (this.frameReader ??= codec.createFrameReader())(code.text);
    if (typeof outcome === 'number') this.set({ fraction: outcome, problem: null });
    else this.set({ fraction: 1, problem: null, opened: await this.received.keepCopy(outcome) });
  }

  private inTurn(job: () => Promise<void>): Promise<void> {
    return (this.queue = this.queue
      .then(() => (this.state.opened ? undefined : job()))
      .catch((problem: Error) => this.set({ problem, isLookingUp: false })));
  }
}
