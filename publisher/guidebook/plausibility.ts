import { pointOf } from '@core/geo/coordinates';
import { measured } from '@core/geo/measuredLine';
import { greatCircleM } from '@core/geo/sphere';
import { hoursAndMinutes } from '@core/time/duration';
import type { Words } from '../problem';
import type { SourceTour } from './guidebook';
import type { TourRow } from './layouts';
import type { TourLines } from './track/traceLines';

const FAR_M = 500;
const AT_PARKING_M = 100;
/** Coarse models put summits too low, and many lines end where the skis are left. */
const BELOW_SUMMIT_M = 200;
const ABOVE_SUMMIT_M = 100;
const ASCENT_SLACK = { metres: 150, share: 0.25 };
const FASTEST = { upMPerH: 450, alongMPerH: 5_000 };
const SLOWEST = { upMPerH: 200, alongMPerH: 3_000 };

type Doubt = (tour: SourceTour, climb: TourLines['climb']) => Words | null;

const startFarFromParking: Doubt = ({ startPoint, parking }) => {
  const awayM = Math.round(greatCircleM(startPoint, parking));
  if (awayM <= FAR_M) return null;
  return {
    de: `Der Aufstieg beginnt ${awayM} m vom Parkplatz „${parking.name}“ entfernt.`,
    en: `The ascent starts ${awayM} m from the parking "${parking.name}".`,
  };
};

const endFarFromSummit: Doubt = ({ summitAltitudeM }, climb) => {
  if (!climb) return null;
  const belowM = summitAltitudeM - climb.endM;
  if (belowM <= BELOW_SUMMIT_M && -belowM <= ABOVE_SUMMIT_M) return null;
  return {
    de: `Der Aufstieg endet auf etwa ${climb.endM} m, ${Math.abs(belowM)} m ${belowM > 0 ? 'unter' : 'über'} dem Gipfel (${summitAltitudeM} m).`,
    en: `The ascent ends at about ${climb.endM} m, ${Math.abs(belowM)} m ${belowM > 0 ? 'below' : 'above'} the summit (${summitAltitudeM} m).`,
  };
};

const ascentUnlikeLine: Doubt = ({ ascentM }, climb) => {
  if (!climb) return null;
  const slackM = Math.max(ASCENT_SLACK.metres, ASCENT_SLACK.share * climb.ascentM);
  if (Math.abs(ascentM - climb.ascentM) <= slackM) return null;
  return {
    de: `Angegeben sind ${ascentM} Höhenmeter, der Track ergibt etwa ${climb.ascentM}.`,
    en: `The ascent is given as ${ascentM} m, but the line climbs about ${climb.ascentM} m.`,
  };
};

const timeUnlikeLine: Doubt = ({ ascentM, durationH, ascentLine }) => {
  const { lengthM } = measured(ascentLine);
  const isShort = durationH < Math.max(ascentM / FASTEST.upMPerH, lengthM / FASTEST.alongMPerH);
  const isLong = durationH > ascentM / SLOWEST.upMPerH + lengthM / SLOWEST.alongMPerH;
  if (!isShort && !isLong) return null;
  const [time, km] = [hoursAndMinutes(durationH), (lengthM / 1000).toFixed(1)];
  return {
    de: `${time} Std. sind sehr ${isShort ? 'knapp' : 'viel'} für einen Aufstieg von ${ascentM} Höhenmetern auf ${km.replace('.', ',')} km.`,
    en: `${time} h is very ${isShort ? 'fast' : 'slow'} for an ascent of ${ascentM} m over ${km} km.`,
  };
};

/** A spreadsheet shortens a typed "3,30" to 3.3. */
const timeMeantAsMinutes: Doubt = ({ durationH }) => {
  const [time, hours] = [hoursAndMinutes(durationH), Math.floor(durationH)];
  if (!time.endsWith(':18')) return null;
  return {
    de: `Die Zeit wird als ${time} Std. gelesen. Falls ${hours}:30 gemeint ist, schreibe sie mit Doppelpunkt.`,
    en: `The time is read as ${time} h. If ${hours}:30 is meant, write it with a colon.`,
  };
};

const descentFarFromAscent: Doubt = ({ ascentLine, descentLine }) => {
  const top = pointOf(descentLine[0]!);
  const awayM = Math.round(greatCircleM(top, pointOf(ascentLine.at(-1)!)));
  if (awayM <= FAR_M) return null;
  return {
    de: `Die Abfahrt beginnt ${awayM} m vom Ende des Aufstiegs entfernt.`,
    en: `The descent starts ${awayM} m from the end of the ascent.`,
  };
};

/** A watch that was left running records the drive home. */
const descentRunsOn: Doubt = ({ descentLine, parking }) => {
  const distancesM = descentLine.map((vertex) => greatCircleM(pointOf(vertex), parking));
  const endM = Math.round(distancesM.at(-1)!);
  if (endM <= FAR_M || distancesM.every((distanceM) => distanceM > AT_PARKING_M)) return null;
  return {
    de: `Die Abfahrt führt am Parkplatz vorbei und endet ${endM} m entfernt. Falls die Heimfahrt mit aufgezeichnet ist, kürze den Track.`,
    en: `The descent passes the parking and ends ${endM} m away. If the drive home was recorded too, trim the track.`,
  };
};

const photoUncredited: Doubt = ({ photo }) =>
  photo && !photo.credit
    ? { de: 'Zum Foto fehlt der Bildnachweis.', en: 'The photo has no credit.' }
    : null;

const DOUBTS = [
  ['summit_altitude_m', endFarFromSummit],
  ['ascent_m', ascentUnlikeLine],
  ['duration_h', timeUnlikeLine],
  ['duration_h', timeMeantAsMinutes],
  ['parking_id', startFarFromParking],
  ['descent_track', descentFarFromAscent],
  ['track', descentRunsOn],
  ['photo_credit', photoUncredited],
] as const;

/** Warns where a tour's numbers, lines and parking disagree. What the guide stated still stands. */
export function warnOfDoubts(tour: SourceTour, climb: TourLines['climb'], row: TourRow): void {
  for (const [column, doubt] of DOUBTS) {
    const message = doubt(tour, climb);
    if (message) row.at(column).warn(message);
  }
}
