import { aTour } from '@testing/builders';
import { searchColumn } from '../search/search';
import { isNarrowed, NO_FILTER, terrainFilterCount, toursMatching } from './tourFilter';
import { inOrder } from './tourOrder';

const listed = (name, facts = {}) => ({
  card: aTour({ id: name, name, summit: name, ...facts }),
  searchText: searchColumn(name, facts.summit ?? name),
});
const names = (tours) => tours.map(({ card }) => card.name);
const north = (lat) => ({ lat, lon: 11 });

const tours = [
  listed('Zirm', { ascentM: 600, difficulty: 'easy', aspect: 'S', startPoint: north(47.1) }),
  listed('Älpli', { ascentM: 1000, isFree: false, startPoint: north(47.3) }),
  listed('Brunn', { ascentM: 1500, seasonMonths: [3, 4], startPoint: north(46.8) }),
  listed('Alm', { ascentM: 1000, summit: 'Zinken', aspect: 'NE', startPoint: north(47.3) }),
];

describe('filters', () => {
  const circumstances = { favouriteIds: new Set(['Älpli', 'Zirm']), month: 1 };

  test.each([
    [{ query: 'zi' }, ['Zirm', 'Alm']],
    [{ difficulties: ['easy', 'difficult'] }, ['Zirm']],
    [{ aspects: ['S', 'NE'] }, ['Zirm', 'Alm']],
    [{ ascent: { fromM: 1000, toM: null } }, ['Älpli', 'Brunn', 'Alm']],
    [{ ascent: { fromM: 700, toM: 1000 } }, ['Älpli', 'Alm']],
    [{ freeOnly: true }, ['Zirm', 'Brunn', 'Alm']],
    [{ favouritesOnly: true }, ['Zirm', 'Älpli']],
    [{ inSeasonOnly: true }, ['Zirm', 'Älpli', 'Alm']],
    [{ favouritesOnly: true, freeOnly: true, query: 'i' }, ['Zirm']],
  ])('%j', (changes, expected) => {
    const filter = { ...NO_FILTER, ...changes };
    expect(names(toursMatching(tours, filter, circumstances))).toEqual(expected);
    expect(isNarrowed(filter)).toBe(true);
  });

  test('with none set, every tour shows and there is nothing to reset', () => {
    const filter = { ...NO_FILTER, query: ' ' };
    expect(toursMatching(tours, filter, circumstances)).toEqual(tours);
    expect(isNarrowed(filter)).toBe(false);
  });

  test('several aspects count as one filter', () => {
    expect(terrainFilterCount({ ...NO_FILTER, aspects: ['N', 'S'], difficulties: ['easy'] })).toBe(
      2,
    );
  });
});

describe('order', () => {
  test.each([
    ['name', ['Alm', 'Älpli', 'Brunn', 'Zirm']],
    ['leastAscent', ['Zirm', 'Alm', 'Älpli', 'Brunn']],
    ['mostAscent', ['Brunn', 'Alm', 'Älpli', 'Zirm']],
    ['distance', ['Zirm', 'Brunn', 'Alm', 'Älpli']],
  ])('by %s, with equal tours by name', (order, expected) => {
    expect(names(inOrder(tours, order, north(47)))).toEqual(expected);
  });

  test('names sort as in a German dictionary, with Ä among A', () => {
    const book = [
      'Ötzberg',
      'Piz Ela',
      'Ortler',
      'Äbeni Flue',
      'Amselflue',
      'Pizol',
      'Weißkugel',
      'Weisshorn',
      'Aarhorn',
      'il Chapütschin',
      'Piz Ela Nord',
      'Überwand',
      'Zirm',
    ];
    const sorted = names(
      inOrder(
        book.map((name) => listed(name)),
        'name',
        null,
      ),
    );
    expect(sorted).toEqual([...book].sort(new Intl.Collator('de').compare));
  });
});
