import { useLingui } from '@lingui/react/macro';
import {
  requestPasswordReset,
  requestSignInMail,
  signInWithCode,
} from '@mileage/core/accounts/api';
import { useState } from 'react';
import { useApi } from '../../runtime';
import { Button, showToast, StepScreen, TextField, useForm, useFormat } from '../../ui';
import type { NewSession } from './account';
import { EmailField, SubmitButton, type SubmitLook } from './form-parts';
import { useSubmit } from './use-submit';

interface MailStepProps {
  email: string | null;
  onBack: () => void;
}

interface SessionProps {
  onSession: (session: NewSession) => Promise<unknown>;
}

export function AddressForm({
  email,
  label,
  send,
}: {
  email: string | null;
  label: string;
  send: (email: string) => unknown;
}) {
  const form = useForm(requestPasswordReset.input, { email });
  const submit = useSubmit(() => form.submit((values) => send(values.email)));
  return (
    <>
      <EmailField onSubmitEditing={submit.run} {...form.field('email')} />
      <SubmitButton label={label} submit={submit} />
    </>
  );
}

export interface ProofFormProps extends SessionProps {
  email: string;
  button: SubmitLook;
}

export function CodeForm({ email, button, onSession }: ProofFormProps) {
  const { t } = useLingui();
  const api = useApi();
  const { language } = useFormat();
  const form = useForm(signInWithCode.input, { email, language, code: null });
  const submit = useSubmit(() =>
    form.submit(async (values) => onSession(await api.call(signInWithCode, values))),
  );
  return (
    <>
      <TextField
        large
        autoFocus
        label={t`Code`}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submit.run}
        {...form.field('code')}
      />
      <SubmitButton {...button} submit={submit} />
    </>
  );
}

export function SignInByMail({ email, onBack, onSession }: MailStepProps & SessionProps) {
  const { t } = useLingui();
  const api = useApi();
  const { language } = useFormat();
  const [address, setAddress] = useState<string>();

  async function send(to: string) {
    await api.call(requestSignInMail, { email: to, language });
    if (address) showToast({ message: t`We sent a new link and code.` });
    setAddress(to);
  }

  const back = <Button variant="quiet" label={t`Back`} onPress={onBack} />;
  if (address === undefined) {
    return (
      <StepScreen
        title={t`Sign in by email`}
        message={t`No password needed. We’ll send you a link and a code.`}
      >
        <AddressForm email={email} label={t`Send link and code`} send={send} />
        {back}
      </StepScreen>
    );
  }
  return (
    <StepScreen
      title={t`Check your email`}
      message={t`Open the link that we sent to ${address}, or type its code here.`}
    >
      <CodeForm email={address} button={{ label: t`Sign in` }} onSession={onSession} />
      <Button variant="secondary" label={t`Send again`} onPress={() => send(address)} />
      {back}
    </StepScreen>
  );
}

export function ForgotPassword({ email, onBack }: MailStepProps) {
  const { t } = useLingui();
  const api = useApi();
  const [address, setAddress] = useState<string>();

  async function send(to: string) {
    await api.call(requestPasswordReset, { email: to });
    setAddress(to);
  }

  const words = address
    ? {
        title: t`Check your email`,
        message: t`If ${address} has an account, a link to choose a new password is on its way.`,
      }
    : { title: t`Reset your password`, message: t`We’ll send you a link to choose a new one.` };
  return (
    <StepScreen {...words}>
      {address === undefined && (
        <AddressForm email={email} label={t`Send reset link`} send={send} />
      )}
      <Button variant="quiet" label={t`Back`} onPress={onBack} />
    </StepScreen>
  );
}
