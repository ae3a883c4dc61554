import type { LegProfile } from '../content/terrain';
import type { Tour } from '../content/tour';
import { altitudeAtShare } from '../tour/legProfile';
import { DESCENT_TIME_SHARE, effortKm } from './pace';
import type { PlaceOnTour, TourWays } from './ways';

export interface StillToGo {
  distanceM: number;
  /** Up to the summit, or down to the parking. Null for a tour without a profile. */
  heightM: number | null;
  hours: number;
}

/** All the climbing from a share of the leg to its end. */
function climbAfterM(profile: LegProfile, share: number): number {
  const { altitudesM } = profile;
  let [climbM, lastM] = [0, altitudeAtShare(profile, share)];
  for (const nextM of altitudesM.slice(Math.ceil(share * (altitudesM.length - 1)))) {
    climbM += Math.max(0, nextM - lastM);
    lastM = nextM;
  }
  return climbM;
}

function heightToGoM({ profile, ascentM }: Tour, leg: PlaceOnTour['leg'], share: number) {
  if (!profile) return null;
  // The profile gives the shape, and the guide's stated ascent the size.
  const scale = ascentM / Math.max(1, climbAfterM(profile.ascent, 0));
  if (leg === 'ascent') return scale * climbAfterM(profile.ascent, share);

  const [line, here, end] =
    leg === 'descent' ? [profile.descent, share, 1] : [profile.ascent, 1 - share, 0];
  return scale * Math.max(0, altitudeAtShare(line, here) - altitudeAtShare(line, end));
}

/** What is left of a way, along its line and at the guide's pace. */
export function stillToGo(tour: Tour, ways: TourWays, { leg, alongM }: PlaceOnTour): StillToGo {
  const { lengthM } = ways[leg];
  const distanceM = Math.max(0, lengthM - alongM);
  const heightM = heightToGoM(tour, leg, 1 - distanceM / lengthM);
  const wholeAscent = effortKm(ways.ascent.lengthM, heightM === null ? 0 : tour.ascentM);
  const hoursUphill = (tour.durationH * effortKm(distanceM, heightM ?? 0)) / wholeAscent;
  return { distanceM, heightM, hours: hoursUphill * (leg === 'ascent' ? 1 : DESCENT_TIME_SHARE) };
}
