import {
  ASK_HEIGHT_UNIT,
  MAX_UPLOAD_BYTES,
  type HeightUnit,
  type TerrainFile,
} from '@sugarhouse/core/terrain/coverage';
import { ApiError } from '../api/apiClient';
import type { Runtime } from '../runtime';
import { OWN_TERRAIN_PATH, type TerrainDevice } from './device';

export const FILES_PATH = `${OWN_TERRAIN_PATH}/files`;
export const POLL_MS = 700;
const MAX_NAME_LENGTH = 120;

export interface UploadProgress {
  stage: 'sending' | 'reading';
  fraction: number;
}

export interface TerrainUpload {
  name: string;
  blob: Blob;
  /** For a file that does not name its own. */
  heightUnit?: HeightUnit;
  onProgress?: (progress: UploadProgress) => void;
  signal?: AbortSignal;
}

/** The file is fine, but must be sent again with `heightUnit`. */
export const needsHeightUnit = (error: Error | null): boolean =>
  Boolean(error?.message.endsWith(ASK_HEIGHT_UNIT));

async function send(
  runtime: Runtime,
  sendFile: TerrainDevice['sendFile'],
  upload: TerrainUpload,
): Promise<TerrainFile> {
  const { name, blob, heightUnit, onProgress, signal } = upload;
  if (blob.size > MAX_UPLOAD_BYTES)
    throw new ApiError(413, `${name} is over ${MAX_UPLOAD_BYTES / 1e9} GB. Crop it to your area.`);
  // An ordinary call renews a lapsed token, which is better found out before a long upload than after it.
  await runtime.api.get(FILES_PATH);
  const query = new URLSearchParams({
    name: name.slice(-MAX_NAME_LENGTH),
    ...(heightUnit && { heights: heightUnit }),
  });
  const { status, body } = await sendFile({
    url: `${runtime.api.baseUrl}${FILES_PATH}?${query}`,
    blob,
    headers: {
      authorization: `Bearer ${(await runtime.keeper.tokens())?.accessToken}`,
      'content-type': 'application/octet-stream',
    },
    onProgress: (fraction) => onProgress?.({ stage: 'sending', fraction }),
    signal,
  }).catch(() => Promise.reject(new ApiError(0, `${name} was not sent. Check your signal and try again.`)));
  if (status === 202) return JSON.parse(body);
  throw new ApiError(
    status,
    body.startsWith('{') ? JSON.parse(body).message : `The server answered ${status}. Try again.`,
  );
}

/** Sends a GeoTIFF for the signed-in account and waits until it has been read. Rejects with a message fit to show. */
export async function uploadTerrain(
  runtime: Runtime,
  sendFile: TerrainDevice['sendFile'],
  upload: TerrainUpload,
): Promise<TerrainFile> {
  const sent = await send(runtime, sendFile, upload);
  let file: TerrainFile | undefined = sent;
  while (file?.status === 'reading' && !upload.signal?.aborted) {
    upload.onProgress?.({ stage: 'reading', fraction: file.progress });
    await new Promise((resume) => setTimeout(resume, POLL_MS));
    file = (await runtime.api.get<TerrainFile[]>(FILES_PATH)).find(({ id }) => id === sent.id);
  }
  if (file?.status === 'ready') return file;
  if (file) await runtime.api.delete(`${FILES_PATH}/${file.id}`);
  throw new ApiError(422, file?.message ?? `${upload.name} was not added.`);
}
