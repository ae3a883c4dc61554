import { setTimeout } from 'node:timers';
import type { FastifyInstance } from 'fastify';
import { buildServer } from './buildServer';
import type { VerifyReceipt } from './receipts';
import { serverSettings } from './settings';

/** Until the stores' verifier takes this place, nobody can download Pro. */
const verifyReceipt: VerifyReceipt = async () => false;

const FINISH_REPLIES_MS = 5000;

async function serve() {
  const { contentDir, host, port } = serverSettings(process.env);
  const server = buildServer({ contentDir, verifyReceipt, log: process.stdout });
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => void stop(server));
  await server.listen({ host, port });
}

/** Replies under way get a moment to finish. A phone that is cut off after that resumes. */
async function stop(server: FastifyInstance) {
  setTimeout(() => server.server.closeAllConnections(), FINISH_REPLIES_MS).unref();
  await server.close();
}

serve().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
