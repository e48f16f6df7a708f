import { groupOf, type RecordKind } from '@sugarhouse/core/records/record';
import type { DeviceStorage } from './deviceStorage';
import { headKey, type Entry, type Head } from './format';
import { PageWrite } from './pageWrite';
import { Shelf, type Page } from './shelf';

/** Pages are read a few at a time, so that a long log loading behind a screen does not freeze it. */
const PAGES_PER_READ = 25;

const serialise = (entries: ReadonlyMap<string, Entry>): string => JSON.stringify([...entries.values()]);

/** One owner's pages in storage, and the copy in memory of those read so far. */
export class StoredRecords {
  readonly queued = new Map<string, Entry>();
  readonly refused = new Map<string, Entry>();
  lastQueued = 0;
  private readonly shelves = new Map<RecordKind, Map<string, Shelf>>();
  private readonly homes = new Map<string, Page>();

  private constructor(
    private readonly storage: DeviceStorage,
    private readonly prefix: string,
    public head: Head,
  ) {}

  static async open(storage: DeviceStorage, prefix: string, head: Head): Promise<StoredRecords> {
    const stored = new StoredRecords(storage, prefix, head);
    for (const key of await storage.keys(prefix)) {
      const [kind, group, pageNumber] = key.slice(prefix.length).split('/');
      if (group !== undefined) stored.shelf(kind as RecordKind, group).page(Number(pageNumber));
    }
    return stored;
  }

  /** Every shelf, those of one kind, or the one of a kind and group. */
  shelvesOf(kind?: RecordKind, group?: string): Shelf[] {
    if (kind === undefined) return [...this.shelves.values()].flatMap((groups) => [...groups.values()]);
    const groups = this.shelves.get(kind);
    if (group === undefined) return [...(groups?.values() ?? [])];
    const shelf = groups?.get(group);
    return shelf ? [shelf] : [];
  }

  entry(id: string): Entry | undefined {
    return this.homes.get(id)?.entries.get(id);
  }

  entries(kind?: RecordKind): Entry[] {
    return this.shelvesOf(kind).flatMap(({ pages }) => pages.flatMap(({ entries }) => [...entries.values()]));
  }

  /** A failed read rejects and leaves the shelf unread, never empty. */
  load(shelf: Shelf): Promise<void> {
    if (shelf.isLoaded) return Promise.resolve();
    return (shelf.loading ??= this.readPages(shelf).finally(() => (shelf.loading = undefined)));
  }

  /** Every shelf must be loaded, and each id may come once. On failure nothing in memory has changed. */
  async write(entries: readonly Entry[], head: Head): Promise<void> {
    const plan = new PageWrite();
    for (const entry of entries) {
      const shelf = this.shelf(entry.record.kind, groupOf(entry.record));
      shelf.isLoaded = true;
      plan.put(entry, shelf, this.homes.get(entry.record.id));
    }
    const pages = [...plan.copies].map(([page, copy]) => ({ page, json: serialise(copy.entries) }));
    // The head goes last: storage that stops halfway then pulls the same changes again.
    await this.storage.write([
      ...pages.map(({ page, json }) => [page.key, json] as const),
      [headKey(this.prefix), JSON.stringify(head)],
    ]);

    this.head = head;
    for (const { page, json } of pages) page.characters = json.length;
    for (const { entry, page } of plan.placed) this.place(entry, page);
    await this.dropOldCopies(new Set(plan.placed.flatMap(({ left }) => left ?? [])));
  }

  // A second write, so that a moved record is never absent from both pages. Should it fail, `moves` marks the stale copy.
  private async dropOldCopies(pages: ReadonlySet<Page>): Promise<void> {
    if (pages.size === 0) return;
    await this.storage
      .write([...pages].map(({ key, entries }) => [key, serialise(entries)] as const))
      .catch(() => undefined);
  }

  private shelf(kind: RecordKind, group: string): Shelf {
    const groups = this.shelves.get(kind) ?? new Map<string, Shelf>();
    const shelf = groups.get(group) ?? new Shelf(kind, group, this.prefix);
    this.shelves.set(kind, groups.set(group, shelf));
    return shelf;
  }

  private async readPages(shelf: Shelf): Promise<void> {
    for (let start = 0; start < shelf.pages.length; start += PAGES_PER_READ) {
      const pages = shelf.pages.slice(start, start + PAGES_PER_READ);
      const values = await this.storage.read(pages.map(({ key }) => key));
      pages.forEach((page, index) => {
        const json = values[index] ?? '[]';
        page.characters = json.length;
        for (const entry of JSON.parse(json) as Entry[]) {
          const other = this.entry(entry.record.id);
          if (!other || (entry.moves ?? 0) > (other.moves ?? 0)) this.place(entry, page);
        }
      });
    }
    shelf.isLoaded = true;
  }

  private place(entry: Entry, page: Page): void {
    const { id } = entry.record;
    const oldHome = this.homes.get(id);
    if (oldHome && oldHome !== page) {
      oldHome.entries.delete(id);
      oldHome.shelf.markChanged();
    }
    if (page.entries.get(id)?.record !== entry.record) page.shelf.markChanged();
    page.entries.set(id, entry);
    this.homes.set(id, page);

    this.queued.delete(id);
    this.refused.delete(id);
    if (entry.queued !== undefined) this.queued.set(id, entry);
    if (entry.refusal !== undefined) this.refused.set(id, entry);
    this.lastQueued = Math.max(this.lastQueued, entry.queued ?? 0);
  }
}
