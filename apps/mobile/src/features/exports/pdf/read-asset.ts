import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** The bytes of a file that ships inside the app, so reading it needs no connection. */
export async function readAsset(module: number): Promise<Uint8Array> {
  const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
  return new File(localUri ?? uri).bytes();
}
