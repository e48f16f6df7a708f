import { z } from 'zod';

export const statementLinkSchema = z.object({
  /** The page's path on the server, which holds its secret. */
  path: z.string(),
  /** The server's public address, where its operator has set one. */
  origin: z.string().nullable(),
});
export type StatementLink = z.infer<typeof statementLinkSchema>;
