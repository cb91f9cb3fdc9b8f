import { utf8fromString } from '@exodus/bytes/utf8.js';
import { parse, v5 } from 'uuid';
import { z } from 'zod';

/** Lower case only: PostgreSQL would take two spellings for one id, and SQLite for two. */
export const Id = z.uuid().lowercase();
export type Id = z.infer<typeof Id>;

// Stored ids derive from this, so it can never change.
const NAMESPACE = parse('6f1c2a52-83d4-4f0b-9a57-1d7be0c4a9e3');

/** The same parts give the same id everywhere, so a record made on two phones exists once. */
export const derivedId = (...parts: (string | number | null)[]): Id =>
  v5(utf8fromString(JSON.stringify(parts)), NAMESPACE);
