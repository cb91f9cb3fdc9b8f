import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CreditCard from 'lucide-react-native/icons/credit-card';
import IdCard from 'lucide-react-native/icons/id-card';
import Landmark from 'lucide-react-native/icons/landmark';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useSession } from '../../runtime';
import { Button, ListRow, Notice, Screen, Section, Sheet, Text } from '../../ui';
import { FreshSignIn } from '../accounts/fresh-sign-in';
import { useAccountChange } from '../accounts/use-account-change';
import { NeedsConnection } from '../sync/needs-connection';

export function DeleteAccountScreen() {
  const { t } = useLingui();
  const { email } = useSession().user;
  const { deleteAccount } = useAccountChange();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen
      title={t`Delete account`}
      footer={
        <Button
          variant="danger"
          label={t`Delete my account`}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <NeedsConnection />
      <Text>{t`This erases the account of ${email}. It can’t be undone.`}</Text>
      <Notice
        tone="warning"
        message={t`Tax authorities can ask for these records years from now.`}
        actions={[
          {
            label: t`Download everything first`,
            onPress: () => router.navigate('/settings/download'),
          },
        ]}
      />
      <Section title={t`What goes`}>
        <ListRow
          icon={BookOpen}
          title={t`All your books`}
          detail={t`Every business, trip, transaction and receipt`}
        />
        <ListRow icon={Landmark} title={t`Linked banks`} detail={t`Our access to them ends`} />
        <ListRow
          icon={IdCard}
          title={t`Your public card`}
          detail={t`Its link and QR code stop working`}
        />
      </Section>
      <Section title={t`What stays`}>
        <ListRow
          icon={RefreshCw}
          title={t`A Premium subscription`}
          detail={t`Cancel it in your app store, or it keeps renewing`}
        />
        <ListRow
          icon={CreditCard}
          title={t`A Stripe account`}
          detail={t`It is yours, with its balance and the invoices you sent`}
        />
        <ListRow
          icon={Smartphone}
          title={t`Copies on your other phones`}
          detail={t`Sign out there to erase them`}
        />
      </Section>
      {isConfirming && (
        <Sheet title={t`Sign in to delete`} onClose={() => setIsConfirming(false)}>
          <FreshSignIn
            reason={t`Show that ${email} is yours, and the account is erased at once.`}
            button={{ label: t`Delete for good`, variant: 'danger' }}
            onSession={deleteAccount}
          />
        </Sheet>
      )}
    </Screen>
  );
}
