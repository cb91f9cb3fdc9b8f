import { useLingui } from '@lingui/react/macro';
import { COUNTRIES } from '@mileage/core/country';
import type { Entitlement } from '@mileage/core/premium/api';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import Nfc from 'lucide-react-native/icons/nfc';
import { useBusiness } from '../../runtime';
import { Column, ListRow, Section, Text } from '../../ui';

/** Promises only what this server and this business's country can deliver. */
export function Benefits({ entitlement: { features, isPremium } }: { entitlement: Entitlement }) {
  const { t } = useLingui();
  const { hasPayments } = COUNTRIES[useBusiness().country];
  return (
    <Section title={t`What you get`} gap="md">
      <Column>
        {features.bank && (
          <ListRow
            icon={Landmark}
            title={t`Bank sync`}
            detail={t`Transactions arrive with a suggested category.`}
            href={isPremium ? '/banks' : undefined}
          />
        )}
        {features.payments && hasPayments && (
          <>
            <ListRow
              icon={Nfc}
              title={t`Tap to Pay`}
              detail={t`Take cards on your phone. We add no fee to the processor’s.`}
              href={isPremium ? '/payments' : undefined}
            />
            <ListRow
              icon={FileText}
              title={t`Invoices`}
              detail={t`Customers pay online, and each payment books itself.`}
              href={isPremium ? '/payments/invoices' : undefined}
            />
          </>
        )}
      </Column>
      <Text variant="small" tone="muted">
        {t`Trips, receipts, books and exports stay free and unlimited. Your records are never locked.`}
      </Text>
    </Section>
  );
}
