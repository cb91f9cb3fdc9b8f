import { readdirSync, readFileSync } from 'node:fs';
import { update } from '@mileage/core/records/changes';
import { expense } from '../../support/records';
import { drive, spot } from '../../support/trips';
import type { Phone } from './phone';

const FEATURES = 'apps/mobile/src/features';

/** The files that draw a sheet of their own. Each must have a way in below. */
export const SHEET_FILES = readdirSync(FEATURES, { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx'))
  .filter((file) => /<Sheet\b/.test(readFileSync(`${FEATURES}/${file}`, 'utf8')))
  .map((file) => file.replace('.tsx', ''));

/** A path to open, a button to tap, or anything else to do. */
export type Step = string | RegExp | (() => Promise<unknown>);

const STATEMENT = `Date,Description,Amount
03/11/2025,SQ *MOSS CAFE AUSTIN TX,8.00
05/11/2025,ELM BRIDGE TOLL,2.75
06/11/2025,ELM BRIDGE TOLL,2.75
sometime,ORR HARDWARE,25.00`;

/**
 * The way to each sheet, and to each view that has no route of its own, in the demo books. One
 * that opens no path goes on from the one before.
 */
export async function waysIn(phone: Phone): Promise<Record<string, Step[]>> {
  const business = (await phone.list('businesses')).find(({ country }) => country === 'US');
  const payment = (await phone.list('payments')).find(({ status }) => status === 'succeeded');
  const unpaid = (await phone.list('invoices')).find(({ customerName }) =>
    /HOA/.test(customerName),
  );
  const trip = (await phone.list('trips')).find(
    (row) => row.businessId === business.id && row.class === 'business' && row.route,
  );
  const payout = { descriptor: 'Square', amountCents: 9700, date: '2099-01-01' };
  const driven = { businessId: business.id, vehicleId: trip.vehicleId, day: '2020-03-16' };
  const afterGap = drive({ ...driven, at: '14:00', from: spot(30), to: spot(0) });
  await phone.write([
    drive({ ...driven, from: spot(0), to: spot(10) }),
    afterGap,
    expense(business.id, { categoryKey: 'home-office' }),
    update('trips', trip.id, { purpose: null }),
    expense(business.id, { ...payout, merchant: 'Square', status: 'pending', source: 'import' }),
  ]);

  const choose = (option) => () => phone.choose(option);
  const file = { name: 'card.csv', mimeType: 'text/csv', buffer: Buffer.from(STATEMENT) };
  const waitFor = (words) => () => phone.button(words).first().waitFor();
  const toNextJanuary = () =>
    phone.setClockOffset(Date.UTC(new Date().getFullYear() + 1, 0, 15) - Date.now());

  return {
    'accounts/change-email-sheet': ['/settings', 'Change email address'],
    'advisor’s answer': ['/advisor', /^Help me review/, waitFor('Apply')],
    'alerts/limit-sheet': ['/alerts', 'Edit the limit for Meals'],
    'analyze/balance-sheet': ['/runway', 'Edit balance'],
    'businesses/delete-business-sheet': [
      `/settings/business/${business.id}`,
      'Delete this business',
    ],
    'card’s design': ['/card/edit', choose('Design')],
    'card’s logo': [choose('Logo')],
    'published card': ['/card', 'Publish', waitFor('Show the QR code')],
    'a question before what can’t be undone': [/^Replace the link/],
    'card’s code': ['/card/code'],
    'mileage log’s preview': ['/exports', choose('Mileage log')],
    'archive’s preview': [choose('Archive')],
    'import/accounts-section': ['/import', /^Visa/],
    'import’s preview': [() => phone.pick('Choose a file', file), waitFor('See which')],
    'import/skipped-rows': ['See which'],
    'import/mapping-sheet': ['Change columns'],
    'invoices/income-sheet': [`/payments/invoice/${unpaid.id}`, 'Mark as paid'],
    'invoices/line-sheet': ['/payments/invoice/new', 'Add an item'],
    'mileage-year/vehicle-year-sheet': ['/mileage-year', /^Odometer/],
    'own-data/delete-account-screen': ['/settings/delete-account', 'Delete my account'],
    'payments/refund-sheet': [`/payments/${payment.id}`, 'Refund this payment'],
    'a tip': ['/payments/tap', '5', '00', '00', 'Continue'],
    'a declined card': [/^Charge/, 'Decline', waitFor('Try again')],
    'a paid sale': ['Try again', 'Approve', waitFor('Done')],
    'places/place-sheet': ['/places', /^Okafor/],
    'readiness/home-question': ['/tax-time/home?year=2026', /^Give the share/],
    'readiness/purpose-question': [`/tax-time/purpose?year=${trip.day.slice(0, 4)}`, /\smi$/],
    'review/fee-sheet': ['/review', 'Add the fee'],
    'review by merchant': ['/review?by=merchant'],
    'review/rules-screen': ['/review/rules', 'Add a rule'],
    'a long list of options': ['/transaction/new', /^Category: /],
    'transactions/period-filter': ['/entries', 'Dates'],
    'a missing trip': [`/trip/missing?before=${afterGap.id}`, waitFor('Save')],
    'trip-editor/split-sheet': [`/trip/${trip.id}`, 'Split in two'],
    'banks/accounts-sheet': [
      '/banks',
      'Link a bank',
      'Sign in and allow',
      waitFor('Sync these accounts'),
    ],
    'a linked bank': [],
    'a chart as a table': ['/analyze', 'Table'],
    'switching business': [/^Switch business/],
    'selected trips': ['/trips', /^Whole day/],
    'trip-editor/many-trips-sheet': ['Purpose and more'],
    'mileage-year/odometer-prompt': ['/sync', toNextJanuary, '/trips', /^Note the odometer/],
    'mileage-year/own-rate-sheet': ['Enter a rate'],
  };
}
