import { useLingui } from '@lingui/react/macro';
import { requestSignInMail, signIn } from '@mileage/core/accounts/api';
import { useState } from 'react';
import { useApi, useSession } from '../../runtime';
import { Button, Column, Sheet, Text, useForm, useFormat } from '../../ui';
import { PasswordField, SubmitButton } from '../accounts/form-parts';
import { CodeForm, type ProofFormProps } from '../accounts/mail-steps';
import { useAccountChange } from '../accounts/use-account-change';
import { useSubmit } from '../accounts/use-submit';

function OwnPasswordForm({ email, button, onSession }: ProofFormProps) {
  const { t } = useLingui();
  const api = useApi();
  const form = useForm(signIn.input, { email, password: null });
  const submit = useSubmit(() =>
    form.submit(async (values) => onSession(await api.call(signIn, values))),
  );
  return (
    <>
      <PasswordField label={t`Password`} {...form.field('password')} />
      <SubmitButton {...button} submit={submit} />
    </>
  );
}

/** A fresh sign-in, to this account and no other, that ends in its deletion. */
export function ConfirmDeletionSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const api = useApi();
  const { language } = useFormat();
  const { email, hasPassword } = useSession().user;
  const [isCodeSent, setIsCodeSent] = useState(false);
  const proof: ProofFormProps = {
    email,
    button: { label: t`Delete for good`, variant: 'danger' },
    onSession: useAccountChange().deleteAccount,
  };

  async function sendCode() {
    await api.call(requestSignInMail, { email, language });
    setIsCodeSent(true);
  }

  return (
    <Sheet title={t`Sign in to delete`} onClose={onClose}>
      <Column gap="lg">
        <Text>
          {isCodeSent
            ? t`Type the code that we sent to ${email}. You don’t need its link.`
            : t`Show that ${email} is yours, and the account is erased at once.`}
        </Text>
        {isCodeSent ? <CodeForm {...proof} /> : hasPassword && <OwnPasswordForm {...proof} />}
        <Button
          variant="secondary"
          label={isCodeSent ? t`Send again` : t`Email me a code`}
          onPress={sendCode}
        />
      </Column>
    </Sheet>
  );
}
