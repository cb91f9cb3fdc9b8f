import { type Day, weekdayOf } from '@mileage/core/day';
import { cents } from '@mileage/core/money';
import { type Change, create } from '@mileage/core/records/changes';
import { salesTaxIn, taxesWithin } from '@mileage/core/tax/canadian-sales-tax';
import type { DemoSetting } from './setting';
import type { Habit } from './trade';

const WORKDAYS_PER_MONTH = 22;

function happensOn(day: Day, habit: Habit, { dice }: DemoSetting) {
  if ('onDay' in habit) return Number(day.slice(8)) === habit.onDay;
  return weekdayOf(day) % 6 !== 0 && dice.chance(habit.perMonth / WORKDAYS_PER_MONTH);
}

function entryOf(date: Day, habit: Habit, { businessId, vehicleId, dice }: DemoSetting): Change {
  const { categoryKey, isBusiness } = habit;
  const dollars = dice.between(...habit.dollars);
  // Jobs are quoted in round figures. Purchases never are.
  const amountCents = dollars > 0 ? Math.round(dollars / 5) * 500 : Math.round(dollars * 100);
  return create('transactions', {
    businessId,
    date,
    amountCents,
    categoryKey,
    isBusiness,
    merchant: dice.pick(habit.merchants),
    status: 'confirmed',
    source: 'manual',
    ...(habit.isTaxed && taxesWithin(cents(amountCents), salesTaxIn('QC', date))),
    ...(categoryKey.startsWith('vehicle-') && { vehicleId }),
  });
}

export const demoEntries = (setting: DemoSetting): Change[] =>
  setting.days.flatMap((day) =>
    setting.trade.habits
      .filter((habit) => happensOn(day, habit, setting))
      .map((habit) => entryOf(day, habit, setting)),
  );
