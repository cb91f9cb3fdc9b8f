import { readFile } from 'node:fs/promises';
import type { Phone } from './phone';

/** Taps a button, and gives the file that the browser then downloads. */
export async function exported(phone: Phone, button: string) {
  const download = phone.page.waitForEvent('download', { timeout: 60_000 });
  await phone.tap(button);
  const file = await download;
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}
