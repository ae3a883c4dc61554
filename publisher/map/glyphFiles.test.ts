import { PbfReader } from 'pbf';
import { glyphFiles } from './glyphFiles';

const FIELDS = { 1: 'id', 3: 'width', 4: 'height', 7: 'advance' };

function glyphsOf(bytes) {
  const readGlyph = (tag, glyph, pbf) => {
    if (tag === 2) glyph.bitmap = pbf.readBytes();
    else if (FIELDS[tag]) glyph[FIELDS[tag]] = pbf.readVarint();
  };
  const readStack = (tag, glyphs, pbf) => tag === 3 && glyphs.push(pbf.readMessage(readGlyph, {}));
  return new PbfReader(bytes).readFields(
    (_, glyphs, pbf) => pbf.readMessage(readStack, glyphs),
    [],
  );
}

const files = glyphFiles(['Vršič', 'Piz d’Err']);
const glyphOf = (character) =>
  [...files]
    .flatMap(([name, bytes]) => (name.includes('regular') ? glyphsOf(bytes) : []))
    .find(({ id }) => id === character.charCodeAt(0));
const INK = 192;

test.each(['regular', 'bold', 'italic'])('%s has a file for every range in use', (font) => {
  for (const range of ['0-255', '256-511', '8192-8447', '9472-9727']) {
    expect([...files.keys()]).toContain(`glyphs/${font}-${range}.pbf`);
  }
});

test.each([...'Aßč’0▲◇■'])('%s has ink', (character) => {
  expect(Math.max(...glyphOf(character).bitmap)).toBeGreaterThan(INK);
});

test("every bitmap has the size that MapLibre expects from the glyph's own", () => {
  for (const { width, height, bitmap } of [...files.values()].flatMap(glyphsOf)) {
    expect(bitmap?.length ?? 0).toBe(width === 0 ? 0 : (width + 6) * (height + 6));
  }
});

test('the zero has no slash that would make it an 8', () => {
  const { width, height, bitmap } = glyphOf('0');
  const middleRow = bitmap.subarray((3 + (height >> 1)) * (width + 6)).subarray(0, width + 6);
  const strokes = [...middleRow]
    .map((value) => (value > INK ? '#' : ' '))
    .join('')
    .match(/#+/g);
  expect(strokes).toHaveLength(2);
});
