import { distance } from 'fastest-levenshtein';
import { chainOf } from '../categorize/knowledge';
import { displayName } from '../categorize/merchant';
import { wordsOf } from '../words';
import { isAddress } from './address';
import { headings } from './headings';
import { mentions } from './mentions';
import { type Candidate, describes, isOnlyTrade, keyOf } from './name-candidate';
import type { Found } from './reading';
import type { Row } from './rows';

const [MIN_WEIGHT, SURE_WEIGHT, PROVEN_WEIGHT] = [1.5, 4.5, 7];
const CLEAR_PRINT = 0.92;
const MAX_SLIPS = 4;

/** A name that comes again, in a web address or a farewell, is the business's own. */
function echo({ name, rows }: Candidate, lines: { row: Row; key: string }[]): number {
  const key = keyOf(name.replace(/^the /i, '')).slice(0, 12);
  if (key.length < 4 || isOnlyTrade(name)) return 0;
  const own = new Set(rows);
  const others = lines.filter(({ row }) => !own.has(row)).map((line) => line.key);
  if (others.some((other) => other.includes(key))) return key.length < 6 ? 1.5 : 3;
  const isNear = (other: string) => distance(other.slice(0, key.length), key) <= key.length / 6;
  return others.some(isNear) ? 1 : 0;
}

/** Often only part of a logo is legible, and the whole name follows in plain print. */
function completes(whole: Candidate, part: Candidate): boolean {
  const [wholeKey, partKey] = [keyOf(whole.name), keyOf(part.name)];
  const at = wholeKey.indexOf(partKey);
  if (at < 0 || wholeKey.length > partKey.length + 16 || whole.weight < MIN_WEIGHT) return false;
  if (wholeKey === partKey) return whole.name.includes(' ') && !part.name.includes(' ');
  if (at > 0) return !part.name.includes(' ') && /^\p{Lu}\D+$/u.test(whole.name);
  return describes(whole.name) && !describes(part.name);
}

/** A logo's lettering is easily misread, so the same name in smaller, clearer print is spelt better. */
function respells({ name, rows: [row] }: Candidate, logo: Candidate): boolean {
  const [key, logoKey, [logoRow]] = [keyOf(name), keyOf(logo.name), logo.rows];
  if (!row || !logoRow || chainOf(wordsOf(logo.name))) return false;
  const isPlainer = row.height < logoRow.height && row.confidence > logoRow.confidence;
  const isPart = key.includes(logoKey) || logoKey.includes(key);
  return isPlainer && !isPart && distance(key, logoKey) <= Math.min(MAX_SLIPS, key.length / 3);
}

/** Unless a chain or an echo bears it out, a name must be clearly printed and have no close rival. */
function isSure({ name, rows, weight }: Candidate, others: Candidate[]): boolean {
  if (weight >= PROVEN_WEIGHT) return true;
  const isRival = (other: Candidate) =>
    other.weight > weight - 1 && !wordsOf(name).some((word) => keyOf(other.name).includes(word));
  const isClear = rows.every(({ confidence }) => confidence > CLEAR_PRINT);
  return weight >= SURE_WEIGHT && isClear && !others.some(isRival);
}

export function findMerchant(rows: Row[]): Found<string> | null {
  const lines = rows.filter((row) => !isAddress(row)).map((row) => ({ row, key: keyOf(row.text) }));
  const [best, ...others] = [...headings(rows), ...mentions(rows)]
    .map((candidate) => ({ ...candidate, weight: candidate.weight + echo(candidate, lines) }))
    .sort((a, b) => b.weight - a.weight);
  if (!best || best.weight < MIN_WEIGHT) return null;
  const whole = others.find((other) => completes(other, best) || respells(other, best));
  return { value: displayName((whole ?? best).name), isSure: isSure(best, others) };
}
