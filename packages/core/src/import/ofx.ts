import { escape, unescape } from 'es-toolkit';
import { daysBetween } from '../day';
import { inBatches, type Progress } from '../progress';
import { readDay } from './date-cell';
import { checkRowCount, ROWS_PER_BATCH } from './limits';
import type { Sheet, SheetRow } from './sheet';

const HEADERS = ['Date', 'Payee', 'Memo', 'Amount', 'Type', 'Account', 'Currency'];

export const isOfx = (text: string) => /<OFX[\s>]/i.test(text.slice(0, 5000));

export const isWholeOfx = (text: string) => /<\/OFX>/i.test(text);

const withCharacters = (text: string) =>
  unescape(
    text
      .replaceAll('&apos;', "'")
      .replace(/&#([1-9]\d{1,3});/g, (_, code: string) => String.fromCharCode(Number(code))),
  );

const withoutCdata = (text: string) =>
  text.replace(/<!\[CDATA\[(.{0,500}?)\]\]>/g, (_, value: string) => escape(value));

// In both of OFX's forms, a value runs from its tag to the next. Reading just that takes the unclosed
// and empty tags that banks write, on which parsers that build the whole tree fail or stall.
function fieldReader(text: string) {
  const fields = new Map<string, string>();
  for (const [, tag = '', value = ''] of withoutCdata(text).matchAll(/<(\w+)>([^<]*)/g)) {
    if (!fields.has(tag.toUpperCase())) fields.set(tag.toUpperCase(), value);
  }
  return (tag: string) => withCharacters(fields.get(tag)?.trim() ?? '');
}

/** An amount should carry its sign, but a few banks leave that to the type. */
const isSignedByType = (text: string) =>
  /<TRNTYPE>\s*DEBIT/i.test(text) && !/<TRNAMT>\s*-/i.test(text);

const MAX_DAYS_TO_POST = 60;

/** A day long before the posting, such as 1970-01-01, stands for none. */
function dayMade(...cells: [made: string, posted: string]) {
  const [made, posted] = cells.map((cell) => readDay(cell, 'ymd'));
  if (!made || !posted) return undefined;
  return made < posted && daysBetween(made, posted) <= MAX_DAYS_TO_POST ? made : undefined;
}

function rowOf(entry: string, line: number, shared: string[], needsType: boolean): SheetRow {
  const field = fieldReader(entry.split(/<\/(?:STMTTRN|BANKTRANLIST)>/i, 1).join());
  const memo = field('MEMO');
  const name = field('NAME') || memo || `${field('TRNTYPE')} ${field('CHECKNUM')}`.trim();
  const type = needsType ? field('TRNTYPE') : '';
  const cells = [field('DTPOSTED'), name, memo, field('TRNAMT'), type, ...shared];
  const made = field('DTUSER');
  return made ? { line, cells, madeOn: dayMade(made, field('DTPOSTED')) } : { line, cells };
}

/** OFX, QFX and QBO files as a sheet like any other. */
export async function ofxSheet(text: string, progress: Progress): Promise<Sheet> {
  const entries = text.split(/<(?:CC|INV)?STMTRS>/i).flatMap((statement) => {
    const [head = '', ...texts] = statement.split(/<STMTTRN>/i);
    const shared = ['ACCTID', 'CURDEF'].map(fieldReader(head));
    return texts.map((entry) => ({ entry, shared }));
  });
  checkRowCount(entries.length);

  const needsType = isSignedByType(text);
  const rows: SheetRow[] = [];
  await inBatches(entries, ROWS_PER_BATCH, progress, (batch) => {
    for (const { entry, shared } of batch) {
      rows.push(rowOf(entry, rows.length + 1, shared, needsType));
    }
  });
  const accountKind = /<CCSTMTRS>/i.test(text) ? 'card' : 'bank';
  return { headers: HEADERS, rows, preamble: [], declared: { accountKind } };
}
