import type { FastifyReply, FastifyRequest } from 'fastify';

export const sendFailure = (reply: FastifyReply, status: number, error: string) =>
  reply
    .code(status)
    .removeHeader('etag')
    .header('cache-control', 'no-store')
    .type('application/json')
    .send({ error });

/** Whether If-None-Match names this ETag. A compressing proxy may have made it weak. */
export function clientHolds(request: FastifyRequest, etag: string): boolean {
  const held = (request.headers['if-none-match'] ?? '').split(',').map((tag) => tag.trim());
  return held.some((tag) => tag === '*' || tag === etag || tag === `W/${etag}`);
}
