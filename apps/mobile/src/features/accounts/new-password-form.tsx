import { useLingui } from '@lingui/react/macro';
import { setPassword } from '@mileage/core/accounts/api';
import { useForm } from '../../ui';
import { PasswordField, SubmitButton } from './form-parts';
import { useSubmit } from './use-submit';

export function NewPasswordForm({ save }: { save: (password: string) => Promise<void> }) {
  const { t } = useLingui();
  const form = useForm(setPassword.input, { password: null });
  const submit = useSubmit(() => form.submit(({ password }) => save(password)));
  return (
    <>
      <PasswordField
        isNew
        label={t`New password`}
        onSubmitEditing={submit.run}
        {...form.field('password')}
      />
      <SubmitButton label={t`Save password`} submit={submit} />
    </>
  );
}
