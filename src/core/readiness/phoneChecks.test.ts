import { DAY_MS, HOUR_MS } from '../time/calendar';
import { phoneChecks } from './phoneChecks';

const now = Date.parse('2027-02-05T20:00Z');
const tour = (tourId, verdict, damaged = []) => ({ tourId, verdict, damaged });
const location = (changes) => ({ status: 'precise', canAsk: true, servicesOn: true, ...changes });
const ready = {
  tours: [tour('a', 'verified')],
  map: 'verified',
  needsPro: true,
  pro: { isPro: true, holdsUntil: now + 20 * DAY_MS },
  forecastsAt: [now - HOUR_MS],
  location: location(),
  now,
};
const checksOf = (changes) => phoneChecks({ ...ready, ...changes });
const unready = (changes) => checksOf(changes).filter(({ state }) => state !== 'ready');

test('a phone with everything in place passes all five checks', () => {
  expect(checksOf().map(({ state }) => state)).toEqual(Array(5).fill('ready'));
});

test.each([
  ['toursAbsent', 'downloadTours', { tours: [tour('a', 'absent')] }],
  ['photoDamaged', 'repair', { tours: [tour('a', 'damaged', ['photo'])] }],
  [
    'toursLocked',
    'unlock',
    { tours: [tour('a', 'locked')], pro: { isPro: false, why: 'expired' } },
  ],
  [
    'toursUnconfirmed',
    'confirmPro',
    { tours: [tour('a', 'locked')], pro: { isPro: false, why: 'unconfirmed' } },
  ],
  ['mapAbsent', 'downloadAll', { map: 'absent' }],
  ['mapDamaged', 'repair', { map: 'damaged' }],
  ['proLapsing', 'confirmPro', { pro: { isPro: true, holdsUntil: now + 30 * HOUR_MS } }],
  ['forecastMissing', 'refreshForecast', { forecastsAt: [now, null] }],
  ['forecastOld', 'refreshForecast', { forecastsAt: [now, now - 13 * HOUR_MS] }],
  ['forecastOld', 'refreshForecast', { forecastsAt: [now, now + DAY_MS] }],
  ['locationApproximate', 'allowLocation', { location: location({ status: 'approximate' }) }],
  ['locationDenied', 'allowLocation', { location: location({ status: 'unasked' }) }],
  ['locationOff', 'allowLocation', { location: location({ servicesOn: false }) }],
])('%s is mended by %s', (finding, remedy, changes) => {
  expect(unready(changes)).toMatchObject([{ finding, state: 'short', remedy }]);
});

test('each kind of shortfall names its own tours', () => {
  const tours = [
    tour('a', 'verified'),
    tour('b', 'damaged', ['text', 'photo']),
    tour('c', 'damaged', ['photo']),
  ];
  expect(checksOf({ tours }).slice(0, 3)).toMatchObject([
    { finding: 'toursVerified', tourIds: ['a'] },
    { finding: 'textDamaged', tourIds: ['b'] },
    { finding: 'photoDamaged', tourIds: ['b', 'c'] },
  ]);
});

test('nothing counts as ready before it has been read', () => {
  const tours = [tour('a', 'verified'), tour('b', 'checking')];
  const unread = {
    tours,
    map: 'checking',
    forecastsAt: [undefined],
    location: null,
    needsPro: false,
  };
  expect(checksOf(unread).map(({ state }) => state)).toEqual(Array(4).fill('checking'));
});

test('free tours need no Pro, and an edition without a map is no fault of the phone', () => {
  const pro = { isPro: true, holdsUntil: now + HOUR_MS };
  expect(unready({ needsPro: false, pro, map: 'none' })).toEqual([
    { finding: 'mapNone', state: 'remark' },
  ]);
});
