import { fromMeters } from '../../distance';
import { isFinal } from '../../trips/standing';
import { endOf, startOf } from '../../trips/stops';
import type { CsvTable } from '../csv';
import { REPORT_WORDS } from '../words';
import { LOG_SECTIONS, type LogRow, type MileageLog, minuteOf, stopIn } from './mileage-log';
import { MILEAGE_WORDS } from './words';

/** `08:05` */
function clockTime(minute: number | null) {
  if (minute === null) return '';
  return [Math.floor(minute / 60), minute % 60].map((part) => `${part}`.padStart(2, '0')).join(':');
}

export function mileageCsv(log: MileageLog): CsvTable<LogRow> {
  const words = { ...REPORT_WORDS[log.language], ...MILEAGE_WORDS[log.language] };
  const { unit, estimateKind } = log.summary;
  const isCounted = ({ trip }: LogRow) => isFinal(trip.standing);
  const distanceOf = ({ trip }: LogRow) => fromMeters(trip.meters, unit);

  function remarkOn({ trip, price, driven }: LogRow) {
    if (!isFinal(trip.standing)) return words.standings[trip.standing];
    if (price?.isOwnRate) return words.ownRate;
    if (price || trip.standing !== 'business') return null;
    const claimsCosts = estimateKind === 'deduction' && driven?.method === 'actual';
    return claimsCosts ? words.methods.actual : words.rateUnavailable;
  }

  const rows = [...LOG_SECTIONS.flatMap((section) => log.sections[section]), ...log.needsReview];
  return {
    rows,
    rowCount: rows.length,
    columns: ({ text, amount, number }) => [
      [
        words.section,
        (row) => text(isCounted(row) ? words.standings[row.trip.standing] : words.needsReview),
      ],
      [words.date, ({ trip }) => trip.day],
      [words.startTime, ({ trip }) => clockTime(minuteOf(trip, 'start'))],
      [words.endTime, ({ trip }) => clockTime(minuteOf(trip, 'end'))],
      [words.start, ({ trip }) => text(stopIn(log, startOf(trip)))],
      [words.end, ({ trip }) => text(stopIn(log, endOf(trip)))],
      [words.purpose, ({ trip }) => text(trip.purpose)],
      [words.vehicle, ({ driven }) => text(driven?.vehicle?.name)],
      [words.distance, (row) => number(isCounted(row) ? distanceOf(row) : null, 2)],
      [words.distanceToReview, (row) => number(isCounted(row) ? null : distanceOf(row), 2)],
      [words.unit, () => unit],
      [words.rate, ({ price }) => number(price && price.centsPerUnit / 100, 4)],
      [words.estimates[estimateKind], ({ price }) => amount(price?.valueCents)],
      [words.remark, (row) => text(remarkOn(row))],
      [words.id, ({ trip }) => trip.id],
    ],
  };
}
