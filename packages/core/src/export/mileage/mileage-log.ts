import { isWithin, minuteAt } from '../../day';
import { fromMeters } from '../../distance';
import type { Id } from '../../id';
import { allocate, type Cents } from '../../money';
import { averageRate } from '../../tax/rates';
import type {
  LoggedTrip,
  MileageSummary,
  MileageYear,
  VehicleMileage,
} from '../../trips/mileage-year';
import { isFinal } from '../../trips/standing';
import type { ReportHead } from '../report';

export const LOG_SECTIONS = ['business', 'commute', 'personal'] as const;

export interface TripPrice {
  centsPerUnit: number;
  isOwnRate: boolean;
  valueCents: Cents;
}

export interface LogRow {
  trip: LoggedTrip;
  /** The year of the vehicle that it was driven in. */
  driven?: VehicleMileage;
  /** Only a business trip has one, and only where a rate applies. */
  price?: TripPrice;
}

/** The mileage log as both its CSV and its PDF show it. Rows run from oldest to newest. */
export interface MileageLog extends ReportHead {
  summary: MileageSummary;
  sections: Record<(typeof LOG_SECTIONS)[number], LogRow[]>;
  needsReview: LogRow[];
}

/** A period's value is shared among its trips, as rounding each by itself would miss the total. */
function pricesOf(driven: VehicleMileage, trips: LoggedTrip[], summary: MileageSummary) {
  const yearUnits = fromMeters(summary.businessMeters, summary.unit);
  return driven.periods.flatMap(({ rate, estimateCents, ...period }) => {
    if (!rate || estimateCents === null) return [];
    const centsPerUnit = averageRate(rate, 0, yearUnits);
    const parts = trips
      .filter((trip) => isWithin(trip.day, period))
      .map(({ id, meters }) => ({ id, weight: Math.max(1, Math.round(meters * 1000)) }));
    return allocate(estimateCents, parts).map(({ id, share }): [Id, TripPrice] => [
      id,
      { centsPerUnit, isOwnRate: rate.isOwn, valueCents: share },
    ]);
  });
}

export function mileageLog(head: ReportHead, { trips, ...summary }: MileageYear): MileageLog {
  const fleet = new Map(summary.vehicles.map((driven) => [driven.vehicle?.id ?? null, driven]));
  const drivenIn = (trip: LoggedTrip) => fleet.get(trip.vehicleId) ?? fleet.get(null);
  const businessTrips = trips.filter((trip) => trip.standing === 'business');
  const prices = new Map(
    summary.vehicles.flatMap((driven) =>
      pricesOf(
        driven,
        businessTrips.filter((trip) => drivenIn(trip) === driven),
        summary,
      ),
    ),
  );
  const rows = trips.map((trip) => ({ trip, driven: drivenIn(trip), price: prices.get(trip.id) }));
  const rowsThatAre = (standing: string) => rows.filter((row) => row.trip.standing === standing);
  return {
    ...head,
    summary,
    sections: {
      business: rowsThatAre('business'),
      commute: rowsThatAre('commute'),
      personal: rowsThatAre('personal'),
    },
    needsReview: rows.filter((row) => !isFinal(row.trip.standing)),
  };
}

/** A log must say where a trip went, so one that has no address yet shows its coordinates. */
export function placeOf(trip: LoggedTrip, end: 'start' | 'end') {
  const [lat, lng] = [trip[`${end}Lat`], trip[`${end}Lng`]];
  const coordinates = lat === null || lng === null ? '' : `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
  return trip[`${end}Label`] ?? coordinates;
}

/** Minutes after local midnight, or null for a trip that was entered without its times. */
export const minuteOf = (trip: LoggedTrip, end: 'start' | 'end') =>
  trip.startAt === trip.endAt ? null : minuteAt(trip[`${end}At`], trip.timeZone);

export const countTripsToReview = ({ tripCounts }: MileageSummary) =>
  tripCounts.unclassified + tripCounts.estimate + tripCounts.duplicate;
