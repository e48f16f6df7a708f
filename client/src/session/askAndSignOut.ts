import { formatCount } from '@sugarhouse/core/units/format';
import type { Runtime } from '../runtime';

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

/** Clearing the device is offered only when the server has everything. */
export async function askAndSignOut(
  runtime: Runtime,
  accountId: string,
  ask: (question: SignOutQuestion) => Promise<Answer | null>,
): Promise<void> {
  const unsent = await runtime.countUnsent();
  const choice = await ask({
    title: 'Sign out?',
    message: consequenceOf(unsent),
    choices: unsent === 0 ? [KEEP, ERASE] : [KEEP],
  });
  if (!choice) return;
  // Another tab may have saved something while the question was open.
  const mayErase = choice === 'erase' && (await runtime.countUnsent()) === 0;
  await runtime.signOut();
  if (mayErase) await runtime.eraseAccount(accountId);
}
