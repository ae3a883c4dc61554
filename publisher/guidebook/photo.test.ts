import { writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { noiseBytes } from '@testing/builders';
import { testPhoto } from '@testing/publisher/guidebookFolder';
import { scratchFolders } from '@testing/scratchFolders';
import { inspectPhoto, preparePhoto } from './photo';

const newFolder = scratchFolders();

async function prepare(name, bytes) {
  const file = path.join(newFolder(), name);
  writeFileSync(file, bytes);
  await inspectPhoto(file);
  return preparePhoto(file);
}

test('a phone photo comes out upright, smaller and with no metadata', async () => {
  const lyingOnItsSide = await sharp({
    create: { width: 1000, height: 1500, channels: 3, background: 'white' },
  })
    .extend({ right: 1000, background: 'black' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Artist: 'Owner', Model: 'Phone' },
      IFD3: { GPSLatitude: '47/1 12/1 0/1' },
    })
    .jpeg()
    .toBuffer();
  expect(lyingOnItsSide.includes('Owner')).toBe(true);

  const { bytes, extension } = await prepare('IMG_1.JPG', lyingOnItsSide);
  const { width, height, exif, xmp, iptc, icc } = await sharp(bytes).metadata();
  expect({ extension, width, height, exif, xmp, iptc, icc }).toEqual({
    extension: 'jpg',
    width: 1080,
    height: 1440,
  });
  const pixels = await sharp(bytes).greyscale().raw().toBuffer();
  expect([pixels[width - 1], pixels.at(-width)]).toEqual([255, 0]);
});

test('even pure noise fits 250 KB, and gives the same bytes each time', async () => {
  const raw = { width: 1000, height: 1000, channels: 1 };
  const png = await sharp(noiseBytes('photo', 1e6), { raw })
    .toColourspace('b-w')
    .png({ compressionLevel: 0 })
    .toBuffer();
  const [first, second] = await Promise.all([prepare('a.png', png), prepare('b.png', png)]);
  expect(first.bytes.length).toBeLessThanOrEqual(250_000);
  expect(Buffer.compare(first.bytes, second.bytes)).toBe(0);
});

test('what cannot be used is refused by name', async () => {
  const jpeg = Buffer.from(await testPhoto());
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  await expect(prepare('IMG_2.HEIC', '\0\0\0\x18ftypheic')).rejects.toThrow(/IMG_2.HEIC is a HEIC/);
  await expect(prepare('cut.jpg', jpeg.subarray(0, -200))).rejects.toThrow(/cut.jpg is damaged/);
  await expect(prepare('logo.jpg', svg)).rejects.toThrow(/logo.jpg .*not a photo/);

  const sizeAt = jpeg.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  jpeg.fill(0x60, sizeAt, sizeAt + 4);
  await expect(prepare('huge.jpg', jpeg)).rejects.toThrow(/huge.jpg .*250 megapixels/);
});
