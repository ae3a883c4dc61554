import XMLBuilder from 'fast-xml-builder';
import { LEGS, type Leg, type LegProfile } from '../content/terrain';
import type { Tour } from '../content/tour';
import { pointOf, type GeoPoint, type Line } from '../geo/coordinates';
import { measured } from '../geo/measuredLine';
import type { SharedFile } from '../services/device';
import { altitudeAtShare } from '../tour/legProfile';

interface GpxWords extends Record<Leg, string> {
  /** Describes the file and each track, since a watch keeps only the tracks. */
  remark?: string;
}

/** XML cannot hold these, even escaped. */
const CONTROL_CHARACTERS = /[^\t\n\r\u0020-\ufffd]/g;
const legible = (text: string) => text.replace(CONTROL_CHARACTERS, ' ');

const placed = ({ lat, lon }: GeoPoint) => ({ '@_lat': lat.toFixed(6), '@_lon': lon.toFixed(6) });

function trackPoints(line: Line, profile: LegProfile | undefined) {
  const { alongM, lengthM } = measured(line);
  return line.map((vertex, at) => ({
    ...placed(pointOf(vertex)),
    ele: profile && Math.round(altitudeAtShare(profile, alongM[at]! / (lengthM || 1))),
  }));
}

/** GPX 1.1. Each leg is a track of one segment, since many watches read no second segment. */
export function tourGpx(tour: Tour, words: GpxWords): SharedFile {
  const name = legible(tour.name);
  const text = new XMLBuilder({ ignoreAttributes: false, format: true }).build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Firnspur',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      metadata: { name, desc: words.remark },
      wpt: { ...placed(tour.parking), name: legible(tour.parking.name), sym: 'Parking Area' },
      trk: LEGS.map((leg) => ({
        name: `${name} – ${words[leg]}`,
        desc: words.remark,
        trkseg: { trkpt: trackPoints(tour[`${leg}Line`], tour.profile?.[leg]) },
      })),
    },
  });
  return {
    name: `${tour.id}.gpx`,
    mimeType: 'application/gpx+xml',
    uti: 'com.topografix.gpx',
    text,
  };
}
