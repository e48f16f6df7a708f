import { useQuery } from '@tanstack/react-query';
import { Asset } from 'expo-asset';
import type { VideoSourceState } from './videoSource';

/**
 * The offline copy answers only with whole files, in which a browser cannot seek and which Safari will not play.
 * So each video is read into memory, once.
 */
export function useVideoSource(file: number): VideoSourceState {
  const { uri } = Asset.fromModule(file);
  const { data, isError, refetch } = useQuery({
    queryKey: ['video', uri],
    async queryFn() {
      const response = await fetch(uri);
      if (!response.ok) throw new Error(`The server answered ${response.status}.`);
      return URL.createObjectURL(await response.blob());
    },
    staleTime: Infinity,
    gcTime: Infinity,
  });
  return { source: data, retry: isError ? () => void refetch() : undefined };
}
