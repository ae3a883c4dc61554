import { once } from 'node:events';
import { existsSync, readdirSync, readlinkSync } from 'node:fs';
import { mkdir, rm, utimes, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { RECEIPT_HEADER } from '@core/content/archive';
import { archiveAddress, archivePath, contentPaths } from '@core/content/contentFolder';
import { scratchFolders } from '@testing/scratchFolders';
import { buildServer } from './buildServer';

const FREE = archiveAddress('free', 'a'.repeat(64));
const MAP = archiveAddress('map', 'b'.repeat(64));
const PRO = archiveAddress('pro', 'c'.repeat(64));
const PRO_NAME = path.posix.basename(PRO);
const RECEIPT = 'paid.'.repeat(1229);
const PAID = { [RECEIPT_HEADER]: RECEIPT };

const newFolder = scratchFolders();
let contentDir, server, logLines, verify;

async function put(name, content) {
  await mkdir(path.dirname(path.join(contentDir, name)), { recursive: true });
  await writeFile(path.join(contentDir, name), content);
}

const get = (url, headers = {}, method = 'GET') => server.inject({ url, headers, method });
const listen = () => server.listen({ host: '127.0.0.1', port: 0 });

/** Sends a request letter for letter, where a client library would tidy its path. */
function rawRequest(target, headers = '') {
  const socket = connect(server.server.address().port, '127.0.0.1');
  socket.write(`GET ${target} HTTP/1.1\r\nHost: test\r\n${headers}\r\n`);
  return socket;
}

beforeEach(async () => {
  contentDir = newFolder();
  await put(contentPaths.manifest, '{"version":1}');
  await put(archivePath(FREE), '0123456789');
  await put(archivePath(PRO), 'secret descent');
  logLines = [];
  verify = async (receipt) => receipt === RECEIPT;
  const log = { write: (line) => logLines.push(line) };
  server = buildServer({ contentDir, log, verifyReceipt: (receipt) => verify(receipt) });
});
afterEach(() => server.close());

describe('the manifest', () => {
  test('is revalidated every time, and a new version needs no restart', async () => {
    const { headers, body } = await get('/manifest');
    expect([body, headers['cache-control']]).toEqual(['{"version":1}', 'no-cache']);
    const again = () => get('/manifest', { 'if-none-match': headers.etag });
    expect(await again()).toMatchObject({ statusCode: 304, body: '' });
    await put(contentPaths.manifest, '{"version":2}');
    expect(await again()).toMatchObject({ statusCode: 200, body: '{"version":2}' });
  });

  test.each(['/manifest', '/health'])('missing, makes %s an outage', async (url) => {
    expect((await get(url)).statusCode).toBe(200);
    await rm(path.join(contentDir, contentPaths.manifest));
    expect(await get(url)).toMatchObject({
      statusCode: 503,
      body: '{"error":"nothing_published"}',
    });
  });
});

describe('an archive', () => {
  test.each([
    ['bytes=2-4', 206, 'bytes 2-4/10', '234'],
    ['bytes=7-', 206, 'bytes 7-9/10', '789'],
    ['bytes=-2', 206, 'bytes 8-9/10', '89'],
    ['bytes=8-500', 206, 'bytes 8-9/10', '89'],
    ['bytes=10-', 416, 'bytes */10', '{"error":"range_beyond_end"}'],
    ['bytes=0-1,5-6', 200, undefined, '0123456789'],
    ['bytes=x', 200, undefined, '0123456789'],
    ['pages=1-2', 200, undefined, '0123456789'],
  ])('answers the range %s with %i', async (range, statusCode, contentRange, body) => {
    const reply = await get(FREE, { range });
    expect(reply).toMatchObject({ statusCode, body });
    expect(reply.headers['content-range']).toBe(contentRange);
    expect(Number(reply.headers['content-length'])).toBe(body.length);
  });

  test('resumes only for its own strong ETag, which outlasts a redeploy', async () => {
    const { etag } = (await get(FREE)).headers;
    expect(etag).toMatch(/^"/);
    await utimes(path.join(contentDir, archivePath(FREE)), 1, 1);
    const statusFor = async (held) =>
      (await get(FREE, { range: 'bytes=5-', 'if-range': held })).statusCode;
    expect(await statusFor(etag)).toBe(206);
    for (const other of ['"other"', `W/${etag}`, 'Fri, 01 Jan 2100 00:00:00 GMT']) {
      expect(await statusFor(other)).toBe(200);
    }
    expect((await get(FREE, { 'if-none-match': etag, range: 'bytes=5-' })).statusCode).toBe(304);
  });

  test('answers HEAD with its size, and may be cached for ever', async () => {
    const { statusCode, body, headers } = await get(FREE, {}, 'HEAD');
    expect([statusCode, body, Number(headers['content-length'])]).toEqual([200, '', 10]);
    expect(headers['accept-ranges']).toBe('bytes');
    expect(headers['cache-control']).toMatch(/^public.*immutable/);
  });

  test('that is not there yet gives a 404 that no cache keeps', async () => {
    expect(await get(MAP)).toMatchObject({
      statusCode: 404,
      headers: { 'cache-control': 'no-store' },
    });
  });
});

describe('the Pro archive', () => {
  test('is sent for a receipt of 6 KB, and never cached', async () => {
    const reply = await fetch((await listen()) + PRO, { headers: { ...PAID, range: 'bytes=7-' } });
    expect([reply.status, await reply.text()]).toEqual([206, 'descent']);
    expect(reply.headers.get('cache-control')).toMatch(/^private, no-store/);
  });

  test.each([
    ['no receipt', {}, 'GET'],
    ['a refused receipt', { [RECEIPT_HEADER]: 'lapsed' }, 'GET'],
    ['a HEAD request', {}, 'HEAD'],
    ['a conditional request', { 'if-none-match': '*' }, 'GET'],
  ])('answers %s with a 403 in JSON', async (_case, sent, method) => {
    const { statusCode, headers } = await get(PRO, sent, method);
    expect([statusCode, headers['cache-control']]).toEqual([403, 'no-store']);
    expect(headers['content-type']).toMatch(/^application\/json/);
  });

  test('answers 503, not 403, when the verifier fails', async () => {
    verify = () => Promise.reject(new Error('The store is down'));
    expect(await get(PRO, PAID)).toMatchObject({
      statusCode: 503,
      headers: { 'cache-control': 'no-store' },
    });
  });

  test('answers 503 when the verifier hangs', async () => {
    await server.ready();
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    verify = () => new Promise(() => setImmediate(() => jest.runOnlyPendingTimers()));
    const reply = await get(PRO, PAID).finally(() => jest.useRealTimers());
    expect(reply.statusCode).toBe(503);
  });

  test('is reached by no other path', async () => {
    await listen();
    for (const target of [
      `/archives/${PRO_NAME}`,
      `/private/pro/${PRO_NAME}`,
      `/archives/../pro/${PRO_NAME}`,
      `/archives/..%2F..%2Fprivate%2Fpro%2F${PRO_NAME}`,
      `/archives/..%5C..%5Cprivate%5Cpro%5C${PRO_NAME}`,
      `/%70ro/${PRO_NAME}`,
      `/PRO/${PRO_NAME}`,
      `/${PRO}`,
      `${PRO}?${RECEIPT_HEADER}=paid`,
    ]) {
      const reply = (await rawRequest(target, 'Connection: close\r\n').toArray()).join('');
      expect(reply).toMatch(/^HTTP\/1.1 40[34] /);
    }
  });
});

test('the log has a line for each reply, and no address or receipt', async () => {
  verify = (receipt) => Promise.reject(new Error(`Cannot check ${receipt}`));
  const headers = { ...PAID, 'x-forwarded-for': '203.0.113.9', 'user-agent': 'Phone' };
  for (const url of ['/manifest', PRO, '/paid.paid?from=203.0.113.9']) {
    await server.inject({ url, headers, remoteAddress: '203.0.113.7' });
  }
  expect(logLines.flatMap((line) => JSON.parse(line).status ?? [])).toEqual([200, 503, 404]);
  expect(logLines.join()).not.toMatch(/203\.0|paid\.|Phone/);
});

const testWhereFilesAreListed = existsSync('/proc/self/fd') ? test : test.skip;

testWhereFilesAreListed('a cut connection leaves no file open', async () => {
  const openFiles = () =>
    readdirSync('/proc/self/fd').filter((fd) => {
      try {
        return readlinkSync(`/proc/self/fd/${fd}`).endsWith(MAP);
      } catch {
        return false;
      }
    }).length;
  await put(archivePath(MAP), Buffer.alloc(32e6));
  await listen();
  const sockets = Array.from({ length: 5 }, () => rawRequest(MAP));
  for (const socket of sockets) socket.write(`GET ${MAP} HTTP/1.1\r\nHost: test\r\n\r\n`);
  await Promise.all(sockets.map((socket) => once(socket, 'readable')));
  expect(openFiles()).toBeGreaterThanOrEqual(5);

  for (const socket of sockets) socket.destroy();
  while (openFiles() > 0) await pause(10);
  expect(logLines.filter((line) => JSON.parse(line).level > 30)).toEqual([]);
});
