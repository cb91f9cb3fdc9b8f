import type { FileSharer } from './file-sharer';

const DOWNLOAD_TIME_MS = 60_000;

/** A browser downloads the file. */
export const expoFileSharer = (): FileSharer => ({
  async share({ name, mimeType, fill }) {
    const chunks: BlobPart[] = [];
    await fill((chunk) => chunks.push(chunk.slice()));
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_TIME_MS);
  },
});
