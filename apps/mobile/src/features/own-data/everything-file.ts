import { currentSession } from '@mileage/core/accounts/api';
import { listBankLinks } from '@mileage/core/bank/api';
import { logoPath } from '@mileage/core/card/api';
import { dayAt } from '@mileage/core/day';
import { EVERYTHING_WORDS } from '@mileage/core/export/archive/everything-words';
import type { RemoteFile } from '@mileage/core/export/archive/remote-files';
import { type Everything, writeEverything } from '@mileage/core/export/archive/write-everything';
import { slug } from '@mileage/core/export/report';
import type { Language } from '@mileage/core/language';
import { getEntitlement } from '@mileage/core/premium/api';
import { Q } from '@nozbe/watermelondb';
import type { Api } from '../../api/client';
import type { Reader } from '../../db/store';
import type { Clock } from '../../device/clock';
import type { SharedFile } from '../../device/file-sharer';
import { fetchPatiently } from '../exports/archive-file';
import type { Making } from '../exports/use-file-sharing';
import { fetchReceiptFile } from '../receipts/files';
import type { Sync } from '../sync/create-sync';
import { syncOrThrow } from '../sync/sync-or-throw';

const ROWS_AT_ONCE = 500;

interface Sources {
  store: Reader;
  api: Api;
  sync: Sync;
  clock: Clock;
  language: Language;
}

async function describeAccount({ store, api }: Sources) {
  const { user } = await api.call(currentSession, {});
  const { subscription, features } = await api.call(getEntitlement, {});
  const banks = [];
  for (const { id: businessId } of features.bank ? await store.list('businesses') : []) {
    const { links } = await api.call(listBankLinks, { businessId });
    banks.push(...links.map((link) => ({ businessId, ...link })));
  }
  return { user, subscription, banks };
}

async function listReceipts(sources: Sources, signal: AbortSignal): Promise<RemoteFile[]> {
  const receipts = await sources.store.listWithDeleted('receipts');
  // A scan that was given up before it was sent has no file anywhere.
  return receipts
    .filter(({ deletedAt, ocrStatus }) => deletedAt === null || ocrStatus !== 'queued')
    .map(({ id, format }) => ({
      folder: 'receipts',
      name: `${id}.${format}`,
      fetch: () => fetchPatiently(() => fetchReceiptFile(sources, id, { signal })),
    }));
}

async function listLogos({ store, api }: Sources, signal: AbortSignal): Promise<RemoteFile[]> {
  return (await store.list('cards')).flatMap(({ id, businessId, logoId }) => {
    if (!logoId) return [];
    const fetchLogo = () => api.transfer(logoPath(businessId, logoId), { signal });
    return { folder: 'logos', name: `${id}.png`, fetch: () => fetchPatiently(fetchLogo) };
  });
}

/** Every record and file of every business. It syncs first, so that nothing is left out. */
export function everythingFile(
  sources: Sources,
  { progress, signal, onMissing }: Making,
): SharedFile {
  const { store, sync, clock, language } = sources;
  const createdAt = clock.now();
  const readPage: Everything['readPage'] = (table, after) =>
    store.listWithDeleted(
      table,
      Q.where('id', Q.gt(after ?? '')),
      Q.sortBy('id'),
      Q.take(ROWS_AT_ONCE),
    );

  return {
    name: `${slug(EVERYTHING_WORDS[language].title)}_${dayAt(createdAt, clock.timeZone())}.zip`,
    mimeType: 'application/zip',
    async fill(write) {
      await syncOrThrow(sync);
      const account = await describeAccount(sources);
      const files = [
        ...(await listReceipts(sources, signal)),
        ...(await listLogos(sources, signal)),
      ];
      const everything = { language, createdAt, account, files, readPage };
      await onMissing((await writeEverything(everything, { write, progress })).missingCount);
    },
  };
}
