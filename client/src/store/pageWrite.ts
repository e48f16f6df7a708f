import type { Entry } from './format';
import type { Page, Shelf } from './shelf';

const PAGE_ENTRIES = 100;
/** Even at three bytes a character, a page stays under Android's 2 MB for one value. */
const PAGE_CHARACTERS = 400_000;

interface PageCopy {
  entries: Map<string, Entry>;
  characters: number;
}

/** Plans a write on copies of its pages, so that memory changes only once storage has. */
export class PageWrite {
  readonly copies = new Map<Page, PageCopy>();
  readonly placed: { entry: Entry; page: Page; left?: Page }[] = [];

  put(entry: Entry, shelf: Shelf, home: Page | undefined): void {
    const { id } = entry.record;
    const held = home?.entries.get(id);
    const moves = held?.moves;
    // An entry whose sync state alone changes takes no more room.
    const characters = held?.record === entry.record ? 0 : JSON.stringify(entry).length;
    const stays = home?.shelf === shelf && this.canGrow(home, id, characters);
    const page = stays ? home : this.pageWithRoom(shelf, characters);
    const left = page === home ? undefined : home;
    const stored = { ...entry, moves: left ? (moves ?? 0) + 1 : moves };
    const copy = this.copyOf(page);
    copy.entries.set(id, stored);
    copy.characters += characters;
    this.placed.push({ entry: stored, page, left });
  }

  private copyOf(page: Page): PageCopy {
    let copy = this.copies.get(page);
    if (!copy)
      this.copies.set(page, (copy = { entries: new Map(page.entries), characters: page.characters }));
    return copy;
  }

  private canGrow(page: Page, id: string, characters: number): boolean {
    const copy = this.copies.get(page) ?? page;
    return (
      copy.characters + characters <= PAGE_CHARACTERS || (copy.entries.size === 1 && copy.entries.has(id))
    );
  }

  private pageWithRoom(shelf: Shelf, characters: number): Page {
    const last = shelf.page(Math.max(0, shelf.pages.length - 1));
    const { entries, characters: used } = this.copies.get(last) ?? last;
    const hasRoom =
      entries.size === 0 || (entries.size < PAGE_ENTRIES && used + characters <= PAGE_CHARACTERS);
    return hasRoom ? last : shelf.page(shelf.pages.length);
  }
}
