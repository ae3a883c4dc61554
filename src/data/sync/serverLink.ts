import type { Fetch } from '@core/services/services';
import { SyncError } from '@core/sync/failure';
import { withinMs } from '@core/time/deadline';

/** The way to our server for one sync. Its signal ends every request. */
export interface ServerLink {
  fetch: Fetch;
  serverUrl: string;
  signal: AbortSignal;
}

/** One wait for the network. Platforms differ in what they throw, so no error is looked into. */
export async function awaitNetwork<Result>(
  limitMs: number,
  wait: (tooLate: AbortSignal) => Promise<Result>,
): Promise<Result> {
  try {
    return await withinMs(limitMs, wait);
  } catch (error) {
    throw error instanceof SyncError ? error : new SyncError({ kind: 'connection' });
  }
}

/** A 403 can lock Pro, so there the body is asked as well as its label. */
async function isWebPage(response: Response): Promise<boolean> {
  if (/html/i.test(response.headers.get('content-type') ?? '')) return true;
  return response.status === 403 && /^\s*</.test(await response.text());
}

/** Our server sends no HTML. A proxy's page for a server that is down is no portal either. */
export async function requireContent(response: Response, sentReceipt: boolean): Promise<void> {
  const { status } = response;
  const mayAskForLogin = status < 404 || status === 511;
  if (mayAskForLogin && (await isWebPage(response))) throw new SyncError({ kind: 'portal' });
  if (status === 403 && sentReceipt) throw new SyncError({ kind: 'refused' });
  if (status !== 200 && status !== 206) throw new SyncError({ kind: 'server', status });
}
