import { openDB, type IDBPDatabase } from 'idb';
import type { DeviceStorage } from '../store/deviceStorage';

const VALUES = 'values';

/** IndexedDB, shared safely by one app's tabs. The planner is another device to the server, and names a database of its own. */
export function createBrowserStorage(database = 'sugarhouse'): DeviceStorage {
  const otherTabs = new BroadcastChannel(database);
  let connection: Promise<IDBPDatabase> | undefined;
  const forget = (): void => (connection = undefined);

  function connect(): Promise<IDBPDatabase> {
    connection ??= openDB(database, 1, {
      upgrade: (db) => void db.createObjectStore(VALUES),
      terminated: forget,
    });
    connection.catch(forget);
    return connection;
  }

  async function change(keys: readonly string[], values?: readonly string[]): Promise<void> {
    // Strict durability: the screen says "saved" only once the bytes are on disk.
    const { store, done } = (await connect()).transaction(VALUES, 'readwrite', { durability: 'strict' });
    await Promise.all([
      ...keys.map((key, index) => (values ? store.put(values[index], key) : store.delete(key))),
      done,
    ]);
    otherTabs.postMessage(null);
  }

  return {
    keys: async (prefix) =>
      (await (await connect()).getAllKeys(VALUES, IDBKeyRange.bound(prefix, `${prefix}\uffff`))) as string[],
    async read(keys) {
      const { store } = (await connect()).transaction(VALUES);
      return Promise.all(keys.map(async (key) => (await store.get(key)) ?? null));
    },
    write: (pairs) =>
      change(
        pairs.map(([key]) => key),
        pairs.map(([, value]) => value),
      ),
    remove: (keys) => change(keys),
    exclusive: async (name, job) => await navigator.locks.request(`${database}/${name}`, job),
    onOutsideWrite(listener) {
      otherTabs.addEventListener('message', listener);
      return () => otherTabs.removeEventListener('message', listener);
    },
  };
}
