import sharp from 'sharp';
import { realDataPath, testWithRealData } from '@testing/realData';
import { preparePhoto } from './photo';
import { readGuidebook } from './readGuidebook';
import { Reporter } from './reporter';
import { readGpxPoints } from './track/gpx';
import { readTrack } from './track/readTrack';

testWithRealData('Davos reads with no error and few warnings', async () => {
  const { guidebook, problems } = await readGuidebook(realDataPath('davos'));
  expect(problems).toMatchObject([
    { level: 'warning', tourId: 'alpstein', column: 'ascent_m' },
    { level: 'warning', tourId: 'alpstein', column: 'duration_h' },
  ]);
  expect(guidebook.tours).toHaveLength(153);
  expect(guidebook.tours.filter(({ isFree }) => isFree)).toHaveLength(14);
  expect(guidebook.parkings).toHaveLength(57);
});

testWithRealData.each([
  ['swisstopo-app', 1242, 0, []],
  ['outdooractive-loop', 77, 0, []],
  ['garmin-gpsmap64s', 3540, 0, []],
  ['garmin-connect', 988, 0, []],
  ['strava-route', 113, 0, []],
  ['garmin-basecamp', 10, 7, ['warning']],
  ['locus-rte', 0, 1796, []],
  ['gpx10-mojstrovka', 184, 0, ['warning']],
  ['gpx10-multitrack', 871, 0, ['error']],
  ['gpx10-rte-alpine', 0, 120, []],
  ['alpinequest-9-segments', 73, 0, []],
  ['josm-no-elevation', 158, 0, []],
])('%s has %i track points, %i route points and the gaps %j', (name, onTracks, onRoutes, gaps) => {
  const file = { name, path: realDataPath('gpx', `${name}.gpx`) };
  const { segments, routes } = readGpxPoints(file);
  expect([segments.flat().length, routes.flat().length]).toEqual([onTracks, onRoutes]);

  const problems = [];
  const report = new Reporter(problems, { file: name });
  const bounds = { west: -180, south: -90, east: 180, north: 90 };
  report.attempt(() => readTrack(file, { bounds, ground: null }, report));
  const message = { en: expect.stringContaining('gap') };
  expect(problems).toMatchObject(gaps.map((level) => ({ level, message })));
});

testWithRealData.each(['canazei.jpg', 'piz-d-err-360-graubuenden.jpg'])(
  '%s keeps a useful size within 250 KB, and no metadata',
  async (name) => {
    const { bytes } = await preparePhoto(realDataPath('photos', name));
    const { width, exif, xmp, iptc } = await sharp(bytes).metadata();
    expect(bytes.length).toBeLessThanOrEqual(250_000);
    expect({ width, exif, xmp, iptc }).toEqual({ width: 1440 });
  },
);
