import { useLingui } from '@lingui/react/macro';
import { requestPasswordReset, requestVerification } from '@mileage/core/accounts/api';
import { COUNTRIES } from '@mileage/core/country';
import { router } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useApi, useBusiness, useSession } from '../../runtime';
import { ListRow, Notice, Section, showToast } from '../../ui';
import { ChangeEmailSheet } from './change-email-sheet';
import { useAccountChange } from './use-account-change';

function useLinkMail() {
  const { t } = useLingui();
  const api = useApi();
  const { email } = useSession().user;
  const announce = () => showToast({ message: t`We sent a link to ${email}.` });
  return {
    sendVerification: () => api.call(requestVerification, {}).then(announce),
    sendPasswordReset: () => api.call(requestPasswordReset, { email }).then(announce),
  };
}

/** Shown until the address is confirmed, which it must be before we mail anyone for the owner. */
export function UnverifiedNotice() {
  const { t } = useLingui();
  const { sendVerification } = useLinkMail();
  const { email, isVerified } = useSession().user;
  const { hasPayments } = COUNTRIES[useBusiness().country];
  const [isChanging, setIsChanging] = useState(false);
  if (isVerified) return null;
  const message = hasPayments
    ? t`Open the link that we sent to ${email}. Until then we can’t email your customers for you.`
    : t`Open the link that we sent to ${email}, so that we know we can reach you if you forget your password.`;
  return (
    <>
      <Notice
        tone="warning"
        title={t`Confirm your email address`}
        message={message}
        actions={[
          { label: t`Send the link again`, onPress: sendVerification },
          { label: t`Wrong address?`, onPress: () => setIsChanging(true) },
        ]}
      />
      {isChanging && <ChangeEmailSheet onClose={() => setIsChanging(false)} />}
    </>
  );
}

export function ExpiredSessionNotice() {
  const { t } = useLingui();
  if (!useSession().isExpired) return null;
  return (
    <Notice
      tone="warning"
      title={t`Your session has ended`}
      message={t`Drives are still logged and your work is safe on this phone, but nothing syncs.`}
      actions={[{ label: t`Sign in again`, onPress: () => router.navigate('/sign-in') }]}
    />
  );
}

export function AccountSection() {
  const { t } = useLingui();
  const { email, isVerified, hasPassword } = useSession().user;
  const { sendPasswordReset } = useLinkMail();
  const { signOut } = useAccountChange();
  const [isChanging, setIsChanging] = useState(false);
  return (
    <Section title={t`Account`}>
      <ListRow
        icon={Mail}
        title={email}
        detail={isVerified ? t`Address confirmed` : t`Address not confirmed`}
      />
      <ListRow icon={AtSign} title={t`Change email address`} onPress={() => setIsChanging(true)} />
      <ListRow
        icon={KeyRound}
        title={hasPassword ? t`Change password` : t`Set a password`}
        detail={t`We’ll email you a link`}
        onPress={sendPasswordReset}
      />
      <ListRow icon={LogOut} title={t`Sign out`} onPress={signOut} />
      {isChanging && <ChangeEmailSheet onClose={() => setIsChanging(false)} />}
    </Section>
  );
}
