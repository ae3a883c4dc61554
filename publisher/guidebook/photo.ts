import path from 'node:path';
import sharp from 'sharp';
import { GuideError } from '../problem';
import { LIMITS } from './limits';

const MOST_BYTES = 250_000;
const THUMBNAIL_PX = 200;
const FORMATS = ['jpeg', 'png', 'webp', 'tiff', 'heif'];

/** Tried in turn until one is small enough. The last fits whatever the picture shows. */
const RENDITIONS = [
  { sidePx: 1440, quality: 80 },
  { sidePx: 1440, quality: 68 },
  { sidePx: 1200, quality: 62 },
  { sidePx: 960, quality: 58 },
  { sidePx: 640, quality: 50 },
] as const;

/** Phones write JPEGs with harmless oddities, which sharp would refuse by default. */
const openPhoto = (file: string) => sharp(file, { failOn: 'error', limitInputPixels: false });

const within = (sidePx: number) =>
  ({ width: sidePx, height: sidePx, fit: 'inside', withoutEnlargement: true }) as const;

/** Refuses a file that `preparePhoto` could not use. */
export async function inspectPhoto(file: string): Promise<void> {
  const name = path.basename(file);
  const facts = await openPhoto(file)
    .metadata()
    .catch(() => null);
  if (facts ? facts.compression === 'hevc' : /\.hei[cf]$/i.test(name)) {
    throw new GuideError({
      de: `${name} ist ein HEIC-Foto. Exportiere es als JPEG (am iPhone: Einstellungen › Kamera › Formate › Maximale Kompatibilität).`,
      en: `${name} is a HEIC photo. Export it as JPEG (on an iPhone: Settings › Camera › Formats › Most Compatible).`,
    });
  }
  if (!facts || !FORMATS.includes(facts.format)) throw unreadablePhoto(file);
  if (facts.width * facts.height > LIMITS.photoMegapixels * 1e6) {
    throw new GuideError({
      de: `${name} hat mehr als die erlaubten ${LIMITS.photoMegapixels} Megapixel.`,
      en: `${name} has more than the limit of ${LIMITS.photoMegapixels} megapixels.`,
    });
  }
  // Only decoding finds a file that was cut short, and a thumbnail decodes fastest.
  await decodePhoto(file, THUMBNAIL_PX);
}

/** The photo's pixels: upright, in sRGB and no larger than needed. */
const decodePhoto = (file: string, sidePx: number) =>
  openPhoto(file)
    .autoOrient()
    .resize(within(sidePx))
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => Promise.reject(unreadablePhoto(file)));

/** A small JPEG. It is encoded from bare pixels, so no place, time or device can come along. */
export async function preparePhoto(
  file: string,
): Promise<{ bytes: Uint8Array; extension: string }> {
  const { data, info } = await decodePhoto(file, RENDITIONS[0].sidePx);
  const raw = { width: info.width, height: info.height, channels: info.channels };
  let bytes: Uint8Array = data;
  for (const { sidePx, quality } of RENDITIONS) {
    const picture = sharp(data, { raw }).resize(within(sidePx));
    bytes = await picture.jpeg({ quality, mozjpeg: true }).toBuffer();
    if (bytes.length <= MOST_BYTES) break;
  }
  return { bytes, extension: 'jpg' };
}

const unreadablePhoto = (file: string): GuideError =>
  new GuideError({
    de: `${path.basename(file)} ist beschädigt oder kein Foto. Möglich sind JPEG, PNG, WebP, AVIF und TIFF.`,
    en: `${path.basename(file)} is damaged or is not a photo. JPEG, PNG, WebP, AVIF and TIFF can be read.`,
  });
