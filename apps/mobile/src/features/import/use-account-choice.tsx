import { useLingui } from '@lingui/react/macro';
import { processorIn } from '@mileage/core/categorize/wording';
import type { Account } from '@mileage/core/records/account';
import { fold } from '@mileage/core/words';
import { useState } from 'react';
import { useBusiness } from '../../runtime';
import { OptionSheet, Section, SelectField, useForm } from '../../ui';
import { AccountFields, AccountInput } from './accounts-section';
import type { OpenedFile } from './open-file';
import { idForName } from './queries';

const NEW_ACCOUNT = 'new';

/** The account that a statement goes to, and the section in which the owner chooses or names it. */
export function useAccountChoice(file: OpenedFile, accounts: Account[]) {
  const { t } = useLingui();
  const business = useBusiness();
  const kind = file.mapping.isCard || file.mapping.isSignReversed ? 'card' : 'bank';
  const usualName =
    processorIn(fold(file.name)) ?? (kind === 'card' ? t`Main card` : t`Main account`);
  const isNameFree = accounts.every((other) => other.name !== usualName);
  const form = useForm(AccountInput, { name: isNameFree ? usualName : null, kind });
  // Without evidence the owner chooses: a statement in the wrong account would be counted again.
  const isFirstOfKind = accounts.every((other) => other.kind !== kind);
  const [choice, setChoice] = useState(
    accounts.find(({ id }) => id === file.accountId)?.id ?? (isFirstOfKind ? NEW_ACCOUNT : null),
  );
  const [isMissed, setIsMissed] = useState(false);

  const name = form.values.name ?? '';
  const account =
    choice === NEW_ACCOUNT
      ? {
          id: idForName('accounts', business.id, name, accounts),
          name,
          kind: form.values.kind ?? kind,
        }
      : accounts.find(({ id }) => id === choice);

  const options = [
    ...accounts.map(({ id, name: label }) => ({ value: id, label })),
    { value: NEW_ACCOUNT, label: t`A new account` },
  ];
  const section = (
    <Section title={t`Into which account?`} gap="lg">
      {accounts.length > 0 && (
        <SelectField label={t`Account`} options={options} value={choice} onChange={setChoice} />
      )}
      {choice === NEW_ACCOUNT && <AccountFields form={form} />}
      {isMissed && (
        <OptionSheet
          title={t`Which account is it from?`}
          options={options}
          value={choice}
          onChange={setChoice}
          onClose={() => setIsMissed(false)}
        />
      )}
    </Section>
  );

  /** Goes on if the account is chosen or well named, and otherwise asks for what is missing. */
  function submit(proceed: () => Promise<void>) {
    if (choice === NEW_ACCOUNT) return form.submit(proceed);
    return account ? proceed() : setIsMissed(true);
  }
  return { account, section, submit };
}
