import { DAY_MS } from '@core/time/calendar';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { aTour } from '@testing/builders';
import { syncEnded } from '@testing/phone/runningApp';
import { servicesWithContent } from '@testing/phone/servicesWithContent';
import { useLandmarks, useListedTours } from './content/catalogue';
import { useMapFiles, useTourFiles } from './content/fileChecks';
import { useSketch } from './content/sketches';
import { useTour } from './content/tour';
import {
  useFavouriteActions,
  useFavouriteChanged,
  useFavouriteIds,
  useIsFavourite,
} from './favourites';
import { useProActions } from './pro/proHooks';
import { queryClientOf } from './queries';
import { ServicesContext } from './services';
import { useSyncActions } from './sync/syncHooks';

const freeTour = aTour({ id: 'free' });
const proTour = aTour({ id: 'paid', isFree: false });
const tours = [freeTour, proTour];

function watch(services, useValue) {
  const seen = [];
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClientOf(services)}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  renderHook(() => seen.push(useValue()), { wrapper });
  return { seen, now: () => seen.at(-1) };
}

const eventually = (check) => waitFor(check, { timeout: 20_000, interval: 5 });

test('a purchase leads from the teaser through the download to the whole tour', async () => {
  const services = await servicesWithContent({ tours });
  const tour = watch(services, () => useTour('paid'));
  const sketch = watch(services, () => useSketch('paid'));
  await eventually(() => expect(tour.now()).toMatchObject({ why: 'unsubscribed' }));
  expect(tour.now().card.teaser).toEqual(proTour.teaser);
  expect(sketch.now().route).toBeNull();

  const { purchase } = watch(services, useProActions).now();
  const rendersBefore = tour.seen.length;
  await act(() => purchase('pro.monthly').then(() => syncEnded(services)));

  await eventually(() => expect(tour.now()).toMatchObject({ status: 'open', tour: proTour }));
  expect(tour.seen.slice(rendersBefore).map(({ status }) => status)).not.toContain('locked');
  expect(tour.now().photoAddress).toMatch(/^file:.*paid\.jpg$/);
  expect(sketch.now()).toEqual(proTour.sketch);
});

test('an open tour and its sketch lock by the clock, leaving nothing of them', async () => {
  const services = await servicesWithContent({ tours, pro: true });
  services.online.set(false);
  const tour = watch(services, () => useTour('paid'));
  const sketch = watch(services, () => useSketch('paid'));
  await eventually(() => expect(tour.now().status).toBe('open'));

  services.clock.advance(34 * DAY_MS);

  await eventually(() => expect(tour.now()).toMatchObject({ why: 'unconfirmed' }));
  expect(JSON.stringify(tour.now())).not.toMatch(/Descent|ascentLine|Talschluss|jpg/);
  expect(sketch.now().route).toBeNull();
});

test('a star renders its own row again, and neither the list nor another row', async () => {
  const services = await servicesWithContent({ tours });
  const list = watch(services, () => [useListedTours(), useFavouriteIds(false)]);
  const row = watch(services, () => useIsFavourite('free'));
  const otherRow = watch(services, () => [useIsFavourite('paid'), useFavouriteChanged('paid')]);
  const { toggle } = watch(services, useFavouriteActions).now();

  await act(() => toggle('free'));

  expect(row.seen).toEqual([false, true]);
  expect([list.seen.length, otherRow.seen.length]).toEqual([1, 1]);
});

test('a favourite that the guide changed is marked until it is opened', async () => {
  const services = await servicesWithContent({ tours });
  const changed = watch(services, () => [useFavouriteChanged('free'), useFavouriteChanged('paid')]);
  const tour = watch(services, () => useTour('free'));
  const { toggle, markOpened } = watch(services, useFavouriteActions).now();
  await eventually(() => expect(tour.now().status).toBe('open'));
  await act(() => Promise.all([toggle('free'), toggle('paid')]));
  const rendersBefore = tour.seen.length;

  await services.publish({ tours: [{ ...freeTour, revision: 'second' }, proTour] });
  await act(watch(services, useSyncActions).now().retry);

  expect(changed.now()).toEqual([true, false]);
  await eventually(() => expect(tour.now().tour.revision).toBe('second'));
  expect(tour.seen.slice(rendersBefore).every(({ status }) => status === 'open')).toBe(true);
  await act(() => markOpened('free'));
  expect(changed.now()).toEqual([false, false]);
});

test('file checks name the damage offline, and turn to verified once it is repaired', async () => {
  const services = await servicesWithContent({ tours, map: true });
  services.online.set(false);
  for (const [path, bytes] of services.disk.files) if (/jpg$|pbf$/.test(path)) bytes[7] ^= 1;

  const checks = watch(services, () => [useMapFiles(), ...useTourFiles(['free', 'paid'])]);
  expect(checks.now()).toMatchObject(['checking', { verdict: 'checking' }, { verdict: 'locked' }]);
  await eventually(() =>
    expect(checks.now()).toMatchObject(['damaged', { verdict: 'damaged', damaged: ['photo'] }, {}]),
  );

  await act(async () => services.online.set(true));
  await eventually(() =>
    expect(checks.now()).toMatchObject(['verified', { verdict: 'verified', damaged: [] }, {}]),
  );
});

test('landmarks are read when a screen wants them, and an unknown tour is missing', async () => {
  const landmarks = [{ name: 'Firnhütte', kind: 'hut', lat: 47, lon: 11, altitudeM: 2000 }];
  const services = await servicesWithContent({ landmarks });
  const read = watch(services, () => [useLandmarks(), useTour('nowhere')]);

  await eventually(() => expect(read.now()).toEqual([landmarks, { status: 'missing' }]));
});
