import { z } from 'zod';
import { defineRoute } from '../api/route';
import { Day } from '../day';
import { Id } from '../id';
import { Language } from '../language';
import { AdvisorMessage, Answer } from '../records/advisor-message';

export const MAX_TURN_LENGTH = 1000;
export const REMEMBERED_TURNS = 6;
/** The server gives up on an answer after this long. */
export const ANSWER_DEADLINE_MS = 55_000;

export const Turn = z.object({
  role: AdvisorMessage.shape.role,
  text: z.string().max(MAX_TURN_LENGTH),
});
export type Turn = z.infer<typeof Turn>;

export const Question = z.object({
  businessId: Id,
  question: z.string().trim().min(1).max(MAX_TURN_LENGTH),
  /** The chat so far, oldest first. */
  history: z.array(Turn).max(REMEMBERED_TURNS),
  language: Language,
  /** The phone's day, so that "this month" means what it means on its screens. */
  today: Day,
});
export type Question = z.infer<typeof Question>;

export const askAdvisor = defineRoute({
  method: 'POST',
  path: '/v1/advisor/ask',
  input: Question,
  output: Answer,
});

/** What answers: a language model, or something that only matches the question's words. */
export const AdvisorKind = z.enum(['model', 'keywords']);
export type AdvisorKind = z.infer<typeof AdvisorKind>;

export const getAdvisor = defineRoute({
  method: 'GET',
  path: '/v1/advisor',
  input: z.object({}),
  output: z.object({ kind: AdvisorKind.nullable() }),
});
