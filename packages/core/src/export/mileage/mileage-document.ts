import { groupBy, sum, sumBy, upperFirst } from 'es-toolkit';
import { formatDay, formatMinute } from '../../day';
import { formatPercent } from '../../decimal';
import { formatDistance } from '../../distance';
import { formatMoney, sumCents } from '../../money';
import { endOf, startOf } from '../../trips/stops';
import { coverOf } from '../cover';
import {
  type Cell,
  type Column,
  DATE_WIDTH,
  type Document,
  NONE,
  note,
  rowsOf,
  type Section,
  table,
} from '../pdf/document';
import { REPORT_WORDS } from '../words';
import { LOG_SECTIONS, type LogRow, type MileageLog, minuteOf, stopIn } from './mileage-log';
import { vehiclesSections } from './vehicles-section';
import { MILEAGE_WORDS } from './words';

const wordsFor = ({ language }: MileageLog) => ({
  ...REPORT_WORDS[language],
  ...MILEAGE_WORDS[language],
});

function summarySection(log: MileageLog): Section {
  const words = wordsFor(log);
  const { businessMeters, businessShare, estimateCents, estimateKind, unit } = log.summary;
  const figures = [
    { label: words.businessDistance, value: formatDistance(businessMeters, unit, log.language) },
    {
      label: words.businessShare,
      value: businessShare === null ? NONE : formatPercent(businessShare, log.language),
    },
    {
      label: words.estimates[estimateKind],
      value:
        estimateCents === null ? words.rateUnavailable : formatMoney(estimateCents, log.language),
    },
  ];
  return { title: words.summary, blocks: [{ kind: 'figures', figures }] };
}

/** Trips month by month. Only a table of priced trips has a column for their value. */
function tripsTable(rows: LogRow[], log: MileageLog, { isUnderReview = false } = {}) {
  const { language } = log;
  const words = wordsFor(log);
  const isPriced = rows.some((row) => row.price);
  const columns: Column[] = [
    { title: words.date, width: DATE_WIDTH },
    { title: words.start },
    { title: words.end },
    { title: words.purpose },
    { title: words.vehicle, width: 58 },
    { title: words.distance, width: 54, align: 'right' },
    ...(isPriced ? [{ title: words.value, width: 52, align: 'right' as const }] : []),
  ];

  function figuresOf(counted: LogRow[]) {
    const values = counted.flatMap((row) => row.price?.valueCents ?? []);
    const meters = sumBy(counted, (row) => row.trip.meters);
    return [
      formatDistance(meters, log.summary.unit, language),
      values.length > 0 ? formatMoney(sumCents(values), language) : NONE,
    ];
  }

  function cellsOf(row: LogRow): Cell[] {
    const { trip, driven } = row;
    const minute = minuteOf(trip, 'start');
    return [
      { text: trip.day, detail: minute === null ? '' : formatMinute(minute, language) },
      stopIn(log, startOf(trip)),
      stopIn(log, endOf(trip)),
      { text: trip.purpose ?? '', detail: isUnderReview ? words.standings[trip.standing] : '' },
      driven?.vehicle?.name ?? '',
      ...figuresOf([row]),
    ];
  }

  const months = groupBy(rows, (row) => row.trip.day.slice(0, 'YYYY-MM'.length));
  const groups = Object.values(months).map((month) => ({
    title: month[0] && upperFirst(formatDay(month[0].trip.day, language, 'month')),
    rows: rowsOf(month, cellsOf),
    total: isUnderReview ? undefined : [words.total, '', '', '', '', ...figuresOf(month)],
  }));
  return table(columns, groups);
}

function tripSections(log: MileageLog): Section[] {
  const words = wordsFor(log);
  return LOG_SECTIONS.flatMap((section): Section[] => {
    const [title, rows] = [words.sections[section], log.sections[section]];
    if (rows.length > 0) return [{ title, blocks: [tripsTable(rows, log)] }];
    return section === 'business' ? [{ title, blocks: [note(words.noTrips)] }] : [];
  });
}

function reviewSection(log: MileageLog): Section {
  const words = wordsFor(log);
  const blocks =
    log.needsReview.length > 0
      ? [note(words.reviewNote), tripsTable(log.needsReview, log, { isUnderReview: true })]
      : [note(words.nothingToReview)];
  return { title: words.needsReview, blocks };
}

export function mileageDocument(log: MileageLog): Document {
  const words = wordsFor(log);
  return {
    ...coverOf(log, words.title, words.units[log.summary.unit]),
    rowCount: sum(Object.values(log.summary.tripCounts)),
    sections: [
      summarySection(log),
      ...vehiclesSections(log.summary, log.language),
      ...tripSections(log),
      reviewSection(log),
    ],
  };
}
