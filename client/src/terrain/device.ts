import { createContext } from 'react';
import { browserDevice } from './browserDevice';

/** Tiles kept on the device, apart from its records. A stamp says what a tile was made from. */
export interface TileCache {
  /** Null if the tile is not there. */
  stampOf: (key: string) => Promise<string | null>;
  read: (key: string) => Promise<Uint8Array<ArrayBuffer>>;
  write: (key: string, stamp: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  remove: (key: string) => Promise<void>;
  clear: () => Promise<void>;
}

export interface FileTransfer {
  url: string;
  blob: Blob;
  headers: Record<string, string>;
  onProgress: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface TerrainDevice {
  cache: TileCache;
  /** Posts a file without reading it into memory. It rejects only when there is no reply. */
  sendFile: (transfer: FileTransfer) => Promise<{ status: number; body: string }>;
}

/** Browsers need no provider. */
export const TerrainDeviceContext = createContext<TerrainDevice>(browserDevice);

export const OWN_TERRAIN_PATH = '/api/terrain';

/** Where the server's tile routes are mounted. A shared map points it at its owner's. */
export const TerrainPathContext = createContext(OWN_TERRAIN_PATH);
