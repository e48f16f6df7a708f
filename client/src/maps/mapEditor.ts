import { positionsOf, type Feature } from '@sugarhouse/core/maps/document';
import { FeatureIndex } from '@sugarhouse/core/maps/featureIndex';
import { boundsAround, distanceM, padBounds, type Position } from '@sugarhouse/core/maps/geodesy';
import { keepJoined, linesJoinedAt } from '@sugarhouse/core/maps/junctions';
import { newArea, newLine, newPin } from '@sugarhouse/core/maps/makers';
import { nextName } from '@sugarhouse/core/maps/names';
import {
  canDeletePoint,
  deletePoint,
  FEWEST_POINTS,
  insertPoint,
  movePoint,
  patched,
  type FeaturePatch,
} from '@sugarhouse/core/maps/reshape';
import { snapEnd } from '@sugarhouse/core/maps/snapping';
import { MAX_POINTS, type LatLon, type Line, type LinePoint, type Pin } from '@sugarhouse/core/records/map';
import type { Draft } from '@sugarhouse/core/records/record';
import type { RecordStore } from '../store/recordStore';
import { FeatureEdits } from './featureEdits';
import { followFeatures } from './followFeatures';
import { HeightFiller, type ElevationsAt } from './heightFiller';
import { Observable } from './observable';
import { sceneOfFeatures } from './scene';
import { hitTest } from './surface';
import type { Viewport } from './viewport';

export type Tool = 'select' | 'line' | 'pin' | 'measure' | 'area';

/** Point `at` of the selected feature, or the new one that would go in before it. */
export interface Handle {
  at: number;
  isNew: boolean;
}

export interface EditorState {
  tool: Tool;
  /** The points tapped so far with the line, area or measuring tool. */
  sketch: LinePoint[];
  selected: Feature | null;
  /** The point that the next tap moves, and that can be deleted. */
  activePoint: number | null;
  /** Whether lines that end on the selected feature stay on it when it is reshaped. True at each new selection. */
  keepsJoined: boolean;
  /** The selected feature as it would be if the dragged handle were dropped now. */
  held: { handle: Handle; feature: Feature } | null;
  /** The other features in and around the view. It stays the same while only the selected one changes. */
  background: readonly Feature[];
  viewport: Viewport | null;
  canUndo: boolean;
  /** Why the last edit was not saved. */
  error: string | null;
}

const SNAP_PX = 20;
/** Zoomed far out, a thumb covers a hillside. */
const MAX_SNAP_M = 30;
/** Taps closer than this are one tap that bounced. */
const BOUNCE_PX = 4;

/** One map being edited, with no view attached. A view feeds it taps and drags, and draws `editorScenes` of its state. */
export class MapEditor extends Observable<EditorState> {
  readonly index = new FeatureIndex();
  private readonly edits: FeatureEdits;
  private readonly heights: HeightFiller;
  private finishing?: Promise<boolean>;

  constructor(
    private readonly store: RecordStore,
    readonly mapId: string,
    private readonly newId: () => string,
  ) {
    super({
      tool: 'select',
      sketch: [],
      selected: null,
      activePoint: null,
      keepsJoined: true,
      held: null,
      background: [],
      viewport: null,
      canUndo: false,
      error: null,
    });
    this.edits = new FeatureEdits(store);
    this.heights = new HeightFiller(store, newId, () => this.set({}));
  }

  get isReadOnly(): boolean {
    return this.store.isReadOnly;
  }

  /** Follows the store until the returned function is called, which also keeps a drawing in progress. */
  open(): () => void {
    const stop = followFeatures(this.store, this.mapId, (changed) => {
      this.index.update(changed);
      this.heights.offer(changed);
      const { selected: before, activePoint, viewport, background } = this.state;
      const selected = (before && this.index.get(before.id)) ?? null;
      const keepsPoints = selected && before && positionsOf(selected).length === positionsOf(before).length;
      this.set({
        selected,
        activePoint: keepsPoints ? activePoint : null,
        background: changed.every(({ id }) => id === selected?.id)
          ? background
          : this.around(viewport, selected),
      });
    });
    return () => {
      stop();
      void this.finish();
    };
  }

  /** Call it again whenever terrain may have arrived: features without its heights then gain them. */
  setTerrain(elevationsAt: ElevationsAt): void {
    this.heights.elevationsAt = elevationsAt;
    this.heights.offer(this.index.all());
    this.setSketch(this.state.sketch);
  }

  isReadingHeights(id: string): boolean {
    return this.heights.isReading(id);
  }

  setViewport = (viewport: Viewport): void =>
    this.set({ viewport, background: this.around(viewport, this.state.selected) });

  /** Changing tools keeps what was drawn with the last one. */
  async chooseTool(tool: Tool): Promise<void> {
    if (this.isReadOnly && tool !== 'measure' && tool !== 'select') return;
    if (this.canFinish && !(await this.finish())) return;
    this.select(null);
    this.set({ tool });
  }

  select(id: string | null): void {
    const selected = id === null ? null : (this.index.get(id) ?? null);
    const background = this.around(this.state.viewport, selected);
    this.set({
      tool: 'select',
      sketch: [],
      selected,
      background,
      activePoint: null,
      keepsJoined: true,
      error: null,
    });
  }

  async tap(position: LatLon): Promise<void> {
    const { tool, sketch, activePoint, viewport } = this.state;
    if (!viewport) return;
    if (tool === 'pin') return void (await this.addPin(position));
    if (tool === 'select') {
      if (activePoint !== null) return this.drop({ at: activePoint, isNew: false }, position);
      const nearby = this.index.within(boundsAround(position, viewport.metresPerPixel * 50));
      return this.select(hitTest(sceneOfFeatures(nearby), position, viewport));
    }
    const [lat, lon] = tool === 'area' || sketch.length > 0 ? position : this.snap(position);
    const last = sketch.at(-1);
    const isBounce = last && distanceM(last, [lat, lon]) < BOUNCE_PX * viewport.metresPerPixel;
    if (!isBounce && sketch.length < MAX_POINTS) this.setSketch([...sketch, [lat, lon, null]]);
  }

  get canFinish(): boolean {
    const { tool, sketch } = this.state;
    return (tool === 'line' || tool === 'area') && sketch.length >= FEWEST_POINTS[tool];
  }

  /** Saves the sketch and selects it. If that fails, the sketch stays. */
  finish(): Promise<boolean> {
    if (!this.canFinish) return Promise.resolve(false);
    const { tool, sketch } = this.state;
    return (this.finishing ??= (
      tool === 'line'
        ? this.addLine({ points: sketch.map(([lat, lon]) => [lat, lon, null]) })
        : this.addArea(sketch)
    ).finally(() => (this.finishing = undefined)));
  }

  /** Snaps its two ends, unless that would leave nothing of it. */
  addLine(given: Pick<Line, 'points'> & Partial<Omit<Line, 'kind'>>, reachM?: number): Promise<boolean> {
    const last = given.points.length - 1;
    const snapped = given.points.map((point, at): LinePoint =>
      at === 0 || at === last ? [...this.snap(point, [given.id], reachM), point[2]] : point,
    );
    const points = distanceM(snapped[0]!, snapped[last]!) > 0 ? snapped : given.points;
    return this.add(newLine({ ...this.fresh('Line'), ...given, points }));
  }

  addArea(corners: readonly Position[]): Promise<boolean> {
    return this.add(newArea({ ...this.fresh('Area'), polygon: corners.map(([lat, lon]) => [lat, lon]) }));
  }

  addPin([lat, lon]: Position, type: Pin['type'] = 'other'): Promise<boolean> {
    return this.add(newPin({ id: this.newId(), mapId: this.mapId, lat, lon, type }));
  }

  /** Resolves to whether it was saved; if not, `state.error` says why. */
  change(id: string, patch: FeaturePatch | ((feature: Feature) => FeaturePatch)): Promise<boolean> {
    return this.attempt(this.edits.change(id, typeof patch === 'function' ? patch : () => patch));
  }

  remove(id: string): Promise<boolean> {
    return this.change(id, { deleted: true });
  }

  /** Takes back the last tapped point, else the last saved edit. */
  async undo(): Promise<void> {
    if (this.state.sketch.length > 0) this.setSketch(this.state.sketch.slice(0, -1));
    else await this.attempt(this.edits.undo());
  }

  drag(handle: Handle, position: LatLon): void {
    const { selected } = this.state;
    if (selected)
      this.set({ held: { handle, feature: patched(selected, this.reshape(selected, handle, position)) } });
  }

  async drop(handle: Handle, position: LatLon): Promise<void> {
    const { selected } = this.state;
    if (selected) await this.changeShape(selected.id, (feature) => this.reshape(feature, handle, position));
    this.set({ held: null, activePoint: null });
  }

  activatePoint(at: number | null): void {
    this.set({ activePoint: at === this.state.activePoint ? null : at });
  }

  setKeepsJoined = (keepsJoined: boolean): void => this.set({ keepsJoined });

  async deleteActivePoint(): Promise<void> {
    const { selected, activePoint } = this.state;
    if (!selected || activePoint === null) return;
    this.set({ activePoint: null });
    await this.changeShape(selected.id, (feature) =>
      feature.kind !== 'pin' && canDeletePoint(feature) ? deletePoint(feature, activePoint) : {},
    );
  }

  private changeShape(id: string, plan: (feature: Feature) => FeaturePatch): Promise<boolean> {
    const { keepsJoined } = this.state;
    return this.attempt(
      this.edits.change(id, plan, (feature, patch) =>
        keepsJoined ? [...keepJoined(this.index, feature, patch)] : [],
      ),
    );
  }

  private reshape(feature: Feature, { at, isNew }: Handle, position: LatLon): FeaturePatch {
    if (isNew && feature.kind !== 'pin') return insertPoint(feature, at, position);
    const isEnd = feature.kind === 'line' && (at === 0 || at === feature.points.length - 1);
    if (!isEnd) return movePoint(feature, at, position);
    const comingAlong = this.state.keepsJoined ? linesJoinedAt(this.index, feature, at) : [];
    return movePoint(
      feature,
      at,
      this.snap(
        position,
        [feature, ...comingAlong].map(({ id }) => id),
      ),
    );
  }

  private snap(position: Position, ignoredIds?: (string | undefined)[], reachM?: number): LatLon {
    const thumbM = Math.min(MAX_SNAP_M, SNAP_PX * (this.state.viewport?.metresPerPixel ?? 0));
    return snapEnd(this.index, position, reachM ?? thumbM, ignoredIds);
  }

  private fresh(stem: string): { id: string; mapId: string; name: string } {
    return { id: this.newId(), mapId: this.mapId, name: nextName(stem, this.index.all()) };
  }

  private async add(draft: Draft<Feature>): Promise<boolean> {
    const isSaved = await this.attempt(this.edits.add(draft));
    if (isSaved) this.select(draft.id);
    return isSaved;
  }

  private async attempt(saving: Promise<void>): Promise<boolean> {
    const error = await saving.then(
      () => null,
      (cause: Error) => cause.message,
    );
    this.set({ error, canUndo: this.edits.canUndo });
    return error === null;
  }

  /** Shows the points at once, and their heights when the terrain has been read. */
  private setSketch(sketch: LinePoint[]): void {
    this.set({ sketch });
    if (sketch.length === 0) return;
    this.heights.elevationsAt?.(sketch.map(([lat, lon]) => [lat, lon])).then(
      (heights) => {
        if (this.state.sketch === sketch)
          this.set({ sketch: sketch.map(([lat, lon], at) => [lat, lon, heights[at] ?? null]) });
      },
      () => undefined,
    );
  }

  /** Reaches past the edges by half a screen, so that a pan shows no bare ground. */
  private around(viewport: Viewport | null, selected: Feature | null): Feature[] {
    return viewport
      ? this.index
          .within(padBounds(viewport.bounds, viewport.metresPerPixel * 400))
          .filter((feature) => feature !== selected)
      : [];
  }
}
