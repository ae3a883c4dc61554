import { createHash } from 'node:crypto';
import { access, readFile } from 'node:fs/promises';
import path from 'node:path';
import { fastify, type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import { archivePath, contentPaths } from '@core/content/contentFolder';
import { requireReceipt, type VerifyReceipt } from './receipts';
import { clientHolds, sendFailure } from './replies';
import { anonymousLogging, type LogDestination } from './requestLog';
import { sendArchive } from './sendArchive';

interface ServerOptions {
  contentDir: string;
  verifyReceipt: VerifyReceipt;
  /** Without one, nothing is logged. */
  log?: LogDestination;
}

type ArchiveRequest = FastifyRequest<{ Params: { name: string } }>;

/** Byte ranges count the file as it is stored, so no proxy may compress it. */
const CACHE_FOR_EVER = 'public, max-age=31536000, immutable, no-transform';
const CACHE_NEVER = 'private, no-store, no-transform';

const SILENT_CONNECTION_MS = 120_000;
const SLOW_REQUEST_MS = 30_000;

/** Holds no state: every request reads the content folder, so a new version needs no restart. */
export function buildServer({ contentDir, verifyReceipt, log }: ServerOptions): FastifyInstance {
  const server = fastify({
    ...anonymousLogging(log),
    connectionTimeout: SILENT_CONNECTION_MS,
    requestTimeout: SLOW_REQUEST_MS,
  });
  const manifestFile = path.join(contentDir, contentPaths.manifest);
  const whenUnpublished = { errorHandler: missingFileAs(503, 'nothing_published') };

  server.get('/health', whenUnpublished, async (_request, reply) => {
    await access(manifestFile);
    return reply.header('cache-control', 'no-store').send({ status: 'ok' });
  });

  server.get('/manifest', whenUnpublished, async (request, reply) => {
    const manifest = await readFile(manifestFile);
    const etag = `"${createHash('sha256').update(manifest).digest('base64url')}"`;
    reply.headers({ etag, 'cache-control': 'no-cache' });
    if (clientHolds(request, etag)) return reply.code(304).send();
    return reply.type('application/json; charset=utf-8').send(manifest);
  });

  const archivesUnder = (prefix: string, cacheControl: string) => ({
    method: ['GET', 'HEAD'],
    url: `${prefix}/:name`,
    errorHandler: missingFileAs(404, 'not_found'),
    handler(request: ArchiveRequest, reply: FastifyReply) {
      const file = archivePath(`${prefix}/${request.params.name}`);
      if (!file) return sendFailure(reply, 404, 'not_found');
      return sendArchive(reply, path.join(contentDir, file), cacheControl);
    },
  });
  server.route(archivesUnder('/archives', CACHE_FOR_EVER));
  server.route({ ...archivesUnder('/pro', CACHE_NEVER), onRequest: requireReceipt(verifyReceipt) });

  server.setNotFoundHandler((_request, reply) => sendFailure(reply, 404, 'not_found'));
  return server;
}

function missingFileAs(status: number, name: string) {
  return (error: NodeJS.ErrnoException, request: FastifyRequest, reply: FastifyReply) => {
    if (error.code === 'ENOENT') return sendFailure(reply, status, name);
    if (!request.socket.destroyed) request.log.error({ err: error }, 'Cannot read the content');
    return sendFailure(reply, 500, 'server_error');
  };
}
