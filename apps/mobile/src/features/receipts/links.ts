import { Id } from '@mileage/core/id';
import type { Transaction } from '@mileage/core/records/transaction';
import { z } from 'zod';

/** Opens the first of these scans. Saving it leads on to the next. */
export const scansHref = ([id, ...next]: Id[]) => ({
  pathname: '/receipt/[id]',
  params: { id, ...(next.length > 0 && { next: next.join('.') }) },
});

export const AttachParams = z.object({ entryId: Id, businessId: Id });

export const attachHref = ({ id, businessId }: Transaction) => ({
  pathname: '/scan',
  params: { entryId: id, businessId },
});
