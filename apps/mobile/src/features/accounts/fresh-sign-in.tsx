import { useLingui } from '@lingui/react/macro';
import { requestSignInMail, signIn } from '@mileage/core/accounts/api';
import { useState } from 'react';
import { useApi, useSession } from '../../runtime';
import { Button, Column, Text, useForm, useFormat } from '../../ui';
import { PasswordField, SubmitButton } from './form-parts';
import { CodeForm, type ProofFormProps } from './mail-steps';
import { useSubmit } from './use-submit';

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

/** Signs in again, to this account and no other, before what only its owner may do. */
export function FreshSignIn({
  reason,
  ...outcome
}: Omit<ProofFormProps, 'email'> & { reason: string }) {
  const { t } = useLingui();
  const api = useApi();
  const { language } = useFormat();
  const { email, hasPassword } = useSession().user;
  const [isCodeSent, setIsCodeSent] = useState(false);
  const proof = { email, ...outcome };

  async function sendCode() {
    await api.call(requestSignInMail, { email, language });
    setIsCodeSent(true);
  }

  return (
    <Column gap="lg">
      <Text>
        {isCodeSent ? t`Type the code that we sent to ${email}. You don’t need its link.` : reason}
      </Text>
      {isCodeSent ? <CodeForm {...proof} /> : hasPassword && <OwnPasswordForm {...proof} />}
      <Button
        variant="secondary"
        label={isCodeSent ? t`Send again` : t`Email me a code`}
        onPress={sendCode}
      />
    </Column>
  );
}
