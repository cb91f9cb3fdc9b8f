import type { Id } from '../id';
import type { Account } from '../records/account';
import type { CategoryKey } from '../tax/categories';
import { fold, wordsOf } from '../words';
import { chainOf, tradeIn } from './knowledge';
import { cleanMerchant } from './merchant';
import { OWN_PROCESSOR } from './own-payouts';
import type { Describable, Reason, Suggestion } from './suggestion';
import {
  earningsWordIn,
  isCardPayment,
  isDoubtfulSale,
  isOwnTransfer,
  isPlatform,
  isRefund,
  mentionsPayment,
  ownMoneyWordIn,
  processorIn,
} from './wording';

/** What the rest of the books say about money coming in. */
export interface Circumstances {
  /** Processors whose sales are in the books, so that their payouts only move money. */
  bookedProcessors?: readonly string[];
  /** Money into a card is a payment or a refund, never a sale. */
  cardAccountIds?: readonly Id[];
}

export const circumstancesOf = (accounts: readonly Account[]): Circumstances => ({
  cardAccountIds: accounts.filter(({ kind }) => kind === 'card').map(({ id }) => id),
  bookedProcessors: accounts.flatMap(({ name }) => processorIn(fold(name)) ?? []),
});

const suggestion = (categoryKey: CategoryKey, reason: Reason): Suggestion => ({
  categoryKey,
  isBusiness: true,
  reason,
});

export const OWN_PAYOUT = suggestion('transfer', { kind: 'payout', processor: OWN_PROCESSOR });

export const knownMerchantIn = (text: string) => chainOf(wordsOf(cleanMerchant(text) ?? ''));

function forPurchase(name: string, wording: string): Suggestion | null {
  const words = name.split(' ');
  const chain = chainOf(words);
  if (chain) return suggestion(chain.categoryKey, { kind: 'merchant', name: chain.name });
  const trade = tradeIn(words) ?? tradeIn(wording.split(' '));
  return trade && suggestion(trade.categoryKey, { kind: 'word', word: trade.name });
}

export const categoryOfMerchant = (name: string) =>
  forPurchase(fold(cleanMerchant(name) ?? ''), fold(name))?.categoryKey ?? null;

function forDeposit(name: string, wording: string, bookedProcessors: readonly string[]) {
  const processor = processorIn(name);
  if (processor && name.startsWith(fold(processor))) {
    return bookedProcessors.includes(processor)
      ? suggestion('transfer', { kind: 'payout', processor })
      : suggestion('sales', { kind: 'net-payout', processor });
  }
  const word = earningsWordIn(wording);
  if (word) return suggestion('other-income', { kind: 'word', word });
  const ownWord = ownMoneyWordIn(wording);
  if (ownWord) return suggestion('owner-contribution', { kind: 'word', word: ownWord });
  if (isDoubtfulSale(wording) && !isPlatform(wording)) return null;
  // A café that pays the owner is a customer, but money from a chain or a lender is no sale.
  const known = isPlatform(wording) ? null : forPurchase(name, wording);
  return known?.reason.kind === 'merchant' || known?.categoryKey === 'loan'
    ? known
    : suggestion('sales', { kind: 'deposit' });
}

/** What general knowledge of merchants and bank wording suggests. */
export function builtInSuggestion(
  entry: Describable,
  circumstances: Circumstances = {},
): Suggestion | null {
  const { merchant, descriptor, amountCents, accountId } = entry;
  const { bookedProcessors = [] } = circumstances;
  const name = fold(merchant ?? cleanMerchant(descriptor ?? '') ?? '');
  const wording = descriptor ? fold(descriptor) : name;
  const isMoneyIn = amountCents > 0;
  const isCardCredit = isMoneyIn && circumstances.cardAccountIds?.some((id) => id === accountId);

  if (isCardPayment(wording) || (isCardCredit && mentionsPayment(wording))) {
    return suggestion('transfer', { kind: 'card-payment' });
  }
  const isFromProcessor = isMoneyIn && processorIn(name) !== undefined;
  if (!isFromProcessor && isOwnTransfer(wording))
    return suggestion('transfer', { kind: 'transfer' });
  return isMoneyIn && !isCardCredit && !isRefund(wording)
    ? forDeposit(name, wording, bookedProcessors)
    : forPurchase(name, wording);
}
