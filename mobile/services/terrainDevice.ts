import type { TerrainDevice } from '@sugarhouse/client/terrain/device';
import { limitSeenTiles } from '@sugarhouse/client/terrain/tileCache';
import { Directory, File, Paths } from 'expo-file-system';

/** Among the documents, because the system empties the cache folder when it likes, and saved ground must last. */
export const terrainFolder = (): Directory => new Directory(Paths.document, 'terrain');

const tileFile = (key: string): File => new File(terrainFolder(), `${key}.tile`);
const stampFile = (key: string): File => new File(terrainFolder(), `${key}.stamp`);

function remove(...entries: (File | Directory)[]): void {
  for (const entry of entries) if (entry.exists) entry.delete();
}

function write(file: File, content: string | Uint8Array): void {
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
}

/** Each tile is a file that the phone's map reads directly. */
export const terrainDevice: TerrainDevice = {
  cache: limitSeenTiles({
    async stampOf(key) {
      const stamp = stampFile(key);
      return (stamp.exists && (await stamp.text())) || null;
    },
    read: (key) => tileFile(key).bytes(),
    // The stamp is written last, so a tile cut short by a crash counts as missing.
    async write(key, stamp, bytes) {
      remove(stampFile(key));
      write(tileFile(key), bytes);
      write(stampFile(key), stamp);
    },
    remove: async (key) => remove(stampFile(key), tileFile(key)),
    removeFolder: async (folder) => remove(new Directory(terrainFolder(), folder)),
    clear: async () => remove(terrainFolder()),
  }),
  // On a phone, a picked file's blob is an expo-file-system File.
  sendFile: ({ url, blob, headers, onProgress, signal }) =>
    (blob as File).upload(url, {
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),
};
