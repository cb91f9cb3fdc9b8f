import { randomUUID } from 'node:crypto';
import { Refusal } from '@mileage/core/api/refusal';
import type { AccountChoice } from '@mileage/core/bank/api';
import { accountLabel, isForeign, openDestinations } from '@mileage/core/bank/destinations';
import type { Day } from '@mileage/core/day';
import { derivedId, type Id } from '@mileage/core/id';
import { create, update } from '@mileage/core/records/changes';
import { MAX_NAME_LENGTH } from '@mileage/core/records/fields';
import { hasChosenAccounts } from './access';
import type { FeedItem } from './bank-feed';
import {
  found,
  type Link,
  type LinkedAccount,
  type LinkEdit,
  linksOfBusiness,
  saveLink,
} from './links';
import { deleteLink } from './unlink';

/** The accounts that a bank offers now, each with the choice that the owner made for it. */
export function offeredAccounts(
  { institutionId, accounts }: FeedItem,
  before: readonly LinkedAccount[] = [],
): LinkedAccount[] {
  const offered = accounts.map((account, index) => {
    const { name, mask, feedId } = account;
    const namesakes = accounts
      .slice(0, index)
      .filter((other) => other.name === name && other.mask === mask);
    const key = derivedId('bankAccounts', institutionId, name, mask, namesakes.length);
    const known =
      before.find((other) => other.feedId === feedId) ?? before.find((other) => other.key === key);
    return { ...account, key: known?.key ?? key, accountId: known?.accountId ?? null };
  });
  // An account that was closed drops off the bank's list, and its last lines may be yet to come.
  const closed = before.filter(
    ({ key, accountId }) => accountId && offered.every((other) => other.key !== key),
  );
  return [...offered, ...closed];
}

/** Linking a bank again replaces the link that synced the same accounts. */
async function takeOver({ vault }: LinkEdit, older: Link, keys: ReadonlySet<Id>) {
  if (!older.accounts.some(({ key }) => keys.has(key))) return;
  const accounts = older.accounts.map((account) =>
    keys.has(account.key) ? { ...account, accountId: null } : account,
  );
  const left = { ...older, accounts };
  await (hasChosenAccounts(left) ? saveLink(vault, left) : deleteLink(vault, older));
}

export async function chooseAccounts(edit: LinkEdit, choices: AccountChoice[], since: Day) {
  const { link, books, vault } = edit;
  const { businessId } = link;
  const { country } = found(await books.find('businesses', businessId));
  const inBooks = await books.list('accounts', { businessId });
  const others = (await linksOfBusiness(vault, link)).filter(({ id }) => id !== link.id);

  const destinations = new Map<Id, Id>();
  for (const { key, destination } of choices) {
    const account = found(link.accounts.find((offered) => offered.key === key));
    const isRepeated = destinations.has(key) || [...destinations.values()].includes(destination);
    if (isRepeated || isForeign(account.currency, country)) throw new Refusal('invalid-input');
    const id = destination === 'new' ? randomUUID() : destination;
    if (destination === 'new') {
      const name = `${link.institution} ${accountLabel(account)}`.slice(0, MAX_NAME_LENGTH);
      await books.write([
        create('accounts', { id, businessId, name, kind: account.kind, bankKey: key }),
      ]);
    } else {
      found(openDestinations(account, inBooks, others).find((open) => open.id === id));
      await books.write([update('accounts', id, { bankKey: key })]);
    }
    destinations.set(key, id);
  }

  for (const older of others) await takeOver(edit, older, new Set(destinations.keys()));
  const accounts = link.accounts.map((account) => ({
    ...account,
    accountId: destinations.get(account.key) ?? null,
  }));
  await saveLink(vault, { ...link, accounts, since, needsHistory: true });
}
