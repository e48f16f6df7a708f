import { isLabelCode, labelCodeOf } from '../log/barrels/labelCode';
import { ShareProblem } from './problems';
import { isShareId, SHARE_ID_LENGTH, tidyShareId } from './shareId';

export const FRAME_PREFIX = 'SUGARHOUSE:MAP';
/** The most that a QR code holds. */
const MAX_CODE_LENGTH = 7089;
const LINK = /(?:(https?:\/\/[^\s/]{1,260})\/|sugarhouse:\/\/)s\/([\w-]+)/i;
const SAMPLE_LABEL = labelCodeOf({ id: 'sample-' });

export interface ShareAddress {
  shareId: string;
  /** The server that a link names. It is compared with ours and never called. */
  origin: string | null;
}

export type Code = ({ kind: 'id' } & ShareAddress) | { kind: 'frame'; text: string };

/** Tells what was scanned, typed or pasted, and throws a `ShareProblem` if it cannot lead to a map. */
export function readCode(untrimmed: string, source: 'camera' | 'typed'): Code {
  const text = untrimmed.trim();
  if (text.length > MAX_CODE_LENGTH) throw new ShareProblem('foreign');
  if (text.startsWith(FRAME_PREFIX)) return { kind: 'frame', text };
  if (isLabelCode(text))
    throw new ShareProblem(text.startsWith(SAMPLE_LABEL) ? 'sampleLabel' : 'barrelLabel');

  const link = LINK.exec(text);
  const shareId = tidyShareId(link?.[2] ?? text);
  if (isShareId(shareId)) return { kind: 'id', shareId, origin: link?.[1]?.toLowerCase() ?? null };
  if (source === 'typed' && /^[0-9A-Z]+$/.test(shareId) && (!link || shareId.length > SHARE_ID_LENGTH / 2))
    throw new ShareProblem('typo');
  throw new ShareProblem(link && shareId.length === SHARE_ID_LENGTH ? 'damaged' : 'foreign');
}
