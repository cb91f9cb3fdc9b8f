import { previewOf } from '@mileage/core/import/preview';
import { findMatches } from '@mileage/core/matching/find-matches';
import { acceptMatch } from '@mileage/core/matching/resolve';
import { Q } from '@nozbe/watermelondb';
import { importFile } from '../../apps/mobile/src/features/import/import-file';
import { openFile } from '../../apps/mobile/src/features/import/open-file';
import { idForName } from '../../apps/mobile/src/features/import/queries';
import { undoImport } from '../../apps/mobile/src/features/import/undo-import';
import { fileOf } from './files';
import { testStore } from './store';

export const STATEMENT = `
  Date,Description,Amount
  2026-11-03,SQ *MOSS CAFE AUSTIN TX,-25.00
  2026-11-05,ELM BRIDGE TOLL,-2.75
  2026-11-05,ELM BRIDGE TOLL,-2.75
  2026-11-10,ORR HARDWARE,-25.00`;

export const LOG = `
  Start Date,End Date,Category,Start,Stop,Miles,Parking,Purpose
  11/16/2026 08:05,11/16/2026 08:30,Business,Shop,Orr Dental,12.5,4.00,Repair
  12/31/2026 23:40,01/01/2027 00:12,Personal,Moss Cafe,Home,3,0,`;

export const amountsOf = (entries) => entries.map(({ amountCents }) => amountCents);

/** A phone's books, with the steps of the import screen. */
export async function importingPhone(businessFields = {}) {
  const { store, business, vehicle } = await testStore(businessFields);
  const open = (text, name = 'file.csv') =>
    openFile(
      store,
      business,
      { name, size: text.length, read: async () => fileOf(text) },
      '2027-01-07',
    );
  async function bring(text, { name = 'Checking', progress, corrections } = {}) {
    const account = { id: idForName('accounts', business.id, name, []), name, kind: 'bank' };
    const file = await open(text);
    const mapping = { ...file.mapping, ...corrections };
    const preview = await previewOf(file.sheet, mapping, business.country);
    const delivery = { ...preview, account, vehicles: new Map([[null, vehicle]]) };
    return importFile(store, business, { ...file, mapping }, delivery, progress);
  }
  const entries = () => store.list('transactions', Q.sortBy('date'), Q.sortBy('id'));
  const idsIn = async (table) => (await store.list(table, Q.sortBy('id'))).map(({ id }) => id);
  const undo = ({ importId }) =>
    undoImport(store, { id: importId, businessId: business.id }, Date.now());
  const acceptAll = async () =>
    store.write(findMatches(await entries(), new Set()).flatMap(acceptMatch));
  return { store, business, open, bring, entries, idsIn, undo, acceptAll };
}
