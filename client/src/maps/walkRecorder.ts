import { addFix, startWalk, walkedLine, walkSchema, type Fix, type Walk } from '@sugarhouse/core/maps/walk';
import type { DeviceStorage } from '../store/deviceStorage';
import { GUEST } from '../store/recordStore';
import type { MapEditor } from './mapEditor';
import { Observable } from './observable';

/** A walk's ends join what is within a GPS fix's usual error of them. */
const SNAP_M = 8;

export interface WalkState {
  /** Undefined until storage has been read; null when there is no walk. */
  walk: Walk | null | undefined;
  error: string | null;
}

/** Keeps the walk in progress on this device, apart from the synced records, so no other phone can add to it. */
export class WalkRecorder extends Observable<WalkState> {
  /** The owner's key, then the one it had if the walk began before signing in. */
  private readonly keys: [string, string];

  constructor(
    private readonly storage: DeviceStorage,
    owner: string,
    mapId: string,
  ) {
    super({ walk: undefined, error: null });
    this.keys = [`walks/${owner}/${mapId}`, `walks/${GUEST}/${mapId}`];
  }

  /** A failed read leaves the walk unknown, so that nothing is written over it. */
  async load(): Promise<void> {
    try {
      const stored = (await this.storage.read(this.keys)).find((value) => value !== null);
      this.set({ walk: stored ? walkSchema.parse(JSON.parse(stored)) : null, error: null });
    } catch {
      this.set({ error: 'An earlier walk on this map could not be read. Try again, or discard it.' });
    }
  }

  /** Begins a walk, unless one is waiting to go on. */
  async begin(lineId: string): Promise<void> {
    if (this.state.walk === undefined) await this.load();
    if (this.state.walk === null) this.set({ walk: startWalk(lineId) });
  }

  async add(fix: Fix): Promise<void> {
    const walk = this.state.walk && addFix(this.state.walk, fix);
    if (!walk || walk === this.state.walk) return;
    this.set({ walk });
    await this.write(() => this.storage.write([[this.keys[0], JSON.stringify(walk)]]));
  }

  /** Saves the line, and only then forgets the walk. */
  async finish(editor: MapEditor): Promise<void> {
    const { walk } = this.state;
    if (walk && (await editor.addLine({ id: walk.lineId, ...walkedLine(walk) }, SNAP_M)))
      await this.discard();
  }

  async discard(): Promise<void> {
    this.set({ walk: null });
    await this.write(() => this.storage.remove(this.keys));
  }

  private async write(job: () => Promise<void>): Promise<void> {
    const error = await this.storage.exclusive(this.keys[0], job).then(
      () => null,
      () => 'This device’s storage is full or failing, so the walk would be lost if the app closed.',
    );
    if (error !== this.state.error) this.set({ error });
  }
}
