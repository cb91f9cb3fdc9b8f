import { useLingui } from '@lingui/react';
import { type Day, formatDay, formatMinute } from '@mileage/core/day';
import { formatDecimal, formatPercent, formatPercentage } from '@mileage/core/decimal';
import { type DistanceUnit, formatDistance } from '@mileage/core/distance';
import type { Language } from '@mileage/core/language';
import { type Cents, formatMoney } from '@mileage/core/money';
import { type CategoryKey, categoryName } from '@mileage/core/tax/categories';
import { useMemo } from 'react';

const formatFor = (language: Language) => ({
  language,
  money: (amount: Cents) => formatMoney(amount, language),
  distance: (meters: number, unit: DistanceUnit) => formatDistance(meters, unit, language),
  day: (day: Day, style?: Parameters<typeof formatDay>[2]) => formatDay(day, language, style),
  minute: (minute: number) => formatMinute(minute, language),
  decimal: (value: number) => formatDecimal(value, language),
  percent: (share: number) => formatPercent(share, language),
  rate: (percent: number) => formatPercentage(percent, language),
  category: (key: CategoryKey | null) => categoryName(key, language),
});

export type Format = ReturnType<typeof formatFor>;

/** Core's formatters, in the owner's language. */
export function useFormat(): Format {
  const language = useLingui().i18n.locale as Language;
  return useMemo(() => formatFor(language), [language]);
}
