import type { FastifyRequest } from 'fastify';

const LOOPBACK = /^(::1|(::ffff:)?127\.)/;

/** True for a program on the server's own machine. A reverse proxy's requests name someone else, and are not. */
export const isFromThisMachine = (request: FastifyRequest): boolean =>
  LOOPBACK.test(request.ip) && !request.headers['x-forwarded-for'] && !request.headers.forwarded;
