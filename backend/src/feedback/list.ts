import type { Services } from '../http/routes';
import { screenshotFile } from './screenshots';

export interface ListedFeedback {
  id: string;
  /** Null from a guest. */
  email: string | null;
  text: string;
  app: string;
  /** The file's path on the server. */
  screenshot: string | null;
  createdAt: string;
  receivedAt: string;
}

/** The latest to arrive come first. */
export async function listFeedback({ db, config }: Services, limit: number): Promise<ListedFeedback[]> {
  const rows = await db
    .selectFrom('feedback')
    .leftJoin('accounts', 'accounts.id', 'feedback.accountId')
    .selectAll('feedback')
    .select('accounts.email')
    .orderBy('receivedAt', 'desc')
    .orderBy('feedback.createdAt', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => ({
    id: row.id,
    email: row.email,
    text: row.text,
    app: row.app,
    screenshot: row.hasScreenshot ? screenshotFile(config, row) : null,
    createdAt: new Date(row.createdAt).toISOString(),
    receivedAt: new Date(row.receivedAt).toISOString(),
  }));
}

/** Anyone can write feedback, and a terminal obeys control characters. */
const printable = (line: string): string => line.replace(/[\p{Cc}\p{Bidi_Control}]/gu, ' ');

export function describeFeedback({ email, text, app, screenshot, receivedAt }: ListedFeedback): string {
  return [
    `${receivedAt.slice(0, 16).replace('T', ' ')} UTC · ${email ?? 'guest'} · ${app}`,
    ...text.split(/\r?\n/).map((line) => `  | ${line}`),
    ...(screenshot ? [`  Screenshot: ${screenshot}`] : []),
  ]
    .map(printable)
    .join('\n');
}
