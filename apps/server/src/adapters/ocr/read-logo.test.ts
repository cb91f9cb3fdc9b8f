import sharp from 'sharp';
import { expect, test } from 'vitest';
import { receiptPhoto } from '../../../../../dev/node/receipt-photo';
import { toGray } from './gray';
import { findModelFiles } from './model-files';
import { READER_ENV } from './ocr-reader';
import { withLogo } from './read-logo';

Object.assign(process.env, READER_ENV);
const { loadModels } = await import('./models');

test('a logo takes the place of the piece that was read of it', async () => {
  const page = await toGray(sharp(receiptPhoto(['KESTREL', '', '418 Alder Street'])));
  const print = { height: 26, angle: 0, confidence: 0.95 };
  const boxes = await withLogo(await loadModels(findModelFiles()), page, [
    { text: 'REL', x: 370, y: 74, width: 76, ...print },
    { text: '418 Alder Street', x: 320, y: 167, width: 250, ...print },
  ]);
  expect(boxes.map(({ text }) => text)).toEqual(['KESTREL', '418 Alder Street']);
});
