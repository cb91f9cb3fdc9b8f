import { z } from 'zod';
import type { DistanceUnit } from './distance';

export const Country = z.enum(['US', 'CA']);
export type Country = z.infer<typeof Country>;

interface CountryRules {
  currency: 'USD' | 'CAD';
  unit: DistanceUnit;
  taxForm: 'Schedule C' | 'T2125';
  hasPayments: boolean;
}

/** Everything that differs by country. A feature that isn't named here exists in both. */
export const COUNTRIES: Record<Country, CountryRules> = {
  US: { currency: 'USD', unit: 'mi', taxForm: 'Schedule C', hasPayments: true },
  CA: { currency: 'CAD', unit: 'km', taxForm: 'T2125', hasPayments: false },
};
