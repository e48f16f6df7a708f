import { FINEST_STEP_MS } from './series';
import { clampTo, DAY_MS, HOUR_MS, isWithin, type Span, type UtcOffset } from './time';

/** Widest first. */
export const ZOOMS = ['season', 'week', 'day'] as const;
export type Zoom = (typeof ZOOMS)[number];

const SCALES: Record<Zoom, { widthMs: number; stepMs: number; playMs: number }> = {
  season: { widthMs: Infinity, stepMs: DAY_MS, playMs: 2 * HOUR_MS },
  week: { widthMs: 7 * DAY_MS, stepMs: HOUR_MS, playMs: HOUR_MS },
  day: { widthMs: DAY_MS, stepMs: FINEST_STEP_MS, playMs: FINEST_STEP_MS },
};

export interface Timeline {
  /** The time being looked at. Null follows the clock. */
  cursor: number | null;
  zoom: Zoom;
  /** The middle of the window. It stays put under a dragging finger. */
  center: number;
  playing: boolean;
}

export const LIVE_TIMELINE: Timeline = { cursor: null, zoom: 'season', center: 0, playing: false };

export interface TimelineBounds {
  season: Span;
  now: number;
}

export type TimelineAction =
  | { type: 'drag'; fraction: number }
  | { type: 'step'; steps: number }
  | { type: 'jump'; at: number; zoom?: Zoom }
  | { type: 'zoom'; zoom: Zoom }
  | { type: 'zoomBy'; levels: 1 | -1 }
  /** Slides a zoomed window along, with the cursor, while a finger rests at its edge. */
  | { type: 'slide'; direction: 1 | -1 }
  | { type: 'play' | 'pause' | 'tick' | 'live' };

export function windowOf({ cursor, zoom, center }: Timeline, { season, now }: TimelineBounds): Span {
  const half = Math.min(SCALES[zoom].widthMs, season.to - season.from) / 2;
  // A live window moves an hour at a time, so that its charts are not redrawn on every tick of the clock.
  const wanted = cursor === null ? Math.ceil(now / HOUR_MS) * HOUR_MS : center;
  const middle = clampTo(wanted, { from: season.from + half, to: season.to - half });
  return { from: middle - half, to: middle + half };
}

export function moveTimeline(timeline: Timeline, action: TimelineAction, bounds: TimelineBounds): Timeline {
  const { season, now } = bounds;
  const window = windowOf(timeline, bounds);
  const width = window.to - window.from;
  const middle = window.from + width / 2;
  const at = timeline.cursor ?? now;
  const { stepMs, playMs } = SCALES[timeline.zoom];
  const movedTo = (wanted: number, playing = false): Timeline => {
    const cursor = clampTo(Math.round(wanted / FINEST_STEP_MS) * FINEST_STEP_MS, season);
    // A running season ends on the step after now. Nothing is known there yet, so its end is Live.
    if (cursor > now && season.to - now <= FINEST_STEP_MS)
      return { ...timeline, cursor: null, playing: false };
    return { ...timeline, cursor, center: isWithin(cursor, window) ? middle : cursor, playing };
  };

  switch (action.type) {
    case 'drag':
      return { ...movedTo(clampTo(window.from + action.fraction * width, window)), center: middle };
    case 'step':
      return movedTo(at + action.steps * stepMs);
    case 'jump':
      return { ...movedTo(action.at), center: action.at, zoom: action.zoom ?? timeline.zoom };
    case 'zoom':
      return { ...timeline, zoom: action.zoom, center: at };
    case 'zoomBy':
      return {
        ...timeline,
        zoom: ZOOMS[ZOOMS.indexOf(timeline.zoom) + action.levels] ?? timeline.zoom,
        center: at,
      };
    case 'slide':
      return { ...movedTo(at + action.direction * playMs), center: middle + action.direction * playMs };
    case 'play':
      return movedTo(at > season.to - playMs ? window.from : at, true);
    case 'tick':
      return timeline.playing ? movedTo(at + playMs, at + playMs < season.to) : timeline;
    case 'pause':
      return { ...timeline, playing: false };
    case 'live':
      return { ...timeline, cursor: null, playing: false };
  }
}

export interface Tick {
  at: number;
  /** Ticks at midnight name the day; the others name the hour. */
  startsDay: boolean;
}

const TICK_STEPS_MS = [0.25, 0.5, 1, 2, 4, 7, 14, 28, 56, 112].map((days) => days * DAY_MS);

/** At most `maxCount` round times of the site's wall clock. */
export function ticksOf(window: Span, maxCount: number, utcOffsetAt: UtcOffset): Tick[] {
  const width = window.to - window.from;
  const stepMs = TICK_STEPS_MS.find((step) => width / step <= maxCount) ?? width;
  const ticks: Tick[] = [];
  const firstWall = Math.ceil((window.from + utcOffsetAt(window.from)) / stepMs) * stepMs;
  for (let wall = firstWall; wall - utcOffsetAt(window.to) <= window.to; wall += stepMs) {
    const at = wall - utcOffsetAt(wall - utcOffsetAt(wall));
    if (isWithin(at, window)) ticks.push({ at, startsDay: wall % DAY_MS === 0 });
  }
  return ticks;
}
