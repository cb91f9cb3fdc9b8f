import { COUNTRIES } from '@mileage/core/country';
import { addDays, dayAt, daysBetween, type Instant, monthPeriod } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import { type Change, create } from '@mileage/core/records/changes';
import { demoCash } from './cash';
import { demoCard } from './card';
import { demoDriving } from './driving';
import { demoEntries } from './entries';
import { demoLimits } from './limits';
import { demoPlaces } from './places';
import { type DemoSetting, seededDice } from './setting';
import { demoStatements } from './statements';
import { TRADES } from './trades';

const MONTHS = 14;

const PARTS: ((setting: DemoSetting) => Change[])[] = [
  demoDriving,
  demoPlaces,
  demoCard,
  demoEntries,
  demoStatements,
  demoCash,
  demoLimits,
];

/** A US and a Canadian business, each with 14 months of books up to `now`. */
export function demoBooks(now: Instant, newId: () => Id) {
  return TRADES.map((trade, index) => {
    const today = dayAt(now, trade.business.timeZone);
    const { from } = monthPeriod(today, -MONTHS);
    const days = Array.from({ length: daysBetween(from, today) + 1 }, (_, n) => addDays(from, n));
    const [businessId, vehicleId] = [newId(), newId()];
    const { unit } = COUNTRIES[trade.business.country];
    const setting = { trade, businessId, vehicleId, days, today, now, dice: seededDice(index + 1) };
    const changes = [
      create('businesses', { ...trade.business, id: businessId }),
      create('vehicles', {
        id: vehicleId,
        businessId,
        name: trade.vehicle.name,
        unit,
        inServiceOn: from,
      }),
      ...PARTS.flatMap((part) => part(setting)),
    ];
    return { businessId, changes };
  });
}
