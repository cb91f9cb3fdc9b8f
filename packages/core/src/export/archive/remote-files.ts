import { strToU8 } from 'fflate';
import { inBatches, type Progress } from '../../progress';
import { slug } from '../report';
import { ArchiveTooLarge, MAX_ZIP_FILES, type ZipWriter } from './zip';

const FILES_AT_ONCE = 4;

export interface RemoteFile {
  folder: string;
  name: string;
  /** Null if the phone that has the file has yet to upload it. */
  fetch: () => Promise<Uint8Array | null>;
}

/** Adds the files, and a list of any that can't be had. Returns how many those are. */
export async function addRemoteFiles(
  zip: ZipWriter,
  files: RemoteFile[],
  words: { missingReceipts: string; missingNote: string },
  progress: Progress,
) {
  if (files.length > MAX_ZIP_FILES) throw new ArchiveTooLarge();

  const missing: string[] = [];
  await inBatches(files, FILES_AT_ONCE, progress, async (batch) => {
    const fetched = await Promise.all(
      batch.map(async (file) => ({ ...file, bytes: await file.fetch() })),
    );
    for (const { folder, name, bytes } of fetched) {
      if (bytes) await zip.add(`${folder}/${name}`, (write) => write(bytes));
      else missing.push(name);
    }
  });
  if (missing.length > 0) {
    const list = [words.missingNote, ...missing].join('\r\n');
    await zip.add(`${slug(words.missingReceipts)}.txt`, (write) => write(strToU8(list)));
  }
  return missing.length;
}
