import { useLingui } from '@lingui/react/macro';
import { COUNTRIES } from '@mileage/core/country';
import Nfc from 'lucide-react-native/icons/nfc';
import { useBusiness } from '../../runtime';
import { ListRow } from '../../ui';

export function PaymentsLink() {
  const { t } = useLingui();
  if (!COUNTRIES[useBusiness().country].hasPayments) return null;
  return (
    <ListRow icon={Nfc} title={t`Payments`} detail={t`Tap to Pay and invoices`} href="/payments" />
  );
}
