import { formatDecimal, formatPercent } from '../../decimal';
import { formatDistance, fromMeters } from '../../distance';
import type { Language } from '../../language';
import { formatMoney } from '../../money';
import { formatRate, type Rate } from '../../tax/rates';
import type { MileageSummary, VehicleMileage } from '../../trips/mileage-year';
import { formatPeriod } from '../cover';
import { type Cell, figureColumn, joined, NONE, note, type Section, table } from '../pdf/document';
import { REPORT_WORDS } from '../words';
import { MILEAGE_WORDS } from './words';

export const vehicleName = ({ vehicle }: VehicleMileage, language: Language) =>
  vehicle?.name ?? MILEAGE_WORDS[language].noVehicle;

function distancesTable({ vehicles, unit }: MileageSummary, language: Language) {
  const words = { ...REPORT_WORDS[language], ...MILEAGE_WORDS[language] };
  const titles = [
    words.standings.business,
    words.standings.commute,
    words.other,
    words.total,
    words.businessShare,
  ];

  function cellsOf(driven: VehicleMileage): Cell[] {
    // An odometer is copied as its dial reads, whatever the country's unit.
    const dialUnit = driven.vehicle?.unit ?? unit;
    const reading = (meters: number | null) =>
      meters === null
        ? words.missing
        : `${formatDecimal(Math.round(fromMeters(meters, dialUnit)), language)} ${dialUnit}`;
    const { businessMeters, commuteMeters, otherMeters, totalMeters, businessShare } = driven;
    return [
      reading(driven.startOdometerMeters),
      reading(driven.endOdometerMeters),
      ...[businessMeters, commuteMeters, otherMeters, totalMeters].map((meters) =>
        formatDistance(meters, unit, language),
      ),
      businessShare === null ? NONE : formatPercent(businessShare, language),
    ];
  }

  return table(
    [
      { title: words.odometerStart },
      { title: words.odometerEnd },
      ...titles.map((title) => ({ title, align: 'right' as const })),
    ],
    vehicles.map((driven) => ({
      title: joined(
        vehicleName(driven, language),
        driven.businessMeters > 0 && words.methods[driven.method],
      ),
      rows: [{ cells: cellsOf(driven) }],
    })),
  );
}

function ratesTables({ vehicles, unit, estimateKind }: MileageSummary, language: Language) {
  const words = MILEAGE_WORDS[language];

  function rateCell(rate: Rate | null): Cell {
    if (!rate) return words.rateUnavailable;
    const { tier } = rate;
    const text = formatRate(rate.centsPerUnit, unit, language);
    if (!tier) return { text, detail: rate.isOwn ? words.ownRate : '' };
    const threshold = `${formatDecimal(tier.units, language)}\u00a0${unit}`;
    return { text, detail: words.tier(formatRate(tier.centsPerUnit, unit, language), threshold) };
  }

  const rows = vehicles
    .filter((driven) => estimateKind === 'reference' || driven.method === 'mileage')
    .flatMap((driven) =>
      driven.periods
        .filter((period) => period.businessMeters > 0)
        .map((period) => ({
          cells: [
            vehicleName(driven, language),
            formatPeriod(period, language),
            formatDistance(period.businessMeters, unit, language),
            rateCell(period.rate),
            period.estimateCents === null ? NONE : formatMoney(period.estimateCents, language),
          ],
        })),
    );
  const columns = [
    { title: words.vehicle },
    { title: words.period, width: 124 },
    figureColumn(words.businessDistance),
    { ...figureColumn(words.rate), width: 112 },
    figureColumn(words.estimates[estimateKind]),
  ];
  return rows.length > 0 ? [table(columns, [{ rows }])] : [];
}

/** Schedule C's questions on each vehicle that was driven for business. 44 is the distances. */
function partFourTables({ vehicles, estimateKind }: MileageSummary, language: Language) {
  const { partFour, yes, no, missing } = MILEAGE_WORDS[language];
  const answer = (isTrue: boolean | null) => (isTrue === null ? missing : isTrue ? yes : no);
  const groups = vehicles
    .filter((driven) => estimateKind === 'deduction' && driven.vehicle && driven.businessMeters > 0)
    .map((driven) => ({
      title: vehicleName(driven, language),
      rows: [
        ['43', partFour.inService, driven.vehicle?.inServiceOn ?? missing],
        ['45', partFour.offDuty, answer(driven.isAvailableOffDuty)],
        ['46', partFour.otherVehicle, answer(driven.hasOtherVehicle)],
        ['47a, b', partFour.evidence, yes],
      ].map((cells) => ({ cells })),
    }));
  const columns = [
    { title: '', width: 36 },
    { title: partFour.title },
    figureColumn(partFour.answer),
  ];
  return groups.length > 0 ? [table(columns, groups)] : [];
}

/** Each vehicle's year: what Schedule C's Part IV and T2125's Chart A ask for. */
export function vehiclesSections(summary: MileageSummary, language: Language): Section[] {
  if (summary.vehicles.length === 0) return [];
  const words = MILEAGE_WORDS[language];
  const isFromLog = summary.vehicles.some((driven) => driven.totalFrom === 'log');
  const elsewhere = formatDistance(summary.sharedTierMeters, summary.unit, language);
  const blocks = [
    distancesTable(summary, language),
    ...(isFromLog ? [note(words.fromLogNote)] : []),
    ...ratesTables(summary, language),
    ...(summary.sharedTierMeters > 0 ? [note(words.sharedTier(elsewhere))] : []),
    note(words.estimateNotes[summary.estimateKind]),
    ...partFourTables(summary, language),
  ];
  return [{ title: words.vehicles, blocks }];
}
