import cors from '@fastify/cors';
import { buildServer } from '../../server/buildServer';
import { verifyTestReceipt } from '../store/testReceipts';
import { weatherHost } from '../weather/weatherHost';

export type ReceiptCheck = 'check' | 'refuse' | 'outage';

/** The real server, taking test receipts, with the weather host and the panel's switch for them. */
export async function buildDevServer(contentDir: string) {
  let receipts: ReceiptCheck = 'check';
  const server = buildServer({
    contentDir,
    async verifyReceipt(receipt) {
      if (receipts === 'outage') throw new Error('The store does not answer.');
      return receipts === 'check' && verifyTestReceipt(receipt);
    },
  });
  await server.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/,
    exposedHeaders: ['content-range', 'etag'],
    maxAge: 3600,
  });
  await server.register(weatherHost);
  server.get('/dev/receipts', () => ({ receipts }));
  server.post<{ Params: { mode: ReceiptCheck } }>('/dev/receipts/:mode', ({ params }) => {
    receipts = params.mode;
    return 'Applies to the next download of Pro tours: after a purchase, or of a new version.';
  });
  return server;
}
