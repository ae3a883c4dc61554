import { contrast } from '@testing/contrast';
import { textStyles, themeColours } from './tokens';

/** Each ground, with what is drawn on it. */
const TEXT = {
  ground: ['text', 'caption', 'accent', 'warning', 'danger'],
  card: ['text', 'caption', 'accent', 'warning', 'danger', 'cold'],
  well: ['text', 'caption'],
  bar: ['text', 'caption'],
  selection: ['text'],
  warningGround: ['text', 'caption', 'warning'],
  primary: ['onPrimary'],
  dangerFill: ['onDanger'],
  slate: ['onSlate', 'onSlateCaption'],
};
const GRAPHICS = {
  ground: ['outline', 'star', 'primary', 'cold', 'dangerFill'],
  card: ['outline', 'star', 'primary', 'route'],
  well: ['primary'],
  hairline: ['accent'],
  selection: ['accent'],
  slate: ['onSlateActive', 'route'],
};

describe.each(Object.entries(themeColours))('the %s theme', (_, colours) => {
  const fainterThan = (least, pairs) =>
    Object.entries(pairs).flatMap(([ground, inks]) =>
      inks
        .filter((ink) => contrast(colours[ink], colours[ground]) < least)
        .map((ink) => `${ink} on ${ground}`),
    );

  test('has a contrast of 4.5 for text', () => expect(fainterThan(4.5, TEXT)).toEqual([]));
  test('has a contrast of 3 for graphics', () => expect(fainterThan(3, GRAPHICS)).toEqual([]));
});

test('no text is smaller than 12 dp', () => {
  expect(Object.values(textStyles).filter(({ size }) => size < 12)).toEqual([]);
});
