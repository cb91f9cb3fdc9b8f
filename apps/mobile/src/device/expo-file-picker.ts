import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePicker } from './file-picker';

export const expoFilePicker: FilePicker = {
  async pick() {
    // Phones know no type for OFX, QFX or QBO, so any filter would grey those files out.
    const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
    if (!asset) return null;
    const copy = new File(asset.uri);
    return {
      name: asset.name,
      size: copy.size,
      read: () => copy.bytes(),
      release: () => copy.delete(),
    };
  },
};
