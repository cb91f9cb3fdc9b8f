import { z } from 'zod';
import { businessRecordFields } from './fields';

/** The owner said that two entries are unrelated. Its id is the match's, which names the pair. */
export const MatchDismissal = z.object(businessRecordFields);
export type MatchDismissal = z.infer<typeof MatchDismissal>;
