import type { ComponentType, ReactElement } from 'react';
import { AccountGate } from './AccountGate';

/** A screen of the log, with the sign-in prompt in its place for a guest. */
export const behindAccount = (title: string, Gated: ComponentType) => (): ReactElement => (
  <AccountGate title={title}>
    <Gated />
  </AccountGate>
);
