import { useSession } from '@sugarhouse/client/state/hooks';
import { useRecordStore } from '@sugarhouse/client/store/hooks';
import type { ComponentType, ReactElement } from 'react';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { SampleOffer } from '@/components/sample/SampleOffer';
import { Screen } from '@/components/ui/Screen';

/** Wraps a screen of the log. A guest gets the sign-in prompt, and nothing on screen carries over to another account. */
export const behindAccount = (title: string, Gated: ComponentType): ComponentType =>
  function BehindAccount(): ReactElement {
    const { owner, isReadOnly } = useRecordStore();
    if (useSession() || isReadOnly) return <Gated key={owner} />;
    return (
      <Screen title={title}>
        <SignInPrompt
          compact
          title="Sign in to keep your log"
          message="Log sap and barrels with no signal, and see what each supplier is owed."
        />
        <SampleOffer />
      </Screen>
    );
  };
