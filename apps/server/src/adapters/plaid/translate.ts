import { Day } from '@mileage/core/day';
import { cents, negate } from '@mileage/core/money';
import type { CategoryKey } from '@mileage/core/tax/categories';
import { type AccountBase, AccountType, type Transaction } from 'plaid';
import type { FeedAccount, FeedLine } from '../../features/bank/bank-feed';

const ACCOUNT_KINDS: Partial<Record<AccountType, FeedAccount['kind']>> = {
  [AccountType.Depository]: 'bank',
  [AccountType.Credit]: 'card',
};

/** Plaid's categories that mean just one of ours. */
const CATEGORIES: Partial<Record<string, CategoryKey>> = {
  BANK_FEES_ATM_FEES: 'bank-fees',
  BANK_FEES_FOREIGN_TRANSACTION_FEES: 'bank-fees',
  BANK_FEES_INSUFFICIENT_FUNDS: 'bank-fees',
  BANK_FEES_INTEREST_CHARGE: 'interest',
  BANK_FEES_OTHER_BANK_FEES: 'bank-fees',
  BANK_FEES_OVERDRAFT_FEES: 'bank-fees',
  FOOD_AND_DRINK_COFFEE: 'meals',
  FOOD_AND_DRINK_FAST_FOOD: 'meals',
  FOOD_AND_DRINK_RESTAURANT: 'meals',
  GENERAL_MERCHANDISE_OFFICE_SUPPLIES: 'office',
  GENERAL_SERVICES_ACCOUNTING_AND_FINANCIAL_PLANNING: 'professional-fees',
  GENERAL_SERVICES_AUTOMOTIVE: 'vehicle-maintenance',
  GENERAL_SERVICES_CONSULTING_AND_LEGAL: 'professional-fees',
  GENERAL_SERVICES_EDUCATION: 'education',
  GENERAL_SERVICES_POSTAGE_AND_SHIPPING: 'shipping',
  HOME_IMPROVEMENT_HARDWARE: 'supplies',
  LOAN_PAYMENTS_CREDIT_CARD_PAYMENT: 'transfer',
  RENT_AND_UTILITIES_GAS_AND_ELECTRICITY: 'utilities',
  RENT_AND_UTILITIES_INTERNET_AND_CABLE: 'phone-internet',
  RENT_AND_UTILITIES_RENT: 'rent',
  RENT_AND_UTILITIES_TELEPHONE: 'phone-internet',
  RENT_AND_UTILITIES_WATER: 'utilities',
  TRANSPORTATION_GAS: 'vehicle-fuel',
  TRANSPORTATION_PARKING: 'parking-tolls',
  TRANSPORTATION_TAXIS_AND_RIDE_SHARES: 'travel',
  TRANSPORTATION_TOLLS: 'parking-tolls',
  TRAVEL_FLIGHTS: 'travel',
  TRAVEL_LODGING: 'travel',
  TRAVEL_RENTAL_CARS: 'travel',
};

function categoryOf({ personal_finance_category: category }: Transaction) {
  if (!category || !['HIGH', 'VERY_HIGH'].includes(category.confidence_level ?? '')) return null;
  return CATEGORIES[category.detailed] ?? null;
}

const unlessBlank = (text: string | null | undefined) => (text?.trim() ? text.trim() : null);

/** Loans and investments have no lines for the books. */
export const toAccounts = (accounts: readonly AccountBase[]): FeedAccount[] =>
  accounts.flatMap(({ account_id: feedId, name, mask, type, balances }) => {
    const kind = ACCOUNT_KINDS[type];
    return kind ? { feedId, name, mask, kind, currency: balances.iso_currency_code } : [];
  });

export const toLine = (line: Transaction): FeedLine => ({
  id: line.transaction_id,
  accountFeedId: line.account_id,
  date: Day.parse(line.authorized_date ?? line.date),
  postedOn: Day.parse(line.date),
  // Plaid counts money out as positive, in decimal dollars.
  amountCents: negate(cents(Math.round(line.amount * 100))),
  currency: line.iso_currency_code,
  merchant: unlessBlank(line.merchant_name),
  descriptor: unlessBlank(line.original_description) ?? line.name,
  categoryKey: categoryOf(line),
  isPending: line.pending,
});
