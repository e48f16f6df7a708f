import { documentBounds } from '@sugarhouse/core/maps/document';
import type { MapDocument } from '@sugarhouse/core/records/map';
import { PROBLEM_MESSAGES, ShareProblem } from '@sugarhouse/core/sharing/problems';
import { shareTerrainPath } from '@sugarhouse/core/sharing/protocol';
import { isShareId, tidyShareId } from '@sugarhouse/core/sharing/shareId';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { OWN_TERRAIN_PATH } from '../terrain/device';
import { useSavedArea } from '../terrain/useSavedArea';
import { terrainShareOf, type Received } from './receivedShelf';
import { useReceivedMaps, useRefreshing } from './useReceivedMaps';

/** Past this, the receiver decides, under Terrain. */
const UNASKED_TERRAIN_BYTES = 25e6;
const KEY_PREFIX = 'shared-';

export type ReceivedView =
  | { state: 'loading' }
  /** The ID is kept, and the map comes when there is signal. */
  | { state: 'waiting'; shareId: string }
  | { state: 'failed'; message: string; retry?: () => void }
  /** Give `terrainPath` to `TerrainPathContext`. */
  | { state: 'ready'; document: MapDocument; notice: string; listNotice: string; terrainPath: string };

function noticeOf({ document, link, problem }: Received, wasChanged: boolean): string {
  const simulated = document?.map.terrain === 'sample' ? ' Simulated hillside.' : '';
  if (problem === 'newer') return 'Read-only copy. Update the app to get its owner’s changes.';
  if (problem) return `Read-only copy. Its owner no longer shares it.${simulated}`;
  if (wasChanged) return `Read-only copy. Its owner has changed it since you last looked.${simulated}`;
  return `Read-only copy, shared with you${link ? '' : ' by code or file'}.${simulated}`;
}

/** Two people comparing their bills of materials must know why they may differ. */
function listNoticeOf({ link, isRounded = !link }: Received): string {
  const rounded = isRounded
    ? ' It came by code or file, so amounts may differ a little from its owner’s.'
    : '';
  return `Listed by your tubing numbers and prices.${rounded}`;
}

/** The map that a share ID or a kept map's key names. A kept copy opens at once, and is then brought up to date. */
export function useReceivedMap(typed: string): ReceivedView {
  const code = typed.startsWith(KEY_PREFIX) ? typed : tidyShareId(typed);
  const { received, maps, readError } = useReceivedMaps();
  const kept = received.find(code);
  useRefreshing(true, code);
  const fetching = useQuery({
    queryKey: ['receivedMaps', 'open', code],
    enabled: maps !== undefined && !kept,
    gcTime: 0,
    async queryFn() {
      if (code.startsWith(KEY_PREFIX))
        throw new Error('This map is not on this device. Scan its code again.');
      if (!isShareId(code)) throw new ShareProblem('typo');
      return (await received.open({ shareId: code, origin: null })).key;
    },
  });

  const [wasChanged, setWasChanged] = useState(false);
  if (kept?.isChanged && !wasChanged) setWasChanged(true);
  // Should this fail, the map is only marked as changed once more.
  useEffect(
    () => void (kept?.isChanged && received.markSeen(kept.key).catch(() => undefined)),
    [received, kept],
  );

  if (readError) return { state: 'failed', message: readError, retry: () => void received.load() };
  if (!kept)
    return fetching.error ? { state: 'failed', message: fetching.error.message } : { state: 'loading' };
  const { document, problem } = kept;
  if (!document)
    return problem
      ? { state: 'failed', message: PROBLEM_MESSAGES[problem] }
      : { state: 'waiting', shareId: code };
  const terrainShare = terrainShareOf(kept);
  const terrainPath = terrainShare ? shareTerrainPath(terrainShare) : OWN_TERRAIN_PATH;
  return {
    state: 'ready',
    document,
    notice: noticeOf(kept, wasChanged),
    listNotice: listNoticeOf(kept),
    terrainPath,
  };
}

/** Saves the terrain around a received map, so that it shows in the woods too. */
export function useKeptTerrain(document: MapDocument): void {
  const isReal = document.map.terrain === 'server';
  const bounds = useMemo(() => (isReal ? documentBounds(document) : null), [document, isReal]);
  const area = useSavedArea(document.map, bounds);
  const isDue = area.state === 'unsaved' && area.error === null && area.missingBytes <= UNASKED_TERRAIN_BYTES;
  const save = useEffectEvent(area.save);
  useEffect(() => void (isDue && save()), [isDue]);
}
