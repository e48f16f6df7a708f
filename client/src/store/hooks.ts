import { EMPTY_PROFILE, PROFILE_ID, type Profile } from '@sugarhouse/core/records/profile';
import type { Draft, RecordKind, RecordOf } from '@sugarhouse/core/records/record';
import { createContext, useContext, useEffect, useMemo, useRef, useSyncExternalStore } from 'react';
import { useAppState, useRuntime } from '../state/hooks';
import { GUEST, type RecordStore } from './recordStore';

/** Points the screens below it at a read-only store instead of the user's own. */
export const ViewedStoreContext = createContext<RecordStore | null>(null);

/** The signed-in account's store, or the guest's, even on a read-only screen. */
export function useOwnRecordStore(): RecordStore {
  const owner = useAppState((state) => state.session.current?.accountId ?? GUEST);
  return useRuntime().storeOf(owner);
}

/** The store that this screen shows. */
export function useRecordStore(): RecordStore {
  const own = useOwnRecordStore();
  return useContext(ViewedStoreContext) ?? own;
}

export const useIsReadOnly = (): boolean => useRecordStore().isReadOnly;

/** A failure shows through `useReadError`, whose retry loads everything. */
function useLoad(store: RecordStore, isNeeded: boolean, kind: RecordKind, group?: string): void {
  useEffect(() => {
    if (isNeeded) store.load(kind, group).catch(() => undefined);
  }, [store, isNeeded, kind, group]);
}

/**
 * Live records in no order, or undefined while they load. Loads, payments and barrels take a season id as `group`;
 * lines, pins and areas take a map id. The array changes only when they do.
 */
export function useRecords<Kind extends RecordKind>(
  kind: Kind,
  group = '',
  from?: RecordStore,
): readonly RecordOf<Kind>[] | undefined {
  const viewed = useRecordStore();
  const store = from ?? viewed;
  const records = useSyncExternalStore(store.subscribe, () => store.list(kind, group));
  useLoad(store, records === undefined, kind, group);
  return records;
}

/** The seasons or maps that have held records of `kind`, without reading those records. */
export function useGroups(kind: RecordKind): readonly string[] | undefined {
  const store = useRecordStore();
  const joined = useSyncExternalStore(store.subscribe, () =>
    store
      .groups(kind)
      ?.map((group) => `${group}/`)
      .join(''),
  );
  useLoad(store, joined === undefined, kind, '');
  return useMemo(() => joined?.split('/').slice(0, -1), [joined]);
}

/** Every season's or map's records, one array for each. Arrays that did not change stay the same, so cache figures against them. */
export function useRecordGroups<Kind extends RecordKind>(
  kind: Kind,
): readonly (readonly RecordOf<Kind>[])[] | undefined {
  const store = useRecordStore();
  const last = useRef<readonly (readonly RecordOf<Kind>[])[]>(undefined);
  const groups = useSyncExternalStore(store.subscribe, () => {
    if (!store.isLoaded(kind)) return undefined;
    const lists = store.groups(kind)!.map((group) => store.list(kind, group)!);
    const isSame =
      lists.length === last.current?.length && lists.every((list, index) => list === last.current?.[index]);
    return isSame ? last.current : (last.current = lists);
  });
  useLoad(store, groups === undefined, kind);
  return groups;
}

/** Undefined while loading; null if there is no such record, it is deleted, or `id` is undefined. */
export function useRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string | undefined,
): RecordOf<Kind> | null | undefined {
  const store = useRecordStore();
  const found = useSyncExternalStore(store.subscribe, () => {
    if (id === undefined) return null;
    const record = store.entry(id)?.record;
    if (!record) return store.isLoaded(kind) ? null : undefined;
    return record.kind === kind && !record.deleted ? (record as RecordOf<Kind>) : null;
  });
  useLoad(store, found === undefined, kind);
  return found;
}

/** The producer's name, address and settings; blank until they are entered. */
export function useProfile(): Draft<Profile> | undefined {
  const profile = useRecord('profile', PROFILE_ID);
  return profile === null ? EMPTY_PROFILE : profile;
}

export type SyncState = 'local' | 'pending' | 'synced' | 'refused';

export function useSyncState(id: string): SyncState {
  const store = useRecordStore();
  return useSyncExternalStore(store.subscribe, () => {
    const entry = store.entry(id);
    if (store.owner === GUEST) return 'local';
    if (entry?.refusal !== undefined) return 'refused';
    return entry?.queued === undefined ? 'synced' : 'pending';
  });
}

export function useReadError(): { message: string | null; retry: () => void } {
  const store = useRecordStore();
  const message = useSyncExternalStore(store.subscribe, () => store.readError);
  return { message, retry: () => void store.load().catch(() => undefined) };
}
