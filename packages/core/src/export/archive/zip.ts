import { Zip, ZipDeflate } from 'fflate';
import type { Instant } from '../../day';
import type { Write } from '../output';

// A plain ZIP counts its files in 16 bits and its bytes in 32. Past either, it would be corrupt.
export const MAX_ZIP_FILES = 65_000;
const MAX_ZIP_BYTES = 4_000_000_000;

export class ArchiveTooLarge extends Error {
  override readonly name = 'ArchiveTooLarge';
}

/** Streams files into a ZIP, one after another. */
export function zipWriter(write: Write, modifiedAt: Instant) {
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    write(chunk);
  });
  let size = 0;

  return {
    async add(path: string, fill: (write: Write) => void | Promise<void>) {
      // Photos and PDFs don't shrink, but some unzippers refuse a streamed file that is only stored.
      const file = new ZipDeflate(path, { level: 0 });
      file.mtime = modifiedAt;
      zip.add(file);
      await fill((chunk) => {
        size += chunk.length;
        if (size > MAX_ZIP_BYTES) throw new ArchiveTooLarge();
        file.push(chunk);
      });
      file.push(new Uint8Array(), true);
    },
    end: () => zip.end(),
  };
}
export type ZipWriter = ReturnType<typeof zipWriter>;
