import type { MapDocument } from '@sugarhouse/core/records/map';
import { ShareProblem, type ProblemKind } from '@sugarhouse/core/sharing/problems';
import { shareApiPath, type SharedMapReply } from '@sugarhouse/core/sharing/protocol';
import type { ShareAddress } from '@sugarhouse/core/sharing/readCode';
import { sharedDocumentSchema } from '@sugarhouse/core/sharing/sharedCopy';
import { ApiClient, ApiError } from '../api/apiClient';
import { Observable } from '../maps/observable';
import type { DeviceStorage } from '../store/deviceStorage';
import { GUEST } from '../store/recordStore';
import { ReceivedShelf, terrainShareOf, type Received } from './receivedShelf';

export interface ReceivedState {
  /** The latest first. Undefined until they have been read. */
  maps?: readonly Received[];
  readError?: string;
}

const LOCK = 'received/';

type Answer =
  | { kind: 'map'; document: MapDocument; version: string }
  | { kind: 'problem'; problem: ProblemKind }
  /** The server has no newer version, or could not be asked. */
  | { kind: 'nothing' };

/** "Shared with me" for one account, or the guest. A change is stored before it is shown. */
export class ReceivedMaps extends Observable<ReceivedState> {
  private readonly shelf: ReceivedShelf;
  /** Has no token, and calls only our own server, whatever server a code names. */
  private readonly api: ApiClient;
  private loading?: Promise<void>;

  constructor(
    private readonly storage: DeviceStorage,
    readonly owner: string,
    baseUrl: string,
    private readonly removeTerrain: (shareId: string) => Promise<void>,
  ) {
    super({});
    this.shelf = new ReceivedShelf(storage, owner);
    this.api = new ApiClient({ baseUrl });
  }

  /** Reads the device's storage, once unless it fails. */
  load(): Promise<void> {
    return (this.loading ??= this.read());
  }

  /** Shows what another tab has received or removed. */
  catchUp(): Promise<void> {
    return this.exclusive(async () => undefined);
  }

  /** By its key or its share ID. */
  find(code: string): Received | undefined {
    return this.state.maps?.find(({ key, link }) => key === code || link?.shareId === code);
  }

  /** Keeps a map that came in a code or a file, in place of any earlier copy of it. */
  keepCopy(document: MapDocument): Promise<Received> {
    return this.exclusive(async () => {
      const key = document.map.id;
      const earlier = this.find(key);
      // This copy may hold edits that the server lacks, so the link replaces it only once the server's changes.
      const link = earlier && !earlier.problem ? earlier.link : null;
      return this.put({
        key,
        document,
        link,
        isRounded: true,
        receivedAt: Date.now(),
        isChanged: false,
        problem: null,
      });
    });
  }

  /** Fetches a shared map. With no signal it gives the copy that is kept, or keeps the ID for later. */
  async open(address: ShareAddress): Promise<Received> {
    const answer = await this.ask(address, this.find(address.shareId));
    const received = await this.exclusive(() => this.take(address, answer, this.find(address.shareId)));
    if (received.problem) throw new ShareProblem(received.problem);
    return received;
  }

  /** Asks after every link that has not been ended, or one, and gives the maps whose IDs were waiting for signal. */
  async refresh(code?: string): Promise<Received[]> {
    const arrived: Received[] = [];
    for (const asked of code ? [this.find(code)] : (this.state.maps ?? [])) {
      if (!asked?.link || asked.problem === 'revoked') continue;
      const { link } = asked;
      const answer = await this.ask(link, asked);
      await this.exclusive(async () => {
        // It may have been removed, or scanned again, meanwhile.
        const kept = this.find(link.shareId);
        if (kept?.receivedAt !== asked.receivedAt) return;
        const received = await this.take(link, answer, kept);
        if (received.document && !kept.document) arrived.push(received);
      });
    }
    return arrived;
  }

  markSeen(key: string): Promise<void> {
    return this.exclusive(async () => {
      const kept = this.find(key);
      if (kept?.isChanged) await this.put({ ...kept, isChanged: false });
    });
  }

  remove(key: string): Promise<void> {
    return this.exclusive(() => this.drop(key));
  }

  /** What was received as a guest joins an account, as the guest's maps do. */
  private async read(): Promise<void> {
    try {
      await this.storage.exclusive(LOCK, async () => {
        const guests = new ReceivedShelf(this.storage, GUEST);
        for (const received of this.owner === GUEST ? [] : await guests.read()) {
          await this.shelf.write(received);
          await guests.remove(received.key);
        }
        await this.reread();
      });
    } catch (error) {
      this.loading = undefined;
      this.set({ readError: `Maps shared with you could not be read. (${(error as Error).message})` });
    }
  }

  private async ask({ shareId, origin }: ShareAddress, kept: Received | undefined): Promise<Answer> {
    const known = kept?.problem ? undefined : kept?.link?.version;
    try {
      const reply = await this.api.get<SharedMapReply>(
        shareApiPath(shareId) + (known ? `?known=${known}` : ''),
      );
      if (reply.document === undefined) return { kind: 'nothing' };
      const { data: document } = sharedDocumentSchema.safeParse(reply.document);
      return document
        ? { kind: 'map', document, version: reply.version }
        : { kind: 'problem', problem: 'newer' };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.status === 410) return { kind: 'problem', problem: 'revoked' };
      if (error.status !== 404) return { kind: 'nothing' };
      // A server may go by several names, so a link's own matters only once ours has denied the ID.
      const isElsewhere = origin !== null && origin !== this.api.baseUrl.toLowerCase() && !kept?.document;
      return { kind: 'problem', problem: isElsewhere ? 'otherServer' : 'unknown' };
    }
  }

  private async take(address: ShareAddress, answer: Answer, kept: Received | undefined): Promise<Received> {
    const { shareId, origin } = address;
    const fresh = { receivedAt: Date.now(), isChanged: false, problem: null };
    const waiting = { ...fresh, key: shareId, document: null, link: { shareId, origin } };
    if (answer.kind === 'nothing') return kept ?? this.put(waiting);
    if (answer.kind === 'problem') {
      const { problem } = answer;
      if (!kept) return { ...waiting, problem };
      return kept.problem === problem ? kept : this.put({ ...kept, problem });
    }

    const { document, version } = answer;
    const key = document.map.id;
    const earlier = this.find(key);
    const isChanged = earlier?.isChanged || (earlier?.link?.version ?? version) !== version;
    const received = await this.put({
      ...fresh,
      key,
      document,
      link: { shareId, origin, version },
      isChanged,
    });
    if (kept && kept.key !== key) await this.drop(kept.key);
    return received;
  }

  private async put(received: Received): Promise<Received> {
    await this.shelf.write(received).catch((cause) => {
      throw new Error('The map was not kept: this device’s storage is full or failing.', { cause });
    });
    this.show([received, ...this.without(received.key)]);
    return received;
  }

  private async drop(key: string): Promise<void> {
    await this.shelf.remove(key);
    this.show(this.without(key));
  }

  private without(key: string): Received[] {
    return (this.state.maps ?? []).filter((received) => received.key !== key);
  }

  private show(maps: Received[]): void {
    this.set({ maps: maps.sort((one, other) => other.receivedAt - one.receivedAt), readError: undefined });
  }

  private async reread(): Promise<void> {
    this.show(await this.shelf.read(this.state.maps));
  }

  private terrainShares(): string[] {
    return (this.state.maps ?? []).flatMap((received) => terrainShareOf(received) ?? []);
  }

  /** Runs a change on what is stored now, then removes the terrain that no copy stands on any more. */
  private exclusive<Result>(job: () => Promise<Result>): Promise<Result> {
    return this.storage.exclusive(LOCK, async () => {
      await this.reread();
      const before = this.terrainShares();
      const result = await job();
      const after = this.terrainShares();
      // Tiles left behind cost only room, which is no reason to call the change failed.
      for (const shareId of before)
        if (!after.includes(shareId)) await this.removeTerrain(shareId).catch(() => undefined);
      return result;
    });
  }
}
