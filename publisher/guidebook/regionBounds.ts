import { isInside, type Bounds, type GeoPoint } from '@core/geo/coordinates';
import { GuideError, type Words } from '../problem';

/** As a map's search box takes it. */
export const positionText = ({ lat, lon }: GeoPoint): string =>
  `${lat.toFixed(5)}, ${lon.toFixed(5)}`;

export function requireInRegion(point: GeoPoint, bounds: Bounds, subject: Words): GeoPoint {
  if (isInside(point, bounds)) return point;
  const position = positionText(point);
  const advice = isInside({ lat: point.lon, lon: point.lat }, bounds)
    ? { de: 'Breite und Länge sind vertauscht.', en: 'Latitude and longitude are swapped.' }
    : {
        de: 'Falls die Lage stimmt, erweitere „bounds“ in guidebook.json.',
        en: 'If the position is right, widen "bounds" in guidebook.json.',
      };
  throw new GuideError({
    de: `${subject.de} liegt bei ${position} außerhalb des Gebiets. ${advice.de}`,
    en: `${subject.en} lies outside the region at ${position}. ${advice.en}`,
  });
}
