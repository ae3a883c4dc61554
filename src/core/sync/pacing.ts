import type { Clock } from '../services/device';

/** Awaited between small steps of long work, so that taps and frames get their turn. */
export type GiveWay = () => Promise<void>;

export const neverGiveWay: GiveWay = async () => {};

const WORK_SLICE_MS = 12;

export function pacedBy(clock: Clock): GiveWay {
  let sliceStart = clock.ticks();
  return async () => {
    if (clock.ticks() - sliceStart < WORK_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStart = clock.ticks();
  };
}
