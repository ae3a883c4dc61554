import { LANGUAGES, type Language } from '@core/content/language';
import type { Tour } from '@core/content/tour';
import { measured, pointAlong } from '@core/geo/measuredLine';
import { retracesAscent } from '@core/geo/retrace';
import { DAY_MS, HOUR_MS } from '@core/time/calendar';
import { altitudeAtShare } from '@core/tour/legProfile';
import { themeColours } from '@ui/tokens';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { ownGuidebook, publishInto, sampleGuidebook } from '../dev/scripts/content';
import { exportForBrowser } from '../dev/scripts/expo';
import { cachePath, PROJECT_ROOT } from '../dev/scripts/projectPaths';
import { afterPayment } from '../dev/store/storeSwitches';
import { WEB_BUILD } from '../e2e/support/built';
import { Phone } from '../e2e/support/Phone';
import { startTestServer } from '../e2e/support/testServer';

const LARGE_PHONE = { width: 430, height: 932, pixelRatio: 3 };
const README_HEIGHT = 760;

const screensOf = ({ id }: Tour) => ({
  list: '/',
  tour: `/tour/${id}`,
  map: `/map?tour=${id}`,
  conditions: `/conditions?tour=${id}`,
  follow: `/follow/${id}`,
  emergency: '/emergency',
});

/** Waits until two pictures in a row are the same, so that the map has finished drawing. */
async function stillPicture({ page }: Phone): Promise<Buffer> {
  for (let last: Buffer = Buffer.of(); ;) {
    await page.waitForTimeout(2000);
    const picture = await page.screenshot();
    if (picture.equals(last)) return picture;
    last = picture;
  }
}

/** As a subscriber sees the app at mid-morning, halfway up a tour. */
async function photograph(serverUrl: string, tour: Tour, language: Language): Promise<string[]> {
  const folder = path.join(PROJECT_ROOT, 'store', language, 'screenshots');
  await mkdir(folder, { recursive: true });
  const phone = new Phone(serverUrl);
  await phone.install({
    ...LARGE_PHONE,
    language,
    store: afterPayment('pro.yearly', Date.now()),
    controls: {
      clockOffsetMs: 9 * HOUR_MS - (Date.now() % DAY_MS),
      position: pointAlong(measured(tour.ascentLine), measured(tour.ascentLine).lengthM / 2),
      altitudeM: tour.profile && altitudeAtShare(tour.profile.ascent, 0.5),
    },
  });

  const files: string[] = [];
  for (const [name, link] of Object.entries(screensOf(tour))) {
    const file = path.join(folder, `${files.length + 1}-${name}.jpg`);
    await phone.open(link);
    await sharp(await stillPicture(phone))
      .jpeg({ quality: 85, mozjpeg: true })
      .toFile(file);
    files.push(file);
  }
  await phone.discard();
  return files;
}

async function drawReadmePicture(files: string[]): Promise<void> {
  const screens = files
    .slice(0, 5)
    .map((file) => sharp(file).resize({ height: README_HEIGHT }).png().toBuffer());
  const join = { across: screens.length, shim: 12, background: themeColours.light.slate };
  await sharp(await Promise.all(screens), { join })
    .jpeg({ quality: 88, mozjpeg: true })
    .toFile(path.join(PROJECT_ROOT, 'docs', 'screens.jpg'));
}

async function takeScreenshots(): Promise<void> {
  const content = cachePath('screenshots');
  await publishInto(content, ownGuidebook || (await sampleGuidebook()));
  await exportForBrowser(WEB_BUILD);

  const server = await startTestServer(content);
  const tours = server.tours();
  const tour = tours.find((one) => one.isFree && !retracesAscent(one)) ?? tours[0]!;
  for (const language of LANGUAGES) {
    const files = await photograph(server.url, tour, language);
    if (language === 'en') await drawReadmePicture(files);
  }
  await server.close();
}

void takeScreenshots();
