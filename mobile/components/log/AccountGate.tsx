import { useSession } from '@sugarhouse/client/state/hooks';
import { useRecordStore } from '@sugarhouse/client/store/hooks';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { SampleOffer } from '@/components/sample/SampleOffer';
import { Screen } from '@/components/ui/Screen';

/** Wraps a screen of the log. A guest gets the sign-in prompt, and nothing on screen carries over to another account. */
export function AccountGate({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const { owner, isReadOnly } = useRecordStore();
  if (useSession() || isReadOnly) return <Fragment key={owner}>{children}</Fragment>;
  return (
    <Screen title={title}>
      <SignInPrompt
        title="Sign in to keep your log"
        message="Log sap and barrels with no signal, and see what each supplier is owed. The account is free."
      />
      <SampleOffer />
    </Screen>
  );
}
