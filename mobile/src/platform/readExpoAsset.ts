import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Reads a file that Metro bundled into the app. `downloadAsync` only copies it to a readable path. */
export async function readExpoAsset(moduleId: number): Promise<Uint8Array> {
  const asset = await Asset.fromModule(moduleId).downloadAsync();
  return new File(asset.localUri ?? asset.uri).bytes();
}
