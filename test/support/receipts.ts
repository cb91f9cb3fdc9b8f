import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

/** A PDF with a page for each list of printed lines, or each picture. */
export function receiptPdf(...pages: (string[] | Buffer)[]) {
  const pdf = new PDFDocument({ autoFirstPage: false });
  for (const page of pages) {
    pdf.addPage();
    if (Buffer.isBuffer(page)) {
      pdf.image(page, 72, 72, { fit: [468, 648] });
      continue;
    }
    page.forEach((line, index) => {
      const [label, amount = ''] = line.split(' | ');
      const y = 72 + 24 * index;
      pdf
        .fontSize(index === 0 ? 18 : 11)
        .text(label, 72, y)
        .text(amount, 72, y, { align: 'right' });
    });
  }
  pdf.end();
  return buffer(pdf);
}

/** A PDF that opens without a password, yet is encrypted, as banks and airlines issue them. */
export function protectedPdf(photo: Buffer, options: PDFKit.PDFDocumentOptions = {}) {
  const pdf = new PDFDocument({ ownerPassword: 'issuer', pdfVersion: '1.7', ...options });
  pdf.text('Total 34.77').image(photo).end();
  return buffer(pdf);
}
