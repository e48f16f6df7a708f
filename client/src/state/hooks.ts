import type { Session } from '@sugarhouse/core/accounts/session';
import type { UnitSystem } from '@sugarhouse/core/units/measures';
import { createContext, useCallback, useContext } from 'react';
import { useSelector } from 'react-redux';
import type { ApiClient } from '../api/apiClient';
import type { Runtime } from '../runtime';
import type { AppState } from './appState';

export const RuntimeContext = createContext<Runtime | null>(null);

export const useRuntime = (): Runtime => useContext(RuntimeContext)!;
export const useApi = (): ApiClient => useRuntime().api;
export const useAppState = useSelector.withTypes<AppState>();

/** Null for a guest. */
export const useSession = (): Session | null => useAppState((state) => state.session.current);
export const useIsOnline = (): boolean => useAppState((state) => state.network.isOnline);

/** A small JSON value kept on this device. Put the account's id in `key` if it belongs to an account. Keep `fallback` stable. */
export function usePreference<Value>(key: string, fallback: Value): [Value, (value: Value) => void] {
  const runtime = useRuntime();
  const stored = useAppState((state) => state.preferences[key]) as Value | undefined;
  return [
    stored ?? fallback,
    useCallback((value: Value) => runtime.setPreference(key, value), [runtime, key]),
  ];
}

export const useUnitsPreference = (): [UnitSystem, (system: UnitSystem) => void] =>
  usePreference<UnitSystem>('units', 'us');
export const useUnits = (): UnitSystem => useUnitsPreference()[0];
