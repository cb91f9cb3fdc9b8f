import { minuteAt, weekdayOf } from '../day';
import type { Id } from '../id';
import type { Place } from '../records/place';
import type { Trip } from '../records/trip';
import type { WorkHours } from '../records/work-hours';
import { isTimed } from './entry';
import { type Classification, tripUse, type Use } from './standing';
import { endOf, type Ends, isSameSpot, placeAt, startOf, type Stop } from './stops';

/** Habits change, so only a route's latest trips have a say. */
const TRIPS_WITH_A_SAY = 5;

export type Reason =
  | { kind: 'route'; count: number }
  | { kind: 'to-place' | 'from-place' | 'commute'; name: string }
  | { kind: 'shift' | 'work-hours' | 'off-hours' };

export interface Suggestion extends Pick<Trip, 'purpose' | 'vehicleId'> {
  use: Use;
  reason: Reason;
}

export type PastTrip = Ends & Classification & Pick<Trip, 'purpose' | 'vehicleId' | 'isShift'>;

export interface Habits {
  /** Classified trips, newest first. */
  history: readonly PastTrip[];
  places: readonly Place[];
  workHours: WorkHours | null;
  /** The vehicles that are still in use. */
  vehicleIds: readonly Id[];
}

function fromShift(trip: Trip, history: Habits['history']): Suggestion | null {
  if (!trip.isShift) return null;
  const last = history.find((past) => past.isShift && past.class === 'business' && past.purpose);
  return {
    use: 'business',
    purpose: last?.purpose ?? null,
    vehicleId: null,
    reason: { kind: 'shift' },
  };
}

/** A trip from another app's log has names, and no points. */
const isSameStop = (a: Stop, b: Stop) =>
  a.point && b.point ? isSameSpot(a.point, b.point) : a.label !== null && a.label === b.label;

function fromRoute(trip: Trip, history: Habits['history'], leastCount: number): Suggestion | null {
  const [start, end] = [startOf(trip), endOf(trip)];
  // The ends of a round trip say nothing of where it went.
  if (isSameStop(start, end)) return null;
  const alike = history
    .filter((past) => {
      const [from, to] = [startOf(past), endOf(past)];
      return (
        (isSameStop(from, start) && isSameStop(to, end)) ||
        (isSameStop(from, end) && isSameStop(to, start))
      );
    })
    .slice(0, TRIPS_WITH_A_SAY);
  for (const latest of alike) {
    const use = tripUse(latest);
    const agreeing = alike.filter((past) => tripUse(past) === use);
    if (agreeing.length >= leastCount && agreeing.length > alike.length / 2) {
      const purpose = agreeing.find((past) => past.purpose)?.purpose ?? null;
      return {
        use,
        purpose,
        vehicleId: latest.vehicleId,
        reason: { kind: 'route', count: agreeing.length },
      };
    }
  }
  return null;
}

function fromPlaces(trip: Trip, places: Habits['places']): Suggestion | null {
  const [from, to] = [placeAt(startOf(trip), places), placeAt(endOf(trip), places)];
  // The way home belongs to the errand that it returns from.
  const place = to?.kind === 'home' ? from : to;
  if (!place || place.kind === 'home') return null;
  const { name, purpose, vehicleId } = place;
  const kinds = [from?.kind, to?.kind];
  if (place.kind === 'workplace' && kinds.includes('home')) {
    return { use: 'commute', purpose: null, vehicleId, reason: { kind: 'commute', name } };
  }
  // Reaching the workplace is business only from other work, not from lunch or the gym.
  if (place.kind === 'workplace' && (!from || from.kind === 'personal')) return null;
  const use = place.kind === 'personal' ? 'personal' : 'business';
  return {
    use,
    purpose,
    vehicleId,
    reason: { kind: place === to ? 'to-place' : 'from-place', name },
  };
}

function isAtWork(trip: Trip, { weekdays, fromMinute, toMinute }: WorkHours) {
  const minute = minuteAt(trip.startAt, trip.timeZone);
  const weekday = weekdayOf(trip.day);
  const hasBegun = weekdays.includes(weekday) && minute >= fromMinute;
  if (fromMinute < toMinute) return hasBegun && minute < toMinute;
  return hasBegun || (weekdays.includes((weekday + 6) % 7) && minute < toMinute);
}

function fromHours(trip: Trip, hours: WorkHours | null): Suggestion | null {
  if (!hours?.weekdays.length || !isTimed(trip)) return null;
  const bare = { purpose: null, vehicleId: null };
  return isAtWork(trip, hours)
    ? { ...bare, use: 'business', reason: { kind: 'work-hours' } }
    : { ...bare, use: 'personal', reason: { kind: 'off-hours' } };
}

/** The best guess for an unclassified trip: a shift, a habit, a place, one precedent, the clock. */
export function suggestFor(
  trip: Trip,
  { history, places, workHours, vehicleIds }: Habits,
): Suggestion | null {
  if (trip.class !== 'unclassified') return null;
  const best =
    fromShift(trip, history) ??
    fromRoute(trip, history, 2) ??
    fromPlaces(trip, places) ??
    fromRoute(trip, history, 1) ??
    fromHours(trip, workHours);
  if (!best) return null;
  const otherVehicleId = vehicleIds.find((id) => id === best.vehicleId && id !== trip.vehicleId);
  return { ...best, purpose: trip.purpose ?? best.purpose, vehicleId: otherVehicleId ?? null };
}
