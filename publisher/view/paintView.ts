import { chooseViewpoint } from './chooseViewpoint';
import type { CoverMask } from './coverMask';
import { spreadFan } from './fan';
import { paintGround } from './paintGround';
import { withRoute } from './paintRoute';
import { paintTrees } from './paintTrees';
import type { Subject } from './subject';
import { chooseSun } from './sunlight';
import { surfaceOf } from './surface';

/** The finished picture, as red, green, blue and alpha for each pixel. */
export function paintView(subject: Subject, cover: CoverMask): Uint8Array {
  const viewpoint = chooseViewpoint(subject);
  const fan = spreadFan(subject, viewpoint);
  const surface = surfaceOf(fan, chooseSun(subject, viewpoint), cover);
  const sheet = paintGround(surface);
  paintTrees(sheet, surface);
  return withRoute(sheet, subject, viewpoint);
}
