import { z } from 'zod';
import { derivedId, type Id } from '../id';
import { CentsPerUnit } from '../tax/rates-table';
import { businessRecordFields, Year } from './fields';

/** A mileage rate that the owner entered for a year with no published one. */
export const OwnRate = z.object({
  ...businessRecordFields,
  year: Year,
  centsPerUnit: CentsPerUnit,
});
export type OwnRate = z.infer<typeof OwnRate>;

export const ownRateId = (businessId: Id, year: number) => derivedId('ownRates', businessId, year);
