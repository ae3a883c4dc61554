import sharp from 'sharp';
import type { ElevationModel } from '../terrain/elevationModel';
import type { StartWorker } from '../workers';
import type { CoverMask } from './coverMask';
import { HeightPatches } from './heightPatches';
import { paintView } from './paintView';
import { VIEW_HEIGHT, VIEW_WIDTH } from './sheet';
import { subjectOf, type ViewInputs } from './subject';

const ENCODING = { quality: 60, effort: 2, preset: 'picture' } as const;

export interface Landscape {
  models: ElevationModel[];
  cover: CoverMask;
}

export const startWorker: StartWorker<Landscape, ViewInputs, Uint8Array> = ({ models, cover }) => {
  const heights = new HeightPatches(models);
  const raw = { width: VIEW_WIDTH, height: VIEW_HEIGHT, channels: 4 } as const;
  return (lines) => {
    const subject = subjectOf(lines, (lat, lon) => heights.altitudeM(lat, lon));
    return sharp(paintView(subject, cover), { raw }).removeAlpha().webp(ENCODING).toBuffer();
  };
};
