import { VIEW_WIDTH, type PaintedSheet } from './sheet';
import type { Pixel } from './viewpoint';

/** A point counts as seen while the upper edge of its line would be. */
const PEEK_PX = 3;
const DEPTH_TOLERANCE = 0.985;
/** Each point follows the majority of this many to either side, so that the line does not flicker. */
const VOTE_REACH = 7;

interface LineStretch {
  pixels: Pixel[];
  isHidden: boolean;
}

/** Cuts a line where it goes behind nearer ground and where it comes out again. */
export function stretchesOf(line: Pixel[], { depthsM }: PaintedSheet): LineStretch[] {
  const behind = line.map(
    ({ x, y, depthM }) =>
      depthsM[Math.floor(y - PEEK_PX) * VIEW_WIDTH + Math.floor(x)]! < depthM * DEPTH_TOLERANCE,
  );
  const stretches: LineStretch[] = [];
  line.forEach((pixel, at) => {
    const votes = behind.slice(Math.max(0, at - VOTE_REACH), at + VOTE_REACH + 1);
    const isHidden = votes.filter(Boolean).length * 2 > votes.length;
    const current = stretches.at(-1);
    current?.pixels.push(pixel);
    if (current?.isHidden !== isHidden) stretches.push({ pixels: [pixel], isHidden });
  });
  return stretches;
}
