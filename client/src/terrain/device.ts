import { createContext } from 'react';
import { browserDevice } from './browserDevice';
import type { TileCache } from './tileCache';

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
