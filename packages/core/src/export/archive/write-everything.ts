import { strToU8 } from 'fflate';
import type { Instant } from '../../day';
import type { Id } from '../../id';
import type { Language } from '../../language';
import { stage } from '../../progress';
import { type Row, TABLE_NAMES, type TableName } from '../../records/tables';
import type { Output, Write } from '../output';
import { APPENDIX_WORDS } from '../year/appendix-words';
import { EVERYTHING_WORDS } from './everything-words';
import { addRemoteFiles, type RemoteFile } from './remote-files';
import { zipWriter } from './zip';

/** How much of the work is fetching files, if there are any. */
const FILES_SHARE = 0.8;

export interface Everything {
  language: Language;
  createdAt: Instant;
  /** What the server knows beside the records. */
  account: object;
  files: RemoteFile[];
  /** The next records in the order of their ids, deleted ones included. Empty at the end. */
  readPage: (table: TableName, after: Id | undefined) => Promise<Row[]>;
}

/** A JSON array with a record on each line. */
async function writeTable(
  readPage: (after: Id | undefined) => Promise<Row[]>,
  write: Write,
  pause: () => Promise<void>,
) {
  write(strToU8('['));
  let separator = '\n';
  for (
    let page = await readPage(undefined);
    page.length > 0;
    page = await readPage(page.at(-1)?.id)
  ) {
    write(strToU8(separator + page.map((row) => JSON.stringify(row)).join(',\n')));
    separator = ',\n';
    await pause();
  }
  write(strToU8('\n]\n'));
}

/** All that is kept about an owner, in one ZIP. */
export async function writeEverything(everything: Everything, { write, progress }: Output) {
  const { language, createdAt, account, files, readPage } = everything;
  const zip = zipWriter(write, createdAt);
  const addText = (path: string, text: string) => zip.add(path, (add) => add(strToU8(text)));
  await addText('README.txt', EVERYTHING_WORDS[language].guide.join('\r\n\r\n'));
  await addText('account.json', JSON.stringify(account, null, 2));

  const share = files.length > 0 ? FILES_SHARE : 0;
  const words = APPENDIX_WORDS[language];
  const missingCount = await addRemoteFiles(zip, files, words, stage(progress, 0, share));

  for (const [index, table] of TABLE_NAMES.entries()) {
    const pause = () => stage(progress, share, 1)(index / TABLE_NAMES.length);
    await zip.add(`records/${table}.json`, (add) =>
      writeTable((after) => readPage(table, after), add, pause),
    );
  }
  zip.end();
  return { missingCount };
}
