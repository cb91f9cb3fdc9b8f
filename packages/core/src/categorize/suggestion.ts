import type { SplitPart, Transaction } from '../records/transaction';
import type { CategoryKey } from '../tax/categories';

/** What a suggestion is made from. */
export type Describable = Pick<Transaction, 'merchant' | 'amountCents'> &
  Partial<Pick<Transaction, 'date' | 'descriptor' | 'categoryKey' | 'accountId' | 'receiptId'>>;

/** A statement lists the owner's whole life. What they type or scan, they mean for the business. */
export const isBareLine = ({ descriptor, receiptId }: Describable) => !!descriptor && !receiptId;

export interface Choice {
  categoryKey: CategoryKey;
  isBusiness: boolean;
}

/** Why a category is suggested. The app puts it into words. */
export type Reason =
  | { kind: 'rule'; pattern: string }
  | { kind: 'history'; merchant: string; count: number }
  /** The owner keeps marking other merchants of this category as personal. */
  | { kind: 'personal-category'; categoryKey: CategoryKey }
  /** A grocer, a pharmacy, a gym. */
  | { kind: 'household' }
  | { kind: 'merchant'; name: string }
  | { kind: 'word'; word: string }
  /** The sales behind it are in the books already. */
  | { kind: 'payout'; processor: string }
  /** The sales behind it are not, so it stands for them, less the processor's fee. */
  | { kind: 'net-payout'; processor: string }
  | { kind: 'card-payment' }
  | { kind: 'transfer' }
  | { kind: 'platform' }
  | { kind: 'deposit' }
  /** The entry came with this category, from its receipt or its bank. */
  | { kind: 'prefilled' };

export interface Suggestion extends Choice {
  /** The business percentage that the owner last gave this merchant. */
  splits?: SplitPart[];
  reason: Reason;
}

/** Choosing a category says nothing against a suggested business share, so that stays. */
export const inCategory = (categoryKey: CategoryKey, share?: SplitPart[] | null) => ({
  categoryKey,
  isBusiness: true,
  splits: share?.map((part) => ({ ...part, categoryKey })),
});
