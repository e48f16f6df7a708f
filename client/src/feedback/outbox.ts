import { FEEDBACK_PATH, type Feedback } from '@sugarhouse/core/feedback/feedback';
import { ApiError, isUnauthorized, readJson, type ApiClient } from '../api/apiClient';
import { removeByPrefix, type DeviceStorage } from '../store/deviceStorage';
import { GUEST } from '../store/recordStore';
import { decodeBase64 } from './screenshot';

/** Android cannot read back a stored value over about 2 MB. */
const PIECE_CHARACTERS = 500_000;
const SCREENSHOT_TIMEOUT_MS = 5 * 60_000;
const PARTS = ['text', 'screenshot'] as const;
type Part = (typeof PARTS)[number];
/** Answers that a second try would get again. */
const FINAL_STATUSES: Record<Part, number[]> = { text: [400, 413], screenshot: [400, 404, 413, 415] };

type Progress = 'waiting' | 'sent' | 'refused';

export interface KeptFeedback {
  message: Feedback;
  text: Progress;
  screenshot: Progress | null;
  screenshotPieces: number;
  /** The server's reason for a refused part. */
  refusal?: string;
}

export const isWaiting = (kept: KeptFeedback): boolean => PARTS.some((part) => isDue(kept, part));

const isDue = (kept: KeptFeedback, part: Part): boolean =>
  kept[part] === 'waiting' && (part === 'text' || kept.text === 'sent');

// An account's id in the key has the value erased with that account.
const messagesOf = (accountId: string | null): string => `feedback/${accountId ?? GUEST}/messages/`;
const keyOf = ({ accountId, id }: Feedback): string => messagesOf(accountId) + id;
const piecesOf = ({ accountId, id }: Feedback): string => `feedback/${accountId ?? GUEST}/screenshots/${id}/`;
const pieceKeys = ({ message, screenshotPieces }: KeptFeedback): string[] =>
  Array.from({ length: screenshotPieces }, (_, index) => piecesOf(message) + index);

/** The feedback written on this device by guests and by one account. It is stored first, and sent when it can be. */
export class Outbox {
  constructor(
    private readonly storage: DeviceStorage,
    private readonly api: ApiClient,
    readonly accountId: string | null,
  ) {}

  /** Oldest first. */
  async list(): Promise<KeptFeedback[]> {
    const owners = this.accountId ? [null, this.accountId] : [null];
    const keys = await Promise.all(owners.map((owner) => this.storage.keys(messagesOf(owner))));
    return (await this.storage.read(keys.flat()))
      .flatMap((value): KeptFeedback[] => (value ? [JSON.parse(value)] : []))
      .sort((first, second) => first.message.createdAt - second.message.createdAt);
  }

  async add(written: Omit<Feedback, 'accountId'>, screenshotBase64 = ''): Promise<void> {
    const kept: KeptFeedback = {
      message: { ...written, accountId: this.accountId },
      text: 'waiting',
      screenshot: screenshotBase64 ? 'waiting' : null,
      screenshotPieces: Math.ceil(screenshotBase64.length / PIECE_CHARACTERS),
    };
    const pieces = pieceKeys(kept).map(
      (key, index) =>
        [key, screenshotBase64.slice(index * PIECE_CHARACTERS, (index + 1) * PIECE_CHARACTERS)] as const,
    );
    await this.storage.write([...pieces, [keyOf(kept.message), JSON.stringify(kept)]]);
  }

  async remove({ message }: KeptFeedback): Promise<void> {
    await this.storage.remove([keyOf(message)]);
    await removeByPrefix(this.storage, piecesOf(message));
  }

  /** Sends every text before any picture, since a weak signal may carry only the words. Rejects if something still waits. */
  send(onProgress?: () => void): Promise<void> {
    return this.storage.exclusive('feedback', async () => {
      let signInError: unknown;
      for (const part of PARTS) {
        for (const kept of await this.list()) {
          if (!isDue(kept, part)) continue;
          // A guest's messages can go while the account's wait for a new sign-in.
          await this.sendPart(kept, part).then(onProgress, (error) => {
            if (!isUnauthorized(error)) throw error;
            signInError = error;
          });
        }
      }
      if (signInError) throw signInError;
    });
  }

  private async sendPart(kept: KeptFeedback, part: Part): Promise<void> {
    if (!(await this.holds(kept))) return;
    const call = part === 'text' ? this.api.post(FEEDBACK_PATH, kept.message) : this.postScreenshot(kept);
    const outcome = await call.then(
      () => ({ [part]: 'sent' }),
      (error) => {
        if (!(error instanceof ApiError && FINAL_STATUSES[part].includes(error.status))) throw error;
        return { [part]: 'refused', refusal: error.message };
      },
    );
    if (await this.holds(kept))
      await this.storage.write([[keyOf(kept.message), JSON.stringify({ ...kept, ...outcome })]]);
    if (part === 'screenshot') await this.storage.remove(pieceKeys(kept));
  }

  /** False once the user has removed it, or erased its account. */
  private async holds({ message }: KeptFeedback): Promise<boolean> {
    return (await this.storage.read([keyOf(message)]))[0] !== null;
  }

  private async postScreenshot(kept: KeptFeedback): Promise<unknown> {
    const body = decodeBase64((await this.storage.read(pieceKeys(kept))).join(''));
    const headers = { 'content-type': 'application/octet-stream' };
    const upload = { method: 'POST', headers, body, timeoutMs: SCREENSHOT_TIMEOUT_MS };
    return this.api.send(`${FEEDBACK_PATH}/${kept.message.id}/screenshot`, upload, readJson);
  }
}
