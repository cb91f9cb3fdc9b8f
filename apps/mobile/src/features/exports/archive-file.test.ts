import { Refusal } from '@mileage/core/api/refusal';
import { create } from '@mileage/core/records/changes';
import { uniqBy } from 'es-toolkit';
import { strFromU8, strToU8, unzipSync } from 'fflate';
import { expect, test, vi } from 'vitest';
import { csvRows, pdfPages } from '../../../../../test/support/export-files';
import { bytesOf, reportRequest, reportTools } from '../../../../../test/support/exports';
import { expense } from '../../../../../test/support/records';
import { testStore } from '../../../../../test/support/store';
import { Unreachable } from '../../api/client';
import { archiveFile } from './archive-file';

/** Books in which each entry has a receipt, whose content is the merchant's name. */
async function booksWithReceipts(entries) {
  const { store, business, businessId } = await testStore();
  const contents = new Map();
  for (const { format, ...entry } of entries) {
    const id = store.newId();
    contents.set(id, strToU8(entry.merchant));
    await store.write([
      create('receipts', { id, businessId, format }),
      expense(businessId, { ...entry, receiptId: id }),
    ]);
  }
  const tools = {
    ...reportTools(store),
    fetchReceipt: vi.fn(async (id) => contents.get(id)),
    onMissing: vi.fn(),
  };
  const archive = async () =>
    unzipSync(await bytesOf(archiveFile(reportRequest({ business }), tools)));
  return { ...tools, archive };
}

test('holds the four reports, and each row finds its own receipt', async () => {
  const { archive, onMissing } = await booksWithReceipts([
    { merchant: 'Home Depot' },
    { merchant: 'Home Depot' },
    { merchant: '../../金龙', format: 'pdf' },
    { merchant: 'Ridgid', categoryKey: 'equipment' },
    { merchant: 'Staples', status: 'pending' },
    { merchant: 'Pharmacy', isBusiness: false },
    { merchant: 'Last year', date: '2025-12-31' },
  ]);
  const files = await archive();

  const listed = csvRows(files['Rivera-Plumbing_2026_Year-records.csv']);
  // The twins are listed again as likely duplicates.
  const rows = uniqBy(listed, (row) => row['Record ID']);
  const pdf = (await pdfPages(files['Rivera-Plumbing_2026_Year-records.pdf'])).join();
  expect(rows).toHaveLength(5);
  for (const row of rows) {
    expect(row.Receipt).toMatch(/^2026-03-14_[^./]+_12\.50_\w{8}\.(jpg|pdf)$/);
    expect(strFromU8(files[`Receipts/${row.Receipt}`])).toBe(row['Payee or payer']);
    expect(pdf).toContain(row.Receipt);
  }
  expect(Object.keys(files).slice(rows.length)).toEqual([
    'Rivera-Plumbing_2026_Year-records.pdf',
    'Rivera-Plumbing_2026_Year-records.csv',
    'Rivera-Plumbing_2026_Mileage-log.pdf',
    'Rivera-Plumbing_2026_Mileage-log.csv',
  ]);
  expect(onMissing).toHaveBeenCalledWith(0);
});

test('a receipt that another phone has yet to upload is listed as missing', async () => {
  const { archive, fetchReceipt, onMissing } = await booksWithReceipts([{ merchant: 'Shell' }]);
  fetchReceipt.mockRejectedValue(new Refusal('not-found'));
  expect(strFromU8((await archive())['Missing-receipts.txt'])).toContain('2026-03-14_Shell_12.50');
  expect(onMissing).toHaveBeenCalledWith(1);

  onMissing.mockRejectedValue(new Error('The owner would rather wait'));
  await expect(archive()).rejects.toThrow('rather wait');
});

test('waits out the server’s rate limit, but gives no archive without a connection', async () => {
  const { archive, fetchReceipt } = await booksWithReceipts([{ merchant: 'Shell' }]);
  fetchReceipt.mockRejectedValueOnce(new Refusal('too-many-requests'));
  expect(Object.keys(await archive())[0]).toContain('Receipts/');

  fetchReceipt.mockRejectedValue(new Unreachable());
  await expect(archive()).rejects.toThrow(Unreachable);
});
