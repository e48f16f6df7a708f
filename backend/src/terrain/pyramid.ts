import { emptyGrid, halve, paste, type HeightGrid } from '@sugarhouse/core/terrain/heightGrid';
import { packHeights, unpackHeights } from '@sugarhouse/core/terrain/packing';
import Sqlite from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import type { Placement } from './placement';

// A pyramid is one raster's heights on its own grid, in a SQLite file. Level 0 holds every cell, and each level
// above half as many each way. Tiles are projected straight from it, so heights are resampled only once.

export const BLOCK = 256;
const READ_BLOCK = 'select heights from blocks where level = ? and y = ? and x = ?';

export const topLevelOf = ({ columns, rows }: Placement): number =>
  Math.max(0, Math.ceil(Math.log2(Math.max(columns, rows) / BLOCK)));

type BlockQuery = Sqlite.Statement<[level: number, y: number, x: number], Buffer>;

export class PyramidWriter {
  private readonly db: Sqlite.Database;
  private readonly insert: Sqlite.Statement;

  constructor(
    file: string,
    private readonly placement: Placement,
  ) {
    this.db = new Sqlite(file);
    // No one reads the file until it is whole, so there is nothing to roll back to.
    this.db.exec(`pragma journal_mode = memory; begin;
      create table placement (json text not null);
      create table blocks (level integer, y integer, x integer, heights blob not null, primary key (level, y, x))`);
    this.db.prepare('insert into placement values (?)').run(JSON.stringify(placement));
    this.insert = this.db.prepare('insert into blocks values (?, ?, ?, ?)');
  }

  write(level: number, x: number, y: number, block: HeightGrid): void {
    if (block.values.some((value) => !Number.isNaN(value))) this.insert.run(level, y, x, packHeights(block));
  }

  /** Builds the upper levels from level 0, and flushes the file. */
  finish(onProgress: (fraction: number) => void): void {
    const read = this.db.prepare(READ_BLOCK).pluck() as BlockQuery;
    const parentsOf = this.db.prepare('select distinct x / 2, y / 2 from blocks where level = ?').raw();
    for (let level = 0; level < topLevelOf(this.placement); level++) {
      const parents = parentsOf.all(level) as [x: number, y: number][];
      parents.forEach(([x, y], done) => {
        const parent = emptyGrid(BLOCK);
        for (const [across, down] of [
          [0, 0],
          [1, 0],
          [0, 1],
          [1, 1],
        ] as const) {
          const child = read.get(level, 2 * y + down, 2 * x + across);
          if (child) paste(parent, halve(unpackHeights(child)), (across * BLOCK) / 2, (down * BLOCK) / 2);
        }
        this.write(level + 1, x, y, parent);
        onProgress(1 - (1 - (0.75 * done) / parents.length) / 4 ** level);
      });
    }
    this.db.exec('commit');
  }

  close(): void {
    this.db.close();
  }
}

/** 32 MB. A pyramid never changes, so an entry is never stale. */
const recentBlocks = new LRUCache<string, HeightGrid>({ max: 128 });

export class PyramidReader {
  readonly placement: Placement;
  private readonly db: Sqlite.Database;
  private readonly read: BlockQuery;

  constructor(private readonly file: string) {
    this.db = new Sqlite(file, { readonly: true, fileMustExist: true });
    this.placement = JSON.parse(this.db.prepare('select json from placement').pluck().get() as string);
    this.read = this.db.prepare(READ_BLOCK).pluck() as BlockQuery;
  }

  /** Cells beyond the raster come back empty. */
  window(level: number, left: number, top: number, width: number, height: number): HeightGrid {
    const window = emptyGrid(width, height);
    for (let y = Math.floor(top / BLOCK); y * BLOCK < top + height; y++) {
      for (let x = Math.floor(left / BLOCK); x * BLOCK < left + width; x++) {
        const block = this.block(level, x, y);
        if (block) paste(window, block, x * BLOCK - left, y * BLOCK - top);
      }
    }
    return window;
  }

  close(): void {
    this.db.close();
  }

  private block(level: number, x: number, y: number): HeightGrid | undefined {
    const key = `${this.file} ${level} ${x} ${y}`;
    if (!recentBlocks.has(key)) {
      const packed = this.read.get(level, y, x);
      if (packed) recentBlocks.set(key, unpackHeights(packed));
    }
    return recentBlocks.get(key);
  }
}
