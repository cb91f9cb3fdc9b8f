import { type Instant, MINUTE_MS } from '@mileage/core/day';
import { attempt } from 'es-toolkit';
import { Directory, File, Paths } from 'expo-file-system';

const PICKERS_FOLDERS = ['ImagePicker', 'ImageManipulator', 'DocumentPicker'];
/** On iOS the image picker may also write to the top of the cache. */
const LOOSE_PHOTO = /^[\dA-F-]{36}\.(jpe?g|png|heic|webp|avif|gif|tiff|bmp)$/;
/** Android can restart the app while the camera is open, and that photo is still wanted. */
const STILL_WANTED_MS = 30 * MINUTE_MS;

const pickedFiles = () =>
  Paths.cache.list().flatMap((entry) => {
    if (entry instanceof Directory) return PICKERS_FOLDERS.includes(entry.name) ? entry.list() : [];
    return LOOSE_PHOTO.test(entry.name) ? [entry] : [];
  });

/** The pickers hand over unencrypted copies. Each is erased after use, unless the app is killed. */
export function eraseLeftovers(now: Instant) {
  // The system empties the cache when it likes, and that must not crash the app.
  const [, files] = attempt(pickedFiles);
  for (const file of files ?? []) {
    const pickedAt = (file instanceof File && file.lastModified) || 0;
    setTimeout(() => attempt(() => file.delete()), Math.max(0, pickedAt + STILL_WANTED_MS - now));
  }
}
