import { featuresOf } from '@sugarhouse/core/maps/document';
import type { MapDocument } from '@sugarhouse/core/records/map';
import type { FrameCycle } from '@sugarhouse/core/sharing/frames';
import { MAP_FILE_EXTENSION } from '@sugarhouse/core/sharing/mapFile';
import { sharedCopy } from '@sugarhouse/core/sharing/sharedCopy';
import { MAX_PRINTED_FRAMES, renderWallSheet } from '@sugarhouse/core/sharing/wallSheet';
import { useEffect, useMemo, useState } from 'react';
import type { FileToSave } from '../files';
import { useIsOnline, useSession, useUnits } from '../state/hooks';
import { useIsReadOnly } from '../store/hooks';
import type { PackedMap } from './codec';
import { loadCodec } from './loadCodec';
import { useShareLink, type ShareLink } from './useShareLink';
import { explainFrames, LINK_EXPLANATION, TOO_MANY_FRAMES, type ShareWay } from './wording';

export type ShareCode =
  /** Nothing is drawn on the map. */
  | { state: 'empty' }
  | { state: 'preparing' }
  | { state: 'link'; link: ShareLink }
  /** Start again with `replace`. */
  | { state: 'stopped' }
  | { state: 'frames'; cycle: FrameCycle }
  | { state: 'failed'; message: string; retry?: () => void };

export interface ShareView {
  code: ShareCode;
  way: ShareWay;
  /** Says which way this is, and why. */
  explanation: string;
  /** Null where only the no-signal way is open: a guest's map, or the sample. */
  chooseWay: ((way: ShareWay) => void) | null;
  /** Exactly what a receiver gets. */
  copy: MapDocument;
  /** How many pins have a note. */
  noteCount: number;
  withNotes: boolean;
  chooseNotes: (withNotes: boolean) => Promise<void>;
  /** Ends the old link at once, and starts a new one. */
  replace: () => Promise<void>;
  stop: () => Promise<void>;
  /** The payload of the no-signal code. */
  file: () => Promise<FileToSave>;
  /** The wall sheet as an HTML document. Null while there is no code, or it has too many frames to print. */
  sheet: ((qrMarkup: (value: string) => string) => string) | null;
}

const packCopy = async (copy: MapDocument): Promise<PackedMap> => (await loadCodec()).pack(copy);

function useFrames(copy: MapDocument, isWanted: boolean): ShareCode {
  const [made, setMade] = useState<{ copy: MapDocument; code: ShareCode }>();
  useEffect(() => {
    if (!isWanted) return;
    let isCurrent = true;
    void packCopy(copy)
      .then(({ cycle }): ShareCode =>
        cycle ? { state: 'frames', cycle } : { state: 'failed', message: TOO_MANY_FRAMES },
      )
      .catch(({ message }: Error): ShareCode => ({ state: 'failed', message }))
      .then((code) => isCurrent && setMade({ copy, code }));
    return () => void (isCurrent = false);
  }, [copy, isWanted]);
  return made?.copy === copy ? made.code : { state: 'preparing' };
}

/** All that a Share view shows and does. It picks the link where it can be had, else the map in the code itself. */
export function useShare(document: MapDocument): ShareView {
  const units = useUnits();
  const isOnline = useIsOnline();
  const isGuest = useSession() === null;
  const isReadOnly = useIsReadOnly();
  const [chosen, chooseWay] = useState<ShareWay | null>(null);
  const [linkTrouble, setLinkTrouble] = useState<string | null>(null);
  const [chosenNotes, setChosenNotes] = useState(false);

  const canLink = !isGuest && !isReadOnly;
  const isEmpty = featuresOf(document).length === 0;
  const way = canLink ? (chosen ?? (linkTrouble ? 'frames' : 'link')) : 'frames';
  const { query, change, stop } = useShareLink(document.map.id, way === 'link' && isOnline && !isEmpty);
  const linkError = query.isFetching ? undefined : query.error?.message;
  // Once made, the fall back holds: a flicker of signal must not change the code under someone's scanner.
  if (!linkTrouble && (linkError || !isOnline)) setLinkTrouble(linkError ?? 'There is no signal.');
  const whyNoLink = isGuest ? 'You are not signed in.' : linkTrouble;
  const withNotes = way === 'link' ? (query.data?.withNotes ?? false) : chosenNotes;
  const copy = useMemo(() => sharedCopy(document, { withNotes }), [document, withNotes]);
  const frames = useFrames(copy, way === 'frames' && !isEmpty);

  function linkCode(): ShareCode {
    if (linkError) return { state: 'failed', message: linkError, retry: () => void query.refetch() };
    if (query.data) return { state: 'link', link: query.data };
    if (query.data === null) return { state: 'stopped' };
    return isOnline ? { state: 'preparing' } : { state: 'failed', message: 'A link needs signal.' };
  }
  const code: ShareCode = isEmpty ? { state: 'empty' } : way === 'link' ? linkCode() : frames;

  function sheet(): ShareView['sheet'] {
    if (code.state === 'link') return (qrMarkup) => renderWallSheet(copy, code.link, qrMarkup, units);
    if (code.state !== 'frames' || code.cycle.sliceCount > MAX_PRINTED_FRAMES) return null;
    const { sliceCount: length, frameAt } = code.cycle;
    return (qrMarkup) =>
      renderWallSheet(
        copy,
        { frames: Array.from({ length }, (_, index) => frameAt(index)) },
        qrMarkup,
        units,
      );
  }

  return {
    code,
    way,
    explanation: way === 'link' ? LINK_EXPLANATION : explainFrames(chosen || isReadOnly ? null : whyNoLink),
    chooseWay: canLink ? chooseWay : null,
    copy,
    noteCount: document.pins.filter(({ note }) => note !== '').length,
    withNotes,
    async chooseNotes(wanted) {
      if (way === 'link') await change({ withNotes: wanted });
      setChosenNotes(wanted);
    },
    replace: () => change({ replace: true }),
    stop,
    file: async () => ({
      name: copy.map.name + MAP_FILE_EXTENSION,
      mimeType: 'application/octet-stream',
      content: (await packCopy(copy)).bytes,
    }),
    sheet: sheet(),
  };
}
