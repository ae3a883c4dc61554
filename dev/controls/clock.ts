import type { Clock } from '@core/services/device';
import { controls } from './controls';

export const simulatedClock: Clock = {
  now: () => Date.now() + controls().clockOffsetMs,
  ticks: () => performance.now(),
};
