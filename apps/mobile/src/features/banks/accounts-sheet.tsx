import { useLingui } from '@lingui/react/macro';
import type { AccountChoice, BankAccount, BankLink } from '@mileage/core/bank/api';
import {
  isForeign,
  likelyDestination,
  openDestinations,
  likelyFirstDay,
} from '@mileage/core/bank/destinations';
import type { Account } from '@mileage/core/records/account';
import { useState } from 'react';
import { useBusiness, useLive, useToday } from '../../runtime';
import { Button, DateField, Rule, Sheet, Text } from '../../ui';
import { listAccounts } from '../import/queries';
import { AccountChoiceFields, type Answer } from './account-choice-fields';
import { useBankActions } from './use-bank-actions';

interface AccountsSheetProps {
  link: BankLink;
  /** All of the business's links. */
  links: readonly BankLink[];
  onClose: () => void;
}

function AccountsForm({
  link,
  links,
  inBooks,
  onClose,
}: AccountsSheetProps & { inBooks: Account[] }) {
  const { t } = useLingui();
  const { country } = useBusiness();
  const { choose } = useBankActions();
  const today = useToday();
  const [since, setSince] = useState(likelyFirstDay(link, links, today));
  const [given, setGiven] = useState<Record<string, Answer>>({});
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const openFor = (account: BankAccount) => openDestinations(account, inBooks, links);
  const answerFor = (account: BankAccount): Answer =>
    given[account.key] ?? {
      isOn: link.since ? account.accountId !== null : !isForeign(account.currency, country),
      destination: likelyDestination(account, openFor(account)),
    };
  const chosen = link.accounts
    .map((account) => ({ key: account.key, ...answerFor(account) }))
    .filter(({ isOn }) => isOn);

  function problemWith({ destination }: Answer) {
    if (destination === null) return t`Choose where its transactions go.`;
    const sharing = chosen.filter((other) => other.destination === destination);
    return destination !== 'new' && sharing.length > 1
      ? t`Each bank account needs its own account in your books.`
      : undefined;
  }

  async function save() {
    setWasSubmitted(true);
    if (chosen.some(problemWith)) return;
    const choices = chosen.flatMap(({ key, destination }): AccountChoice[] =>
      destination ? [{ key, destination }] : [],
    );
    await choose({ linkId: link.id, since, choices });
    onClose();
  }

  return (
    <Sheet
      title={t`Choose accounts`}
      onClose={onClose}
      footer={
        <Button label={t`Sync these accounts`} disabled={chosen.length === 0} onPress={save} />
      }
    >
      {link.accounts.map((account) => (
        <AccountChoiceFields
          key={account.key}
          account={account}
          destinations={openFor(account)}
          answer={answerFor(account)}
          error={wasSubmitted ? problemWith(answerFor(account)) : undefined}
          onChange={(answer) => setGiven({ ...given, [account.key]: answer })}
        />
      ))}
      {link.accounts.length === 0 && (
        <Text>{t`This sign-in has no bank account or credit card to sync.`}</Text>
      )}
      <Rule heavy />
      <DateField
        label={t`Bring in transactions from`}
        hint={t`Most banks go back up to two years.`}
        value={since}
        onChange={setSince}
      />
    </Sheet>
  );
}

/** Which of a bank's accounts sync, into which accounts of the books, and from which day. */
export function AccountsSheet(props: AccountsSheetProps) {
  const inBooks = useLive(listAccounts, useBusiness().id).data;
  return inBooks && <AccountsForm {...props} inBooks={inBooks} />;
}
