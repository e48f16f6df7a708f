import type { TerrainFile } from '@sugarhouse/core/terrain/coverage';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useContext, useRef, useState } from 'react';
import { useApi, useRuntime, useSession } from '../state/hooks';
import { TerrainDeviceContext } from './device';
import { FILES_PATH, POLL_MS, uploadTerrain, type TerrainUpload, type UploadProgress } from './upload';

/** The account's terrain files and the server's, kept fresh while one is being read. Idle for a guest. */
export function useTerrainFiles(): UseQueryResult<TerrainFile[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['terrain', 'files'],
    queryFn: () => api.get<TerrainFile[]>(FILES_PATH),
    enabled: useSession() !== null,
    refetchInterval: ({ state }) =>
      Boolean(state.data?.some(({ status }) => status === 'reading')) && POLL_MS,
  });
}

/** Has every open map and list ask the server again. */
function useRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: ['terrain'] });
}

/** `mutate(id)` */
export function useRemoveTerrainFile(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (id: string) => api.delete(`${FILES_PATH}/${id}`),
    onSettled: useRefresh(),
  });
}

export interface TerrainUploader {
  /** `mutate({ name, blob })`. It goes on after unmounting, and a cancelled one ends with no file and no error. */
  upload: UseMutationResult<TerrainFile | null, Error, Pick<TerrainUpload, 'name' | 'blob' | 'heightUnit'>>;
  progress: UploadProgress;
  cancel: () => void;
}

const NOT_STARTED: UploadProgress = { stage: 'sending', fraction: 0 };

export function useTerrainUpload(): TerrainUploader {
  const runtime = useRuntime();
  const { sendFile } = useContext(TerrainDeviceContext);
  const [progress, onProgress] = useState(NOT_STARTED);
  const running = useRef<AbortController>(null);
  const upload: TerrainUploader['upload'] = useMutation({
    mutationFn(file) {
      const { signal } = (running.current = new AbortController());
      onProgress(NOT_STARTED);
      return uploadTerrain(runtime, sendFile, { ...file, onProgress, signal }).catch((error) =>
        signal.aborted ? null : Promise.reject(error),
      );
    },
    onSettled: useRefresh(),
  });
  return { upload, progress, cancel: () => running.current?.abort() };
}
