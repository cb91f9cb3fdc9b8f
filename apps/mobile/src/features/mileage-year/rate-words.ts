import { t } from '@lingui/core/macro';
import type { DistanceUnit } from '@mileage/core/distance';
import { formatRate, type Rate } from '@mileage/core/tax/rates';
import type { MileageSummary } from '@mileage/core/trips/mileage-year';
import type { Format } from '../../ui';

export function rateWords(known: Rate | null, unit: DistanceUnit, format: Format) {
  if (!known) return t`Rate unavailable`;
  const rate = formatRate(known.centsPerUnit, unit, format.language);
  if (known.isOwn) return t`Your own rate: ${rate}`;
  if (!known.tier) return rate;
  const lowerRate = formatRate(known.tier.centsPerUnit, unit, format.language);
  const distance = `${format.decimal(known.tier.units)}\u00a0${unit}`;
  return t`${rate}, then ${lowerRate} after ${distance}`;
}

/** `72.5¢/mi, 76¢/mi from Jul 1` */
export const yearRateWords = ({ periods, unit }: MileageSummary, format: Format) =>
  periods
    .map((period, index) => {
      const rate = rateWords(period.rate, unit, format);
      const day = format.day(period.from, 'short');
      return index === 0 ? rate : t`${rate} from ${day}`;
    })
    .join(', ');

export const estimateName = ({ estimateKind }: MileageSummary) =>
  estimateKind === 'deduction' ? t`Estimated deduction` : t`Reference value`;
