import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePicker } from './file-picker';

export const expoFilePicker: FilePicker = {
  async pick(type) {
    const [asset] = (await getDocumentAsync({ type, copyToCacheDirectory: true })).assets ?? [];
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
