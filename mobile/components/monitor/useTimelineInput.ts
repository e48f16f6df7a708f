import type { SiteTimeline } from '@sugarhouse/client/monitoring/useSiteTimeline';
import type { Span } from '@sugarhouse/core/monitoring/time';
import type { TimelineAction } from '@sugarhouse/core/monitoring/timeline';
import { useEffect, useMemo, useState } from 'react';

const EDGE_PX = 12;
const SLIDE_TICK_MS = 90;

export interface DragHandlers {
  /** Pixels from the left edge, from the first touch on. */
  onDrag: (x: number) => void;
  onRelease: () => void;
  /** 1 when fingers spread, and -1 when they close. */
  onPinch: (direction: 1 | -1) => void;
}

/** The cursor follows a finger, and a zoomed window slides on while the finger rests at its edge. */
export function useDragHandlers({ move }: SiteTimeline, width: number): DragHandlers {
  const [edge, setEdge] = useState<1 | -1 | null>(null);
  useEffect(() => {
    if (!edge) return;
    const timer = setInterval(() => move({ type: 'slide', direction: edge }), SLIDE_TICK_MS);
    return () => clearInterval(timer);
  }, [edge, move]);

  return useMemo(
    () => ({
      onDrag(x) {
        move({ type: 'drag', fraction: x / width });
        setEdge(x < EDGE_PX ? -1 : x > width - EDGE_PX ? 1 : null);
      },
      onRelease: () => setEdge(null),
      onPinch: (levels) => move({ type: 'zoomBy', levels }),
    }),
    [move, width],
  );
}

/** A slider's usual keys, and three of our own. */
export function actionForKey(key: string, season: Span, playing: boolean): TimelineAction | undefined {
  const actions: Record<string, TimelineAction> = {
    ArrowLeft: { type: 'step', steps: -1 },
    ArrowDown: { type: 'step', steps: -1 },
    ArrowRight: { type: 'step', steps: 1 },
    ArrowUp: { type: 'step', steps: 1 },
    PageDown: { type: 'step', steps: -6 },
    PageUp: { type: 'step', steps: 6 },
    Home: { type: 'jump', at: season.from },
    End: { type: 'jump', at: season.to },
    '+': { type: 'zoomBy', levels: 1 },
    '-': { type: 'zoomBy', levels: -1 },
    ' ': { type: playing ? 'pause' : 'play' },
  };
  return actions[key];
}
