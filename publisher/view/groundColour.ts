import { hazeAlong, MATERIALS, type Brush } from './colours';
import { easedStep } from './easing';
import { GRAIN, GRAIN_SIDE } from './grain';
import { VIEW_HEIGHT } from './sheet';
import type { GroundSurface } from './surface';

/** Snow slides off ground steeper than this rise over run, and is blown off ridges sooner. */
const ROCK = { gradient: 0.98, lessOnRidges: 0.42, grain: 0.3, edge: 0.05 };
/** How strongly the grain catches the light. */
const BUMPS = { snow: 0.03, rock: 1.1 };
const SKYLIGHT = { base: 0.05, fromAbove: 0.11, onRidges: 0.05, bounced: 0.07 };
const SUNLIGHT = 0.95;

/**
 * Mixes the colour of the ground at a pixel. The place lies between `node` and the next node of
 * the next ray, by the shares `across` and `along`.
 */
export type GroundColourer = (
  x: number,
  y: number,
  node: number,
  across: number,
  along: number,
) => void;

export function groundColourer(surface: GroundSurface, brush: Brush): GroundColourer {
  const { fan, sun, risesRight, risesAhead, relief, sunshine, darkness, mist } = surface;
  const { snow, rock, underlay, sky, haze } = MATERIALS;
  const steps = fan.depthsM.length;
  const hazes = hazeAlong(fan.depthsM, fan.viewpoint.summitDepthM);
  const [grain, side, ease, height] = [GRAIN, GRAIN_SIDE, easedStep, VIEW_HEIGHT];

  const between = (values: Float32Array, node: number, across: number, along: number) => {
    const near = values[node]! + (values[node + steps]! - values[node]!) * across;
    const far = values[node + 1]! + (values[node + steps + 1]! - values[node + 1]!) * across;
    return near + (far - near) * along;
  };

  return (x, y, node, across, along) => {
    let right = between(risesRight, node, across, along);
    const ahead = between(risesAhead, node, across, along);
    const ridge = Math.max(-1, Math.min(1, between(relief, node, across, along)));
    const dark = between(darkness, node, across, along);
    const row = (y & (side - 1)) * side;
    const crag = grain[row + (x & (side - 1))]!;

    const bareness =
      Math.sqrt(right * right + ahead * ahead) + ROCK.lessOnRidges * ridge - ROCK.gradient - dark;
    const bump = BUMPS.snow + BUMPS.rock * ease(-0.4, 0.25, bareness);
    right += bump * (grain[row + ((x + 1) & (side - 1))]! - crag);
    const upright = 1 / Math.sqrt(1 + right * right + ahead * ahead);
    const facing = (sun.up - right * sun.right - ahead * sun.ahead) * upright;
    const light =
      SKYLIGHT.base +
      SKYLIGHT.fromAbove * upright +
      SKYLIGHT.onRidges * ridge +
      SKYLIGHT.bounced * facing +
      (facing > 0 ? SUNLIGHT * facing * between(sunshine, node, across, along) : 0);

    brush.mix(snow, light, 1);
    const rocky = ease(-ROCK.edge, ROCK.edge, bareness + ROCK.grain * crag);
    if (rocky > 0) brush.mix(rock, light, rocky);
    if (dark > 0) brush.mix(underlay, light, dark);
    const veil = hazes[node % steps]!;
    brush.mix(haze, veil, veil);
    if (mist[node]! > 0.001)
      brush.mix(sky, y / height, ease(0, 0.42, between(mist, node, across, along)));
  };
}
