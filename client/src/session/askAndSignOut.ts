import { formatCount } from '@sugarhouse/core/units/format';
import { isWaiting, Outbox } from '../feedback/outbox';
import type { Runtime } from '../runtime';
import { eraseFromDevice, type EraseFiles } from './eraseFromDevice';

type Answer = 'keep' | 'erase';

interface SignOutQuestion {
  title: string;
  message: string;
  choices: { label: string; value: Answer; look?: 'outline' }[];
}

const KEEP = { label: 'Sign out', value: 'keep' } as const;
const ERASE = { label: 'Sign out and clear this device', value: 'erase', look: 'outline' } as const;

function consequenceOf(unsent: number | null): string {
  if (unsent === 0) return 'Everything is on the server. You will need signal to sign in again.';
  const waiting = unsent === null ? 'Changes may be' : `${formatCount(unsent, 'change is', 'changes are')}`;
  return `${waiting} waiting to upload. Nothing is lost: uploading goes on when you next sign in on this device.`;
}

/** Records and feedback that the server lacks, or null if they cannot be read. */
async function countUnsent(runtime: Runtime, accountId: string): Promise<number | null> {
  const records = await runtime.countUnsent();
  const feedback = await new Outbox(runtime.storage, runtime.api, accountId).list().catch(() => null);
  if (records === null || feedback === null) return null;
  return records + feedback.filter((kept) => kept.message.accountId && isWaiting(kept)).length;
}

/** Clearing the device is offered only when the server has everything. */
export async function askAndSignOut(
  runtime: Runtime,
  accountId: string,
  ask: (question: SignOutQuestion) => Promise<Answer | null>,
  eraseFiles?: EraseFiles,
): Promise<void> {
  const unsent = await countUnsent(runtime, accountId);
  const choice = await ask({
    title: 'Sign out?',
    message: consequenceOf(unsent),
    choices: unsent === 0 ? [KEEP, ERASE] : [KEEP],
  });
  if (!choice) return;
  // Another tab may have saved something while the question was open.
  const mayErase = choice === 'erase' && (await countUnsent(runtime, accountId)) === 0;
  await runtime.signOut();
  if (mayErase) await eraseFromDevice(runtime, accountId, eraseFiles);
}
