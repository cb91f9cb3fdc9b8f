import { z } from 'zod';
import { Country } from '../country';
import { Day } from '../day';

/** For each mile in the US, each kilometre in Canada. The floor catches one typed in dollars. */
export const CentsPerUnit = z.number().min(5).max(1000);

/** An official rate. It holds from its day until the next one, and never past 31 December. */
export const PublishedRate = z.object({
  country: Country,
  from: Day,
  centsPerUnit: CentsPerUnit,
  /** The lower rate for what is driven after the year's first `units`. */
  tier: z.object({ units: z.int().positive(), centsPerUnit: CentsPerUnit }).nullable(),
  /** Added to both rates in Yukon, the Northwest Territories and Nunavut. */
  territoryCents: z.number().min(0).max(100),
});
export type PublishedRate = z.infer<typeof PublishedRate>;

export const usRate = (from: string, centsPerUnit: number) => ({
  country: 'US',
  from,
  centsPerUnit,
  tier: null,
  territoryCents: 0,
});

export const canadianRate = (from: string, centsPerUnit: number, centsAfterTier: number) => ({
  country: 'CA',
  from,
  centsPerUnit,
  tier: { units: 5000, centsPerUnit: centsAfterTier },
  territoryCents: 4,
});

/** The IRS's standard mileage rates, and Canada's under Income Tax Regulation 7306. */
export const BUILT_IN_RATES: readonly PublishedRate[] = z
  .array(PublishedRate)
  .parse([
    usRate('2018-01-01', 54.5),
    usRate('2019-01-01', 58),
    usRate('2020-01-01', 57.5),
    usRate('2021-01-01', 56),
    usRate('2022-01-01', 58.5),
    usRate('2022-07-01', 62.5),
    usRate('2023-01-01', 65.5),
    usRate('2024-01-01', 67),
    usRate('2025-01-01', 70),
    usRate('2026-01-01', 72.5),
    usRate('2026-07-01', 76),
    canadianRate('2018-01-01', 55, 49),
    canadianRate('2019-01-01', 58, 52),
    canadianRate('2020-01-01', 59, 53),
    canadianRate('2021-01-01', 59, 53),
    canadianRate('2022-01-01', 61, 55),
    canadianRate('2023-01-01', 68, 62),
    canadianRate('2024-01-01', 70, 64),
    canadianRate('2025-01-01', 72, 66),
    canadianRate('2026-01-01', 73, 67),
  ]);

/** The built-in table with newer rates laid over it. One for the same country and day replaces. */
export function withUpdates(updates: readonly PublishedRate[]): PublishedRate[] {
  const rates = [...BUILT_IN_RATES, ...updates];
  return [...new Map(rates.map((rate) => [rate.country + rate.from, rate])).values()];
}
