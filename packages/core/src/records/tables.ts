import type { z } from 'zod';
import { Account } from './account';
import { AdvisorMessage } from './advisor-message';
import { AlertRule } from './alert-rule';
import { BankChange } from './bank-change';
import { Business } from './business';
import { Card } from './card';
import { CategoryRule } from './category-rule';
import { FileImport } from './file-import';
import { Invoice } from './invoice';
import { MatchDismissal } from './match-dismissal';
import { OwnRate } from './own-rate';
import { Payment } from './payment';
import { Payout } from './payout';
import { Place } from './place';
import { Receipt } from './receipt';
import { Transaction } from './transaction';
import { Trip } from './trip';
import { Vehicle, VehicleYear } from './vehicle';
import { Waiver } from './waiver';

/** Every synced record. A table stands after the tables that it refers to. */
export const SCHEMAS = {
  businesses: Business,
  vehicles: Vehicle,
  vehicleYears: VehicleYear,
  ownRates: OwnRate,
  places: Place,
  accounts: Account,
  imports: FileImport,
  trips: Trip,
  receipts: Receipt,
  invoices: Invoice,
  payments: Payment,
  payouts: Payout,
  transactions: Transaction,
  categoryRules: CategoryRule,
  alertRules: AlertRule,
  advisorMessages: AdvisorMessage,
  matchDismissals: MatchDismissal,
  waivers: Waiver,
  cards: Card,
  bankChanges: BankChange,
};

export type TableName = keyof typeof SCHEMAS;
export const TABLE_NAMES = Object.keys(SCHEMAS) as TableName[];

type Rows = { [Table in TableName]: z.output<(typeof SCHEMAS)[Table]> };
export type Row<Table extends TableName = TableName> = Rows[Table];

/** A field with one of these names points into that table, whichever record holds it. */
export const REFERENCES = {
  businessId: 'businesses',
  vehicleId: 'vehicles',
  accountId: 'accounts',
  importId: 'imports',
  tripId: 'trips',
  receiptId: 'receipts',
  invoiceId: 'invoices',
  paymentId: 'payments',
  transactionId: 'transactions',
} as const satisfies Record<string, TableName>;

/** What only the server may write: a whole table, or some of its fields. */
export const SERVER_OWNED: { [Table in TableName]?: 'all' | (keyof Row<Table>)[] } = {
  receipts: ['ocrStatus', 'extracted'],
  invoices: ['status', 'number', 'processorId', 'sentAt', 'remindedOn', 'isBeingPaid'],
  payments: 'all',
  payouts: 'all',
  cards: ['publicSlug', 'isPublished'],
  transactions: ['paymentId', 'bankTxnId'],
};
