import { getDocumentProxy } from 'unpdf';
import { expect, test, vi } from 'vitest';
import { pdfPages } from '../../../../../test/support/export-files';
import { loadFont } from '../../../../../test/support/exports';
import { figureColumn, rowsOf, table } from './document';
import { PAGE } from './style';
import { pdfWriter } from './write-pdf';

async function pdfOf(payees, { load = loadFont, author = 'Rivera Plumbing' } = {}) {
  const group = { title: 'Supplies', rows: rowsOf(payees, (payee) => [payee, '$1.00']) };
  const document = {
    title: 'Records',
    author,
    facts: [],
    sections: [
      { title: 'Detail', blocks: [table([{ title: 'Payee' }, figureColumn('Paid')], [group])] },
    ],
    footer: 'No tax is calculated.',
    pageLabel: (page, count) => `Page ${page} of ${count}`,
    rowCount: payees.length,
    language: 'en',
    createdAt: 0,
  };
  const chunks = [];
  await pdfWriter(load)(document, {
    write: (chunk) => chunks.push(chunk),
    progress: async () => {},
  });
  return Buffer.concat(chunks);
}

test('every page repeats the header and has its number, and no row is lost', async () => {
  const payees = Array.from({ length: 120 }, (_, index) => `Shop ${index}.`);
  const pages = await pdfPages(await pdfOf(payees));
  expect(pages.length).toBeGreaterThan(2);
  for (const [index, page] of pages.entries()) {
    expect(page).toContain('Payee Paid Supplies');
    expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
  }
  expect(pages.join().match(/Shop \d+\./g)).toEqual(payees);
});

test('long text wraps within its column, over several pages if need be', async () => {
  const pdf = await pdfOf(['W'.repeat(4000), 'plumbing '.repeat(60)]);
  const text = (await pdfPages(pdf)).join();
  expect(text.match(/W/g)).toHaveLength(4000);
  expect(text.match(/plumbing/g)).toHaveLength(60);

  const opened = await getDocumentProxy(new Uint8Array(pdf));
  const { items } = await (await opened.getPage(2)).getTextContent();
  const lines = items.filter(({ str }) => /WW|plumbing/.test(str));
  const rightEdge = Math.max(...lines.map(({ transform, width }) => transform[4] + width));
  expect(rightEdge).toBeGreaterThan(PAGE.width / 2);
  expect(rightEdge).toBeLessThan(PAGE.width - PAGE.margin - figureColumn('').width);
});

// A character that its font lacks becomes glyph 0, which reads back as U+0000.
test.each(['金龙酒家', '陳記燒臘 Ltd', 'Nguyễn Thị Hương', 'Ταβέρνα Ακρόπολη', 'Иван Петров'])(
  'the name %s prints',
  async (name) => {
    const [page] = await pdfPages(await pdfOf([name.normalize('NFD')], { author: name }));
    expect(page).toContain(`Records ${name}`);
    expect(page).toContain(`${name} $1.00`);
  },
);

test('a character that no font has leaves a visible mark', async () => {
  const [page] = await pdfPages(await pdfOf(['Kim 한국 🔧 שלם']));
  expect(page).toContain('Kim �� � ���');
});

test.each([
  ['Café Noël', []],
  ['Иван', ['extended']],
  ['金龙', ['extended', 'chinese']],
])('%s loads only the fonts that it needs', async (name, extra) => {
  const load = vi.fn(loadFont);
  await pdfOf([name, name], { load });
  expect(load.mock.calls.flat()).toEqual(['regular', 'semibold', 'extrabold', ...extra]);
});
