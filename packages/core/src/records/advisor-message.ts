import { z } from 'zod';
import { Id } from '../id';
import { businessRecordFields, Note, optional, Year } from './fields';
import { Transaction } from './transaction';
import { Trip } from './trip';

export const MAX_PROPOSALS = 10;
const MAX_SOURCES = 40;

/** Where the records behind a figure are. */
export const Link = z.discriminatedUnion('to', [
  z.object({ to: z.literal('entries'), params: z.record(z.string(), z.string()) }),
  z.object({ to: z.enum(['entry', 'trip']), id: Id }),
  z.object({ to: z.enum(['mileage', 'trips-to-classify']), year: Year }),
  z.object({ to: z.enum(['runway', 'review']) }),
]);
export type Link = z.infer<typeof Link>;

/** A run of text. One with a link is a citation, and was written by code. */
export const Part = z.object({ text: Note, link: optional(Link) });
export type Part = z.infer<typeof Part>;

export const EntrySnapshot = Transaction.omit({ createdAt: true });
export const TripSnapshot = Trip.omit({ createdAt: true, route: true });
export const ProposedUse = z.enum(['business', 'personal', 'commute']);

const status = z.enum(['open', 'applied', 'dismissed']);

/** A change that the owner may apply, for as long as the record is as it was `before`. */
export const Proposal = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('entry'),
    before: EntrySnapshot,
    after: Transaction.pick({ categoryKey: true, isBusiness: true }),
    status,
  }),
  z.object({ kind: z.literal('trip'), before: TripSnapshot, after: ProposedUse, status }),
]);
export type Proposal = z.infer<typeof Proposal>;

export const Answer = z.object({
  parts: z.array(Part).max(4000),
  /** Only in answers from 1.0.0, whose model could put a figure in a sentence of its own. */
  sources: z.array(z.array(Part)).max(MAX_SOURCES).default([]),
  proposals: z.array(Proposal).max(MAX_PROPOSALS).default([]),
  /** The model's words could not be trusted, so `parts` holds only what code computed. */
  isFiguresOnly: z.boolean().default(false),
});
export type Answer = z.infer<typeof Answer>;

/** The phone writes both sides of the chat, so the server's advisor needs no way to write. */
export const AdvisorMessage = z.object({
  ...businessRecordFields,
  role: z.enum(['user', 'assistant']),
  ...Answer.shape,
});
export type AdvisorMessage = z.infer<typeof AdvisorMessage>;

export const plainText = (parts: readonly Part[]) => parts.map(({ text }) => text).join('');
