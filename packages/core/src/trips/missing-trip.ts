import { dayAt, HOUR_MS, MINUTE_MS } from '../day';
import { metersBetween } from '../geo';
import { derivedId } from '../id';
import { Trip } from '../records/trip';
import { between, endOf, startOf } from './stops';

/** Nearer than this, a late first fix or a car moved along the street explains the jump. */
const MIN_GAP_METERS = 1000;
/** Further than this, the owner most likely flew. */
const MAX_GAP_METERS = 500_000;
/** Roads run about this much longer than the straight line. */
const DETOUR_FACTOR = 1.3;
const FASTEST_METERS_PER_HOUR = 130_000;
const TOWN_METERS_PER_HOUR = 45_000;
const STOP_MS = 5 * MINUTE_MS;

/**
 * The drive that would explain why `next` begins far from where `previous` ended, if a car could
 * have made it. It is only an offer: its time and its distance are guesses.
 */
export function missingTrip(previous: Trip, next: Trip): Trip | null {
  const [from, to] = [endOf(previous), startOf(next)];
  if (!from.point || !to.point || previous.isGapDismissed || next.source !== 'auto') return null;
  const straightMeters = metersBetween(from.point, to.point);
  const freeMs = next.startAt - previous.endAt;
  const reachMeters = Math.min((freeMs / HOUR_MS) * FASTEST_METERS_PER_HOUR, MAX_GAP_METERS);
  if (straightMeters < MIN_GAP_METERS || straightMeters > reachMeters) return null;

  const meters = straightMeters * DETOUR_FACTOR;
  const pauseMs = Math.min(STOP_MS, Math.floor(freeMs / 4));
  const endAt = next.startAt - pauseMs;
  const startAt = Math.max(
    previous.endAt + pauseMs,
    endAt - Math.round((meters / TOWN_METERS_PER_HOUR) * HOUR_MS),
  );
  return Trip.parse({
    ...between(from, to),
    // Accepted on two phones, it is still one trip.
    id: derivedId('missingTrip', previous.id),
    createdAt: next.createdAt,
    businessId: next.businessId,
    vehicleId: next.vehicleId,
    day: dayAt(startAt, next.timeZone),
    timeZone: next.timeZone,
    startAt,
    endAt,
    meters,
    isEstimate: true,
    source: 'manual',
  });
}
