import { isWithin, minuteAt } from '../../day';
import { type Cents, cents } from '../../money';
import { inBatches, type Progress } from '../../progress';
import type { Place } from '../../records/place';
import { isTimed } from '../../trips/entry';
import type {
  LoggedTrip,
  MileageSummary,
  MileageYear,
  PricedPeriod,
  VehicleMileage,
} from '../../trips/mileage-year';
import { isFinal } from '../../trips/standing';
import { describeStop, placeAt, type Stop } from '../../trips/stops';
import type { ReportHead } from '../report';

export const LOG_SECTIONS = ['business', 'commute', 'personal'] as const;

interface TripPrice {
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
  places: readonly Place[];
  sections: Record<(typeof LOG_SECTIONS)[number], LogRow[]>;
  needsReview: LogRow[];
}

const TRIPS_PER_BATCH = 1000;

/**
 * Prices business trips one after another. Each gets what it adds to its period's value so far, as
 * rounding each by itself would miss the total.
 */
function runningPrices() {
  const metersSoFar = new Map<PricedPeriod, number>();
  return (trip: LoggedTrip, driven?: VehicleMileage): TripPrice | undefined => {
    const period = driven?.periods.find((each) => isWithin(trip.day, each));
    if (trip.standing !== 'business' || !period?.averageCents || period.estimateCents === null)
      return;
    const centsPerMeter = period.estimateCents / (period.businessMeters || 1);
    const before = metersSoFar.get(period) ?? 0;
    const after = before + trip.meters;
    metersSoFar.set(period, after);
    return {
      centsPerUnit: period.averageCents,
      isOwnRate: !!period.rate?.isOwn,
      valueCents: cents(Math.round(after * centsPerMeter) - Math.round(before * centsPerMeter)),
    };
  };
}

export async function mileageLog(
  head: ReportHead,
  { trips, ...summary }: MileageYear,
  places: readonly Place[],
  progress: Progress,
): Promise<MileageLog> {
  const fleet = new Map(summary.vehicles.map((driven) => [driven.vehicle?.id ?? null, driven]));
  const priceOf = runningPrices();
  const sections: MileageLog['sections'] = { business: [], commute: [], personal: [] };
  const needsReview: LogRow[] = [];
  await inBatches(trips, TRIPS_PER_BATCH, progress, (batch) => {
    for (const trip of batch) {
      const driven = fleet.get(trip.vehicleId) ?? fleet.get(null);
      const rows = isFinal(trip.standing) ? sections[trip.standing] : needsReview;
      rows.push({ trip, driven, price: priceOf(trip, driven) });
    }
  });
  return { ...head, summary, places, sections, needsReview };
}

export const stopIn = ({ places }: MileageLog, stop: Stop) =>
  describeStop(stop, placeAt(stop, places)) ?? '';

/** Minutes after local midnight, or null for a trip that was entered without its times. */
export const minuteOf = (trip: LoggedTrip, end: 'start' | 'end') =>
  isTimed(trip) ? minuteAt(trip[`${end}At`], trip.timeZone) : null;

export const countTripsToReview = ({ tripCounts }: MileageSummary) =>
  tripCounts.unclassified + tripCounts.estimate + tripCounts.doubtful + tripCounts.duplicate;
