import { monthPeriod } from '@mileage/core/day';
import { cents } from '@mileage/core/money';
import { type Change, update } from '@mileage/core/records/changes';
import type { DemoSetting } from './setting';

export const demoCash = ({ businessId, today, dice }: DemoSetting): Change[] => [
  update('businesses', businessId, {
    cashBalance: {
      day: monthPeriod(today, -2).to,
      amountCents: cents(Math.round(dice.between(900_000, 1_500_000))),
    },
  }),
];
