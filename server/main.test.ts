import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { RECEIPT_HEADER } from '@core/content/archive';
import { archiveAddress } from '@core/content/contentFolder';
import { scratchFolders } from '@testing/scratchFolders';
import { serverSettings } from './settings';

const newFolder = scratchFolders();

test('the production server refuses every receipt, and stops when it is told to', async () => {
  const env = { ...process.env, CONTENT_DIR: newFolder(), HOST: '127.0.0.1', PORT: '0' };
  const child = spawn(process.execPath, ['--import', 'tsx', require.resolve('./main')], { env });
  const exit = once(child, 'exit');
  try {
    const [address] = /http:[^"]+/.exec(String(await once(child.stdout, 'data')));
    const headers = { [RECEIPT_HEADER]: 'any receipt' };
    const reply = await fetch(address + archiveAddress('pro', '0'.repeat(64)), { headers });
    expect([reply.status, await reply.text()]).toEqual([403, '{"error":"receipt_refused"}']);
  } finally {
    child.kill('SIGTERM');
  }
  // Windows has no signals: it ends the process outright.
  expect((await exit)[0]).toBe(process.platform === 'win32' ? null : 0);
});

test('it listens on loopback by default, and finds a folder from where npm was started', () => {
  const folder = newFolder();
  const environment = { INIT_CWD: path.dirname(folder), CONTENT_DIR: path.basename(folder) };
  expect(serverSettings(environment)).toEqual({
    contentDir: folder,
    host: '127.0.0.1',
    port: 8080,
  });
});

test.each([
  [{}, /Set CONTENT_DIR/],
  [{ CONTENT_DIR: __filename }, /CONTENT_DIR is not a folder/],
  [{ CONTENT_DIR: __dirname, PORT: 'eighty' }, /PORT must be a number/],
])('a wrong setting is named', (environment, message) => {
  expect(() => serverSettings(environment)).toThrow(message);
});
