import { useLingui } from '@lingui/react/macro';
import { Account } from '@mileage/core/records/account';
import { remove, update } from '@mileage/core/records/changes';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import type { z } from 'zod';
import { useEdit, useLive } from '../../runtime';
import {
  Button,
  Column,
  type Form,
  Icon,
  ListRow,
  Section,
  SegmentedField,
  Sheet,
  TextField,
  useForm,
} from '../../ui';
import { isAccountInUse } from './queries';
import { useAccountKindNames } from './words';

export const AccountInput = Account.pick({ name: true, kind: true });
type AccountInput = z.infer<typeof AccountInput>;

export function AccountFields({ form }: { form: Form<AccountInput, AccountInput> }) {
  const { t } = useLingui();
  const kindNames = useAccountKindNames();
  const kinds = Account.shape.kind.options.map((value) => ({ value, label: kindNames[value] }));
  return (
    <Column gap="lg">
      <TextField label={t`Account name`} autoCapitalize="words" {...form.field('name')} />
      <SegmentedField label={t`Kind of account`} options={kinds} {...form.field('kind')} />
    </Column>
  );
}

function AccountSheet({
  account: { id, name, kind },
  onClose,
}: {
  account: Account;
  onClose: () => void;
}) {
  const { t } = useLingui();
  const edit = useEdit();
  const form = useForm(AccountInput, { name, kind });
  const isEmpty = useLive(isAccountInUse, id).data === false;

  const save = () =>
    form.submit((fields) =>
      edit([update('accounts', id, form.edited(fields))], t`Account saved`).then(onClose),
    );
  const discard = () => edit([remove('accounts', id)], t`${name} deleted`).then(onClose);

  const footer = (
    <Column gap="sm">
      <Button label={t`Save`} onPress={save} />
      {isEmpty && <Button variant="quiet" label={t`Delete`} onPress={discard} />}
    </Column>
  );
  return (
    <Sheet title={name} onClose={onClose} footer={footer}>
      <AccountFields form={form} />
    </Sheet>
  );
}

export function AccountsSection({ accounts }: { accounts: Account[] }) {
  const { t } = useLingui();
  const kindNames = useAccountKindNames();
  const [edited, setEdited] = useState<Account | null>(null);
  if (accounts.length === 0) return null;
  return (
    <Section title={t`Accounts`}>
      {accounts.map((account) => (
        <ListRow
          key={account.id}
          icon={account.kind === 'card' ? CreditCard : Landmark}
          title={account.name}
          detail={kindNames[account.kind]}
          trailing={<Icon icon={Pencil} tone="muted" size={20} />}
          onPress={() => setEdited(account)}
        />
      ))}
      {edited && <AccountSheet account={edited} onClose={() => setEdited(null)} />}
    </Section>
  );
}
