import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** A refusal whose message is written for the person using the app. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
  ) {
    super(message);
  }
}

// SQLite reports a quota or a limit on file size only as a failed write. 53100 is PostgreSQL's disk_full.
const DISK_FULL_CODES = new Set([
  'ENOSPC',
  'EDQUOT',
  'EFBIG',
  'SQLITE_FULL',
  'SQLITE_IOERR_WRITE',
  'SQLITE_IOERR_SHMSIZE',
  '53100',
]);

export const isDiskFull = (error: Error & { code?: string }): boolean =>
  DISK_FULL_CODES.has(error.code ?? '');

/** Every failure is `{ message }`. A fault of ours is logged by route pattern, since addresses can hold tokens. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const status = error.statusCode ?? 500;
  if (status < 500 || error instanceof HttpError)
    return reply.status(status).send({ message: error.message });
  console.error(`${request.method} ${request.routeOptions.url} failed:`, error);
  return isDiskFull(error)
    ? reply
        .status(507)
        .send({ message: 'The server’s disk is full or failing. Nothing was stored; try again later.' })
    : reply.status(500).send({ message: 'The server had a problem. Try again.' });
}
