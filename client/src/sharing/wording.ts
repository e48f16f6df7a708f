import { formatContents } from '@sugarhouse/core/maps/wording';
import type { MapDocument } from '@sugarhouse/core/records/map';

/** `link`: the code holds an ID on our server. `frames`: the code holds the map itself. */
export type ShareWay = 'link' | 'frames';

export const WAY_OPTIONS = [
  { value: 'link', label: 'Link' },
  { value: 'frames', label: 'No signal' },
] as const;

export const TOO_MANY_FRAMES =
  'This map is too large to scan from a screen. Send it as a file, or share its link.';

const KEPT_COPIES = 'Anyone who has opened it keeps their copy, but gets no more changes.';

export const REPLACE_QUESTION = {
  title: 'Replace this code?',
  message: `The old code stops working at once, on printed sheets too. ${KEPT_COPIES}`,
  confirmLabel: 'Replace code',
};

export const STOP_QUESTION = {
  title: 'Stop sharing this map?',
  message: `The code stops working at once. ${KEPT_COPIES}`,
  confirmLabel: 'Stop sharing',
};

/** For a map with a live link, by the way that is showing. */
export const SHARED_NOTICES: Record<ShareWay, string> = {
  link: 'This map is shared. Anyone who has this code can see it, until you stop sharing.',
  frames: 'This map is also shared by link. You can stop that under Link.',
};

export const UNSHARED = {
  title: 'Not shared',
  message:
    'No link opens this map. Start one, and anyone who has its code can see the map until you stop it.',
  action: 'Start sharing',
};

export const LINK_EXPLANATION =
  'This code is a link. Any phone’s camera opens it, with no app or account, and it follows your changes.';

/** `whyNoLink` is a sentence, or null if the way was chosen. */
export const explainFrames = (whyNoLink: string | null): string =>
  `${whyNoLink ? `${whyNoLink} So the` : 'The'} map itself travels in this code. On the other phone, tap Import via QR.`;

/** What a receiver will and will not see. */
export function describeShare(copy: MapDocument, way: ShareWay): { seen: string[]; unseen: string } {
  const ownTerrain = way === 'link' ? ['Your terrain around this map'] : [];
  const contents = formatContents(copy);
  return {
    seen: [
      contents ? `${contents}, with their figures` : 'The map’s name, and whatever you draw on it',
      ...(copy.map.terrain === 'sample' ? ['The simulated hillside'] : ownTerrain),
      'The bill of materials, by their own tubing numbers',
    ],
    unseen: 'Not your prices, log or other maps',
  };
}
