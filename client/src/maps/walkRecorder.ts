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
      this.set({ error: 'An earlier walk on this map could not be read. Tap Walk line to try again.' });
    }
  }

  /** Begins a walk, unless one is waiting to go on. */
  async begin(lineId: string): Promise<void> {
    if (this.state.walk === undefined) await this.load();
    if (this.state.walk === null) this.set({ walk: startWalk(lineId) });
  }

  /** A point is shown once it is stored. If storage fails, the walk goes on in memory and says so. */
  add(fix: Fix): Promise<void> {
    return this.inTurn(async () => {
      const walk = this.state.walk && addFix(this.state.walk, fix);
      if (!walk || walk === this.state.walk) return;
      this.set({ walk, error: await problemOf(this.storage.write([[this.keys[0], JSON.stringify(walk)]])) });
    });
  }

  /** Saves the line, and only then forgets the walk. Resolves to false if there was too little of it for a line. */
  finish(editor: MapEditor): Promise<boolean> {
    return this.inTurn(async () => {
      const { walk } = this.state;
      if (!walk) return true;
      const line = walkedLine(walk);
      const isLine = line.points.length > 1;
      if (!isLine || (await editor.addLine({ id: walk.lineId, ...line }, SNAP_M))) await this.forget();
      return isLine;
    });
  }

  discard(): Promise<void> {
    return this.inTurn(() => this.forget());
  }

  private async forget(): Promise<void> {
    this.set({ walk: null, error: await problemOf(this.storage.remove(this.keys)) });
  }

  private inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
    return this.storage.exclusive(this.keys[0], job);
  }
}

const problemOf = (writing: Promise<void>): Promise<string | null> =>
  writing.then(
    () => null,
    () => 'This device’s storage is full or failing, so the walk would be lost if the app closed.',
  );
