import type { RecordKind, SyncedRecord } from '@sugarhouse/core/records/record';
import type { Entry } from './format';

/** One stored value: up to a hundred records, so that a save costs the same however many are stored. */
export interface Page {
  key: string;
  shelf: Shelf;
  entries: Map<string, Entry>;
  characters: number;
}

/** The records of one kind in one season or map: the unit that screens read. */
export class Shelf {
  readonly pages: Page[] = [];
  isLoaded = false;
  loading?: Promise<void>;
  private live?: readonly SyncedRecord[];

  constructor(
    readonly kind: RecordKind,
    readonly group: string,
    private readonly prefix: string,
  ) {}

  /** Pages are numbered from 0 with no gaps; one that is not stored reads as empty. */
  page(number: number): Page {
    while (this.pages.length <= number) {
      const key = `${this.prefix}${this.kind}/${this.group}/${this.pages.length}`;
      this.pages.push({ key, shelf: this, entries: new Map(), characters: 0 });
    }
    return this.pages[number]!;
  }

  /** The same array until the shelf changes, so that figures can be cached against it. */
  records(): readonly SyncedRecord[] {
    if (!this.live) {
      const live: SyncedRecord[] = [];
      for (const { entries } of this.pages)
        entries.forEach(({ record }) => record.deleted || live.push(record));
      this.live = live;
    }
    return this.live;
  }

  markChanged(): void {
    this.live = undefined;
  }
}
