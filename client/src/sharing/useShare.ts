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
import { useSharedMapIds } from './useSharedMapIds';
import { useShareLink, type OnOpening, type ShareLink } from './useShareLink';
import { explainFrames, LINK_EXPLANATION, SHARED_NOTICES, TOO_MANY_FRAMES, type ShareWay } from './wording';

export type ShareCode =
  /** Nothing is drawn on the map. */
  | { state: 'empty' }
  | { state: 'preparing' }
  | { state: 'link'; link: ShareLink }
  /** There is no link until `start`. */
  | { state: 'unshared' }
  | { state: 'frames'; cycle: FrameCycle }
  | { state: 'failed'; message: string; retry?: () => void };

export interface ShareView {
  code: ShareCode;
  way: ShareWay;
  /** Says which way this is, and why. */
  explanation: string;
  /** Says that the map has a live link. Null if it has none. */
  notice: string | null;
  /** Null where there is no choice: a guest's map, the sample, or an empty map. */
  chooseWay: ((way: ShareWay) => void) | null;
  /** Exactly what a receiver gets. */
  copy: MapDocument;
  /** How many pins have a note. */
  noteCount: number;
  withNotes: boolean;
  /** False until the server has said whether a link shows them. */
  canChooseNotes: boolean;
  chooseNotes: (withNotes: boolean) => Promise<void>;
  start: () => Promise<void>;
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
export function useShare(document: MapDocument, onOpening: OnOpening): ShareView {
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
  const { query, change, stop } = useShareLink(
    document.map.id,
    way === 'link' && isOnline,
    isEmpty ? 'read' : onOpening,
  );
  const linkError = query.isFetching ? undefined : query.error?.message;
  // Once made, the fall back holds: a flicker of signal must not change the code under someone's scanner.
  if (!linkTrouble && (linkError || !isOnline)) setLinkTrouble(linkError ?? 'There is no signal.');
  const whyNoLink = isGuest ? 'You are not signed in.' : linkTrouble;
  const link = way === 'link' ? query.data : undefined;
  const wasShared = useSharedMapIds().includes(document.map.id) && canLink;
  const isShared = way === 'link' ? Boolean(link) : wasShared;
  const withNotes = link?.withNotes ?? chosenNotes;
  const copy = useMemo(() => sharedCopy(document, { withNotes }), [document, withNotes]);
  const frames = useFrames(copy, way === 'frames' && !isEmpty);

  function linkCode(): ShareCode {
    if (linkError) return { state: 'failed', message: linkError, retry: () => void query.refetch() };
    if (link) return { state: 'link', link };
    if (link === null) return { state: 'unshared' };
    return isOnline ? { state: 'preparing' } : { state: 'failed', message: 'A link needs signal.' };
  }
  // A map that was emptied may still have a live link, which must stay in reach to be stopped.
  const code: ShareCode = isEmpty && !link ? { state: 'empty' } : way === 'link' ? linkCode() : frames;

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
    notice: isShared ? SHARED_NOTICES[way] : null,
    chooseWay: canLink && !isEmpty ? chooseWay : null,
    copy,
    noteCount: document.pins.filter(({ note }) => note !== '').length,
    withNotes,
    canChooseNotes: way === 'frames' || link !== undefined,
    async chooseNotes(wanted) {
      if (link) await change({ withNotes: wanted });
      setChosenNotes(wanted);
    },
    start: () => change({ resume: true, withNotes }),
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
