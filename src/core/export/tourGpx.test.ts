import { aTour } from '@testing/builders';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { tourGpx } from './tourGpx';

const words = { ascent: 'Aufstieg', descent: 'Abfahrt' };
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (name) => ['trk', 'trkseg', 'trkpt'].includes(name),
});
const read = (tour, extra) => parser.parse(tourGpx(tour, { ...words, ...extra }).text).gpx;

test('coordinates have decimal points and read back as the same lines', () => {
  const tour = aTour({
    ascentLine: [
      [46.812345, 9.607632],
      [46.8, -0.000001],
    ],
  });
  const lines = read(tour).trk.map(({ trkseg }) =>
    trkseg[0].trkpt.map(({ lat, lon }) => [Number(lat), Number(lon)]),
  );
  expect(lines).toEqual([tour.ascentLine, tour.descentLine]);
});

test('a name with markup gives valid GPX 1.1 with one segment in each track', () => {
  const tour = aTour({ name: 'Kar & Joch <Nord>' });
  const { text, name } = tourGpx(tour, words);
  expect(name).toBe('firnkogel.gpx');
  expect(text).toMatch(/^<\?xml version="1.0" encoding="UTF-8"\?>/);
  expect(XMLValidator.validate(text)).toBe(true);

  const gpx = read(tour);
  expect(gpx).toMatchObject({ version: '1.1', xmlns: 'http://www.topografix.com/GPX/1/1' });
  expect(Object.keys(gpx).slice(0, 3)).toEqual(['metadata', 'wpt', 'trk']);
  expect(gpx.trk.map((track) => [track.name, track.trkseg.length])).toEqual([
    ['Kar & Joch <Nord> – Aufstieg', 1],
    ['Kar & Joch <Nord> – Abfahrt', 1],
  ]);
});

test('characters that XML cannot hold are left out, and all others kept', () => {
  expect(read(aTour({ name: 'Göll\u000bWest &amp; 🏔' })).metadata.name).toBe('Göll West &amp; 🏔');
});

test('heights come from the profile, and are never made up', () => {
  const leg = (altitudesM) => ({ altitudesM, slopesDeg: [] });
  const profile = { ascent: leg([1500, 2650]), descent: leg([2650, 1500]) };
  const heights = (tour) => read(tour).trk[0].trkseg[0].trkpt.map(({ ele }) => ele);
  expect(heights(aTour({ profile }))).toEqual([1500, expect.closeTo(2060, -1), 2650]);
  expect(heights(aTour())).toEqual([undefined, undefined, undefined]);
});

test('a remark stands on the file and on each track', () => {
  const { metadata, trk } = read(aTour(), { remark: 'Sample' });
  expect([metadata, ...trk].map(({ desc }) => desc)).toEqual(['Sample', 'Sample', 'Sample']);
  expect(tourGpx(aTour(), words).text).not.toContain('<desc');
});
