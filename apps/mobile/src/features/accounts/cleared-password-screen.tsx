import { useLingui } from '@lingui/react/macro';
import { setPassword } from '@mileage/core/accounts/api';
import { useRuntime, useSession } from '../../runtime';
import { Button, StepScreen } from '../../ui';
import { NewPasswordForm } from './new-password-form';

export function ClearedPasswordScreen() {
  const { t } = useLingui();
  const { account, api } = useRuntime();
  const session = useSession();
  return (
    <StepScreen
      title={t`Choose a new password`}
      message={t`Someone else may have chosen or learned your old one, so we removed it to keep the account yours.`}
    >
      <NewPasswordForm
        save={async (password) => account.begin(await api.call(setPassword, { password }))}
      />
      <Button
        variant="quiet"
        label={t`Keep signing in by email`}
        onPress={() => account.begin({ ...session, wasPasswordCleared: false })}
      />
    </StepScreen>
  );
}
