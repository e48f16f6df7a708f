import type { SyncedRecord } from '@sugarhouse/core/records/record';
import { takeBatch, type SyncRequest } from '@sugarhouse/core/sync/protocol';
import { gzipSync, strToU8 } from 'fflate';
import type { SendOptions } from '../api/apiClient';

const COMPRESS_ABOVE_CHARACTERS = 2048;
const JSON_HEADERS = { 'content-type': 'application/json' };

const gzip = (text: string): Uint8Array => gzipSync(strToU8(text), { level: 1 });

/** The records of one push, serialised and compressed before the rest of their request is known. */
export class PackedBatch {
  readonly records: SyncedRecord[];
  private readonly opening: string | Uint8Array;

  /** Takes as many of `waiting` as fit one request. */
  constructor(waiting: readonly SyncedRecord[]) {
    const texts = takeBatch(
      waiting.map((record) => JSON.stringify(record)),
      (text) => text.length,
    );
    this.records = waiting.slice(0, texts.length);
    const opening = `{"push":[${texts.join()}],`;
    this.opening = opening.length > COMPRESS_ABOVE_CHARACTERS ? gzip(opening) : opening;
  }

  toRequest(rest: Omit<SyncRequest, 'push'>): SendOptions {
    const ending = JSON.stringify(rest).slice(1);
    if (typeof this.opening === 'string')
      return { method: 'POST', headers: JSON_HEADERS, body: this.opening + ending };
    // Two gzip members in a row inflate to one text (RFC 1952).
    const packedEnding = gzip(ending);
    const body = new Uint8Array(this.opening.length + packedEnding.length);
    body.set(this.opening);
    body.set(packedEnding, this.opening.length);
    return { method: 'POST', headers: { ...JSON_HEADERS, 'content-encoding': 'gzip' }, body };
  }
}
