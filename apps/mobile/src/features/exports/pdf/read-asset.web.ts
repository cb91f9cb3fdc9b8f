import { Asset } from 'expo-asset';
import { Unreachable } from '../../../api/client';

/** A browser fetches the app's files from where the app is served. */
export async function readAsset(module: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(module).uri).catch(() => null);
  if (!response?.ok) throw new Unreachable();
  return new Uint8Array(await response.arrayBuffer());
}
