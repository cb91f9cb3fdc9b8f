import { MINUTE_MS } from '@mileage/core/day';
import { create, type Draft } from '@mileage/core/records/changes';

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

export const MILE = 1609.344;

/** The change that logs a half-hour business trip at 16:00 UTC. */
export function businessTrip(
  { businessId, vehicleId }: { businessId: string; vehicleId: string },
  day: string,
  meters: number,
  fields: Partial<Draft<'trips'>> = {},
) {
  const startAt = Date.parse(`${day}T16:00Z`);
  return create('trips', {
    businessId,
    vehicleId,
    day,
    meters,
    startAt,
    endAt: startAt + 30 * MINUTE_MS,
    timeZone: 'America/New_York',
    startLabel: 'Shop',
    endLabel: 'Harper Residence',
    purpose: 'Service call',
    class: 'business',
    source: 'manual',
    ...fields,
  });
}
