import { useLingui } from '@lingui/react/macro';
import { PASSWORD_LENGTH } from '@mileage/core/accounts/api';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import {
  Button,
  type ButtonProps,
  IconButton,
  Notice,
  TextField,
  type TextFieldProps,
} from '../../ui';
import type { useSubmit } from './use-submit';

export function EmailField(field: Omit<TextFieldProps, 'label'>) {
  const { t } = useLingui();
  return (
    <TextField
      label={t`Email`}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...field}
    />
  );
}

export function PasswordField({ isNew, ...field }: TextFieldProps & { isNew?: boolean }) {
  const { t } = useLingui();
  const [isShown, setIsShown] = useState(false);
  const least = PASSWORD_LENGTH.min;
  return (
    <TextField
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      hint={isNew ? t`At least ${least} characters.` : undefined}
      trailing={
        <IconButton
          icon={isShown ? EyeOff : Eye}
          label={isShown ? t`Hide` : t`Show`}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...field}
    />
  );
}

export type SubmitLook = Pick<ButtonProps, 'label' | 'variant'>;

export function SubmitButton({
  submit,
  ...look
}: SubmitLook & { submit: ReturnType<typeof useSubmit> }) {
  return (
    <>
      {submit.problem !== undefined && <Notice tone="danger" message={submit.problem} />}
      <Button {...look} busy={submit.isBusy} onPress={submit.run} />
    </>
  );
}
