import { clamp } from 'es-toolkit';
import { addDays, type Day, isWithin, type Period, yearPeriod } from '../day';
import { formatDecimal } from '../decimal';
import type { DistanceUnit } from '../distance';
import type { Language, Translated } from '../language';
import { type Cents, cents } from '../money';
import type { Business } from '../records/business';
import type { OwnRate } from '../records/own-rate';
import type { PublishedRate } from './rates-table';

const TERRITORIES = ['YT', 'NT', 'NU'];

/** A rate as it applies to one business, with any territory's supplement included. */
export interface Rate extends Pick<PublishedRate, 'centsPerUnit' | 'tier'> {
  /** The owner entered it, so it must be labelled as theirs wherever it shows. */
  isOwn: boolean;
}

export interface RatePeriod extends Period {
  /** Null reads "rate unavailable". */
  rate: Rate | null;
}

export interface RateSources {
  published: readonly PublishedRate[];
  own: readonly Pick<OwnRate, 'year' | 'centsPerUnit'>[];
}

function rateIn(region: string | null, { centsPerUnit, tier, territoryCents }: PublishedRate) {
  const supplement = region && TERRITORIES.includes(region) ? territoryCents : 0;
  return {
    centsPerUnit: centsPerUnit + supplement,
    tier: tier && { units: tier.units, centsPerUnit: tier.centsPerUnit + supplement },
    isOwn: false,
  };
}

/**
 * The whole year, cut wherever its rate changes. No rate is carried over from another year, and
 * the owner's own applies only to days that have no published one.
 */
export function ratePeriods(
  business: Pick<Business, 'country' | 'region'>,
  year: number,
  { published, own }: RateSources,
): RatePeriod[] {
  const whole = yearPeriod(year);
  const starts: Omit<RatePeriod, 'to'>[] = published
    .filter((rate) => rate.country === business.country && isWithin(rate.from, whole))
    .sort((a, b) => (a.from < b.from ? -1 : 1))
    .map((rate) => ({ from: rate.from, rate: rateIn(business.region, rate) }));
  if (starts[0]?.from !== whole.from) {
    const centsPerUnit = own.find((rate) => rate.year === year)?.centsPerUnit;
    const rate = centsPerUnit ? { centsPerUnit, tier: null, isOwn: true } : null;
    starts.unshift({ from: whole.from, rate });
  }
  return starts.map((start, index) => {
    const next = starts[index + 1];
    return { ...start, to: next ? addDays(next.from, -1) : whole.to };
  });
}

export const rateOn = (day: Day, periods: readonly RatePeriod[]) =>
  periods.find((period) => isWithin(day, period))?.rate ?? null;

/** What each of `units` miles or kilometres earns, when `unitsBefore` came earlier in the year. */
export function averageRate({ centsPerUnit, tier }: Rate, unitsBefore: number, units: number) {
  if (!tier || units === 0) return centsPerUnit;
  const withinTier = clamp(tier.units - unitsBefore, 0, units);
  return (withinTier * centsPerUnit + (units - withinTier) * tier.centsPerUnit) / units;
}

/** Half a cent rounds up. Float noise goes first, or a mile at 72.5¢ could round down. */
export const priceOf = (units: number, centsPerUnit: number): Cents =>
  cents(Math.round(Number((units * centsPerUnit).toFixed(4))));

const CENT_SIGN: Translated = { en: '¢', fr: '\u00a0¢', es: '¢' };

/** `72.5¢/mi` */
export const formatRate = (centsPerUnit: number, unit: DistanceUnit, language: Language) =>
  `${formatDecimal(centsPerUnit, language)}${CENT_SIGN[language]}/${unit}`;
