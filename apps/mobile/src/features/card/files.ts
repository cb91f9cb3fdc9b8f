// fast-png, like pdfkit, asks for Latin-1 as soon as it is imported.
import '../exports/pdf/text-decoder';
import { qrPicture } from '@mileage/core/card/qr-picture';
import { REVIEW_WORDS } from '@mileage/core/card/review-card';
import { type ReviewSign, writeReviewSign } from '@mileage/core/card/review-sign';
import { slug } from '@mileage/core/export/report';
import { compact } from 'es-toolkit';
import type { SharedFile } from '../../device/file-sharer';
import { loadFont } from '../exports/pdf/pdf-writer';

const fileName = (...parts: string[]) => compact(parts.map(slug)).join('_');

export const codeFile = (url: string, ...nameParts: string[]): SharedFile => ({
  name: `${fileName(...nameParts)}.png`,
  mimeType: 'image/png',
  fill: (write) => write(qrPicture(url)),
});

export const signFile = (sign: ReviewSign): SharedFile => ({
  name: `${fileName(sign.businessName, REVIEW_WORDS[sign.language][sign.format])}.pdf`,
  mimeType: 'application/pdf',
  fill: (write) => writeReviewSign(sign, loadFont, write),
});
