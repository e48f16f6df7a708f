import type { DeviceStorage } from '../store/deviceStorage';

/** Android's storage cannot read back a value of 2 MB. */
const MAX_CHARACTERS = 1_000_000;
const PER_SITE = 'site/';

/** The last answers of one source, on the device. Losing one loses nothing, so failures pass in silence. */
export class KeptCopies {
  private listedSites?: string;

  constructor(
    private readonly storage: DeviceStorage,
    private readonly prefix: string,
  ) {}

  static nameFor = (siteId: string, part: string): string => `${PER_SITE}${siteId}/${part}`;

  read<Value>(name: string): Promise<{ value: Value } | null> {
    return this.storage
      .read([this.prefix + name])
      .then(([text]) => (text ? { value: JSON.parse(text) } : null))
      .catch(() => null);
  }

  write(name: string, value: unknown): Promise<void> {
    const [key, text] = [this.prefix + name, JSON.stringify(value)];
    const change =
      text.length > MAX_CHARACTERS ? this.storage.remove([key]) : this.storage.write([[key, text]]);
    return change.catch(() => undefined);
  }

  /** A site that was withdrawn or removed leaves the device too. */
  async keepOnly(siteIds: readonly string[]): Promise<void> {
    if (this.listedSites === siteIds.join()) return;
    const start = this.prefix + PER_SITE;
    try {
      const keys = await this.storage.keys(start);
      const gone = keys.filter((key) => !siteIds.includes(key.slice(start.length).split('/')[0]!));
      if (gone.length > 0) await this.storage.remove(gone);
      this.listedSites = siteIds.join();
    } catch {
      // The next list tries again.
    }
  }
}
