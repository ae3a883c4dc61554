import { VIEW_HEIGHT, VIEW_WIDTH } from './sheet';
import type { Subject } from './subject';
import type { Viewpoint } from './viewpoint';

const NEAREST_M = 100;

/** How closely to look: in how many columns, and by what factor each depth follows the last. */
interface Search {
  columns: number;
  stride: number;
}

/** A depth before which all ground lies below the picture's lower edge. */
export function nearestInViewM(
  subject: Subject,
  viewpoint: Viewpoint,
  { columns, stride }: Search,
): number {
  const xs = Array.from({ length: columns }, (_, at) => (at * VIEW_WIDTH) / (columns - 1));
  const showsGround = (depthM: number) =>
    xs.some(
      (x) => viewpoint.yOf(viewpoint.groundInColumn(subject, x, depthM), depthM) < VIEW_HEIGHT,
    );
  let depthM = NEAREST_M;
  while (depthM < viewpoint.summitDepthM && !showsGround(depthM)) depthM *= stride;
  return depthM / stride ** 2;
}
