import { type Country, COUNTRIES } from '../country';
import { type Day, yearPeriod } from '../day';
import type { Account } from '../records/account';
import { yearToFile } from '../tax/year-to-file';
import type { AccountChoice, BankAccount, BankLink } from './api';

/**
 * The start of the year to file, so that its return misses nothing. A bank that is linked again goes
 * back as far as before, or a long pause would leave a gap.
 */
export function likelyFirstDay(link: BankLink, links: readonly BankLink[], today: Day): Day {
  const isOffered = ({ key }: BankAccount) => link.accounts.some((own) => own.key === key);
  const earlier = links.find(({ since, accounts }) => since && accounts.some(isOffered));
  return link.since ?? earlier?.since ?? yearPeriod(yearToFile(today)).from;
}

/** Books hold one currency. What doesn't name its own is taken to be in that one. */
export const isForeign = (currency: string | null, country: Country) =>
  currency !== null && currency !== COUNTRIES[country].currency;

export const accountLabel = ({ name, mask }: Pick<BankAccount, 'name' | 'mask'>) =>
  mask ? `${name} ••${mask}` : name;

/** The accounts in the books that no other bank account is synced into. */
export function openDestinations(
  { key }: BankAccount,
  accounts: readonly Account[],
  links: readonly Pick<BankLink, 'accounts'>[],
) {
  const others = links.flatMap((link) => link.accounts).filter((other) => other.key !== key);
  return accounts.filter(({ id }) => others.every(({ accountId }) => accountId !== id));
}

/**
 * Null when only the owner can tell: lines synced beside the account that holds their statements
 * would be counted twice.
 */
export function likelyDestination(
  { key, mask, kind, accountId }: BankAccount,
  open: readonly Account[],
): AccountChoice['destination'] | null {
  const neverSynced = open.filter((account) => account.bankKey === null && account.kind === kind);
  const known =
    open.find(({ id }) => id === accountId) ??
    open.find(({ bankKey }) => bankKey === key) ??
    neverSynced.find(({ name }) => mask !== null && name.includes(mask));
  return known?.id ?? (neverSynced.length === 0 ? 'new' : null);
}
