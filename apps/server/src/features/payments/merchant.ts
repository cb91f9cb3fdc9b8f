import { Refusal } from '@mileage/core/api/refusal';
import { COUNTRIES } from '@mileage/core/country';
import type { Id } from '@mileage/core/id';
import type { Language } from '@mileage/core/language';
import type { Business } from '@mileage/core/records/business';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { SignedInUser } from '../../http/router';
import type { Services } from '../../services';
import { required } from '../../vendor';
import { users } from '../accounts/tables';
import { requirePremium } from '../premium/entitlement';
import type { PaymentProcessor } from './processor';
import { paymentAccounts } from './tables';

/** A business that has an account at the processor. */
export type Merchant = typeof paymentAccounts.$inferSelect & {
  business: Business;
  language: Language;
  processor: PaymentProcessor;
};

export const isAccount = (account: string) => eq(paymentAccounts.account, account);

async function merchantWhere(services: Services, ...conditions: SQL[]): Promise<Merchant | null> {
  const processor = required(services.payments);
  const [row] = await services.db
    .select({ ...getTableColumns(paymentAccounts), language: users.language })
    .from(paymentAccounts)
    .innerJoin(users, eq(users.id, paymentAccounts.userId))
    .where(and(...conditions));
  const business =
    row && (await services.books.read(row.userId).find('businesses', row.businessId));
  return business ? { ...row, business, processor } : null;
}

/** Null once the business has been deleted. */
export const merchantOfAccount = (services: Services, account: string) =>
  merchantWhere(services, isAccount(account));

export const merchantOfBusiness = (services: Services, userId: string, businessId: Id) =>
  merchantWhere(
    services,
    eq(paymentAccounts.userId, userId),
    eq(paymentAccounts.businessId, businessId),
  );

/** In a country without payments, these routes answer as if they weren't there. */
export async function requireBusiness({ books }: Services, userId: string, businessId: Id) {
  const business = await books.read(userId).find('businesses', businessId);
  if (!business || !COUNTRIES[business.country].hasPayments) throw new Refusal('not-found');
  return business;
}

/** For asking a customer for money, which takes Premium. */
export async function requireSeller(services: Services, userId: string, businessId: Id) {
  await requireBusiness(services, userId, businessId);
  const merchant = await merchantOfBusiness(services, userId, businessId);
  await requirePremium(services, userId);
  if (!merchant || (await merchant.processor.accountStatus(merchant.account)) !== 'active') {
    throw new Refusal('payments-not-ready');
  }
  return merchant;
}

/** For what was begun earlier. Refunding, voiding and receipts outlast a subscription. */
export async function requireRecord<Table extends 'payments' | 'invoices'>(
  services: Services,
  userId: string,
  table: Table,
  id: Id,
) {
  const record = await services.books.read(userId).find(table, id);
  const merchant = record && (await merchantOfBusiness(services, userId, record.businessId));
  if (!merchant) throw new Refusal('not-found');
  return [merchant, record] as const;
}

/** Call it before anything is mailed to a customer in the owner's name. */
export async function allowCustomerMail({ limiter }: Services, user: SignedInUser) {
  if (!user.isVerified) throw new Refusal('email-unverified');
  await limiter.spend('customerMailsPerUser', user.id);
}
