import { z } from 'zod';
import { Id } from '../id';
import { Transaction } from '../records/transaction';

/** A posted line as the bank last reported it, whatever the owner has since made of its entry. */
export const ReportedLine = Transaction.pick({
  date: true,
  postedOn: true,
  amountCents: true,
  merchant: true,
  descriptor: true,
}).extend({ lineId: z.string(), accountKey: Id, accountId: Id });
export type ReportedLine = z.infer<typeof ReportedLine>;

export type IncomingLine = ReportedLine & Pick<Transaction, 'categoryKey' | 'original'>;

/** A line, and the entry that stands for it in the books. */
export interface HeldLine extends ReportedLine {
  entryId: Id;
}
