import { parseSync } from 'ofx-js';
import { z } from 'zod';
import { checkRowCount, ROWS_PER_BATCH } from './limits';
import { inBatches, type Progress } from '../progress';
import type { Sheet, SheetRow } from './sheet';

const HEADERS = ['Date', 'Payee', 'Memo', 'Amount', 'Account', 'Currency'];

const Text = z.string().trim().catch('');
const Entry = z.object({
  DTPOSTED: Text,
  TRNAMT: Text,
  TRNTYPE: Text,
  CHECKNUM: Text,
  NAME: Text,
  MEMO: Text,
  PAYEE: z.object({ NAME: Text }).optional().catch(undefined),
});

export const isOfx = (text: string) => /<OFX[\s>]/.test(text.slice(0, 5000));

const EMPTY_FIELD = /<(NAME|MEMO|CHECKNUM|REFNUM|FITID|SIC)>\s*(?:<\/\1>|(?=<|$))/g;

const withCharacters = (text: string) =>
  text
    .replaceAll('&apos;', "'")
    .replaceAll('&quot;', '"')
    .replace(/&#(\d{2,4});/g, (_, code: string) => String.fromCharCode(Number(code)));

/** One that can't be parsed becomes a row with no date, which the preview lists as unreadable. */
function cellsOf(block: string): string[] {
  try {
    const entry = Entry.parse(parseSync(`<OFX>${block.replace(EMPTY_FIELD, '')}</OFX>`).OFX);
    const name =
      entry.NAME || entry.PAYEE?.NAME || entry.MEMO || `${entry.TRNTYPE} ${entry.CHECKNUM}`;
    return [entry.DTPOSTED, withCharacters(name.trim()), withCharacters(entry.MEMO), entry.TRNAMT];
  } catch {
    return ['', block.trim(), '', ''];
  }
}

/**
 * OFX, QFX and QBO files as a sheet like any other. Transactions are parsed one at a time, so that a
 * long file doesn't hold up the screen and one bad transaction doesn't spoil the rest.
 */
export async function ofxSheet(text: string, progress: Progress): Promise<Sheet> {
  const blocks = text.split(/<(?:CC|INV)?STMTRS>/).flatMap((statement) => {
    const [head = '', ...entries] = statement.split('<STMTTRN>');
    const field = (tag: string) => new RegExp(`<${tag}>([^<]*)`).exec(head)?.[1]?.trim() ?? '';
    const shared = [field('ACCTID'), field('CURDEF')];
    return entries.map((entry) => ({ entry, shared }));
  });
  checkRowCount(blocks.length);

  const rows: SheetRow[] = [];
  await inBatches(blocks, ROWS_PER_BATCH, progress, (slice) => {
    for (const { entry, shared } of slice) {
      const [block = ''] = entry.split(/<\/(?:STMTTRN|BANKTRANLIST)>/, 1);
      rows.push({ line: rows.length + 1, cells: [...cellsOf(block), ...shared] });
    }
  });
  const accountKind = text.includes('<CCSTMTRS>') ? 'card' : 'bank';
  return { headers: HEADERS, rows, preamble: [], declared: { accountKind } };
}
