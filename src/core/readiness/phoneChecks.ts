import type { LocationAccess } from '../position/locator';
import { locationShortfall } from '../position/shortfall';
import type { ProAccess } from '../pro/access';
import { HOUR_MS } from '../time/calendar';

/** From the evening before to the end of a long day, with a night to spare. */
const PRO_NEEDED_MS = 48 * HOUR_MS;
const FORECAST_OLD_MS = 12 * HOUR_MS;

export type FileVerdict = 'checking' | 'verified' | 'absent' | 'damaged';

interface CheckedTour {
  tourId: string;
  verdict: FileVerdict | 'locked';
  damaged: readonly ('text' | 'photo')[];
}

interface PhoneFacts {
  tours: readonly CheckedTour[];
  map: FileVerdict | 'none';
  needsPro: boolean;
  pro: ProAccess;
  /** When each tour's forecast was fetched: null for none, undefined while being read. */
  forecastsAt: readonly (number | null | undefined)[];
  /** Null while being read. */
  location: LocationAccess | null;
  now: number;
}

/** What each finding means for the phone: ready, not known yet, a mere remark, or its remedy. */
const OUTCOMES = {
  toursChecking: 'checking',
  toursVerified: 'ready',
  toursAbsent: 'downloadTours',
  toursLocked: 'unlock',
  toursUnconfirmed: 'confirmPro',
  textDamaged: 'repair',
  photoDamaged: 'repair',
  mapChecking: 'checking',
  mapVerified: 'ready',
  mapAbsent: 'downloadAll',
  mapDamaged: 'repair',
  mapNone: 'remark',
  proHolds: 'ready',
  proLapsing: 'confirmPro',
  forecastChecking: 'checking',
  forecastFresh: 'ready',
  forecastOld: 'refreshForecast',
  forecastMissing: 'refreshForecast',
  locationChecking: 'checking',
  locationPrecise: 'ready',
  locationApproximate: 'allowLocation',
  locationDenied: 'allowLocation',
  locationOff: 'allowLocation',
} as const;

type Finding = keyof typeof OUTCOMES;
export type Remedy = Exclude<(typeof OUTCOMES)[Finding], 'ready' | 'checking' | 'remark'>;

export type PhoneCheck = {
  finding: Finding;
  /** The tours that it concerns, where it is about tours. */
  tourIds?: string[];
  /** Until when Pro holds, or when the oldest forecast was fetched. */
  moment?: number;
} & ({ state: 'ready' | 'checking' | 'remark' } | { state: 'short'; remedy: Remedy });

function found(finding: Finding, about?: Pick<PhoneCheck, 'tourIds' | 'moment'>): PhoneCheck {
  const outcome = OUTCOMES[finding];
  return outcome === 'ready' || outcome === 'checking' || outcome === 'remark'
    ? { finding, ...about, state: outcome }
    : { finding, ...about, state: 'short', remedy: outcome };
}

function tourShortfalls({ verdict, damaged }: CheckedTour, pro: ProAccess): Finding[] {
  if (verdict === 'absent') return ['toursAbsent'];
  if (verdict === 'damaged') return damaged.map((part) => `${part}Damaged` as const);
  if (verdict !== 'locked') return [];
  const paid = !pro.isPro && (pro.why === 'unconfirmed' || pro.why === 'refused');
  return [paid ? 'toursUnconfirmed' : 'toursLocked'];
}

function tourChecks({ tours, pro }: PhoneFacts): PhoneCheck[] {
  const concerned = new Map<Finding, string[]>();
  for (const tour of tours) {
    for (const finding of tourShortfalls(tour, pro)) {
      concerned.set(finding, [...(concerned.get(finding) ?? []), tour.tourId]);
    }
  }
  const shortfalls = [...concerned].map(([finding, tourIds]) => found(finding, { tourIds }));
  if (tours.some(({ verdict }) => verdict === 'checking')) {
    return [found('toursChecking'), ...shortfalls];
  }
  const tourIds = tours.filter(({ verdict }) => verdict === 'verified').map((tour) => tour.tourId);
  return tourIds.length > 0 ? [found('toursVerified', { tourIds }), ...shortfalls] : shortfalls;
}

const MAP_FINDINGS = {
  checking: 'mapChecking',
  verified: 'mapVerified',
  absent: 'mapAbsent',
  damaged: 'mapDamaged',
  none: 'mapNone',
} as const;

function proChecks({ needsPro, pro, now }: PhoneFacts): PhoneCheck[] {
  if (!pro.isPro || !needsPro) return [];
  const moment = pro.holdsUntil;
  return [found(moment - now < PRO_NEEDED_MS ? 'proLapsing' : 'proHolds', { moment })];
}

function forecastCheck({ forecastsAt, now }: PhoneFacts): PhoneCheck {
  if (forecastsAt.includes(undefined)) return found('forecastChecking');
  const moments = forecastsAt.filter((moment) => typeof moment === 'number');
  if (moments.length < forecastsAt.length) return found('forecastMissing');
  // One from the future was fetched before the clock was changed, so it may be of any age.
  const fromFuture = moments.find((moment) => moment > now + HOUR_MS);
  if (fromFuture !== undefined) return found('forecastOld', { moment: fromFuture });
  const moment = Math.min(...moments);
  return found(now - moment > FORECAST_OLD_MS ? 'forecastOld' : 'forecastFresh', { moment });
}

const LOCATION_FINDINGS = {
  precise: 'locationPrecise',
  approximate: 'locationApproximate',
  unasked: 'locationDenied',
  denied: 'locationDenied',
  servicesOff: 'locationOff',
} as const;

const locationFinding = (access: LocationAccess | null): Finding =>
  access ? LOCATION_FINDINGS[locationShortfall(access)?.kind ?? 'precise'] : 'locationChecking';

/** Whether the phone can do without a network on these tours. It says nothing of the conditions. */
export const phoneChecks = (facts: PhoneFacts): PhoneCheck[] => [
  ...tourChecks(facts),
  found(MAP_FINDINGS[facts.map]),
  ...proChecks(facts),
  forecastCheck(facts),
  found(locationFinding(facts.location)),
];
