import { readdir, readFile, rmdir } from 'node:fs/promises';
import { join } from 'node:path';
import {
  MAX_FILE_BYTES,
  receiptFilePath,
  receiptPicturePath,
  UPLOAD_TYPE,
} from '@mileage/core/receipts/api';
import { receiptEntryId } from '@mileage/core/receipts/entry';
import { extractReading } from '@mileage/core/receipts/extract';
import { create, remove } from '@mileage/core/records/changes';
import { cleanPdf } from '@mileage/server/features/media/clean-pdf';
import { fileKey } from '@mileage/server/features/receipts/files';
import { queueOlderPdfs } from '@mileage/server/features/receipts/older-pdfs';
import sharp from 'sharp';
import { afterAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createUploader } from '../apps/mobile/src/features/receipts/create-uploader';
import { fetchReceiptFile } from '../apps/mobile/src/features/receipts/files';
import { findRefusal, listWaiting } from '../apps/mobile/src/features/receipts/queries';
import { countUnsentReceipts, keepReceipt } from '../apps/mobile/src/features/receipts/waiting';
import { losingAnswers, offline, testPhone } from './support/phone';
import { protectedPdf } from './support/receipts';
import { startTestServer } from './support/server';
import { addBusiness, expense } from './support/store';

// The reader has tests of its own. Here it answers at once, whatever it is given.
const READING = {
  ...extractReading([], { country: 'US', today: '2026-04-01' }),
  merchant: 'Juniper Diner',
  totalCents: 3477,
  date: '2026-03-14',
  category: 'meals',
};
const read = vi.fn();
const server = await startTestServer({ receiptReader: { read, cleanPdf, close: async () => {} } });
server.services.log.level = 'silent';
afterAll(() => server.close());
beforeEach(async () => {
  read.mockResolvedValue({ reading: READING });
  await server.runJobs();
  read.mockClear();
});

const PLACE = 'Taken at 30.26 N, 97.74 W';
const plain = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });
const PHOTO = await plain(60, 80)
  .withExif({ IFD0: { ImageDescription: PLACE }, IFD3: { GPSLatitude: '30/1 15/1 0/1' } })
  .withMetadata({ orientation: 6 })
  .jpeg()
  .toBuffer();

async function newOwner(business = {}) {
  const owner = await server.signUp();
  const phone = await testPhone(server, owner);
  const { businessId } = await addBusiness(phone.store, business);
  const put = (id, body) =>
    phone.api.transfer(receiptFilePath(id), { method: 'PUT', contentType: UPLOAD_TYPE, body });

  async function upload(body, format = 'jpg') {
    const id = phone.store.newId();
    await phone.store.write([create('receipts', { id, businessId, format })]);
    await phone.syncUp();
    await put(id, body);
    return id;
  }
  return {
    ...phone,
    owner,
    businessId,
    put,
    upload,
    scan: { businessId, scannedOn: '2026-04-01' },
  };
}

async function filesOnDisk({ owner }) {
  const found = await readdir(server.services.mediaFolder, { recursive: true });
  const own = found.filter((path) => path.startsWith(owner.user.id) && path.includes('receipt'));
  return Promise.all(own.map((path) => readFile(join(server.services.mediaFolder, path))));
}

describe('the server', () => {
  test('keeps a photo upright, sealed and without its metadata, for its owner only', async () => {
    const [phone, stranger] = [await newOwner(), await newOwner()];
    const id = await phone.upload(PHOTO);

    const served = Buffer.from(await fetchReceiptFile(phone, id));
    const { width, height, exif } = await sharp(served).metadata();
    expect({ width, height, exif }).toEqual({ width: 80, height: 60, exif: undefined });
    const [sealed] = await filesOnDisk(phone);
    expect(sealed.includes(served.subarray(0, 12))).toBe(false);

    for (const path of [receiptFilePath(id), receiptPicturePath(id), receiptFilePath('..%2F..')]) {
      await expect(stranger.api.transfer(path)).rejects.toThrow('not-found');
      await expect(server.client().transfer(path)).rejects.toThrow('signed-out');
    }
    await expect(stranger.put(id, PHOTO)).rejects.toThrow('not-found');
  });

  test('keeps a PDF without where its photos were taken, also one that an older version stored', async () => {
    const phone = await newOwner();
    const pdf = await protectedPdf(PHOTO);
    read.mockResolvedValue({ reading: READING, picture: PHOTO });
    const id = await phone.upload(pdf, 'pdf');
    await server.runJobs();

    const served = Buffer.from(await fetchReceiptFile(phone, id));
    expect([served.includes(PHOTO.subarray(-99)), served.includes(PLACE)]).toEqual([true, false]);
    expect(await phone.api.transfer(receiptPicturePath(id))).toHaveLength(PHOTO.length);

    const { media, mediaFolder } = server.services;
    await media.put(fileKey(phone.owner.user.id, { id, businessId: phone.businessId }), pdf);
    await rmdir(join(mediaFolder, 'pdfs-cleaned'));
    await queueOlderPdfs(server.services);
    await server.runJobs();
    expect(served.equals(await fetchReceiptFile(phone, id))).toBe(true);
  });

  test('refuses what can’t be a receipt, and keeps none of it', async () => {
    const phone = await newOwner();
    // Only the header of this one claims 64 megapixels, so it can't have been decoded.
    const huge = await plain(8, 8).jpeg().toBuffer();
    huge.writeUInt32BE(8000 * 0x10001, huge.indexOf(Buffer.from([0xff, 0xc0])) + 5);

    await expect(phone.upload(huge)).rejects.toThrow('picture-too-large');
    await expect(phone.upload(PHOTO, 'pdf')).rejects.toThrow('unsupported-file');
    for (const body of [
      Buffer.from('<svg width="9" height="9"/>'),
      Buffer.alloc(0),
      PHOTO.subarray(0, 99),
    ]) {
      await expect(phone.upload(body)).rejects.toThrow('unsupported-file');
    }
    const tooLarge = await server.app.inject({
      method: 'PUT',
      url: receiptFilePath(phone.store.newId()),
      headers: { authorization: `Bearer ${phone.owner.token}`, 'content-type': UPLOAD_TYPE },
      body: Buffer.alloc(MAX_FILE_BYTES + 1),
    });
    expect(tooLarge.json()).toEqual({ code: 'file-too-large' });
    expect(await filesOnDisk(phone)).toEqual([]);
  });

  test('reads anyone’s first receipt before anyone’s second', async () => {
    const [busy, other] = [await newOwner(), await newOwner({ country: 'CA' })];
    for (let count = 0; count < 4; count++) await busy.upload(PHOTO);
    await other.upload(PHOTO);
    await server.runJobs();
    expect(read.mock.calls.map(([{ country }]) => country)).toEqual(['US', 'CA', 'US', 'US', 'US']);
  });

  test('erases files with their business, and with their account', async () => {
    const [first, second] = [await newOwner(), await newOwner()];
    await first.upload(PHOTO);
    await second.upload(PHOTO);

    await first.store.write([remove('businesses', first.businessId)]);
    await first.syncUp();
    await server.runJobs();
    expect(await filesOnDisk(first)).toHaveLength(0);
    expect(await filesOnDisk(second)).toHaveLength(1);

    await server.db.transaction((tx) =>
      server.services.erasure.eraseUser(tx, second.owner.user.id),
    );
    await server.runJobs();
    expect(await filesOnDisk(second)).toHaveLength(0);
  });
});

describe('the phone', () => {
  const until = (check) => vi.waitFor(check, { timeout: 20_000 });
  const allSent = ({ store }) =>
    until(async () => expect(await countUnsentReceipts(store)).toBe(0));
  const allRead = ({ store, businessId }) =>
    until(async () => expect(await listWaiting(store, businessId)).toEqual([]));

  function uploaderOf(phone) {
    const uploader = createUploader(phone);
    onTestFinished(() => uploader.stop());
    return uploader;
  }

  test('keeps a photo scanned offline through a kill, and uploads it once', async () => {
    const phone = await newOwner();
    phone.link.fetch = offline;
    const killed = uploaderOf(phone);
    const receiptId = await killed.add(PHOTO, phone.scan);
    await until(() => expect(killed.state.getState().error?.name).toBe('Unreachable'));
    expect(await fetchReceiptFile(phone, receiptId)).toHaveLength(PHOTO.length);
    await killed.stop();

    const restarted = await testPhone(server, phone.owner, phone.store);
    restarted.link.fetch = vi.fn(fetch);
    uploaderOf(restarted).wake();
    await allSent(phone);
    await server.runJobs();
    await allRead(phone);

    expect(
      restarted.link.fetch.mock.calls.filter(([, { method }]) => method === 'PUT'),
    ).toHaveLength(1);
    expect(await phone.store.list('transactions')).toMatchObject([
      {
        receiptId,
        status: 'pending',
        merchant: 'Juniper Diner',
        amountCents: -3477,
        date: '2026-03-14',
      },
    ]);
  });

  test('makes one file, reading and entry of an upload whose answer was lost', async () => {
    const phone = await newOwner();
    const put = vi.fn(fetch).mockImplementationOnce(losingAnswers);
    phone.link.fetch = (url, request) => (request.method === 'PUT' ? put : fetch)(url, request);
    await uploaderOf(phone).add(PHOTO, phone.scan);
    await allSent(phone);
    await server.runJobs();
    await allRead(phone);

    expect([put.mock.calls.length, read.mock.calls.length]).toEqual([2, 1]);
    expect(await filesOnDisk(phone)).toHaveLength(1);
    expect(await phone.store.count('transactions')).toBe(1);
  });

  test('lets no late reading change, or bring back, what the owner saved', async () => {
    const phone = await newOwner();
    const uploader = uploaderOf(phone);
    const typed = { merchant: 'Lunch with Sam', amountCents: -3000, date: '2026-01-01' };
    const ids = [await uploader.add(PHOTO, phone.scan), await uploader.add(PHOTO, phone.scan)].map(
      receiptEntryId,
    );
    await phone.store.write([
      ...ids.map((id) => expense(phone.businessId, { id, ...typed })),
      remove('transactions', ids[1]),
    ]);
    await allSent(phone);
    await server.runJobs();
    await allRead(phone);
    expect(await phone.store.list('transactions')).toMatchObject([
      { ...typed, status: 'confirmed', categoryKey: null },
    ]);
  });

  test('attaches a receipt to an entry without changing it or adding another', async () => {
    const phone = await newOwner();
    const entryId = phone.store.newId();
    await phone.store.write([expense(phone.businessId, { id: entryId })]);
    const uploader = uploaderOf(phone);
    const receiptId = await uploader.add(PHOTO, { businessId: phone.businessId, entryId });
    await allSent(phone);
    await server.runJobs();
    await until(async () =>
      expect((await phone.store.find('receipts', receiptId)).ocrStatus).toBe('done'),
    );
    await uploader.stop();
    expect(await phone.store.list('transactions')).toMatchObject([
      { receiptId, amountCents: -1250, merchant: null },
    ]);
  });

  test('exports no PDF that the server hasn’t cleaned, but gives back one that it refused', async () => {
    const phone = await newOwner();
    const cutShort = (await protectedPdf(PHOTO)).subarray(0, -22);
    const id = await keepReceipt(phone.store, cutShort, phone.scan);
    await expect(fetchReceiptFile(phone, id)).rejects.toThrow('not-found');
    uploaderOf(phone).wake();
    await allSent(phone);
    expect(await fetchReceiptFile(phone, id)).toHaveLength(cutShort.length);
  });

  test('puts a receipt that can’t be read or sent in the review queue, blank', async () => {
    const phone = await newOwner();
    const uploader = uploaderOf(phone);
    const damaged = await uploader.add(PHOTO.subarray(0, 99), phone.scan);
    await uploader.add(PHOTO, phone.scan);
    await allSent(phone);
    read.mockRejectedValue(new Error('The reader crashed'));
    await server.worker.runDue();
    await server.worker.runDue(60_000);
    await allRead(phone);

    const blank = { status: 'pending', amountCents: 0, date: '2026-04-01' };
    expect(await phone.store.list('transactions')).toMatchObject([blank, blank]);
    expect(await findRefusal(phone.store, damaged)).toBe('unsupported-file');
    expect(await fetchReceiptFile(phone, damaged)).toHaveLength(99);
  });
});
