import type { PasswordChange } from '@sugarhouse/core/accounts/credentials';
import type { Device } from '@sugarhouse/core/accounts/device';
import { toLocalDate } from '@sugarhouse/core/units/dates';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { ApiError, type ApiClient } from '../api/apiClient';
import type { FileToSave } from '../files';
import { useApi, useRuntime } from '../state/hooks';
import { eraseFromDevice, type EraseFiles } from './eraseFromDevice';

const DEVICES = ['account', 'devices'];
// The file holds the account's uploads too.
const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;
const NOT_ERASED =
  'The account is deleted, but this device could not be cleared. Clear the app’s data in its settings.';

type Mutation<Input> = UseMutationResult<unknown, Error, Input>;

export function useDevices(): UseQueryResult<Device[]> {
  const api = useApi();
  return useQuery({ queryKey: DEVICES, queryFn: () => api.get<Device[]>('/api/account/devices') });
}

export function useRemoveDevice(): Mutation<string> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (id) => api.delete(`/api/account/devices/${id}`),
    onSettled: () => queryClient.invalidateQueries({ queryKey: DEVICES }),
  });
}

/** A wrong password or a lockout belongs at the password's field, and any other failure above the form. */
export function splitRefusal(error: Error | null): { ofPassword?: string; other?: string } {
  const isAboutPassword = error instanceof ApiError && [403, 429].includes(error.status);
  return isAboutPassword ? { ofPassword: error.message } : { other: error?.message };
}

export function useChangePassword(): Mutation<PasswordChange> {
  const api = useApi();
  return useMutation({ mutationFn: (change) => api.post('/api/account/password', change), gcTime: 0 });
}

/** Takes the password. The device's copy goes only once the server has confirmed. */
export function useDeleteAccount(
  accountId: string,
  onDeleted: (problem?: string) => void,
  eraseFiles?: EraseFiles,
): Mutation<string> {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn(password) {
      await runtime.api.post('/api/account/delete', { password });
      // Erasing signs out, which closes the form that would show a failure.
      await eraseFromDevice(runtime, accountId, eraseFiles).then(
        () => onDeleted(),
        () => onDeleted(NOT_ERASED),
      );
    },
    gcTime: 0,
  });
}

export async function downloadAccountData(api: ApiClient): Promise<FileToSave> {
  const bytes = await api.send('/api/account/export', { timeoutMs: DOWNLOAD_TIMEOUT_MS }, (response) =>
    response.arrayBuffer(),
  );
  return {
    name: `sugarhouse-${toLocalDate(new Date())}.zip`,
    mimeType: 'application/zip',
    content: new Uint8Array(bytes),
  };
}
