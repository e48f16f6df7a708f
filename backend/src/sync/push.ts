import { findProblems, recordSchema, type SyncedRecord } from '@sugarhouse/core/records/record';
import { MAX_RECORD_CHARACTERS, type PushOutcome } from '@sugarhouse/core/sync/protocol';
import { isNewer, nextStamp } from '@sugarhouse/core/sync/version';
import { z } from 'zod';
import type { Services } from '../http/routes';
import { Commit } from './commit';
import { bodyOf, readRecordsById } from './records';

/** Devices correct for their clocks, so a stamp further ahead than this comes from a clock that has since changed. */
const FUTURE_TOLERANCE_MS = 10_000;
const MAX_NESTING = 8;

export interface PushResult extends PushOutcome {
  /** The stored versions that beat a pushed one. */
  winners: SyncedRecord[];
  /** The counters given to the pushed records, which the pushing device need not pull. */
  ownSeqs?: { after: number; through: number };
}

// Only the server compiles the schema: that takes `eval`, which the web app's security policy forbids.
const compiledSchema = z.compile(recordSchema);

function nestsDeeperThan(value: object, depth: number): boolean {
  if (depth === 0) return true;
  for (const key in value) {
    const child: unknown = value[key as keyof object];
    if (typeof child === 'object' && child !== null && nestsDeeperThan(child, depth - 1)) return true;
  }
  return false;
}

function reasonToRefuse(candidate: object): string | undefined {
  const [problem] = compiledSchema.safeParse(candidate).success ? [] : findProblems(candidate);
  if (problem) return `${problem.field}: ${problem.message}`;
  // Fields of a later version pass through unchecked, so the whole is bounded instead.
  const isTooLarge =
    nestsDeeperThan(candidate, MAX_NESTING) || bodyOf(candidate).length > MAX_RECORD_CHARACTERS;
  return isTooLarge ? 'This record is too large.' : undefined;
}

/** Stores each pushed record that wins. Safe to repeat, and one bad record holds up no other. */
export async function push(
  { db, now: clock }: Services,
  accountId: string,
  candidates: readonly { id: string }[],
): Promise<PushResult> {
  const result: PushResult = { refused: [], early: [], winners: [] };
  const valid: SyncedRecord[] = [];
  for (const candidate of candidates) {
    const reason = reasonToRefuse(candidate);
    if (reason) result.refused.push({ id: candidate.id, reason });
    else valid.push(candidate as SyncedRecord);
  }
  if (valid.length === 0) return result;

  const now = clock();
  await Commit.run(db, accountId, now, async (commit) => {
    const held = await readRecordsById(
      commit.db,
      accountId,
      valid.map(({ id }) => id),
    );
    const won: SyncedRecord[] = [];
    const lost: SyncedRecord[] = [];
    for (const record of valid) {
      const stored = held.get(record.id);
      const boundedStamp = nextStamp(now, stored?.updatedAt);
      if (stored && stored.kind !== record.kind) {
        result.refused.push({ id: record.id, reason: 'Another kind of record has this id.' });
      } else if (record.updatedAt > Math.max(boundedStamp, now + FUTURE_TOLERANCE_MS)) {
        result.early.push({ id: record.id, updatedAt: boundedStamp });
      } else if (!stored || isNewer(record, stored)) {
        won.push(record);
      } else if (isNewer(stored, record)) {
        lost.push(record);
        result.winners.push(stored);
      }
    }
    result.ownSeqs = { after: commit.seq, through: commit.seq + won.length };
    await commit.keepInHistory(lost);
    await commit.store(won, held);
  });
  return result;
}
