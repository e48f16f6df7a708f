import fs from 'node:fs';
import path from 'node:path';
import { createLocks, type DeviceStorage } from '@sugarhouse/client/store/deviceStorage';

/** The weakest storage that a phone has: a file a key, each replaced whole, so a write of several can stop halfway. */
export function createFileStorage(folder: string): DeviceStorage {
  const values = path.join(folder, 'values');
  const fileOf = (key: string): string => path.join(values, encodeURIComponent(key));
  fs.mkdirSync(values, { recursive: true });
  return {
    keys: async (prefix) =>
      fs
        .readdirSync(values)
        .map(decodeURIComponent)
        .filter((key) => key.startsWith(prefix)),
    read: async (keys) =>
      keys.map(fileOf).map((file) => (fs.existsSync(file) ? fs.readFileSync(file, 'utf8') : null)),
    async write(pairs) {
      for (const [key, value] of pairs) {
        await fs.promises.writeFile(path.join(folder, 'partial'), value);
        await fs.promises.rename(path.join(folder, 'partial'), fileOf(key));
      }
    },
    remove: async (keys) => keys.forEach((key) => fs.rmSync(fileOf(key), { force: true })),
    exclusive: createLocks(),
  };
}
