import { DAY_MS, HOUR_MS, MINUTE_MS } from '@core/time/calendar';
import { formatsFor } from './format';
import { translatorFor } from './translator';
import { vocabulary } from './vocabulary';

const [de, en] = ['de', 'en'].map((language) => formatsFor(translatorFor(language)));
const plain = (...texts) => texts.map((text) => text.replaceAll('\u00a0', ' '));

function placeholdersOf(words) {
  if (typeof words === 'string') return [...new Set(words.match(/{{(?!count)\w+}}/g))].sort();
  return Object.fromEntries(
    Object.entries(words).map(([key, part]) => [key, placeholdersOf(part)]),
  );
}

test.each(Object.entries(vocabulary))(
  '%s fills in the same values in both languages',
  (_, words) => {
    expect(placeholdersOf(words.de)).toEqual(placeholdersOf(words.en));
  },
);

const phrasesOf = (words) =>
  typeof words === 'string'
    ? [words]
    : Object.keys(words)
        .sort()
        .flatMap((key) => phrasesOf(words[key]));
const phrasesIn = (language) =>
  Object.values(vocabulary).flatMap((part) => phrasesOf(part[language]));

test('each language sets its ellipsis in one way', () => {
  expect(phrasesIn('en').filter((phrase) => /\s…|\.\.\./.test(phrase))).toEqual([]);
  expect(phrasesIn('de').filter((phrase) => /[^\u00a0]…|\.\.\./.test(phrase))).toEqual([]);
});

test('German says Tourenführer or Bergführer, never the bare word', () => {
  expect(phrasesIn('de').filter((phrase) => phrase.includes('Führer'))).toEqual([]);
});

test('numbers and dates are written as each language writes them', () => {
  const samples = (format) =>
    plain(format.metres(2817), format.distance(7440), format.day('2027-02-06', 'date'));
  expect(samples(de)).toEqual(['2.817 m', '7,4 km', '6. Feb. 2027']);
  expect(samples(en)).toEqual(['2,817 m', '7.4 km', '6 Feb 2027']);
});

test('a missing value is a dash, 0 is a value, and nothing reads minus zero', () => {
  expect(plain(en.metres(null), en.metres(0), en.number(-0.2), en.number(-4.1))).toEqual([
    '–',
    '0 m',
    '0',
    '−4',
  ]);
});

test('ages take the right plural even without Intl.PluralRules, as on Hermes', () => {
  const pluralRules = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('undefined cannot be used as a constructor');
  });
  const { age } = formatsFor(translatorFor('de'));
  const ages = [-HOUR_MS, 0, 5 * MINUTE_MS, HOUR_MS, 2 * HOUR_MS, 3 * DAY_MS].map(age);
  pluralRules.mockRestore();
  expect(plain(...ages)).toEqual([
    'Alter unbekannt',
    'gerade eben',
    'vor 5 Min.',
    'vor 1 Stunde',
    'vor 2 Stunden',
    'vor 3 Tagen',
  ]);
});
