import { linkFate } from './linkFate';

const BULLETIN = 'https://www.bulletin.test/latest';

test.each([
  ['https://www.bulletin.test/region/7?day=1', 'load'],
  ['https://BULLETIN.test', 'load'],
  ['https://www.bulletin.test.other.test/', 'leave'],
  ['https://www.bulletin.test@other.test/', 'leave'],
  ['https://www.bulletin.test:8443/', 'leave'],
  ['https://shop.bulletin.test/', 'leave'],
  ['http://www.bulletin.test/latest', 'leave'],
  ['mailto:mail@example.com', 'leave'],
  ['intent://scan', 'drop'],
  ['file:///notes.txt', 'drop'],
])('%s is to %s', (url, fate) => {
  expect(linkFate(BULLETIN, { url })).toBe(fate);
  expect(linkFate(BULLETIN, { url, isTopFrame: true })).toBe(fate);
});

test('a frame within the page never opens another app', () => {
  const fateOf = (url) => linkFate(BULLETIN, { url, isTopFrame: false });
  expect(['https://maps.test/', 'about:blank', 'tel:112'].map(fateOf)).toEqual([
    'load',
    'load',
    'drop',
  ]);
});
