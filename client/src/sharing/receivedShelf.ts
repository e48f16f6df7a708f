import type { MapDocument } from '@sugarhouse/core/records/map';
import type { ProblemKind } from '@sugarhouse/core/sharing/problems';
import type { ShareAddress } from '@sugarhouse/core/sharing/readCode';
import type { DeviceStorage } from '../store/deviceStorage';

/** Android holds about 2 MB in one value. */
const PART_CHARACTERS = 500_000;

/** A map that someone else shared. Nothing of it is synced. */
export interface Received {
  /** The copy's map id; the share ID while there is no copy yet. */
  key: string;
  /** Null for an ID that was scanned with no signal. */
  document: MapDocument | null;
  /** Null for a map that came in a code or a file. */
  link: (ShareAddress & { version?: string }) | null;
  /** It came in a code or a file, though it may keep an earlier link. */
  isRounded?: boolean;
  receivedAt: number;
  /** Its owner has changed it since it was last opened. */
  isChanged: boolean;
  /** Why its link no longer leads anywhere. */
  problem: ProblemKind | null;
}

/** The share whose terrain a copy stands on, for as long as its owner gives it. */
export const terrainShareOf = ({ link, problem }: Received): string | undefined =>
  problem && problem !== 'newer' ? undefined : link?.shareId;

type Card = Omit<Received, 'document'> & { parts: number };

/** A part may end anywhere, and half of an emoji would not survive a phone's storage. */
const asciiJson = (value: unknown): string =>
  JSON.stringify(value).replace(
    /[^ -~]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

/** One owner's received maps in the device's storage: a small card for each, and its map in parts. */
export class ReceivedShelf {
  private readonly prefix: string;

  constructor(
    private readonly storage: DeviceStorage,
    owner: string,
  ) {
    this.prefix = `received/${owner}/`;
  }

  /** A map in `held` is not read again unless it has been received anew. */
  async read(held: readonly Received[] = []): Promise<Received[]> {
    const cards = await this.storage.read(await this.storage.keys(`${this.prefix}cards/`));
    return Promise.all(
      cards.map(async (text) => {
        const { parts, ...card }: Card = JSON.parse(text!);
        const same = held.find(({ key, receivedAt }) => key === card.key && receivedAt === card.receivedAt);
        if (same) return { ...card, document: same.document };
        const keys = Array.from({ length: parts }, (_, at) => this.partsOf(card.key) + at);
        return { ...card, document: JSON.parse((await this.storage.read(keys)).join('')) };
      }),
    );
  }

  /** One write, so that a card never stands without its map. */
  async write({ document, ...card }: Received): Promise<void> {
    const json = asciiJson(document);
    const parts = Array.from({ length: Math.ceil(json.length / PART_CHARACTERS) }, (_, at) => {
      const part = json.slice(at * PART_CHARACTERS, (at + 1) * PART_CHARACTERS);
      return [this.partsOf(card.key) + at, part] as const;
    });
    await this.storage.write([
      ...parts,
      [this.cardOf(card.key), JSON.stringify({ ...card, parts: parts.length })],
    ]);
  }

  async remove(key: string): Promise<void> {
    await this.storage.remove([this.cardOf(key), ...(await this.storage.keys(this.partsOf(key)))]);
  }

  private cardOf(key: string): string {
    return `${this.prefix}cards/${key}`;
  }

  private partsOf(key: string): string {
    return `${this.prefix}maps/${key}/`;
  }
}
