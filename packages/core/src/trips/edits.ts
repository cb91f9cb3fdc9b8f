import { type Change, create, type Draft, type Patch, update } from '../records/changes';
import type { Transaction } from '../records/transaction';
import type { Trip } from '../records/trip';
import { defaultVehicle, type Vehicle } from '../records/vehicle';
import { tripUse, type Use } from './standing';
import { between, endOf, type Ends, startOf } from './stops';

/** Parking and tolls are business expenses on a business trip only, and not on a commute. */
export const costMark = (use: Use) =>
  use === 'unclassified' ? {} : { isBusiness: use === 'business' };

/** Changes a trip. If that changes what it was for, its parking and tolls follow. */
export function changeTrip(
  trip: Trip,
  fields: Patch<'trips'>,
  costs: readonly Transaction[],
): Change[] {
  const use = tripUse({ ...trip, ...fields });
  const affected = use === tripUse(trip) ? [] : costs.filter((cost) => cost.tripId === trip.id);
  return [
    update('trips', trip.id, fields),
    ...affected.map((cost) => update('transactions', cost.id, costMark(use))),
  ];
}

/** For a charge that is in the books already, from a bank line or a receipt. */
export const linkCost = (trip: Trip, cost: Transaction) =>
  update('transactions', cost.id, {
    ...costMark(tripUse(trip)),
    tripId: trip.id,
    vehicleId: trip.vehicleId,
  });

/** The same way back. Nobody recorded it, so it has no route or times; it sorts next in its day. */
export const addReturnTrip = (trip: Draft<'trips'> & Ends) =>
  create('trips', {
    ...between(endOf(trip), startOf(trip)),
    businessId: trip.businessId,
    vehicleId: trip.vehicleId,
    day: trip.day,
    timeZone: trip.timeZone,
    startAt: trip.endAt + 1,
    endAt: trip.endAt + 1,
    meters: trip.meters,
    isEstimate: trip.isEstimate,
    class: trip.class,
    isCommute: trip.isCommute,
    purpose: trip.purpose,
    source: 'manual',
  });

/** A car that two businesses use is a vehicle in each, so its name finds it in the other. */
export function sameVehicleIn(fleet: readonly Vehicle[], vehicle: Vehicle | undefined) {
  const name = vehicle?.name.toLowerCase();
  return fleet.find((each) => each.name.toLowerCase() === name) ?? defaultVehicle(fleet);
}

interface Destination extends Pick<Trip, 'businessId' | 'vehicleId'> {
  hasSameCurrency: boolean;
}

/** Typed parking and tolls go along. Those tied to an account or a receipt stay in their books. */
export function moveTrip(
  trip: Trip,
  { hasSameCurrency, ...home }: Destination,
  costs: readonly Transaction[],
): Change[] {
  const goesAlong = (cost: Transaction) =>
    hasSameCurrency && cost.source === 'manual' && !cost.accountId && !cost.receiptId;
  return [
    update('trips', trip.id, { ...home, importId: null }),
    ...costs.map((cost) =>
      update('transactions', cost.id, goesAlong(cost) ? home : { tripId: null }),
    ),
  ];
}
