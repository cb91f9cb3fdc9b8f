import { getDocumentAsync } from 'expo-document-picker';
import type { FilePicker } from './file-picker';

export const expoFilePicker: FilePicker = {
  async pick(type) {
    const file = (await getDocumentAsync({ type, base64: false })).assets?.[0]?.file;
    if (!file) return null;
    const read = async () => new Uint8Array(await file.arrayBuffer());
    return { name: file.name, size: file.size, read };
  },
};
