import { GLYPHS_PATH, MAP_FONTS, MAP_SIGNS } from '@core/map/topo/tileFormat';
import { PbfWriter } from 'pbf';
import type { Glyph } from './glyphShapes';
import { openTypeface } from './typeface';

const RANGE_SIZE = 256;

/** MapLibre measures a glyph's top from a line this far above the baseline. */
const ASCENDER = 26;

const LATIN_1 = String.fromCharCode(...Array(RANGE_SIZE).keys()).replace(/\p{C}/gu, '');

/**
 * Glyph files by entry name, for Latin-1 and every character of the texts. On a phone, one
 * missing file keeps a whole tile from being drawn.
 */
export function glyphFiles(texts: string[]): Map<string, Uint8Array> {
  const characters = new Set([LATIN_1, ...Object.values(MAP_SIGNS), ...texts].join(''));
  const ranges = new Map<string, string[]>();
  for (const character of [...characters].sort()) {
    const first = Math.floor(character.charCodeAt(0) / RANGE_SIZE) * RANGE_SIZE;
    const range = `${first}-${first + RANGE_SIZE - 1}`;
    ranges.set(range, [...(ranges.get(range) ?? []), character]);
  }

  const files = new Map<string, Uint8Array>();
  for (const font of MAP_FONTS) {
    const draw = openTypeface(font);
    for (const [range, inRange] of ranges) {
      const glyphs = inRange.map((character) => ({
        id: character.charCodeAt(0),
        ...draw(character),
      }));
      const pbf = new PbfWriter();
      pbf.writeMessage(1, writeFontStack, { font, range, glyphs });
      files.set(GLYPHS_PATH.replace('{fontstack}', font).replace('{range}', range), pbf.finish());
    }
  }
  return files;
}

type NumberedGlyph = Glyph & { id: number };

function writeFontStack(
  stack: { font: string; range: string; glyphs: NumberedGlyph[] },
  pbf: PbfWriter,
) {
  pbf.writeStringField(1, stack.font);
  pbf.writeStringField(2, stack.range);
  for (const glyph of stack.glyphs) pbf.writeMessage(3, writeGlyph, glyph);
}

function writeGlyph(glyph: NumberedGlyph, pbf: PbfWriter) {
  const hasInk = glyph.glyphWidth > 0 && glyph.glyphHeight > 0;
  pbf.writeVarintField(1, glyph.id);
  if (hasInk) pbf.writeBytesField(2, new Uint8Array(glyph.data));
  pbf.writeVarintField(3, hasInk ? glyph.glyphWidth : 0);
  pbf.writeVarintField(4, hasInk ? glyph.glyphHeight : 0);
  pbf.writeSVarintField(5, glyph.glyphLeft);
  pbf.writeSVarintField(6, glyph.glyphTop - ASCENDER);
  pbf.writeVarintField(7, Math.round(glyph.glyphAdvance));
}
