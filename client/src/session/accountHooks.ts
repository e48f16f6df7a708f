import type { PasswordChange } from '@sugarhouse/core/accounts/credentials';
import type { Device } from '@sugarhouse/core/accounts/device';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApi, useRuntime } from '../state/hooks';

const DEVICES = ['account', 'devices'];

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

export function useChangePassword(): Mutation<PasswordChange> {
  const api = useApi();
  return useMutation({ mutationFn: (change) => api.post('/api/account/password', change), gcTime: 0 });
}

/** Takes the password. The device's copy goes only once the server has confirmed. */
export function useDeleteAccount(accountId: string): Mutation<string> {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn(password) {
      await runtime.api.post('/api/account/delete', { password });
      await runtime.eraseAccount(accountId);
    },
    gcTime: 0,
  });
}
