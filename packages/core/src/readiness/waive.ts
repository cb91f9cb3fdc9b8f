import { derivedId } from '../id';
import { upsert } from '../records/changes';
import type { Transaction } from '../records/transaction';
import type { Waiver } from '../records/waiver';

/** Takes an entry off the tax-time list, on every phone. */
export const waive = (question: Waiver['question'], { id: entryId, businessId }: Transaction) =>
  upsert('waivers', { id: derivedId('waivers', question, entryId), businessId, question, entryId });
