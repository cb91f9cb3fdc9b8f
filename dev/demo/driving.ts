import { daysBetween, instantAt, MINUTE_MS, weekdayOf, yearOf, type Day } from '@mileage/core/day';
import { encodeRoute, pathMeters, type Point } from '@mileage/core/geo';
import { type Change, create, type Draft } from '@mileage/core/records/changes';
import { vehicleYearId } from '@mileage/core/records/vehicle';
import { sumBy, uniq } from 'es-toolkit';
import type { DemoSetting } from './setting';
import type { Stop } from './trade';

const DAYS_LEFT_TO_SWIPE = 42;
const CITY_METERS_PER_MINUTE = 650;
const TURNS = 5;

/** A path that turns corners, as streets do. */
function streetsBetween(from: Point, to: Point, { dice }: DemoSetting): Point[] {
  const corners = Array.from({ length: TURNS }, (_, turn) => {
    const progress = (turn + 1) / (TURNS + 1);
    const swerve = (turn % 2 ? 1 : -1) * dice.between(0.02, 0.09);
    const [north, east] = [to.lat - from.lat, to.lng - from.lng];
    return {
      lat: from.lat + north * progress + east * swerve,
      lng: from.lng + east * progress - north * swerve,
    };
  });
  return [from, ...corners, to];
}

function stopsOn(day: Day, { trade, dice }: DemoSetting): Stop[] {
  const isWorkday = weekdayOf(day) % 6 !== 0;
  if (!trade.drivingWeekdays.includes(weekdayOf(day)) || dice.chance(0.15)) return [];
  const candidates = trade.stops.filter(({ purpose }) => (purpose !== undefined) === isWorkday);
  const outward = uniq([
    dice.pick(candidates),
    ...(dice.chance(0.3) ? [dice.pick(candidates)] : []),
  ]);
  return [...outward, { ...trade.home, purpose: outward.at(-1)?.purpose }];
}

function tripsOn(day: Day, setting: DemoSetting): Draft<'trips'>[] {
  const { trade, businessId, vehicleId, today, dice } = setting;
  const { timeZone } = trade.business;
  const isSwiped = daysBetween(day, today) >= DAYS_LEFT_TO_SWIPE;
  let from = trade.home;
  let leaveAt = instantAt(day, Math.round(dice.between(7.5 * 60, 10 * 60)), timeZone);

  return stopsOn(day, setting).map((to) => {
    const path = streetsBetween(from, to, setting);
    const meters = Math.round(pathMeters(path));
    const endAt = leaveAt + Math.round(3 + meters / CITY_METERS_PER_MINUTE) * MINUTE_MS;
    const trip: Draft<'trips'> = {
      businessId,
      vehicleId,
      day,
      timeZone,
      startAt: leaveAt,
      endAt,
      meters,
      source: 'auto',
      route: encodeRoute(path),
      startLabel: from.label,
      startLat: from.lat,
      startLng: from.lng,
      endLabel: to.label,
      endLat: to.lat,
      endLng: to.lng,
      ...(isSwiped && { class: to.purpose ? 'business' : 'personal', purpose: to.purpose }),
    };
    from = to;
    leaveAt = endAt + Math.round(dice.between(50, 240)) * MINUTE_MS;
    return trip;
  });
}

/** Of the latest drives, one was missed, and a second phone recorded another as well. */
const withMishaps = (trips: Draft<'trips'>[]) =>
  trips.flatMap((trip) => {
    if (trip === trips.at(-5)) return [];
    return trip === trips.at(-9)
      ? [trip, { ...trip, startAt: trip.startAt - MINUTE_MS, meters: trip.meters - 180 }]
      : trip;
  });

/** The trips, and odometer readings that agree with them. */
export function demoDriving(setting: DemoSetting): Change[] {
  const { trade, businessId, vehicleId, days, today, now } = setting;
  const trips = days.flatMap((day) => tripsOn(day, setting)).filter(({ endAt }) => endAt <= now);

  let odometer = trade.vehicle.odometerMeters;
  const readings = uniq(days.map(yearOf)).map((year) => {
    const startOdometerMeters = odometer;
    odometer += sumBy(trips, ({ day, meters }) => (day.startsWith(String(year)) ? meters : 0));
    const endOdometerMeters = year < yearOf(today) ? odometer : null;
    const id = vehicleYearId(vehicleId, year);
    return create('vehicleYears', {
      id,
      businessId,
      vehicleId,
      year,
      startOdometerMeters,
      endOdometerMeters,
      isAvailableOffDuty: true,
      hasOtherVehicle: false,
    });
  });

  return [...readings, ...withMishaps(trips).map((trip) => create('trips', trip))];
}
