import type { PlaceOnTour } from './ways';

/** A place that the user may be at, in metres east and north of the tour's start. */
export interface PossiblePlace extends PlaceOnTour {
  eastM: number;
  northM: number;
  /** How unlikely it is, as a negative logarithm: the likeliest has 0. */
  cost: number;
}

/** The fastest ordinary travel, in metres a second. */
const SKINNING_SPEED = 1.5;
const SKIING_SPEED = 12;

/** Covers the step between stations, so that no move is too quick merely by rounding. */
const SLACK_M = 15;

/** Together these make 100 m against the direction of travel the sign of having turned round. */
const BACKWARDS_COST_PER_M = 0.1;
const TURN_COST = 10;

const UNSEEN_SUMMIT_COST = 5;
const OTHER_WAY_DOWN_COST = 3;

/** Rises slowly, so that a lift or a taxi is believed after a few fixes. */
const hasteCost = (metres: number, speed: number, seconds: number): number =>
  4 * Math.log(Math.max(1, metres / (speed * seconds + SLACK_M)));

/** How unlikely it is that a skier got from one place on a tour to another in this time. */
export function moveCost(
  from: PossiblePlace,
  to: PossiblePlace,
  seconds: number,
  ascentLengthM: number,
): number {
  const speed = to.leg === 'ascent' ? SKINNING_SPEED : SKIING_SPEED;
  if (from.leg === to.leg) {
    const aheadM = to.alongM - from.alongM;
    return aheadM < 0 ? -aheadM * BACKWARDS_COST_PER_M : hasteCost(aheadM, speed, seconds);
  }

  const across = hasteCost(
    Math.hypot(to.eastM - from.eastM, to.northM - from.northM),
    speed,
    seconds,
  );
  if (to.leg === 'ascent') return TURN_COST + across;
  if (from.leg !== 'ascent') return OTHER_WAY_DOWN_COST + across;

  const overTheSummit =
    UNSEEN_SUMMIT_COST +
    hasteCost(ascentLengthM - from.alongM, SKINNING_SPEED, seconds) +
    hasteCost(to.alongM, speed, seconds);
  // Where both ways down share a line, the guide's is the likelier.
  return Math.min(overTheSummit, TURN_COST + across) + (to.leg === 'retreat' ? 1 : 0);
}
