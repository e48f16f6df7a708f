import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useSignIn } from '@/hooks/useSignIn';

/** What a guest sees in place of a screen that needs an account. */
export function SignInPrompt(props: { title: string; message: string; compact?: boolean }): ReactElement {
  const { signIn, createAccount, isBusy } = useSignIn();
  return (
    <EmptyState icon={LockKeyhole} {...props}>
      <View style={styles.buttons}>
        <Button label="Sign in" onPress={signIn} busy={isBusy} />
        <Button label="Create a free account" look="outline" onPress={createAccount} disabled={isBusy} />
        {isBusy && (
          <Text variant="caption" center aria-live="polite">
            Finish in the window that opened, or close it.
          </Text>
        )}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  buttons: { width: '100%', maxWidth: 320, gap: space.md, paddingTop: space.sm },
});
