import type { ElevationModel } from './elevationModel';
import type { Ground } from './ground';
import { blendedAt } from './sampling';
import { steepnessAt } from './steepness';

/** Costs nothing, so a worker calls it on the models that it was sent. */
export function groundOf(models: ElevationModel[]): Ground {
  const fineModels = models.filter((model) => model.isFine);
  return {
    altitudeM(lat, lon) {
      const altitudeM = blendedAt(models, lat, lon);
      return Number.isNaN(altitudeM) ? null : altitudeM;
    },
    steepness(lat, lon) {
      for (const model of fineModels) {
        const steepness = steepnessAt(model, lat, lon);
        if (steepness) return steepness;
      }
      return null;
    },
  };
}
