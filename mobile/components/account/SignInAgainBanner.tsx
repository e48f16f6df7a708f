import { useAppState } from '@sugarhouse/client/state/hooks';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useSignIn } from '@/hooks/useSignIn';

/** Shows once the server has answered 401. */
export function SignInAgainBanner(): ReactElement | null {
  const needsSignIn = useAppState(({ session }) => session.needsSignIn);
  const { signIn } = useSignIn();
  if (!needsSignIn) return null;
  return (
    <Banner
      tone="warning"
      message="Sign in again to sync. Your records are safe on this device."
      action={{ label: 'Sign in', onPress: signIn }}
    />
  );
}
