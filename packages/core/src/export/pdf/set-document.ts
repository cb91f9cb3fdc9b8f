import type { Progress } from '../../progress';
import type { Document, Figures, Section } from './document';
import type { Fonts } from './fonts';
import { heightOf, type Page, Pages } from './pages';
import { setTable } from './set-table';
import { CONTENT_WIDTH, PAGE, RULES, type TextStyle, TYPE } from './style';
import { tidy, wrap } from './wrap';

/** A heading stays with the start of what it heads. */
const SECTION_START_HEIGHT = 160;

async function setText(text: string, style: TextStyle, pages: Pages) {
  await pages.fonts.cover(tidy(text));
  pages.paragraph(text, style);
  pages.skip(3);
}

function setFigures({ figures }: Figures, pages: Pages) {
  const width = CONTENT_WIDTH / figures.length;
  const boxes = figures.map(({ label, value }, index) => ({
    x: PAGE.margin + index * width,
    width,
    lines: [
      ...wrap(label, TYPE.note, width, pages.fonts),
      ...wrap(value, TYPE.figure, width, pages.fonts),
    ],
  }));
  pages.skip(4);
  pages.makeRoom(heightOf(boxes));
  pages.place(boxes);
  pages.skip(6);
}

async function setSection(section: Section, pages: Pages, afterRow: () => Promise<void>) {
  pages.skip(18);
  pages.makeRoom(SECTION_START_HEIGHT);
  pages.current.bookmarks.push(section.title);
  pages.rule(RULES.section);
  pages.skip(7);
  await setText(section.title, TYPE.heading, pages);
  for (const block of section.blocks) {
    if (block.kind === 'table') await setTable(block, pages, afterRow);
    else if (block.kind === 'note') await setText(block.text, TYPE.note, pages);
    else setFigures(block, pages);
  }
}

/** Decides where every line of a document goes. */
export async function setDocument(
  document: Document,
  fonts: Fonts,
  progress: Progress,
): Promise<Page[]> {
  const pages = new Pages(fonts);
  let rowsSet = 0;
  const afterRow = () => progress(Math.min(1, ++rowsSet / document.rowCount));

  await setText(document.title, TYPE.title, pages);
  await setText(document.author, TYPE.author, pages);
  await setText(document.facts.join('\n'), TYPE.note, pages);
  for (const section of document.sections) await setSection(section, pages, afterRow);
  return pages.all;
}
