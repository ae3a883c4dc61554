import { DATABASE_NAME } from '@data/database/database';
import { anEdition, aTour } from '@testing/builders';
import { realServer } from '@testing/sync/guideHost';
import { appOn, launched } from '@testing/phone/runningApp';
import { testServices } from '@testing/phone/testServices';
import { responseOf } from '@testing/sync/wire';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { publishEdition } from '../../publisher/release/publishEdition';
import { checkMapFiles, checkTourFiles } from './content/fileChecks';
import { preferencesOf } from './preferences';

const FIXTURES = path.join(__dirname, '../../fixtures');

function servedFrom(contentFolder) {
  const ask = realServer(contentFolder);
  return async (url, { headers = {}, signal }) =>
    responseOf(await ask(new URL(url).pathname, headers), signal);
}

describe.each(readdirSync(FIXTURES).filter((name) => name.startsWith('format-')))(
  'what was saved in %s',
  (format) => {
    const saved = (...parts) => path.join(FIXTURES, format, ...parts);
    const bytesOf = (...parts) => new Uint8Array(readFileSync(saved(...parts)));

    function savedPhone(overrides) {
      const phone = testServices(overrides);
      phone.disk.databases.set(DATABASE_NAME, bytesOf('firnspur.db'));
      phone.disk.keyValues.set('settings', readFileSync(saved('settings.json'), 'utf8'));
      for (const name of readdirSync(saved('documents'), { recursive: true })) {
        if (statSync(saved('documents', name)).isDirectory()) continue;
        phone.disk.files.set(name.replaceAll(path.sep, '/'), bytesOf('documents', name));
      }
      return phone;
    }

    test('opens offline, with its settings, favourite, subscription, tours and map', async () => {
      const phone = savedPhone();
      phone.online.set(false);
      const app = appOn(await launched(phone));

      expect(preferencesOf(phone).store.getState()).toMatchObject({
        language: 'de',
        mapLayer: 'standard',
        safetyNoticeSeen: true,
        following: { tourId: 'paid', leg: 'descent' },
      });
      expect(app).toMatchObject({
        starred: ['paid'],
        downloaded: ['free', 'paid'],
        damageReports: 0,
      });
      expect(app.announced.notices).toMatchObject([{ kind: 'road_closed' }]);
      expect((await app.read('paid')).tour.steepGround.sections).toMatchObject([{ slopeDeg: 34 }]);
      expect([await checkTourFiles(phone, app.listed[1]), await checkMapFiles(phone)]).toEqual([
        [],
        'verified',
      ]);
    });

    test('is served to a new phone', async () => {
      const app = appOn(
        await launched(testServices({ fetch: servedFrom(saved('content-folder')) })),
      );
      expect(app).toMatchObject({
        failure: null,
        downloaded: ['free'],
        mapArchive: { info: { reliefToZoom: 12 } },
      });
    });

    test('takes a new version, to which the saved phone updates', async () => {
      const out = mkdtempSync(path.join(tmpdir(), 'firnspur-fixture-'));
      try {
        cpSync(saved('content-folder'), out, { recursive: true });
        const tours = [
          aTour({ id: 'free' }),
          aTour({ id: 'paid', isFree: false, revision: 'next' }),
        ];
        await publishEdition(anEdition({ tours }), { out });

        const app = appOn(await launched(savedPhone({ fetch: servedFrom(out) })));
        expect(app).toMatchObject({ failure: null, version: 2, starred: ['paid'] });
        expect((await app.read('paid')).tour.revision).toBe('next');
      } finally {
        rmSync(out, { recursive: true, maxRetries: 3 });
      }
    });
  },
);
