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

const DISK_FULL_CODES = new Set(['SQLITE_FULL', 'ENOSPC', '53100']);

/** Every failure is `{ message }`. A fault of ours is logged by route pattern, since addresses can hold tokens. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const status = error.statusCode ?? 500;
  if (status < 500 || error instanceof HttpError)
    return reply.status(status).send({ message: error.message });
  console.error(`${request.method} ${request.routeOptions.url} failed:`, error);
  return DISK_FULL_CODES.has(error.code)
    ? reply.status(507).send({ message: 'The server’s disk is full. Nothing was stored; try again later.' })
    : reply.status(500).send({ message: 'The server had a problem. Try again.' });
}
