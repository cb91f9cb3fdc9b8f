import type { Cell, Column, Row, RowGroup, Table } from './document';
import { type Box, heightOf, type Pages } from './pages';
import { CONTENT_WIDTH, PAGE, RULES, type TextStyle, TYPE } from './style';
import { tidy, wrap } from './wrap';

const COLUMN_GAP = 10;
/** A taller row may run on to the next page. */
const MAX_UNBROKEN_HEIGHT = 160;
/** A group's title stays with its first row. */
const GROUP_START_HEIGHT = 64;
/** A total stays with the last of its rows. */
const TOTAL_HEIGHT = 20;

const ROW_STYLES = {
  plain: { type: TYPE.body, rule: RULES.hairline, above: 3.5, below: 3.5 },
  part: { type: TYPE.detail, rule: null, above: -2.5, below: 3.5 },
  total: { type: TYPE.total, rule: RULES.strong, above: 4, below: 4 },
};

const textOf = (cell: Cell) => (typeof cell === 'string' ? cell : `${cell.text} ${cell.detail}`);

function frameColumns(columns: Column[]): Omit<Box, 'lines'>[] {
  const taken = columns.reduce((total, { width = 0 }) => total + width + COLUMN_GAP, -COLUMN_GAP);
  const share = (CONTENT_WIDTH - taken) / columns.filter(({ width }) => !width).length;
  let nextX = PAGE.margin;
  return columns.map(({ width = share, align }) => {
    const x = nextX;
    nextX += width + COLUMN_GAP;
    return { x, width, align };
  });
}

/** Sets a table, with its header and the title of the running group again on each new page. */
export async function setTable(table: Table, pages: Pages, afterRow: () => Promise<void>) {
  const frames = frameColumns(table.columns);

  const boxesOf = (cells: Cell[], style: TextStyle): Box[] =>
    frames.map((frame, index) => {
      const cell = cells[index] ?? '';
      const { text, detail } = typeof cell === 'string' ? { text: cell, detail: '' } : cell;
      const lines = [
        ...wrap(text, style, frame.width, pages.fonts),
        ...wrap(detail, TYPE.detail, frame.width, pages.fonts),
      ];
      return { ...frame, lines };
    });

  function setHeader() {
    const titles = table.columns.map((column) => column.title);
    pages.place(boxesOf(titles, TYPE.label));
    pages.skip(3);
    pages.rule(RULES.strong);
  }

  function setTitle({ title }: RowGroup) {
    if (!title) return;
    pages.skip(9);
    pages.paragraph(title, TYPE.group);
    pages.skip(3);
  }

  function continueOverleaf(group: RowGroup) {
    pages.turn();
    setHeader();
    setTitle(group);
  }

  async function setRow(row: Row, group: RowGroup) {
    await pages.fonts.cover(tidy(row.cells.map(textOf).join(' ')));
    const { type, rule, above, below } = ROW_STYLES[row.style ?? 'plain'];
    const boxes = boxesOf(row.cells, type);
    const height = above + Math.min(heightOf(boxes), MAX_UNBROKEN_HEIGHT);
    const reserved = group.total && row.style !== 'total' ? TOTAL_HEIGHT : 0;
    if (height + reserved > pages.room) continueOverleaf(group);
    if (rule && pages.current.rules.at(-1)?.y !== pages.y) pages.rule(rule);
    pages.skip(above);
    for (let rest = pages.place(boxes); rest.length > 0; rest = pages.place(rest)) {
      continueOverleaf(group);
    }
    pages.skip(below);
    await afterRow();
  }

  pages.skip(6);
  pages.makeRoom(GROUP_START_HEIGHT + 3 * TYPE.label.lineHeight);
  setHeader();
  for (const group of table.groups) {
    await pages.fonts.cover(tidy(group.title ?? ''));
    if (group.title && pages.room < GROUP_START_HEIGHT) continueOverleaf(group);
    else setTitle(group);
    for (const row of group.rows) await setRow(row, group);
    if (group.total) await setRow({ cells: group.total, style: 'total' }, group);
  }
  pages.skip(4);
}
