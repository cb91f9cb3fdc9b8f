import { useLingui } from '@lingui/react/macro';
import { reloadAppAsync } from 'expo';
import { type ErrorBoundaryProps, router } from 'expo-router';
import { Button, StepScreen } from '../../ui';

const goHome = () => router.dismissTo('/');

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useLingui();
  return (
    <StepScreen
      title={t`This screen ran into a problem`}
      message={t`Everything that you saved is safe.`}
    >
      <Button
        label={t`Go to Home`}
        onPress={() => {
          goHome();
          return retry();
        }}
      />
      <Button variant="secondary" label={t`Try again`} onPress={retry} />
    </StepScreen>
  );
}

/** For a crash that took the navigator with it, so that there is no Home to go to. */
export function AppCrashScreen() {
  const { t } = useLingui();
  return (
    <StepScreen
      title={t`The app ran into a problem`}
      message={t`Everything that you saved is safe.`}
    >
      <Button label={t`Restart the app`} onPress={reloadAppAsync} />
    </StepScreen>
  );
}

export function NotFoundScreen() {
  const { t } = useLingui();
  return (
    <StepScreen title={t`There’s nothing here`} message={t`The link may be out of date.`}>
      <Button label={t`Go to Home`} onPress={goHome} />
    </StepScreen>
  );
}
