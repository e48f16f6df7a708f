import { useIsFocused } from '@react-navigation/native';
import type { MapEditor } from '@sugarhouse/client/maps/mapEditor';
import { centerToReveal } from '@sugarhouse/client/maps/viewport';
import { WalkRecorder } from '@sugarhouse/client/maps/walkRecorder';
import { useRuntime } from '@sugarhouse/client/state/hooks';
import { useOwnRecordStore } from '@sugarhouse/client/store/hooks';
import { boundsAround, type Bounds, type Position } from '@sugarhouse/core/maps/geodesy';
import { isAccurate, positionOfFix, type Fix, type Walk } from '@sugarhouse/core/maps/walk';
import { useEffect, useMemo, useRef, useState, useSyncExternalStore } from 'react';
import { LOCATION_PROBLEMS, useGps } from './useGps';

const LOCATED_RADIUS_M = 150;

export interface Fieldwork {
  fix: Fix | null;
  /** Location was asked for and no fix has come yet. */
  isSearching: boolean;
  locate: () => void;
  walk: Walk | null;
  /** False while a walk waits to be resumed. */
  isRecording: boolean;
  record: () => Promise<void>;
  stop: () => Promise<void>;
  discard: () => Promise<void>;
  problem: string | null;
  dismissProblem: () => void;
}

/** Where the producer is, and the line being walked. */
export function useFieldwork(
  editor: MapEditor,
  fit: (bounds: Bounds) => void,
  pan: (center: Position) => void,
): Fieldwork {
  const { storage, newId } = useRuntime();
  const { owner } = useOwnRecordStore();
  const recorder = useMemo(() => new WalkRecorder(storage, owner, editor.mapId), [storage, owner, editor]);
  const { walk, error } = useSyncExternalStore(recorder.subscribe, recorder.getState);
  useEffect(() => void (editor.isReadOnly || recorder.load()), [editor, recorder]);

  const [isLocating, setLocating] = useState(false);
  const [isRecording, setRecording] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  const goesToNextFix = useRef(false);
  const goTo = (fix: Fix): void => fit(boundsAround(positionOfFix(fix), LOCATED_RADIUS_M));

  const isOn = (useIsFocused() && isLocating) || isRecording;
  const fix = useGps(isOn, {
    onFix(next) {
      if (isRecording) void recorder.add(next);
      const { viewport } = editor.state;
      const isLeavingView =
        isRecording && viewport && isAccurate(next) && centerToReveal([positionOfFix(next)], viewport);
      if (goesToNextFix.current) goTo(next);
      else if (isLeavingView) pan(positionOfFix(next));
      goesToNextFix.current = false;
    },
    onFailure(failure) {
      setProblem(LOCATION_PROBLEMS[failure]);
      setLocating(false);
      setRecording(false);
      if (walk?.kept.length === 0) void recorder.discard();
    },
  });

  function locate(): void {
    setProblem(null);
    if (fix) goTo(fix);
    else goesToNextFix.current = true;
  }

  return {
    fix,
    isSearching: isOn && !fix,
    locate() {
      locate();
      setLocating(true);
    },
    walk: walk ?? null,
    isRecording,
    async record() {
      await editor.chooseTool('select');
      await recorder.begin(newId());
      if (!recorder.state.walk) return;
      locate();
      setRecording(true);
      if (fix && Date.now() - fix.at < 10_000) await recorder.add(fix);
    },
    async stop() {
      setRecording(false);
      if (!(await recorder.finish(editor)))
        setProblem('No line was made: it needs two good GPS fixes some steps apart.');
    },
    async discard() {
      setRecording(false);
      await recorder.discard();
    },
    problem: problem ?? error,
    dismissProblem: () => setProblem(null),
  };
}
