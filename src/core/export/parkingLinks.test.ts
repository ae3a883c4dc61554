import { parkingLinks } from './parkingLinks';

const parking = { name: 'P2 (Alm) & See', lat: 46.810244, lon: 9.6 };
const webLink = 'https://www.google.com/maps/dir/?api=1&destination=46.81024,9.60000';

test('Android gets decimal points and an encoded label', () => {
  expect(parkingLinks(parking, 'android')).toEqual([
    'geo:0,0?q=46.81024,9.60000(P2%20%28Alm%29%20%26%20See)',
    webLink,
  ]);
});

test('iOS gets driving directions to the coordinates, with no name to search for', () => {
  expect(parkingLinks(parking, 'ios')).toEqual([
    'https://maps.apple.com/?daddr=46.81024,9.60000&dirflg=d',
    webLink,
  ]);
});
