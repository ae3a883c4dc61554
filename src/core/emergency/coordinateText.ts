import type { GeoPoint } from '../geo/coordinates';

export interface CoordinateText {
  /** North, south, east or west. The numbers carry no sign. */
  side: 'N' | 'S' | 'E' | 'W';
  decimal: string;
  degreesAndMinutes: string;
}

/** Always with a decimal point: a dispatcher's system may read a comma as a separator. */
function spelt(degrees: number, side: CoordinateText['side']): CoordinateText {
  // Rounded before it is split, so that minutes never read 60.
  const thousandths = Math.round(Math.abs(degrees) * 60_000);
  const minutes = ((thousandths % 60_000) / 1000).toFixed(3).padStart(6, '0');
  return {
    side,
    decimal: `${Math.abs(degrees).toFixed(5)}°`,
    degreesAndMinutes: `${Math.floor(thousandths / 60_000)}°\u00a0${minutes}'`,
  };
}

export const coordinateTexts = ({ lat, lon }: GeoPoint) => ({
  lat: spelt(lat, lat < 0 ? 'S' : 'N'),
  lon: spelt(lon, lon < 0 ? 'W' : 'E'),
});
