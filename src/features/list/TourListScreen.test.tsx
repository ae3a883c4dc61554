import { DAY_MS } from '@core/time/calendar';
import { syncControlOf } from '@state/sync/syncControl';
import { aFix, aNotice, aRegion, aTour } from '@testing/builders';
import { press, renderApp, settled } from '@testing/phone/renderApp';
import { servicesWithContent } from '@testing/phone/servicesWithContent';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';

const named = (name, facts) => aTour({ id: name.toLowerCase(), name, summit: name, ...facts });
const tours = [
  named('Zirm', { difficulty: 'easy', ascentM: 600, startPoint: { lat: 47.01, lon: 11 } }),
  named('Brunn', { isFree: false, startPoint: { lat: 47.05, lon: 11 } }),
  named('Alm', { seasonMonths: [4, 5], startPoint: { lat: 47.1, lon: 11 } }),
];

const shownNames = () =>
  screen
    .queryAllByText(/^(Zirm|Brunn|Alm)$/)
    .map(({ props }) => props.children)
    .sort();
const row = (name) => within(screen.getByRole('button', { name }));

// Under jest no view has a size, and the list draws rows only into a space that it has measured.
beforeAll(() => View.prototype.measureLayout.mockImplementation((_, tell) => tell(0, 0, 390, 80)));

test('search, chips and filters narrow the list, and one tap resets them', async () => {
  await renderApp(await servicesWithContent({ tours, region: aRegion({ sample: true }) }));
  expect(screen.getByText('3 tours · Firn Valley')).toBeVisible();
  expect(screen.getByText('Sample edition – not for navigation')).toBeVisible();

  await press('In season, 2', 'checkbox');
  expect(shownNames()).toEqual(['Brunn', 'Zirm']);
  await press('Filters');
  fireEvent(screen.getByLabelText('Least ascent'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await press('Show 1 tour');
  expect(shownNames()).toEqual(['Brunn']);
  expect(screen.getByText('1 of 3 tours')).toBeVisible();

  fireEvent.changeText(screen.getByLabelText('Tour or summit'), 'zirm');
  expect(screen.getByText('No tours match')).toBeVisible();
  await press('Show all tours');
  expect(shownNames()).toHaveLength(3);
});

test('distances are called straight-line, and neither a fix nor a star redraws a row', async () => {
  const services = await servicesWithContent({ tours });
  services.locator.emit(aFix());
  await renderApp(services);
  await press(/^Sort by/);
  await press('Distance', 'radio');
  expect(row('Zirm').getByText('1.1 km in a straight line')).toBeVisible();

  const drawn = () => tours.map(({ name }) => screen.getByText(name).props.style);
  const before = drawn();
  await settled(() => services.locator.emit(aFix({ lat: 47.1 })));
  await press('Favourite: Alm', 'switch');
  expect(screen.getByRole('switch', { name: 'Favourite: Alm' })).toBeChecked();
  drawn().forEach((style, at) => expect(style).toBe(before[at]));
});

test('a position that never comes holds up no row, and leaves the distance sort disabled', async () => {
  const services = await servicesWithContent({ tours });
  const oneFix = jest.spyOn(services.locator, 'oneFix');
  await renderApp(services);
  expect(oneFix).toHaveBeenCalled();
  expect(shownNames()).toHaveLength(3);

  await press(/^Sort by/);
  expect(screen.getByRole('radio', { name: 'Distance' })).toBeDisabled();
});

test('the distance sort stays disabled while the position call hangs, and the list works', async () => {
  const services = await servicesWithContent({ tours });
  const oneFix = jest.spyOn(services.locator, 'oneFix');
  await renderApp(services);
  expect(oneFix).toHaveBeenCalledTimes(1);
  expect(shownNames()).toHaveLength(3);
  await press(/^Sort by/);
  expect(screen.getByRole('radio', { name: 'Distance' })).toBeDisabled();
  expect(screen.getByText('Needs your position')).toBeOnTheScreen();

  await settled(() => services.locator.emit(aFix()));
  expect(screen.getByRole('radio', { name: 'Distance' })).toBeEnabled();
});

test("a notice shows on a locked tour with its date, and ends at the region's midnight", async () => {
  const notices = [
    aNotice({ tourIds: ['brunn'], to: '2027-02-06', checkedOn: '2027-02-03' }),
    aNotice({ tourIds: ['alm'], kind: 'wildlife', from: '2027-02-07' }),
  ];
  const services = await servicesWithContent({ tours, notices });
  await renderApp(services);
  expect(row('Brunn').getByLabelText('Needs Pro')).toBeVisible();
  expect(row('Brunn').getByText(/Road closed · checked 3 Feb$/)).toBeVisible();
  expect(row('Alm').getByText(/Wildlife zone from 7 Feb · as of/)).toBeVisible();

  await settled(() => services.clock.set('2027-02-07T00:01+01:00'));
  expect(screen.queryByText(/Road closed/)).toBeNull();
  expect(row('Alm').getByText(/Wildlife zone · as of/)).toBeVisible();
});

test('a favourite that the guide has changed is marked until it is opened', async () => {
  const services = await servicesWithContent({ tours });
  await services.publish({ tours: tours.map((tour) => ({ ...tour, revision: 'second' })) });
  await renderApp(services);
  await press('Favourite: Zirm', 'switch');
  await settled(() => syncControlOf(services).request());
  expect(screen.getAllByText(/Changed since/)).toEqual([row('Zirm').getByText(/Changed since/)]);

  await press('Zirm');
  await screen.findByText('Description of zirm.');
  await press('Back');
  expect(row('Zirm').queryByText(/Changed since/)).toBeNull();
});

test('a favourite can be removed without swiping, and undo keeps its date', async () => {
  const services = await servicesWithContent({ tours });
  await renderApp(services);
  await press('Favourite: Brunn', 'switch');
  services.clock.advance(3 * DAY_MS);
  await press('Favourites', 'tab');
  const added = screen.getByText(/^Added/).props.children;

  await press('Remove from favourites: Brunn');
  expect(screen.getByText('No favourites yet – tap the star on a tour')).toBeVisible();
  await press('Undo');
  expect(screen.getByText(added)).toBeVisible();
});

test('a star that cannot be saved is taken back, with a message', async () => {
  const services = await servicesWithContent({ tours });
  await renderApp(services);
  services.power.failAfterWrites(0, 'diskFull');
  await press('Favourite: Zirm', 'switch');
  expect(screen.getByRole('switch', { name: 'Favourite: Zirm' })).not.toBeChecked();
  expect(screen.getByText(/^Couldn't save that/)).toBeOnTheScreen();
});
