import { XMLParser } from 'fast-xml-parser';
import { sumOf } from '@core/numbers';
import { GuideError } from '../../problem';
import { LIMITS } from '../limits';
import { bytesOf, type SourceFile } from '../sourceFolder';
import type { TrackPoint } from './trackPoint';

const OTHER_FORMATS = /\.(fit|kml|kmz|tcx|geojson|zip|gz)$/i;
const POINT_OR_COMMENT = /(trk|rte)pt\s+[^\s>]|<!--.*?(?:-->|$)|<!\[CDATA\[.*?(?:\]\]>|$)/gs;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  processEntities: false,
  parseTagValue: false,
  jPath: false,
  stopNodes: ['..extensions'],
});

const DAMAGED = {
  de: 'Die Datei ist beschädigt oder unvollständig. Exportiere sie noch einmal als GPX.',
  en: 'The file is damaged or incomplete. Export it again as GPX.',
};

/** Every point of a GPX 1.0 or 1.1 file, by track segment and by route. */
export function readGpxPoints(file: SourceFile): Record<'segments' | 'routes', TrackPoint[][]> {
  // Only numbers are read, so names in another encoding do no harm.
  const text = bytesOf(file).toString();
  requireGpx(text, file.name);
  const pointCount = countPoints(text);
  const roots = childrenOf([parseXml(text)], 'gpx');
  const pointsOf = (tag: string) => (parent: unknown) => childrenOf([parent], tag).map(pointFrom);
  const segments = childrenOf(childrenOf(roots, 'trk'), 'trkseg').map(pointsOf('trkpt'));
  const routes = childrenOf(roots, 'rte').map(pointsOf('rtept'));
  // The parser forgives a lost closing tag, and would drop the points after it.
  const readCount = sumOf([...segments, ...routes].map((points) => points.length));
  if (readCount !== pointCount) throw new GuideError(DAMAGED);
  return { segments, routes };
}

function requireGpx(text: string, name: string): void {
  if (/<\/(\w+:)?gpx\s*>/.test(text)) return;
  if (/<(\w+:)?gpx[\s>]/.test(text)) throw new GuideError(DAMAGED);
  const format = OTHER_FORMATS.exec(name)?.[1]?.toUpperCase();
  throw new GuideError({
    de: `Das ist ${format ? `eine ${format}-Datei` : 'keine GPX-Datei in UTF-8'}. Exportiere den Track als GPX.`,
    en: `This is ${format ? `a ${format} file` : 'not a GPX file in UTF-8'}. Export the track as GPX.`,
  });
}

function countPoints(text: string): number {
  let count = 0;
  for (const [, point] of text.matchAll(POINT_OR_COMMENT)) {
    if (point && ++count > LIMITS.trackPoints) {
      throw new GuideError({
        de: `Der Track hat mehr als die erlaubten ${LIMITS.trackPoints} Punkte.`,
        en: `The track has more than the limit of ${LIMITS.trackPoints} points.`,
      });
    }
  }
  return count;
}

function parseXml(text: string): unknown {
  try {
    return parser.parse(text);
  } catch {
    throw new GuideError(DAMAGED);
  }
}

const fieldOf = (element: unknown, name: string): unknown =>
  (element as Record<string, unknown>)[name];

const childrenOf = (parents: unknown[], tag: string): unknown[] =>
  parents.flatMap((parent) => fieldOf(parent, tag) ?? []);

/** Some exporters write the decimal comma of the phone's language. */
function numberIn(element: unknown, name: string): number {
  const text = fieldOf(element, name);
  return typeof text === 'string' && text ? Number(text.replace(',', '.')) : NaN;
}

function pointFrom(element: unknown, index: number): TrackPoint {
  const lat = numberIn(element, 'lat');
  const lon = numberIn(element, 'lon');
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
    throw new GuideError({
      de: `Punkt ${index + 1} hat keine gültigen Koordinaten in Grad (WGS84).`,
      en: `Point ${index + 1} has no valid coordinates in degrees (WGS84).`,
    });
  }
  // Devices write 0 or a huge number where they know no height.
  const ele = numberIn(element, 'ele');
  const altitudeM = ele !== 0 && ele > -500 && ele < 9_000 ? ele : null;
  const time = fieldOf(element, 'time');
  return { lat, lon, altitudeM, timeMs: (typeof time === 'string' && Date.parse(time)) || null };
}
