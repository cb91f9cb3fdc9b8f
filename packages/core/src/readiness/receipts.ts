import { type LedgerEntry, postingsOf, type TaxStanding } from '../books/ledger';
import { cents, negate } from '../money';
import type { Transaction } from '../records/transaction';
import { CATEGORY_KEYS, type CategoryKey, categoryKind } from '../tax/categories';

/** The IRS's threshold for travel. It stands for "larger" in both countries. */
export const RECEIPT_THRESHOLD = cents(7500);

/** A statement, a contract or the payroll proves these. */
const PROVEN_OTHERWISE: CategoryKey[] = [
  'bad-debts',
  'bank-fees',
  'insurance',
  'interest',
  'mortgage-interest',
  'pension-plans',
  'processing-fees',
  'production-wages',
  'rent',
  'vehicle-insurance',
  'vehicle-lease',
  'vehicle-loan-interest',
  'wages',
];

export const CATEGORIES_WITH_RECEIPTS = CATEGORY_KEYS.filter(
  (key) =>
    key === 'equipment' || (categoryKind(key) === 'expense' && !PROVEN_OTHERWISE.includes(key)),
);

/** A larger business expense whose receipt an auditor would ask for. */
export const lacksReceipt = (
  entry: LedgerEntry & Pick<Transaction, 'receiptId'>,
  business: TaxStanding,
) =>
  entry.receiptId === null &&
  entry.amountCents <= negate(RECEIPT_THRESHOLD) &&
  postingsOf(entry, business).some(({ categoryKey }) =>
    CATEGORIES_WITH_RECEIPTS.includes(categoryKey),
  );
