import { useLingui } from '@lingui/react/macro';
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

export function NotFoundScreen() {
  const { t } = useLingui();
  return (
    <StepScreen title={t`There’s nothing here`} message={t`The link may be out of date.`}>
      <Button label={t`Go to Home`} onPress={goHome} />
    </StepScreen>
  );
}
