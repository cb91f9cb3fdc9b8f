import { incomeEntry } from '@mileage/core/invoices/paid-elsewhere';
import { create, type Draft } from '@mileage/core/records/changes';
import { drive, miles } from './trips';

/** The change that makes a confirmed $12.50 expense, with `fields` laid over it. */
export const expense = (businessId: string, fields: Partial<Draft<'transactions'>> = {}) =>
  create('transactions', {
    businessId,
    date: '2026-03-14',
    amountCents: -1250,
    status: 'confirmed',
    source: 'manual',
    ...fields,
  });

export const MILE = miles(1);

/** The change that logs a half-hour business trip at noon. */
export const businessTrip = (
  { businessId, vehicleId }: { businessId: string; vehicleId: string },
  day: string,
  meters: number,
  fields: Partial<Draft<'trips'>> = {},
) =>
  drive({
    businessId,
    vehicleId,
    day,
    meters,
    at: '12:00',
    minutes: 30,
    startLabel: 'Shop',
    endLabel: 'Harper Residence',
    purpose: 'Service call',
    class: 'business',
    source: 'manual',
    ...fields,
  });

/** An invoice that was issued on one day, and marked as received on another. */
export function paidByCheck(
  businessId: string,
  unitCents: number,
  issued: string,
  received: string,
) {
  const invoice = {
    id: crypto.randomUUID(),
    businessId,
    customerName: 'Ada Byron',
    lines: [{ description: 'Shelves', quantity: 1, unitCents }],
    taxPercent: 0,
    dueDate: issued,
    status: 'paid',
    number: 1,
    sentAt: Date.parse(`${issued}T18:00Z`),
  };
  return [create('invoices', invoice), incomeEntry(invoice, unitCents, received)];
}
