import { z } from 'zod';
import { InvoiceLine } from '../records/invoice';

export const LineForm = InvoiceLine.omit({ isUntaxed: true })
  .extend({ isTaxed: z.boolean() })
  .transform(({ isTaxed, ...line }): InvoiceLine =>
    isTaxed ? line : { ...line, isUntaxed: true },
  );

export const lineValuesOf = (line?: InvoiceLine) => ({
  description: line?.description ?? null,
  quantity: line?.quantity ?? 1,
  unitCents: line?.unitCents ?? null,
  isTaxed: !line?.isUntaxed,
});
