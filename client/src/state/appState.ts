import { configureStore, createSlice, type EnhancedStore, type PayloadAction } from '@reduxjs/toolkit';
import type { Session } from '@sugarhouse/core/accounts/session';
import type { SyncStatus } from '../sync/syncEngine';

export interface SessionState {
  current: Session | null;
  /** The server answered 401. Local records stay, and sync waits for a new sign-in. */
  needsSignIn: boolean;
}

export interface SyncState extends SyncStatus {
  pending: number;
  refused: number;
}

export interface NetworkState {
  isOnline: boolean;
  slowCalls: number;
}

export interface AppState {
  session: SessionState;
  sync: SyncState;
  network: NetworkState;
  /** This device's choices, such as its units. Each is stored as it changes. */
  preferences: Record<string, unknown>;
  /** The season being viewed. Null follows today's date. */
  season: { year: number | null };
}

const IDLE_SYNC: SyncState = { pending: 0, refused: 0, isSyncing: false, error: null, lastSyncedAt: null };

const session = createSlice({
  name: 'session',
  initialState: { current: null, needsSignIn: false } as SessionState,
  reducers: {
    sessionChanged: (_state, { payload }: PayloadAction<Session | null>) => ({
      current: payload,
      needsSignIn: false,
    }),
    signInNeeded: (state, { payload }: PayloadAction<boolean>) =>
      void (state.needsSignIn = payload && state.current !== null),
  },
});
export const { sessionChanged, signInNeeded } = session.actions;

const sync = createSlice({
  name: 'sync',
  initialState: IDLE_SYNC,
  reducers: {
    syncChanged: (state, { payload }: PayloadAction<Partial<SyncState>>) =>
      void Object.assign(state, payload),
  },
  extraReducers: (builder) => builder.addCase(sessionChanged, () => IDLE_SYNC),
});
export const { syncChanged } = sync.actions;

const network = createSlice({
  name: 'network',
  initialState: { isOnline: true, slowCalls: 0 } as NetworkState,
  reducers: {
    connectionChanged: (state, { payload }: PayloadAction<boolean>) => void (state.isOnline = payload),
    slowCallChanged: (state, { payload }: PayloadAction<boolean>) =>
      void (state.slowCalls += payload ? 1 : -1),
  },
});
export const { connectionChanged, slowCallChanged } = network.actions;

const preferences = createSlice({
  name: 'preferences',
  initialState: {} as AppState['preferences'],
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<AppState['preferences']>) => ({
      ...state,
      ...payload,
    }),
  },
});
export const { preferencesChanged } = preferences.actions;

const season = createSlice({
  name: 'season',
  initialState: { year: null } as AppState['season'],
  reducers: { seasonChosen: (_state, { payload }: PayloadAction<number | null>) => ({ year: payload }) },
  extraReducers: (builder) => builder.addCase(sessionChanged, () => ({ year: null })),
});
export const { seasonChosen } = season.actions;

export const createAppState = (): EnhancedStore<AppState> =>
  configureStore({
    reducer: {
      session: session.reducer,
      sync: sync.reducer,
      network: network.reducer,
      preferences: preferences.reducer,
      season: season.reducer,
    },
  });
