import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/States';
import { useSignIn } from '@/hooks/useSignIn';

/** What a guest sees in place of a screen that needs an account. */
export function SignInPrompt({ title, message }: { title: string; message: string }): ReactElement {
  const { signIn, isBusy } = useSignIn();
  return (
    <EmptyState icon={LockKeyhole} title={title} message={message}>
      <Button label="Sign in" onPress={signIn} busy={isBusy} />
    </EmptyState>
  );
}
