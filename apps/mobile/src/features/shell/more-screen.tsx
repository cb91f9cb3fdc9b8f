import { useLingui } from '@lingui/react/macro';
import FileOutput from 'lucide-react-native/icons/file-output';
import FileUp from 'lucide-react-native/icons/file-up';
import Gem from 'lucide-react-native/icons/gem';
import IdCard from 'lucide-react-native/icons/id-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import { ListRow, Section } from '../../ui';
import { PaymentsLink } from '../payments/payments-link';
import { TabScreen } from './tab-screen';

export function MoreScreen() {
  const { t } = useLingui();
  return (
    <TabScreen title={t`More`}>
      <Section title={t`Your books`}>
        <ListRow
          icon={FileOutput}
          title={t`Exports`}
          detail={t`The mileage log and the year’s records`}
          href="/exports"
        />
        <ListRow
          icon={FileUp}
          title={t`Import a file`}
          detail={t`Bank statements and mileage logs`}
          href="/import"
        />
        <ListRow
          icon={Landmark}
          title={t`Bank connections`}
          detail={t`Transactions that arrive by themselves`}
          href="/banks"
        />
      </Section>
      <Section title={t`Your customers`}>
        <PaymentsLink />
        <ListRow
          icon={IdCard}
          title={t`Business card`}
          detail={t`Shared by QR code or wallet pass`}
          href="/card"
        />
        <ListRow
          icon={Star}
          title={t`Review QR`}
          detail={t`Sends customers to your review page`}
          href="/card/review"
        />
      </Section>
      <Section title={t`Your account`}>
        <ListRow
          icon={Gem}
          title={t`Premium`}
          detail={t`Plans and your subscription`}
          href="/premium"
        />
        <ListRow
          icon={Settings}
          title={t`Settings`}
          detail={t`Businesses, vehicles and language`}
          href="/settings"
        />
      </Section>
    </TabScreen>
  );
}
