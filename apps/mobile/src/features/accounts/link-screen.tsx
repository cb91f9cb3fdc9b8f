import { useLingui } from '@lingui/react/macro';
import {
  confirmPasswordReset,
  confirmVerification,
  MailedLink,
  signInWithLink,
} from '@mileage/core/accounts/api';
import { Refusal } from '@mileage/core/api/refusal';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { errorMessage } from '../../api/error-message';
import { useRuntime } from '../../runtime';
import { Button, goBack, Loading, showToast, StepScreen, useFormat } from '../../ui';
import { NewPasswordForm } from './new-password-form';
import { useAccountChange } from './use-account-change';
import { useSubmit } from './use-submit';

const enterApp = () => router.dismissTo('/');

function BrokenLink({ message, onRetry }: { message: string; onRetry?: () => void }) {
  const { t } = useLingui();
  return (
    <StepScreen title={t`This link didn’t work`} message={message}>
      <Button label={t`Continue`} onPress={enterApp} />
      {onRetry && <Button variant="secondary" label={t`Try again`} onPress={onRetry} />}
    </StepScreen>
  );
}

function Redeem({ purpose, token }: MailedLink) {
  const { t } = useLingui();
  const { api, account } = useRuntime();
  const { language } = useFormat();
  const { signIn } = useAccountChange();
  const { run, problem } = useSubmit(async () => {
    if (purpose === 'sign-in') {
      await signIn(await api.call(signInWithLink, { token, language }));
      enterApp();
    } else {
      await api.call(confirmVerification, { token });
      await account.renew();
      showToast({ message: t`Your address is confirmed.` });
      // The owner may have left an invoice or a receipt to open the mail.
      goBack();
    }
  });
  const redeem = useEffectEvent(run);
  useEffect(() => redeem(), []);

  if (problem !== undefined) return <BrokenLink message={problem} onRetry={run} />;
  return (
    <StepScreen title={t`Checking your link`}>
      <Loading />
    </StepScreen>
  );
}

function ResetPassword({ token }: MailedLink) {
  const { t } = useLingui();
  const { api } = useRuntime();
  const { signIn } = useAccountChange();

  async function save(password: string) {
    await signIn(await api.call(confirmPasswordReset, { token, password }));
    enterApp();
  }

  return (
    <StepScreen
      title={t`Choose a new password`}
      message={t`Your other phones will ask you to sign in again.`}
    >
      <NewPasswordForm save={save} />
      <Button variant="quiet" label={t`Cancel`} onPress={enterApp} />
    </StepScreen>
  );
}

/** Where every mailed link opens the app. */
export function LinkScreen() {
  const { t } = useLingui();
  const { session } = useRuntime().account.state.getState();
  const link = MailedLink.safeParse(useLocalSearchParams()).data;
  if (!link) return <BrokenLink message={errorMessage(new Refusal('link-expired'))} />;
  if (link.purpose === 'verify' && !session) {
    return <BrokenLink message={t`Sign in first, then open the link again.`} />;
  }
  const Step = link.purpose === 'reset' ? ResetPassword : Redeem;
  return <Step key={link.token} {...link} />;
}
