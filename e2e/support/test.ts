import { test as base, expect } from '@playwright/test';
import { publishedEdition, type EditionName } from './built';
import { Phone } from './Phone';
import { startTestServer, type TestServer } from './testServer';

/** Each test has a server and a phone of its own. */
export const test = base.extend<{ edition: EditionName; server: TestServer; phone: Phone }>({
  edition: ['sample', { option: true }],

  server: async ({ edition }, provide) => {
    base.skip(edition === 'davos' && !process.env.REAL_DATA, 'REAL_DATA is not set.');
    const server = await startTestServer(publishedEdition(edition));
    await provide(server);
    await server.close();
  },

  phone: async ({ server }, provide, testInfo) => {
    const phone = new Phone(server.url);
    await provide(phone);
    if (testInfo.status !== testInfo.expectedStatus && phone.page?.isClosed() === false) {
      await phone.page.screenshot({ path: testInfo.outputPath('failure.png') });
    }
    await phone.discard();
    expect(phone.complaints).toEqual([]);
  },
});

export { expect };
