import { markPaths } from '@ui/brand';
import { themeColours } from '@ui/tokens';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { PROJECT_ROOT } from '../dev/scripts/projectPaths';

interface Picture {
  file: string;
  side: number;
  /** The mark's width as a share of the side. Android may crop an adaptive icon to the middle 61%. */
  share: number;
  peak: string;
  /** Without a colour, the track is cut out of the peak. */
  track?: string;
  ground?: string;
}

const { light, dark } = themeColours;
const snow = { peak: light.card, track: light.route };

const PICTURES: Picture[] = [
  { file: 'assets/icon.png', side: 1024, share: 0.8, ...snow, ground: light.slate },
  { file: 'store/play-icon.png', side: 512, share: 0.8, ...snow, ground: light.slate },
  { file: 'assets/adaptive-icon.png', side: 1024, share: 0.52, ...snow },
  { file: 'assets/adaptive-icon-monochrome.png', side: 1024, share: 0.52, peak: 'white' },
  { file: 'assets/splash.png', side: 640, share: 0.9, peak: light.primary, track: light.route },
  { file: 'assets/splash-dark.png', side: 640, share: 0.9, peak: dark.primary, track: dark.route },
];

function svgOf({ side, share, peak, track }: Picture): string {
  const span = 100 / share;
  const trackIn = (colour: string) =>
    `<path d="${markPaths.track}" fill="none" stroke="${colour}" stroke-width="${markPaths.trackWidth}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}"
      viewBox="${50 - span / 2} ${54 - span / 2} ${span} ${span}" stroke-linejoin="round" stroke-linecap="round">
    <mask id="cut"><rect width="100" height="100" fill="white"/>${track ? '' : trackIn('black')}</mask>
    <path d="${markPaths.peak}" fill="${peak}" stroke="${peak}" stroke-width="4" mask="url(#cut)"/>
    ${track ? trackIn(track) : ''}
  </svg>`;
}

async function draw(picture: Picture): Promise<void> {
  const file = path.join(PROJECT_ROOT, picture.file);
  const image = sharp(Buffer.from(svgOf(picture)));
  if (picture.ground) image.flatten({ background: picture.ground });
  await mkdir(path.dirname(file), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(file);
}

void Promise.all(PICTURES.map(draw));
