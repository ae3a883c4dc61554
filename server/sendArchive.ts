import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import { clientHolds, sendFailure } from './replies';

/**
 * Sends an archive or a range of it. Static-file plugins derive their ETag from the file's date,
 * which differs between instances and after a redeploy, and would restart every download.
 */
export async function sendArchive(reply: FastifyReply, file: string, cacheControl: string) {
  const { request } = reply;
  const { size } = await stat(file);
  const etag = `"${path.basename(file, '.zip')}"`;
  reply.headers({ etag, 'accept-ranges': 'bytes', 'cache-control': cacheControl });
  if (clientHolds(request, etag)) return reply.code(304).send();

  const range = wantedRange(request, size, etag);
  if (range === 'beyond') {
    return sendFailure(reply.header('content-range', `bytes */${size}`), 416, 'range_beyond_end');
  }
  if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
  reply
    .type('application/zip')
    .header('content-length', range ? range.end - range.start + 1 : size);
  return reply.send(request.method === 'HEAD' ? undefined : openFor(request, file, range));
}

/** Undefined means the whole file, which is also the answer to several or malformed ranges. */
function wantedRange({ method, headers }: FastifyRequest, size: number, etag: string) {
  const { range, 'if-range': heldEtag = etag } = headers;
  if (method !== 'GET' || !range || !/^bytes=/i.test(range) || heldEtag !== etag) return undefined;
  const ranges = parseRange(size, range, { combine: true });
  if (ranges === -1) return 'beyond';
  return ranges !== -2 && ranges.length === 1 ? ranges[0] : undefined;
}

/** Node never ends a reply that is queued behind another when the connection is cut. */
function openFor({ socket }: FastifyRequest, file: string, range: parseRange.Range | undefined) {
  const stream = createReadStream(file, range);
  const close = () => stream.destroy();
  socket.setMaxListeners(0).once('close', close);
  if (socket.destroyed) close();
  return stream.once('close', () => socket.off('close', close));
}
