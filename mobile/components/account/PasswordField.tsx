import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';

export function PasswordField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      {...props}
    />
  );
}
