import { fromMeters } from '../../distance';
import { isFinal } from '../../trips/standing';
import { endOf, startOf } from '../../trips/stops';
import { asAmount, asIs, asNumber, asText, batchesOf, type CsvTable } from '../csv';
import { REPORT_WORDS } from '../words';
import { LOG_SECTIONS, type LogRow, type MileageLog, minuteOf, stopIn } from './mileage-log';
import { MILEAGE_WORDS } from './words';

/** `08:05` */
function clockTime(minute: number | null) {
  if (minute === null) return '';
  return [Math.floor(minute / 60), minute % 60].map((part) => `${part}`.padStart(2, '0')).join(':');
}

function remarkOn({ trip, price, driven }: LogRow, { language, summary }: MileageLog) {
  const words = MILEAGE_WORDS[language];
  if (!isFinal(trip.standing)) return words.standings[trip.standing];
  if (price?.isOwnRate) return words.ownRate;
  if (price || trip.standing !== 'business') return null;
  const claimsCosts = summary.estimateKind === 'deduction' && driven?.method === 'actual';
  return claimsCosts ? words.methods.actual : words.rateUnavailable;
}

function csvRow(row: LogRow, log: MileageLog) {
  const { trip, price, driven } = row;
  const { unit } = log.summary;
  const isCounted = isFinal(trip.standing);
  const distance = fromMeters(trip.meters, unit);
  return {
    section: isCounted
      ? MILEAGE_WORDS[log.language].standings[trip.standing]
      : REPORT_WORDS[log.language].needsReview,
    day: trip.day,
    startTime: clockTime(minuteOf(trip, 'start')),
    endTime: clockTime(minuteOf(trip, 'end')),
    start: stopIn(log, startOf(trip)),
    end: stopIn(log, endOf(trip)),
    purpose: trip.purpose,
    vehicle: driven?.vehicle?.name,
    distance: isCounted ? distance : null,
    distanceToReview: isCounted ? null : distance,
    unit,
    rate: price && price.centsPerUnit / 100,
    valueCents: price?.valueCents,
    remark: remarkOn(row, log),
    id: trip.id,
  };
}

export function mileageCsv(log: MileageLog): CsvTable<ReturnType<typeof csvRow>> {
  const words = { ...REPORT_WORDS[log.language], ...MILEAGE_WORDS[log.language] };
  const rows = [...LOG_SECTIONS.flatMap((section) => log.sections[section]), ...log.needsReview];
  return {
    batches: batchesOf(rows, (row) => csvRow(row, log)),
    rowCount: rows.length,
    columns: [
      [words.section, 'section', asText],
      [words.date, 'day', asIs],
      [words.startTime, 'startTime', asIs],
      [words.endTime, 'endTime', asIs],
      [words.start, 'start', asText],
      [words.end, 'end', asText],
      [words.purpose, 'purpose', asText],
      [words.vehicle, 'vehicle', asText],
      [words.distance, 'distance', asNumber(2)],
      [words.distanceToReview, 'distanceToReview', asNumber(2)],
      [words.unit, 'unit', asIs],
      [words.rate, 'rate', asNumber(4)],
      [words.estimates[log.summary.estimateKind], 'valueCents', asAmount],
      [words.remark, 'remark', asText],
      [words.id, 'id', asIs],
    ],
  };
}
