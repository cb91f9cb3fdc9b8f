import type { Instant } from '../../day';
import type { Language } from '../../language';
import type { Output } from '../output';

/** Text, or text with a quieter second line. */
export type Cell = string | { text: string; detail: string };

export interface Row {
  cells: Cell[];
  /** A `part` itemizes the row above it. */
  style?: 'part' | 'total';
}

export interface Column {
  title: string;
  /** In points. Columns without one share what is left. */
  width?: number;
  align?: 'right';
}

export interface RowGroup {
  title?: string;
  /** Rows are worded as they are typeset, so that a long report never holds up the screen. */
  rows: Iterable<Row>;
  total?: Cell[];
}

export interface Table {
  kind: 'table';
  columns: Column[];
  groups: RowGroup[];
}

export interface Figures {
  kind: 'figures';
  figures: { label: string; value: string }[];
}

export interface Note {
  kind: 'note';
  text: string;
}

export type Block = Table | Figures | Note;

export interface Section {
  title: string;
  blocks: Block[];
}

/** What a PDF says, with nothing about where it goes on the page. */
export interface Document {
  title: string;
  author: string;
  /** The lines under the title. */
  facts: string[];
  sections: Section[];
  /** Printed on every page. */
  footer: string;
  pageLabel: (page: number, count: number) => string;
  /** About how many rows it has, to measure progress by. */
  rowCount: number;
  language: Language;
  createdAt: Instant;
}

export type WritePdf = (document: Document, output: Output) => Promise<void>;

/** Stands where a figure would, when there is none. */
export const NONE = '–';

export const DATE_WIDTH = 54;

export const figureColumn = (title: string): Column => ({ title, width: 76, align: 'right' });

export const note = (text: string): Note => ({ kind: 'note', text });

export const table = (columns: Column[], groups: RowGroup[]): Table => ({
  kind: 'table',
  columns,
  groups,
});

export function* rowsOf<Item>(items: readonly Item[], cells: (item: Item) => Cell[]) {
  for (const item of items) yield { cells: cells(item) } satisfies Row;
}

/** The parts that are present, on one line. */
export const joined = (...parts: (string | null | undefined | false)[]) =>
  parts.filter(Boolean).join(' · ');
