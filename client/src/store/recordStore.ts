import {
  findProblems,
  type Draft,
  type RecordKind,
  type RecordOf,
  type SyncedRecord,
} from '@sugarhouse/core/records/record';
import { nextStamp } from '@sugarhouse/core/sync/version';
import { createMemoryStorage, removeByPrefix, type DeviceStorage } from './deviceStorage';
import { readHead, type Entry, type SyncMarks } from './format';
import { StoredRecords } from './storedRecords';

export const GUEST = 'guest';
const NO_RECORDS: readonly never[] = [];

export interface StoreOptions {
  storage: DeviceStorage;
  /** An account id, or `GUEST`. */
  owner: string;
  newId: () => string;
  now: () => number;
  isReadOnly?: boolean;
}

export interface StoreChange {
  entries: readonly Entry[];
  marks?: SyncMarks;
}

/** Thrown with a message fit to show, when the device's storage fails. Nothing has been changed. */
export class StorageError extends Error {}

/** One owner's records on this device. A save resolves only once it is stored. */
export class RecordStore {
  readonly owner: string;
  readonly isReadOnly: boolean;
  /** Why the last read failed, until one succeeds. */
  readError: string | null = null;
  /** Rises with every change, for caches. */
  version = 0;
  private stored?: StoredRecords;
  private readonly prefix: string;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly options: StoreOptions) {
    this.owner = options.owner;
    this.isReadOnly = options.isReadOnly ?? false;
    this.prefix = `records/${options.owner}/`;
  }

  /** A store in memory that shows `records` and takes no edits: the sample, or a shared map. */
  static async readOnly(records: readonly SyncedRecord[]): Promise<RecordStore> {
    const store = new RecordStore({
      storage: createMemoryStorage(),
      owner: 'viewer',
      newId: () => 'viewer',
      now: () => 0,
      isReadOnly: true,
    });
    await store.update(() => ({ entries: records.map((record) => ({ record })) }));
    return store;
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Reads everything, one kind, or one season's or map's records of a kind, unless it is in memory already. */
  async load(kind?: RecordKind, group?: string): Promise<void> {
    if (this.isLoaded(kind, group)) return;
    try {
      const stored = this.stored ?? (await this.exclusive(() => this.catchUp()));
      for (const shelf of stored.shelvesOf(kind, group)) await stored.load(shelf);
      this.readError = null;
    } catch (cause) {
      this.readError = `Your records could not be read. Nothing has been changed. (${describe(cause)})`;
      throw new StorageError(this.readError, { cause });
    } finally {
      this.notify();
    }
  }

  isLoaded(kind?: RecordKind, group?: string): boolean {
    return this.stored?.shelvesOf(kind, group).every((shelf) => shelf.isLoaded) ?? false;
  }

  /** One season's or map's live records, in no order; undefined until loaded. Kinds with no group pass none. */
  list<Kind extends RecordKind>(kind: Kind, group = ''): readonly RecordOf<Kind>[] | undefined {
    if (!this.isLoaded(kind, group)) return undefined;
    return (this.stored?.shelvesOf(kind, group)[0]?.records() ?? NO_RECORDS) as readonly RecordOf<Kind>[];
  }

  /** The seasons or maps in which records of `kind` have been stored. Known without reading them. */
  groups(kind: RecordKind): string[] | undefined {
    return this.stored?.shelvesOf(kind).map(({ group }) => group);
  }

  /** Every record of a kind, across groups. Deleted records keep their fields. */
  async all<Kind extends RecordKind>(kind: Kind, { includeDeleted = false } = {}): Promise<RecordOf<Kind>[]> {
    await this.load(kind);
    const records = this.stored!.entries(kind).map(({ record }) => record as RecordOf<Kind>);
    return includeDeleted ? records : records.filter(({ deleted }) => !deleted);
  }

  /** Among those loaded: a record with its sync state, deleted or not. */
  entry(id: string): Entry | undefined {
    return this.stored?.entry(id);
  }

  /** Among those loaded: what waits for the server, and what it refused. */
  get unsent(): { queued: ReadonlyMap<string, Entry>; refused: ReadonlyMap<string, Entry> } {
    return this.stored ?? { queued: new Map(), refused: new Map() };
  }

  get marks(): SyncMarks | undefined {
    return this.stored?.head;
  }

  /**
   * Stores all of the drafts or none. Pass a function to make them under the store's lock, from records
   * that no other save or tab can change meanwhile. Saving a deleted record's old value restores it.
   */
  async save(drafts: readonly Draft[] | (() => readonly Draft[] | Promise<readonly Draft[]>)): Promise<void> {
    if (this.isReadOnly) throw new Error('This copy is read-only.');
    await this.update(async (stored) => {
      const latest = new Map(
        (typeof drafts === 'function' ? await drafts() : drafts).map((draft) => [draft.id, draft]),
      );
      const now = this.options.now() + stored.head.clockOffsetMs;
      const rev = this.options.newId().slice(0, 8);
      const entries = [...latest.values()].map((draft, index) => {
        const updatedAt = nextStamp(now, stored.entry(draft.id)?.record.updatedAt);
        const record = { deleted: false, ...draft, updatedAt, rev };
        const [problem] = findProblems(record);
        if (problem) throw new Error(`${problem.message} (${record.kind} ${problem.field})`);
        return { record, queued: stored.lastQueued + index + 1 };
      });
      return { entries };
    });
  }

  remove(records: readonly Draft[]): Promise<void> {
    return this.save(records.map((record) => ({ ...record, deleted: true })));
  }

  /** The one way to write: under the lock, with every record loaded and other tabs' writes taken in. */
  async update(plan: (stored: StoredRecords) => StoreChange | Promise<StoreChange>): Promise<void> {
    await this.load();
    await this.exclusive(async () => {
      const stored = await this.catchUp().catch(failedSave);
      const { entries, marks } = await plan(stored);
      if (entries.length === 0 && !marks) return;
      await stored
        .write(entries, { ...stored.head, ...marks, writeId: this.options.newId() })
        .catch(failedSave);
      this.notify();
    });
  }

  /** Takes in what another tab has written. */
  async refresh(): Promise<void> {
    if (this.stored) await this.exclusive(() => this.catchUp());
  }

  /** Erases this owner's records from the device. */
  clear(): Promise<void> {
    return this.exclusive(async () => {
      await removeByPrefix(this.options.storage, this.prefix);
      await this.catchUp();
    });
  }

  private exclusive<Result>(job: () => Promise<Result>): Promise<Result> {
    return this.options.storage.exclusive(this.prefix, job);
  }

  private async catchUp(): Promise<StoredRecords> {
    const head = await readHead(this.options.storage, this.prefix);
    if (this.stored?.head.writeId === head.writeId) return this.stored;
    const fresh = await StoredRecords.open(this.options.storage, this.prefix, head);
    // Screens keep showing the old copy until the new one is whole.
    if (this.stored) for (const shelf of fresh.shelvesOf()) await fresh.load(shelf);
    this.stored = fresh;
    this.notify();
    return fresh;
  }

  private notify(): void {
    this.version += 1;
    this.listeners.forEach((listener) => listener());
  }
}

const describe = (cause: unknown): string =>
  cause instanceof Error ? cause.message || cause.name : String(cause);

function failedSave(cause: unknown): never {
  throw new StorageError(
    `Not saved: this device’s storage is full or failing. Free some space and try again. (${describe(cause)})`,
    { cause },
  );
}
