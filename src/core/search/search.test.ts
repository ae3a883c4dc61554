import { matchesSearch, searchColumn, searchWords } from './search';

const tours = [
  ['Weißkugel', 'Weißkugel'],
  ['Hoher Göll', 'Hoher Göll'],
  ['Kühtai-Runde', 'Sulzkogel'],
  ['Büelenhorn (Davos)', 'Büelenhorn'],
  ["Piz d'Esan", "Piz d'Esan"],
  ['Muenchner Weg', 'Črna prst'],
  ['Sulzfluh von St. Antönien', 'Sulzfluh'],
];

const found = (query) =>
  tours
    .filter(([name, summit]) => matchesSearch(searchColumn(name, summit), searchWords(query)))
    .map(([name]) => name);

test.each(['weisskugel', 'WEIẞKUGEL', 'weiß'])('ss and ß find each other: %s', (query) => {
  expect(found(query)).toEqual(['Weißkugel']);
});

test.each(['G\u00f6ll', 'Go\u0308ll', 'goll', 'GOELL'])(
  'an umlaut is found composed, decomposed or left out: %s',
  (query) => {
    expect(found(query)).toEqual(['Hoher Göll']);
  },
);

test.each([
  ['kuehtai', 'Kühtai-Runde'],
  ['buelenhorn', 'Büelenhorn (Davos)'],
  ['bueelenhorn', 'Büelenhorn (Davos)'],
  ['münchner', 'Muenchner Weg'],
])('ue and ü find each other: %s', (query, name) => {
  expect(found(query)).toEqual([name]);
});

test.each(['%', '_', 'k_htai', 'wei%', '.*', '\\', '[', '"'])('%s is no wildcard', (query) => {
  expect(found(query)).toEqual([]);
});

test.each(["'", 'd’esan'])('an apostrophe is a letter like any other: %s', (query) => {
  expect(found(query)).toEqual(["Piz d'Esan"]);
});

test('words match the name or the summit, in any order and whatever stands between them', () => {
  expect(found(' st.antonien  sulz')).toEqual(['Sulzfluh von St. Antönien']);
  expect(found('sulzkogel kühtai runde')).toEqual(['Kühtai-Runde']);
  expect(found('crna')).toEqual(['Muenchner Weg']);
});

test('a blank search finds everything', () => {
  expect(found('  ')).toHaveLength(tours.length);
});
