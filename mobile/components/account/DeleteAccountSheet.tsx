import { splitRefusal, useDeleteAccount } from '@sugarhouse/client/session/accountHooks';
import { typedPasswordSchema } from '@sugarhouse/core/accounts/credentials';
import type { Session } from '@sugarhouse/core/accounts/session';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { showError, showToast } from '@/components/ui/overlays';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { eraseFiles } from '@/services/eraseFiles';
import { PasswordField } from './PasswordField';

export function DeleteAccountSheet({
  session,
  onClose,
}: {
  session: Session;
  onClose: () => void;
}): ReactElement {
  const [password, setPassword] = useState('');
  const [hasTried, setTried] = useState(false);
  const deletion = useDeleteAccount(
    session.accountId,
    (failure) => (failure ? showError(failure) : showToast({ message: 'Account deleted' })),
    eraseFiles,
  );
  const refusal = splitRefusal(deletion.error);
  const problem = typedPasswordSchema.safeParse(password).error?.issues[0]?.message;

  function submit(): void {
    setTried(true);
    if (!problem) deletion.mutate(password);
  }

  return (
    <Sheet
      title="Delete your account?"
      onClose={onClose}
      footer={
        <>
          <Button label="Delete everything" look="danger" onPress={submit} busy={deletion.isPending} />
          <Button label="Keep my account" look="quiet" onPress={onClose} />
        </>
      }
    >
      <Text>
        Every load, payment, barrel, map, sensor reading and upload of {session.email} is removed from the
        server and this device, along with the terrain saved here. Statement links and shared maps stop
        working.
      </Text>
      <Banner
        tone={refusal.other ? 'danger' : 'warning'}
        message={refusal.other ?? 'This cannot be undone. Download your data first if you may need it.'}
      />
      <PasswordField
        label="Your password"
        value={password}
        onChangeText={setPassword}
        error={(hasTried && problem) || refusal.ofPassword}
      />
    </Sheet>
  );
}
