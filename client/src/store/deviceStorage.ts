/** A device's lasting key-value storage: AsyncStorage on phones, IndexedDB in browsers. Failures reject. */
export interface DeviceStorage {
  keys: (prefix: string) => Promise<string[]>;
  read: (keys: readonly string[]) => Promise<(string | null)[]>;
  write: (pairs: readonly (readonly [key: string, value: string])[]) => Promise<void>;
  remove: (keys: readonly string[]) => Promise<void>;
  /** Runs one job at a time under `name`, across every tab that shares the storage. */
  exclusive: <Result>(name: string, job: () => Promise<Result>) => Promise<Result>;
  /** Calls back when another tab has written. */
  onOutsideWrite?: (listener: () => void) => () => void;
}

/** `exclusive` for storage that only one process opens. */
export function createLocks(): DeviceStorage['exclusive'] {
  const tails = new Map<string, Promise<unknown>>();
  return (name, job) => {
    const result = (tails.get(name) ?? Promise.resolve()).then(job);
    tails.set(
      name,
      result.catch(() => undefined),
    );
    return result;
  };
}

export function createMemoryStorage(values = new Map<string, string>()): DeviceStorage {
  return {
    keys: async (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)),
    read: async (keys) => keys.map((key) => values.get(key) ?? null),
    write: async (pairs) => pairs.forEach(([key, value]) => values.set(key, value)),
    remove: async (keys) => keys.forEach((key) => values.delete(key)),
    exclusive: createLocks(),
  };
}

export async function removeByPrefix(storage: DeviceStorage, prefix: string): Promise<void> {
  const keys = await storage.keys(prefix);
  if (keys.length > 0) await storage.remove(keys);
}
