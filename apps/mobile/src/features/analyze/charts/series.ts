import type { Step } from '@mileage/core/analysis/periods';
import { counted } from '@mileage/core/analysis/breakdown';
import type { EntryFilter } from '@mileage/core/books/filter';
import { type Period, yearOf } from '@mileage/core/day';
import type { Cents } from '@mileage/core/money';
import { router } from 'expo-router';
import { useFormat } from '../../../ui';
import { entriesHref } from '../../transactions/links';
import type { Analysis } from '../queries';
import type { SwatchProps } from './marks';

export type ChartColumn = Analysis['columns'][number];

/** One quantity through time. A chart, its legend and its table are all drawn from these. */
export interface Series extends SwatchProps {
  label: string;
  valueIn: (column: ChartColumn) => Cents;
  /** The entries behind a value, apart from their dates. Without it, the series is a guide. */
  filter?: EntryFilter;
}

export interface Timeline {
  step: Step;
  columns: ChartColumn[];
  series: Series[];
}

export const openEntries = (filter: EntryFilter) => router.push(entriesHref(counted(filter)));

export function useColumnName(step: Step) {
  const format = useFormat();
  return ({ from }: Period) => (step === 'year' ? String(yearOf(from)) : format.day(from, 'month'));
}
