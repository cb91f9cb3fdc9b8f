import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { receiptPhoto } from '../../../../../dev/node/receipt-photo';
import { bistroReceipt, dinerReceipt } from '../../../../../dev/receipts/samples';
import { createDevReader } from '../../../../../dev/server/receipt-reader';
import { receiptPdf } from '../../../../../test/support/receipts';
import { findModelFiles } from './model-files';

const reader = createDevReader();
afterAll(() => reader.close());

const read = (file, country = 'US') => reader.read({ file, country, today: '2026-04-01' });
const lines = dinerReceipt('2026-03-14');
const photo = receiptPhoto(lines);
const DINER = {
  merchant: 'Juniper Diner',
  totalCents: 3477,
  date: '2026-03-14',
  category: 'meals',
  otherTaxCents: 227,
};

const onTable = async () => {
  const slanted = await sharp(photo)
    .resize({ height: 2200 })
    .rotate(-12, { background: '#654' })
    .toBuffer();
  const table = { width: 4000, height: 3000, channels: 3, background: '#654' };
  return sharp({ create: table })
    .composite([{ input: slanted }])
    .jpeg()
    .toBuffer();
};

test.each([
  ['sideways', () => sharp(photo).rotate(90).png().toBuffer()],
  ['sideways the other way', () => sharp(photo).rotate(270).webp().toBuffer()],
  ['upside down', () => sharp(photo).rotate(180).toBuffer()],
  ['slanted on a table, at 12 megapixels', onTable],
])('reads a photo that is %s', async (_, make) => {
  const { reading } = await read(await make());
  expect(reading).toMatchObject(DINER);
  expect(JSON.stringify(reading)).not.toContain('1111');
});

test('reads French', async () => {
  const { reading } = await read(receiptPhoto(bistroReceipt('2026-02-03')), 'CA');
  expect(reading).toMatchObject({
    totalCents: 2587,
    date: '2026-02-03',
    gstCents: 113,
    qstCents: 224,
  });
});

test('reads a PDF’s text across pages, and pictures them', async () => {
  const { reading, picture } = await read(await receiptPdf(lines.slice(0, 8), lines.slice(8)));
  expect(reading).toMatchObject(DINER);
  const { format, width, height } = await sharp(picture).metadata();
  expect(format).toBe('jpeg');
  expect(height / width).toBeCloseTo((2 * 11) / 8.5, 1);
});

test('cleans and reads a PDF that is only a scan', async () => {
  const tagged = await sharp(photo)
    .withExif({ IFD3: { GPSLatitude: '30/1 15/1 0/1' } })
    .toBuffer();
  const clean = await reader.cleanPdf(await receiptPdf(tagged));
  expect(Buffer.from(clean).includes('Exif')).toBe(false);
  expect((await read(clean)).reading).toMatchObject(DINER);
});

test('fails on a broken PDF, and goes on to find nothing on a blank picture', async () => {
  await expect(read(Buffer.from('%PDF-1.7 and no more'))).rejects.toThrow();
  const blank = { width: 300, height: 400, channels: 3, background: 'white' };
  const { reading } = await read(await sharp({ create: blank }).jpeg().toBuffer());
  expect(reading).toMatchObject({ merchant: null, totalCents: null, date: null, category: null });
});

test('takes other weights from a folder, and says which file it lacks', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'weights-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const installed = findModelFiles();
  await copyFile(installed.detectionPath, join(folder, 'detection.onnx'));
  await copyFile(installed.recognitionPath, join(folder, 'recognition.onnx'));
  expect(() => findModelFiles(folder)).toThrow('needs dictionary.txt');
  await copyFile(installed.dictionaryPath, join(folder, 'dictionary.txt'));
  expect(findModelFiles(folder).detectionPath).toBe(join(folder, 'detection.onnx'));
});
