import type { Country } from '../country';
import type { FormLine } from './form';
import { scheduleC } from './schedule-c';
import { T2125 } from './t2125';

export const formLines = (country: Country, year: number): FormLine[] =>
  country === 'US' ? scheduleC(year) : T2125;
