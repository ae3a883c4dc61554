import type { Ground } from '../terrain/ground';
import { profileOf } from './profile';
import { routeSketch, summitRingsOf } from './sketch';
import { steepGroundOf } from './steepGround';
import type { TourShape } from './tourShape';

export const terrainFactsOf = (shape: TourShape, ground: Ground) => ({
  sketch: routeSketch(shape, ground),
  summitRings: summitRingsOf(shape, ground),
  profile: profileOf(shape, ground),
  steepGround: steepGroundOf(shape, ground),
});

export type TerrainFacts = ReturnType<typeof terrainFactsOf>;
