import type { Country } from '../country';
import type { CategoryKey } from './categories';
import type { FormLine } from './form';
import { scheduleC } from './schedule-c';
import { T2125 } from './t2125';

export const formLines = (country: Country, year: number): FormLine[] =>
  country === 'US' ? scheduleC(year) : T2125;

/** Where a category is reported that year. A category outside profit has no line. */
export const formLineOf = (key: CategoryKey, country: Country, year: number) =>
  formLines(country, year).find((line) => line.categories.includes(key));
