import { openDB, type IDBPDatabase } from 'idb';
import type { TerrainDevice } from './device';
import { limitSeenTiles, type TileStore } from './tileCache';

const STORES = ['stamps', 'tiles'];

interface Store {
  name: string;
  put: (value: unknown, key: string) => Promise<unknown>;
  delete: (key: string | IDBKeyRange) => Promise<void>;
  clear: () => Promise<void>;
}

function openTiles(database: string): TileStore {
  let connection: Promise<IDBPDatabase> | undefined;

  function connect(): Promise<IDBPDatabase> {
    const forget = (): void => (connection = undefined);
    connection ??= openDB(database, 1, {
      upgrade: (db) => STORES.forEach((name) => db.createObjectStore(name)),
      terminated: forget,
    });
    connection.catch(forget);
    return connection;
  }

  async function changeBoth(change: (store: Store) => Promise<unknown>): Promise<void> {
    const transaction = (await connect()).transaction(STORES, 'readwrite');
    await Promise.all([...STORES.map((name) => change(transaction.objectStore(name))), transaction.done]);
  }

  return {
    stampOf: async (key) => (await (await connect()).get('stamps', key)) ?? null,
    read: async (key) => (await connect()).get('tiles', key),
    write: (key, stamp, bytes) =>
      changeBoth((store) => store.put(store.name === 'stamps' ? stamp : bytes, key)),
    remove: (key) => changeBoth((store) => store.delete(key)),
    removeFolder: (folder) =>
      changeBoth((store) => store.delete(IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`))),
    clear: () => changeBoth((store) => store.clear()),
  };
}

// Unlike fetch, XMLHttpRequest tells how much has been sent.
const sendFile: TerrainDevice['sendFile'] = ({ url, blob, headers, onProgress, signal }) =>
  new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = reject;
    signal?.addEventListener('abort', () => request.abort());
    request.send(blob);
  });

/** The planner names a database of its own, so that clearing it leaves what the phone build saved for the woods. */
export const createBrowserDevice = (database: string): TerrainDevice => ({
  cache: limitSeenTiles(openTiles(database)),
  sendFile,
});

export const browserDevice = createBrowserDevice('sugarhouse-terrain');
