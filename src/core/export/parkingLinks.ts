import type { Parking } from '../content/tour';
import type { GeoPoint } from '../geo/coordinates';
import type { AppSetup } from '../services/services';

/** With decimal points in every language, since a maps app reads a comma as a separator. */
export const latLonText = ({ lat, lon }: GeoPoint, separator = ','): string =>
  `${lat.toFixed(5)}${separator}${lon.toFixed(5)}`;

/** Opens on any device, so it is also the link to send to someone else. */
export const webLinkTo = (point: GeoPoint): string =>
  `https://www.google.com/maps/dir/?api=1&destination=${latLonText(point)}`;

/** Parentheses enclose the label, and `encodeURIComponent` leaves them alone. */
const pinLabel = (name: string) =>
  encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');

/** The link for the phone's own maps app, then one for a phone that has none. */
export const parkingLinks = (parking: Parking, platform: AppSetup['platform']): string[] => [
  platform === 'ios'
    ? `https://maps.apple.com/?daddr=${latLonText(parking)}&dirflg=d`
    : `geo:0,0?q=${latLonText(parking)}(${pinLabel(parking.name)})`,
  webLinkTo(parking),
];
