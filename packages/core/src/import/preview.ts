import { sumBy } from 'es-toolkit';
import { COUNTRIES, type Country } from '../country';
import type { Period } from '../day';
import { periodOf } from '../matching/new-lines';
import { type Cents, cents } from '../money';
import type { Mapping } from './mapping';
import { type Progress, noProgress } from '../progress';
import { type LogRow, readLog } from './read-log';
import type { Reading } from './read-rows';
import { readStatement, type StatementRow } from './read-statement';
import { withSharedDates } from './shared-dates';
import type { Sheet } from './sheet';

interface FilePreview<Row> extends Reading<Row> {
  source: { sheet: Sheet; mapping: Mapping };
  period: Period | null;
}

export interface StatementPreview extends FilePreview<StatementRow> {
  kind: 'transactions';
  /** The file's own totals, to hold against the statement. They are not the books'. */
  inCents: Cents;
  outCents: Cents;
}

export interface LogPreview extends FilePreview<LogRow> {
  kind: 'trips';
  meters: number;
  businessMeters: number;
  /** As the log names them. Null stands for trips with no vehicle. */
  vehicleNames: (string | null)[];
}

export type Preview = StatementPreview | LogPreview;

/** What a sheet holds when it is read as `mapping` says, in the file's order. */
export async function previewOf(
  written: Sheet,
  mapping: Mapping,
  country: Country,
  progress: Progress = noProgress,
): Promise<Preview> {
  const source = { sheet: written, mapping };
  const { date } = mapping.columns;
  const sheet =
    mapping.sharesDates && date !== undefined ? withSharedDates(written, date) : written;
  if (mapping.kind === 'trips') {
    const reading = await readLog(sheet, mapping, progress);
    const { rows } = reading;
    return {
      ...reading,
      kind: 'trips',
      source,
      period: periodOf(rows),
      meters: sumBy(rows, ({ meters }) => meters),
      businessMeters: sumBy(rows, (row) => (row.class === 'business' ? row.meters : 0)),
      vehicleNames: [...new Set(rows.map(({ vehicleName }) => vehicleName))],
    };
  }
  const reading = await readStatement(sheet, mapping, COUNTRIES[country].currency, progress);
  const total = (side: (a: number, b: number) => number) =>
    cents(sumBy(reading.rows, (row) => side(row.amountCents, 0) + side(row.feeCents, 0)));
  return {
    ...reading,
    kind: 'transactions',
    source,
    period: periodOf(reading.rows),
    inCents: total(Math.max),
    outCents: total(Math.min),
  };
}
