import { useLingui } from '@lingui/react/macro';
import { requestEmailChange } from '@mileage/core/accounts/api';
import { useState } from 'react';
import { useApi } from '../../runtime';
import { Column, Sheet, showToast, Text } from '../../ui';
import type { NewSession } from './account';
import { FreshSignIn } from './fresh-sign-in';
import { AddressForm } from './mail-steps';
import { useAccountChange } from './use-account-change';

export function ChangeEmailSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const api = useApi();
  const { signIn } = useAccountChange();
  const [email, setEmail] = useState('');

  async function sendLink(session: NewSession) {
    await signIn(session);
    await api.call(requestEmailChange, { email });
    onClose();
    showToast({ message: t`We sent a link to ${email}.` });
  }

  return (
    <Sheet title={t`Change email address`} onClose={onClose}>
      {email ? (
        <FreshSignIn
          reason={t`Show that this account is yours, and we’ll send the link to ${email}.`}
          button={{ label: t`Send the link` }}
          onSession={sendLink}
        />
      ) : (
        <Column gap="lg">
          <Text>{t`Enter the new address. It takes over when you open the link that we send there.`}</Text>
          <AddressForm email={null} label={t`Continue`} send={setEmail} />
        </Column>
      )}
    </Sheet>
  );
}
