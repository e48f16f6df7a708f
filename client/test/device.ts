import { randomUUID } from 'node:crypto';
import { signIn, signUp } from '@sugarhouse/backend/testing/signUp';
import type { TokenReply } from '@sugarhouse/core/accounts/oauth';
import { ApiClient } from '../src/api/apiClient';
import { createMemoryStorage, type DeviceStorage } from '../src/store/deviceStorage';
import { RecordStore } from '../src/store/recordStore';
import { SyncEngine } from '../src/sync/syncEngine';

/** The real store and sync engine of one signed-in device, with a clock that can be set wrong. */
export class TestDevice {
  clockErrorMs = 0;
  store!: RecordStore;
  engine!: SyncEngine;
  api!: ApiClient;

  constructor(
    public serverUrl: string,
    readonly tokens: TokenReply,
    readonly storage: DeviceStorage = createMemoryStorage(),
    private readonly trueTime = () => Date.now(),
  ) {
    this.restart();
  }

  get accountId() {
    return this.tokens.session.accountId;
  }

  /** Forgets all that is in memory, as when the app is killed. */
  restart() {
    const now = () => this.trueTime() + this.clockErrorMs;
    const credentials = { accessToken: async () => this.tokens.access_token, renew: async () => false };
    this.api = new ApiClient({ baseUrl: this.serverUrl, credentials });
    this.store = new RecordStore({ storage: this.storage, owner: this.accountId, newId: randomUUID, now });
    this.engine = new SyncEngine({ store: this.store, api: this.api, now });
  }

  /** Restarts the device, for a server that has come back at another address. */
  connectTo(serverUrl: string) {
    this.serverUrl = serverUrl;
    this.restart();
  }

  sync() {
    return this.engine.sync();
  }

  /** Every record, tombstones too, in an order that can be compared. */
  async everything() {
    const kinds = ['supplier', 'load', 'payment'] as const;
    const records = await Promise.all(kinds.map((kind) => this.store.all(kind, { includeDeleted: true })));
    return records.flat().sort((a, b) => a.id.localeCompare(b.id));
  }
}

/** Devices of one new account. With several addresses, the devices take them in turn. */
export async function newDevices(serverUrls: string | string[], count: number, trueTime?: () => number) {
  const urls = [serverUrls].flat();
  const first = await signUp(urls[0]!);
  const devices = [new TestDevice(urls[0]!, first, undefined, trueTime)];
  while (devices.length < count) {
    const url = urls[devices.length % urls.length]!;
    devices.push(new TestDevice(url, await signIn(url, { email: first.session.email }), undefined, trueTime));
  }
  return devices;
}
