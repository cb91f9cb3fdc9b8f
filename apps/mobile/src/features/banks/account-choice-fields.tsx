import { useLingui } from '@lingui/react/macro';
import type { AccountChoice, BankAccount } from '@mileage/core/bank/api';
import { accountLabel, isForeign } from '@mileage/core/bank/destinations';
import { COUNTRIES } from '@mileage/core/country';
import type { Account } from '@mileage/core/records/account';
import { useBusiness } from '../../runtime';
import { Column, ListRow, SelectField, SwitchField } from '../../ui';

export interface Answer {
  isOn: boolean;
  destination: AccountChoice['destination'] | null;
}

interface AccountChoiceFieldsProps {
  account: BankAccount;
  destinations: readonly Account[];
  answer: Answer;
  error: string | undefined;
  onChange: (answer: Answer) => void;
}

export function AccountChoiceFields({
  account,
  destinations,
  answer,
  error,
  onChange,
}: AccountChoiceFieldsProps) {
  const { t } = useLingui();
  const { country } = useBusiness();
  const label = accountLabel(account);
  if (isForeign(account.currency, country)) {
    const { currency } = COUNTRIES[country];
    return (
      <ListRow
        tone="muted"
        title={label}
        detail={t`Only accounts in ${currency} can sync to these books.`}
      />
    );
  }

  const options = [
    ...destinations.map(({ id, name }) => ({ value: id, label: name })),
    { value: 'new', label: t`A new account` },
  ];
  return (
    <Column role="group" aria-label={label} gap="md">
      <SwitchField
        label={label}
        value={answer.isOn}
        onChange={(isOn) => onChange({ ...answer, isOn })}
      />
      {answer.isOn && destinations.length > 0 && (
        <SelectField
          label={t`Goes into`}
          hint={
            answer.destination === null
              ? t`If you’ve imported its statements, choose that account so that nothing counts twice.`
              : undefined
          }
          error={error}
          options={options}
          value={answer.destination}
          onChange={(destination) => onChange({ ...answer, destination })}
        />
      )}
    </Column>
  );
}
