import type { MapFont } from '@core/map/topo/tileFormat';
import TinySDF from '@mapbox/tiny-sdf';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { fontFile } from '../fontFile';
import { FIELD, signGlyph, type Glyph } from './glyphShapes';

/** Small type on shaded ground needs a little more weight than running text. */
const FACES: Record<MapFont, string> = {
  regular: '500Medium',
  bold: '700Bold',
  italic: '500Medium_Italic',
};

const ZERO_NARROWING = 0.8;

function pen(fontFamily: string, narrowing: number): TinySDF {
  class NodeSdf extends TinySDF {
    _createCanvas(size: number) {
      const canvas = createCanvas(size, size);
      canvas.getContext('2d').setTransform(narrowing, 0, 0, 1, FIELD.buffer * (1 - narrowing), 0);
      return canvas;
    }
  }
  return new NodeSdf({ ...FIELD, fontFamily });
}

/** Draws characters of the app's own typeface as distance fields. */
export function openTypeface(font: MapFont): (character: string) => Glyph {
  const family = `map-${font}`;
  GlobalFonts.registerFromPath(fontFile(FACES[font]), family);
  const plain = pen(family, 1);
  const narrow = pen(family, ZERO_NARROWING);
  return (character) => {
    // At a map's sizes the typeface's slashed zero reads as an 8, which turns 2000 m into 2800 m.
    if (character === '0')
      return { ...narrow.draw('O'), glyphAdvance: plain.draw('0').glyphAdvance };
    return signGlyph(character) ?? plain.draw(character);
  };
}
