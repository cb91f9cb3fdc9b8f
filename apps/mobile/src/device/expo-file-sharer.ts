import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileSharer } from './file-sharer';

// Android's sheet closes once an app is chosen, which may be before that app has read the file.
const READING_TIME_MS = Platform.OS === 'android' ? 60_000 : 0;

function erase(folder: Directory) {
  if (folder.exists) folder.delete();
}

/** The share sheet only takes files, so each lies unencrypted in the cache while it is shared. */
export function expoFileSharer(): FileSharer {
  const outbox = new Directory(Paths.cache, 'shared');
  // The app may have been killed with the sheet open.
  erase(outbox);

  return {
    async share({ name, mimeType, fill }) {
      const folder = new Directory(outbox, randomUUID());
      const file = new File(folder, name);
      try {
        folder.create({ intermediates: true });
        file.create();
        await fill((chunk) => file.write(chunk, { append: true }));
        await shareAsync(file.uri, { mimeType, dialogTitle: name });
      } catch (error) {
        erase(folder);
        throw error;
      }
      setTimeout(() => erase(folder), READING_TIME_MS);
    },
  };
}
