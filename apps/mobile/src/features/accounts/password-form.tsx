import { useLingui } from '@lingui/react/macro';
import { signIn, signUp } from '@mileage/core/accounts/api';
import { useApi } from '../../runtime';
import { useForm, useFormat } from '../../ui';
import type { NewSession } from './account';
import { EmailField, PasswordField, SubmitButton } from './form-parts';
import { useSubmit } from './use-submit';

interface PasswordFormProps {
  isNewAccount: boolean;
  email: string | null;
  onEmailChange: (email: string) => void;
  onSession: (session: NewSession) => Promise<unknown>;
}

const NewAccount = signUp.input.omit({ language: true });

export function PasswordForm({ isNewAccount, email, onEmailChange, onSession }: PasswordFormProps) {
  const { t } = useLingui();
  const api = useApi();
  const { language } = useFormat();
  const form = useForm(isNewAccount ? NewAccount : signIn.input, { email, password: null });
  const submit = useSubmit(() =>
    form.submit(async (credentials) => {
      const request = isNewAccount
        ? api.call(signUp, { ...credentials, language })
        : api.call(signIn, credentials);
      await onSession(await request);
    }),
  );
  return (
    <>
      <EmailField
        {...form.field('email')}
        onChange={(typed) => {
          form.field('email').onChange(typed);
          onEmailChange(typed);
        }}
      />
      <PasswordField
        label={t`Password`}
        isNew={isNewAccount}
        onSubmitEditing={submit.run}
        {...form.field('password')}
      />
      <SubmitButton label={isNewAccount ? t`Create account` : t`Sign in`} submit={submit} />
    </>
  );
}
