import { type Day, yearOf } from '@mileage/core/day';
import { useBusiness, useToday } from '../../runtime';
import { useFormat } from '../../ui';

/** An invoice falls due by the business's calendar, wherever the phone is. */
export const useBusinessDay = () => useToday(useBusiness().timeZone);

/** Writes a day without its year, unless that is another one. */
export function useBriefDay() {
  const format = useFormat();
  const thisYear = yearOf(useBusinessDay());
  return (day: Day) => format.day(day, yearOf(day) === thisYear ? 'short' : 'full');
}
