import { parseCents } from '@mileage/core/money';
import { groupBy, once, range } from 'es-toolkit';
import sql, { join, raw, type Sql } from 'sql-template-tag';

const MAX_WORDS = 8;
const MAX_WORD_LENGTH = 40;
const COLUMNS = ['merchant', 'descriptor', 'note'].map(raw);

const plain = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replaceAll('’', "'")
    .toLowerCase();

/** Every way to write a Latin, Vietnamese, Greek or Cyrillic letter: `e` gives `EeÈÉ…`. */
const spellings = once(() => {
  const codes = [...range(0x41, 0x530), ...range(0x1ea0, 0x1efa)];
  const letters = String.fromCharCode(...codes).match(/\p{L}/gu) ?? [];
  return groupBy([...letters, "'", '’'], plain);
});

const anySpellingOf = (character: string) =>
  character === '^' ? character : `[${spellings()[character]?.join('') ?? character}]`;

// SQLite's `like` is quick, but ignores case only in ASCII and never ignores accents. So text with
// other characters, and only that, is tried again with a pattern that lists each letter's spellings.
function hasWord(word: string): Sql {
  const like = `%${word.replace(/[%_!]/g, '!$&')}%`;
  const glob = `*${[...word].map(anySpellingOf).join('')}*`;
  const inColumn = (column: Sql) =>
    sql`${column} like ${like} escape '!'
      or (length(${column}) < octet_length(${column}) and ${column} glob ${glob})`;
  return join(COLUMNS.map(inColumn), ' or ', '(', ')');
}

/** Entries that hold every word of `search`, whatever the case and accents, or have that amount. */
export function matchesSearch(search: string): Sql {
  const words = plain(search).trim().split(/\s+/, MAX_WORDS);
  const hasWords = join(
    words.map((word) => hasWord(word.slice(0, MAX_WORD_LENGTH))),
    ' and ',
  );
  const amount = parseCents(search.trim().replace(/^[-−+]/, ''), 'en');
  return amount === null ? hasWords : sql`abs(amountCents) = ${amount} or ${hasWords}`;
}
