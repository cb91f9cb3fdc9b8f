import { sumBy } from 'es-toolkit';
import { COUNTRIES } from '../country';
import { type Day, isWithin, yearOf } from '../day';
import { type DistanceUnit, fromMeters } from '../distance';
import type { Id } from '../id';
import { type Cents, sumCents } from '../money';
import type { Business } from '../records/business';
import type { Trip } from '../records/trip';
import type { Vehicle, VehicleYear } from '../records/vehicle';
import {
  averageRate,
  priceOf,
  rateOn,
  type RatePeriod,
  ratePeriods,
  type RateSources,
} from '../tax/rates';
import { findDuplicates } from './duplicates';
import { isInQuestion, type Standing, standingOf } from './standing';
import { metersOf, type Tally, type VehicleDistances, vehicleDistances } from './vehicle-distances';

interface DrivenPeriod extends RatePeriod {
  businessMeters: number;
  /** What each mile or kilometre earns once the tier is shared out. Null without a rate. */
  averageCents: number | null;
}

export interface PricedPeriod extends DrivenPeriod {
  /** Null without a rate, and for a vehicle that claims its actual costs. */
  estimateCents: Cents | null;
}

export interface VehicleMileage
  extends VehicleDistances, Pick<VehicleYear, 'isAvailableOffDuty' | 'hasOtherVehicle'> {
  /** Null gathers the trips that name no vehicle. */
  vehicle: Vehicle | null;
  /** Always `actual` in Canada, where the estimate is only a reference value. */
  method: VehicleYear['method'];
  periods: PricedPeriod[];
  estimateCents: Cents | null;
}

export interface MileageSummary {
  year: number;
  /** The unit of the rates. */
  unit: DistanceUnit;
  /** In Canada the rate caps an employer's allowance; the self-employed can't deduct it. */
  estimateKind: 'deduction' | 'reference';
  periods: DrivenPeriod[];
  vehicles: VehicleMileage[];
  businessMeters: number;
  /** Driven for the owner's other businesses, where that uses up part of a tier. Otherwise 0. */
  sharedTierMeters: number;
  businessShare: number | null;
  /** Null reads "rate unavailable". US vehicles that claim actual costs add nothing. */
  estimateCents: Cents | null;
  tripCounts: Record<Standing, number>;
}

export interface MileageBooks {
  business: Pick<Business, 'id' | 'country' | 'region'>;
  year: number;
  /** With the deleted ones, which still own their past trips. */
  vehicles: readonly Vehicle[];
  /** Of any year: one year's closing odometer reading opens the next. */
  vehicleYears: readonly VehicleYear[];
  rates: RateSources;
  /** The year's business distance in the owner's other businesses of this country. */
  metersElsewhere: number;
}

const businessMetersIn = (period: RatePeriod, tallies: readonly Tally[]) =>
  metersOf(
    'business',
    tallies.filter((tally) => isWithin(tally.day, period)),
  );

const sumEstimates = (parts: readonly { estimateCents: Cents | null }[]) =>
  sumCents(parts.flatMap((part) => part.estimateCents ?? []));

function countTrips(tallies: readonly Tally[]) {
  const counts = {
    business: 0,
    commute: 0,
    personal: 0,
    unclassified: 0,
    estimate: 0,
    doubtful: 0,
    duplicate: 0,
  };
  for (const { standing, count } of tallies) counts[standing] += count;
  return counts;
}

/** The year's figures from its tallies, whether SQL folded them or `mileageYear` did. */
export function summarizeMileage(books: MileageBooks, tallies: readonly Tally[]): MileageSummary {
  const { business, year } = books;
  const { unit } = COUNTRIES[business.country];
  const isReference = business.country === 'CA';
  const businessMeters = metersOf('business', tallies);
  // Canada's tier is the person's, so all of their vehicles and businesses earn one average rate.
  const ownerUnits = fromMeters(businessMeters + books.metersElsewhere, unit);
  const periods = ratePeriods(business, year, books.rates).map((period) => ({
    ...period,
    businessMeters: businessMetersIn(period, tallies),
    averageCents: period.rate && averageRate(period.rate, 0, ownerUnits),
  }));
  const isPriced =
    periods.some((period) => period.rate) &&
    periods.every((period) => period.rate ?? period.businessMeters === 0);

  function vehicleMileage(vehicle: Vehicle | null, own: Tally[]): VehicleMileage {
    const years = books.vehicleYears.filter((each) => each.vehicleId === vehicle?.id);
    const stated = years.find((each) => each.year === year);
    const chosenMethod = stated?.method ?? 'mileage';
    const earnsRate = isReference || chosenMethod === 'mileage';
    const priced = periods.map((period) => {
      const [meters, average] = [businessMetersIn(period, own), period.averageCents];
      const estimateCents =
        average && earnsRate ? priceOf(fromMeters(meters, unit), average) : null;
      return { ...period, businessMeters: meters, estimateCents };
    });
    return {
      ...vehicleDistances(own, years, year),
      vehicle,
      method: isReference ? 'actual' : chosenMethod,
      isAvailableOffDuty: stated?.isAvailableOffDuty ?? null,
      hasOtherVehicle: stated?.hasOtherVehicle ?? null,
      periods: priced,
      estimateCents: isPriced && earnsRate ? sumEstimates(priced) : null,
    };
  }

  const fleet = new Map<Id | null, Vehicle>(books.vehicles.map((vehicle) => [vehicle.id, vehicle]));
  const vehicles = [...books.vehicles, null].flatMap((vehicle) => {
    const own = tallies.filter((tally) => (fleet.get(tally.vehicleId) ?? null) === vehicle);
    return own.length > 0 || vehicle?.deletedAt === null ? vehicleMileage(vehicle, own) : [];
  });
  const isPastTier = periods.some(({ rate }) => rate?.tier && ownerUnits > rate.tier.units);
  const totalMeters = sumBy(vehicles, (vehicle) => vehicle.totalMeters);
  return {
    year,
    unit,
    estimateKind: isReference ? 'reference' : 'deduction',
    periods,
    vehicles,
    businessMeters,
    sharedTierMeters: isPastTier ? books.metersElsewhere : 0,
    businessShare: totalMeters > 0 ? businessMeters / totalMeters : null,
    estimateCents: isPriced ? sumEstimates(vehicles) : null,
    tripCounts: countTrips(tallies),
  };
}

export type LoggedTrip = Trip & { standing: Standing };

export interface MileageYear extends MileageSummary {
  /** The business's trips of the year, oldest first. */
  trips: LoggedTrip[];
}

/** Oldest first. A trip's other recording may lie in another business or year. */
export const logOf = (
  businessIds: readonly Id[],
  year: number,
  allTrips: readonly Trip[],
  duplicates = findDuplicates(allTrips),
): LoggedTrip[] =>
  allTrips
    .filter((trip) => businessIds.includes(trip.businessId) && trip.deletedAt === null)
    .filter((trip) => yearOf(trip.day) === year)
    .sort((a, b) => (a.day === b.day ? a.startAt - b.startAt : a.day < b.day ? -1 : 1))
    .map((trip) => ({ ...trip, standing: standingOf(trip, duplicates.has(trip.id)) }));

/** The year with its log. */
export function mileageYear(
  books: MileageBooks,
  allTrips: readonly Trip[],
  duplicates = findDuplicates(allTrips),
): MileageYear {
  const trips = logOf([books.business.id], books.year, allTrips, duplicates);
  const tallies = trips.map(({ vehicleId, day, standing, meters }) => ({
    vehicleId,
    day,
    standing,
    meters,
    count: 1,
  }));
  return { ...summarizeMileage(books, tallies), trips };
}

/** What a trip adds to the owner's year as a business trip, or would add if it became one. */
export function tripValue(
  trip: { day: Day; meters: number; vehicleId: Id | null; standing: Standing },
  summary: MileageSummary,
): Cents | null {
  if (isInQuestion(trip.standing) || trip.standing === 'estimate') return null;
  const rate = rateOn(trip.day, summary.periods);
  const method = vehicleIn(summary, trip.vehicleId)?.method;
  if (!rate || (method === 'actual' && summary.estimateKind === 'deduction')) return null;
  const units = fromMeters(trip.meters, summary.unit);
  const all = fromMeters(summary.businessMeters + summary.sharedTierMeters, summary.unit);
  const others = all - (trip.standing === 'business' ? units : 0);
  return priceOf(units, averageRate(rate, others, units));
}

export const vehicleIn = (summary: MileageSummary, vehicleId: Id | null) =>
  summary.vehicles.find(({ vehicle }) => vehicle?.id === vehicleId);

/** A trip is shown in its vehicle's unit. */
export const unitIn = (summary: MileageSummary, { vehicleId }: Pick<Trip, 'vehicleId'>) =>
  vehicleIn(summary, vehicleId)?.vehicle?.unit ?? summary.unit;
