import type { Id } from '../id';
import type { Account } from '../records/account';
import type { CategoryKey } from '../tax/categories';
import { fold, wordsOf } from '../words';
import { paysCardBill } from './card-bill';
import { chainOf, type Known, tradeIn } from './knowledge';
import { cleanMerchant } from './merchant';
import { OWN_PROCESSOR } from './own-payouts';
import { type Describable, isBareLine, type Reason, type Suggestion } from './suggestion';
import {
  advanceWordIn,
  earningsWordIn,
  isDirectDeposit,
  isDoubtfulSale,
  isFromCustomer,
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

function sellerOf(name: string, wording: string): (Known & { reason: Reason }) | null {
  const words = name.split(' ');
  const chain = chainOf(words);
  if (chain) return { ...chain, reason: { kind: 'merchant', name: chain.name } };
  const trade = tradeIn(words) ?? tradeIn(wording.split(' '));
  return trade && { ...trade, reason: { kind: 'word', word: trade.name } };
}

function forPurchase(name: string, wording: string, entry: Describable): Suggestion | null {
  const seller = sellerOf(name, wording);
  if (!seller) return null;
  return seller.isHousehold && isBareLine(entry)
    ? { categoryKey: seller.categoryKey, isBusiness: false, reason: { kind: 'household' } }
    : suggestion(seller.categoryKey, seller.reason);
}

export const categoryOfMerchant = (name: string) =>
  sellerOf(fold(cleanMerchant(name) ?? ''), fold(name))?.categoryKey ?? null;

function forDeposit(
  name: string,
  wording: string,
  entry: Describable,
  bookedProcessors: readonly string[],
) {
  const advance = advanceWordIn(wording);
  if (advance) return suggestion('loan', { kind: 'word', word: advance });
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
  const seller = sellerOf(name, wording);
  // A customer may be called Ross or Bell, or be the Hilton.
  const isChain = seller?.reason.kind === 'merchant' && !isFromCustomer(wording);
  const isStore = isChain && (seller.categoryKey === 'supplies' || seller.isHousehold);
  // A store refunds to the card. What it sends by direct deposit is pay, as for deliveries.
  if (isPlatform(wording) || (isStore && isDirectDeposit(wording) && !isDoubtfulSale(wording))) {
    return suggestion('sales', { kind: 'platform' });
  }
  if (isDoubtfulSale(wording)) return null;
  // A café that pays the owner is a customer, but money from a chain or a lender is no sale.
  return isChain || seller?.categoryKey === 'loan'
    ? forPurchase(name, wording, entry)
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

  if (paysCardBill(name, wording) || (isCardCredit && mentionsPayment(wording))) {
    return suggestion('transfer', { kind: 'card-payment' });
  }
  const isFromProcessor = isMoneyIn && processorIn(name) !== undefined;
  if (!isFromProcessor && isOwnTransfer(wording))
    return suggestion('transfer', { kind: 'transfer' });
  return isMoneyIn && !isCardCredit && !isRefund(wording)
    ? forDeposit(name, wording, entry, bookedProcessors)
    : forPurchase(name, wording, entry);
}
