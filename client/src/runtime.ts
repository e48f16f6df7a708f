import type { TokenReply } from '@sugarhouse/core/accounts/oauth';
import type { Session } from '@sugarhouse/core/accounts/session';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import { ApiClient, ApiError } from './api/apiClient';
import { SessionKeeper, type SessionOptions } from './session/sessionKeeper';
import {
  connectionChanged,
  createAppState,
  preferencesChanged,
  sessionChanged,
  signInNeeded,
  slowCallChanged,
  syncChanged,
} from './state/appState';
import { removeByPrefix, type DeviceStorage } from './store/deviceStorage';
import { GUEST, RecordStore } from './store/recordStore';
import { SyncEngine } from './sync/syncEngine';
import { adoptGuestRecords } from './sync/unsent';

const PREFERENCES = 'preferences/';
/** Sync reads every season, so at launch it lets the first screen draw before it starts. */
const LAUNCH_SYNC_DELAY_MS = 1000;

export interface RuntimeOptions extends SessionOptions {
  newId: () => string;
}

/** The running app, less its screens: who is signed in, their store, its sync and the API. Phone and planner each make one. */
export class Runtime {
  readonly state = createAppState();
  readonly queryClient = new QueryClient({
    defaultOptions: {
      // Calls are tried even when offline, so that a screen gets an error to show and never waits for ever.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  readonly storage: DeviceStorage;
  readonly newId: () => string;
  readonly keeper: SessionKeeper;
  readonly api: ApiClient;
  private readonly stores = new Map<string, RecordStore>();
  private engine?: SyncEngine;
  private stopSyncing?: () => void;

  constructor(private readonly options: RuntimeOptions) {
    this.storage = options.storage;
    this.newId = options.newId;
    this.keeper = new SessionKeeper(options);
    this.api = new ApiClient({
      baseUrl: options.baseUrl,
      credentials: this.keeper.credentialsOf(() => this.session?.accountId),
      onSlowCall: (isRunning) => this.state.dispatch(slowCallChanged(isRunning)),
      onUnauthorized: () => this.state.dispatch(signInNeeded(true)),
    });
    // A failed refresh is tried again by the next write.
    this.storage.onOutsideWrite?.(() =>
      this.stores.forEach((store) => store.refresh().catch(() => undefined)),
    );
    options.secrets.onOutsideChange?.(() => void this.followStoredSession(0));
  }

  get session(): Session | null {
    return this.state.getState().session.current;
  }

  /** Reads the session and preferences. Screens may draw once it resolves; it may be tried again if it rejects. */
  async start(): Promise<void> {
    const keys = await this.storage.keys(PREFERENCES);
    const values = await this.storage.read(keys);
    const stored = keys.map((key, index) => [
      key.slice(PREFERENCES.length),
      JSON.parse(values[index] ?? 'null'),
    ]);
    this.state.dispatch(preferencesChanged(Object.fromEntries(stored)));
    await this.followStoredSession(LAUNCH_SYNC_DELAY_MS);
  }

  storeOf(owner: string): RecordStore {
    const store =
      this.stores.get(owner) ??
      new RecordStore({ storage: this.storage, owner, newId: this.newId, now: Date.now });
    this.stores.set(owner, store);
    return store;
  }

  /** A choice that cannot be stored still holds until the app closes; records never go through here. */
  setPreference(key: string, value: unknown): void {
    this.state.dispatch(preferencesChanged({ [key]: value }));
    this.storage.write([[PREFERENCES + key, JSON.stringify(value ?? null)]]).catch(() => undefined);
  }

  setOnline(isOnline: boolean): void {
    const isBack = isOnline && !this.state.getState().network.isOnline;
    this.state.dispatch(connectionChanged(isOnline));
    onlineManager.setOnline(isOnline);
    if (isBack) this.syncSoon();
  }

  /** Resolves once everything is sent and pulled; rejects with a message fit to show. */
  syncNow(): Promise<void> {
    return this.engine?.sync() ?? Promise.reject(new ApiError(401, 'Sign in to sync.'));
  }

  /** Syncs without waiting. A failure shows in the sync state, and is retried. */
  syncSoon(): void {
    this.engine?.sync().catch(() => undefined);
  }

  async signIn(reply: TokenReply): Promise<void> {
    await this.keeper.keep(reply);
    this.use(reply.session, 0);
    await adoptGuestRecords(this.storeOf(GUEST), this.storeOf(reply.session.accountId));
  }

  /** The changes that exist on this device alone, or null if its records cannot be read. */
  countUnsent(): Promise<number | null> {
    const store = this.storeOf(this.session?.accountId ?? GUEST);
    return store.load().then(
      () => store.unsent.queued.size + store.unsent.refused.size,
      () => null,
    );
  }

  /** Hides the account's records. They stay on the device, and what is pending goes up at its next sign-in. */
  async signOut(): Promise<void> {
    await this.keeper.end({ freePlace: (await this.countUnsent()) === 0 });
    this.use(null, 0);
  }

  /** Erases an account's records from this device, and every other value whose key holds its id. */
  async eraseAccount(accountId: string): Promise<void> {
    await this.options.secrets.write(null);
    this.use(null, 0);
    await this.storeOf(accountId).clear();
    for (const key of await this.storage.keys(''))
      if (key.includes(accountId)) await removeByPrefix(this.storage, key);
  }

  stop(): void {
    this.stopSyncing?.();
    this.stopSyncing = this.engine = undefined;
  }

  private async followStoredSession(syncDelayMs: number): Promise<void> {
    const session = (await this.keeper.tokens())?.session ?? null;
    if (session?.deviceId !== this.session?.deviceId || session?.accountId !== this.session?.accountId)
      this.use(session, syncDelayMs);
  }

  private use(session: Session | null, syncDelayMs: number): void {
    this.stop();
    this.queryClient.clear();
    this.state.dispatch(sessionChanged(session));
    if (!session) return;

    const store = this.storeOf(session.accountId);
    const reportUnsent = (): void => {
      this.state.dispatch(
        syncChanged({ pending: store.unsent.queued.size, refused: store.unsent.refused.size }),
      );
    };
    const engine = new SyncEngine({
      store,
      api: this.api,
      now: Date.now,
      onStatus: (status) => {
        if (this.engine !== engine) return;
        this.state.dispatch(syncChanged(status));
        if (status.lastSyncedAt) this.state.dispatch(signInNeeded(false));
      },
    });
    const unsubscribe = store.subscribe(reportUnsent);
    this.engine = engine;
    this.stopSyncing = () => {
      unsubscribe();
      engine.stop();
    };
    reportUnsent();
    engine.start(syncDelayMs);
  }
}
