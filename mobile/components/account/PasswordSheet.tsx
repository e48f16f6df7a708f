import { splitRefusal, useChangePassword } from '@sugarhouse/client/session/accountHooks';
import {
  MIN_PASSWORD_LENGTH,
  passwordChangeSchema,
  type PasswordChange,
} from '@sugarhouse/core/accounts/credentials';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/overlays';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { PasswordField } from './PasswordField';

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [typed, setTyped] = useState<PasswordChange>({ currentPassword: '', newPassword: '' });
  const [hasTried, setTried] = useState(false);
  const [isShown, setShown] = useState(false);
  const newPasswordInput = useRef<TextInput>(null);
  const change = useChangePassword();
  const refusal = splitRefusal(change.error);

  const issues = passwordChangeSchema.safeParse(typed).error?.issues;
  const problemOf = (name: keyof PasswordChange): string | undefined =>
    hasTried ? issues?.find(({ path }) => path[0] === name)?.message : undefined;

  function submit(): void {
    setTried(true);
    if (issues || change.isPending) return;
    change.mutate(typed, {
      onSuccess() {
        onClose();
        showToast({ message: 'Password changed' });
      },
    });
  }

  return (
    <Sheet
      title="Change password"
      onClose={onClose}
      isDirty={typed.newPassword !== ''}
      footer={<Button label="Save password" onPress={submit} busy={change.isPending} />}
    >
      {refusal.other && <Banner tone="danger" message={refusal.other} />}
      <PasswordField
        label="Current password"
        autoFocus
        secureTextEntry={!isShown}
        value={typed.currentPassword}
        onChangeText={(currentPassword) => setTyped({ ...typed, currentPassword })}
        error={problemOf('currentPassword') ?? refusal.ofPassword}
        enterKeyHint="next"
        onSubmitEditing={() => newPasswordInput.current?.focus()}
      />
      <PasswordField
        ref={newPasswordInput}
        label="New password"
        autoComplete="new-password"
        secureTextEntry={!isShown}
        value={typed.newPassword}
        onChangeText={(newPassword) => setTyped({ ...typed, newPassword })}
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        error={problemOf('newPassword')}
        onSubmitEditing={submit}
      />
      <ToggleRow label="Show passwords" value={isShown} onChange={setShown} />
      <Text variant="caption">
        Your other devices will ask for the new password. They keep their records.
      </Text>
    </Sheet>
  );
}
