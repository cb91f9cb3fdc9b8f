import { useLingui } from '@lingui/react/macro';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useSession } from '../../runtime';
import { Button, goBack, Row, StepScreen } from '../../ui';
import type { NewSession } from './account';
import { LanguageChoice } from './language-choice';
import { ForgotPassword, SignInByMail } from './mail-steps';
import { PasswordForm } from './password-form';
import { useAccountChange } from './use-account-change';

interface SignInScreenProps {
  /** Set when someone whose books are on this phone must prove who they are again. */
  returning?: { email: string };
}

export function SignInScreen({ returning }: SignInScreenProps) {
  const { t } = useLingui();
  const { signIn } = useAccountChange();
  const [step, setStep] = useState<'sign-in' | 'sign-up' | 'mail' | 'forgot'>('sign-in');
  const [email, setEmail] = useState(returning?.email ?? null);
  const toSignIn = () => setStep('sign-in');

  async function onSession(session: NewSession) {
    await signIn(session);
    if (returning) goBack();
  }

  if (step === 'mail')
    return <SignInByMail email={email} onBack={toSignIn} onSession={onSession} />;
  if (step === 'forgot') return <ForgotPassword email={email} onBack={toSignIn} />;

  const isNewAccount = step === 'sign-up';
  const welcome = isNewAccount
    ? {
        title: t`Create your account`,
        message: t`Trips, books, receipts and exports are free, with no limits.`,
      }
    : {
        title: [t`Every mile logged.`, t`Every dollar counted.`].join('\n'),
        message: t`Mileage and books for the self-employed.`,
      };
  const welcomeBack = {
    title: t`Sign in again`,
    message: t`Your work is safe on this phone. It syncs once you have signed in.`,
  };
  return (
    <StepScreen {...(returning ? welcomeBack : welcome)}>
      <PasswordForm
        key={step}
        isNewAccount={isNewAccount}
        email={email}
        onEmailChange={setEmail}
        onSession={onSession}
      />
      <Button
        variant="secondary"
        icon={Mail}
        label={t`Email me a link`}
        onPress={() => setStep('mail')}
      />
      {isNewAccount ? (
        <Button variant="quiet" label={t`I already have an account`} onPress={toSignIn} />
      ) : (
        <Row wrap justify="space-between">
          {returning ? (
            <Button variant="quiet" label={t`Not now`} onPress={goBack} />
          ) : (
            <Button
              variant="quiet"
              label={t`Create an account`}
              onPress={() => setStep('sign-up')}
            />
          )}
          <Button variant="quiet" label={t`Forgot password?`} onPress={() => setStep('forgot')} />
        </Row>
      )}
      {!returning && <LanguageChoice />}
    </StepScreen>
  );
}

export const ExpiredSessionScreen = () => <SignInScreen returning={useSession().user} />;
