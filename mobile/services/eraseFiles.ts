import { File, Paths } from 'expo-file-system';
import { terrainDevice } from './terrainDevice';

/** Where the pickers and the printer keep their copies. */
const COPY_FOLDERS = ['DocumentPicker', 'ImagePicker', 'Print'];
/** The app's own fonts and videos, unpacked. */
const APP_ASSET = /^ExponentAsset-/;

/** Erases the terrain tiles, and the exports, labels and picked files that stay in the phone's cache after use. */
export async function eraseFiles(): Promise<void> {
  await terrainDevice.cache.clear();
  for (const entry of Paths.cache.list()) {
    const isCopy = entry instanceof File ? !APP_ASSET.test(entry.name) : COPY_FOLDERS.includes(entry.name);
    if (isCopy) entry.delete();
  }
}
