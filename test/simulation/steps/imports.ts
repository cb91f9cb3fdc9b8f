import { range } from 'es-toolkit';
import { importFile } from '../../../apps/mobile/src/features/import/import-file';
import { openFile } from '../../../apps/mobile/src/features/import/open-file';
import { idForName } from '../../../apps/mobile/src/features/import/queries';
import { TODAY, YEAR } from '../calendar';
import { ANY } from '../model/model';
import type { Step, WeightedSteps } from '../world';
import { act } from './act';
import { PLAIN_ENTRY } from './entries';

const SHOPS = ['MOSS CAFE', 'ELM BRIDGE TOLL', 'ORR HARDWARE', 'KITE PRINTING', 'ASH FUEL'];
const DAYS_PER_FILE = 3;

/** The model's fields of a line from a file or a bank. Its category is the product's guess. */
export const NEW_LINE = { ...PLAIN_ENTRY, status: 'pending', categoryKey: ANY, isBusiness: ANY };

/** A business's card has one history, of which its statements are overlapping parts. */
function linesOfDay(business: string, day: number) {
  const descriptor = `${SHOPS[day]} FOR ${business}`;
  const figures = { date: `${YEAR}-05-${20 + day}`, amountCents: -5000 - 111 * day };
  const names = descriptor.includes('TOLL') ? [descriptor, `${descriptor} again`] : [descriptor];
  return names.map((name) => ({ name, descriptor, ...figures }));
}

function statementOf(lines) {
  const rows = lines.map((line) => [
    line.date,
    line.descriptor,
    (line.amountCents / 100).toFixed(2),
  ]);
  const bytes = Buffer.from(['Date,Description,Amount', ...rows].join('\n'));
  return { name: 'statement.csv', size: bytes.length, read: async () => bytes };
}

const importStatement: Step = async ({ random }, phone) => {
  const { store, copy } = phone;
  const business = random.pick(phone.live('businesses'));
  if (!business) return;
  const first = random.below(SHOPS.length - DAYS_PER_FILE + 1);
  const lines = range(first, first + DAYS_PER_FILE).flatMap((day) =>
    linesOfDay(business.name, day),
  );
  const makes = Object.fromEntries(
    lines
      .filter(({ name }) => !copy.has(name))
      .map(({ name, ...line }) => [name, { ...NEW_LINE, ...line, business: business.name }]),
  );
  await act(phone, 'file imported', { makes }, async () => {
    const file = await openFile(store, business.row, statementOf(lines), TODAY);
    const name = 'Checking';
    const account = { id: idForName('accounts', business.id, name, []), name, kind: 'bank' };
    await importFile(store, business.row, file, { ...file.preview, account });
  });
};

export const IMPORT_STEPS: WeightedSteps = [[8, importStatement]];
