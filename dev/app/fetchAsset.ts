import { Asset } from 'expo-asset';

/** Reads a bundled file from the server of the app, since a browser has no file system. */
export async function fetchAsset(moduleId: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(moduleId).uri);
  return new Uint8Array(await response.arrayBuffer());
}
