import { STEEP_FROM_DEG } from '@core/map/slopeClasses';
import type { Words } from '../../../publisher/problem';
import type { Chance } from '../chance';
import {
  am,
  COMPASS_WORDS,
  den,
  inKilometres,
  paragraphs,
  roughly,
  sentences,
  zum,
} from './phrasing';
import type { RouteSurvey, Waymark } from './survey';

const LONG_WALK_IN_M = 900;

/** Tells the way up in the order in which a tourer meets things. */
export function writeAscent(survey: RouteSurvey, chance: Chance): Words {
  const { treeLineM, waymarks, steepest } = survey.up;
  const stages = [
    ...(treeLineM ? [{ altitudeM: treeLineM, choices: throughForest(treeLineM) }] : []),
    ...waymarks.map((waymark) => ({ altitudeM: waymark.altitudeM, choices: passing(waymark) })),
    { altitudeM: survey.midway.altitudeM, choices: midway(survey) },
    { altitudeM: steepest.altitudeM, choices: steepStep(survey) },
  ]
    .sort((a, b) => a.altitudeM - b.altitudeM)
    .map(({ choices }) => chance.pick(choices));
  const half = Math.floor(stages.length / 2);
  return paragraphs(
    sentences(chance.pick(settingOff(survey)), ...stages.slice(0, half)),
    sentences(...stages.slice(half), chance.pick(toTheTop(survey))),
  );
}

function settingOff({ start, startM, up, walkInM }: RouteSurvey): Words[] {
  const { de, en } = COMPASS_WORDS[up.setsOff];
  const place = `${start.name} (${roughly(startM, 10)} m)`;
  const walkIn = inKilometres(walkInM);
  if (walkInM > LONG_WALK_IN_M) {
    return [
      {
        de: `Vom Parkplatz in ${place} geht es nach ${de}en, die ersten ${walkIn.de} mit wenig Steigung.`,
        en: `From the car park at ${place} head ${en}, climbing little for the first ${walkIn.en}.`,
      },
      {
        de: `Man verlässt ${place} nach ${de}en und hat ${walkIn.de} Zeit zum Warmwerden, bevor das Gelände anzieht.`,
        en: `Leave ${place} to the ${en}, with ${walkIn.en} to warm up before the ground steepens.`,
      },
    ];
  }
  return [
    {
      de: `In ${place} fellt man am Parkplatz an und steigt nach ${de}en auf.`,
      en: `Put skins on at the car park in ${place} and climb ${en}.`,
    },
    {
      de: `Vom Parkplatz in ${place} über die Wiesen nach ${de}en, wo es bald steiler wird.`,
      en: `From the car park at ${place} cross the meadows to the ${en}, where the ground soon steepens.`,
    },
    {
      de: `Die Spur beginnt in ${place} und gewinnt Richtung ${de}en rasch an Höhe.`,
      en: `The track starts at ${place} and quickly gains height to the ${en}.`,
    },
  ];
}

function throughForest(treeLineM: number): Words[] {
  const altitude = `${roughly(treeLineM, 50)} m`;
  return [
    {
      de: `Durch Wald und über Lichtungen erreicht man bei etwa ${altitude} freies Gelände.`,
      en: `Forest and clearings lead to open ground at about ${altitude}.`,
    },
    {
      de: `Auf rund ${altitude} bleiben die letzten Bäume zurück.`,
      en: `The last trees fall behind at around ${altitude}.`,
    },
    {
      de: `Bis etwa ${altitude} sucht man sich den Weg zwischen Fichten und Lärchen.`,
      en: `Pick your way between spruce and larch up to about ${altitude}.`,
    },
  ];
}

function passing({ place, kind, altitudeM, onwards }: Waymark): Words[] {
  const { de, en } = COMPASS_WORDS[onwards];
  const height = `(${altitudeM} m)`;
  const named = `the ${place.name} ${height}`;
  if (kind === 'lake') {
    return [
      {
        de: `${den(place)} ${height} umgeht man am Ufer und hält sich dann nach ${de}en.`,
        en: `Skirt the shore of ${named}, then bear ${en}.`,
      },
    ];
  }
  if (kind === 'pass') {
    return [
      {
        de: `Man steuert ${den(place)} ${height} an und geht dort nach ${de}en weiter.`,
        en: `Make for ${named} and carry on ${en} from there.`,
      },
      {
        de: `${am(place)} ${height} pfeift meist der Wind; die Route führt nun nach ${de}en.`,
        en: `The wind usually whistles through ${named}; the route now leads ${en}.`,
      },
    ];
  }
  return [
    {
      de: `${am(place)} ${height} vorbei geht es nach ${de}en weiter.`,
      en: `Pass ${named} and continue ${en}.`,
    },
    {
      de: `So kommt man ${zum(place)} ${height}, einem guten Platz für die Teepause, und hält sich danach Richtung ${de}en.`,
      en: `This brings you to ${named}, a good place for tea, after which you bear ${en}.`,
    },
    {
      de: `${am(place)} ${height} zeigt sich der Weiterweg nach ${de}en.`,
      en: `At ${named} the way on to the ${en} comes into view.`,
    },
  ];
}

function midway({ midway: { altitudeM, heading, shape } }: RouteSurvey): Words[] {
  const { de, en } = COMPASS_WORDS[heading];
  const altitude = `${roughly(altitudeM, 50)} m`;
  const guide = {
    spur: { de: 'ein Rücken', en: 'a spur' },
    hollow: { de: 'eine Mulde', en: 'a hollow' },
    slope: { de: 'ein weiter Hang', en: 'a wide slope' },
  }[shape];
  return [
    {
      de: `Auf etwa ${altitude} leitet ${guide.de} nach ${de}en.`,
      en: `At about ${altitude} ${guide.en} leads ${en}.`,
    },
    {
      de: `${guide.de} gibt ab ${altitude} die Richtung vor: nach ${de}en.`,
      en: `From ${altitude} ${guide.en} shows the way to the ${en}.`,
    },
  ];
}

function steepStep({ up: { steepest }, kickTurns }: RouteSurvey): Words[] {
  const { de, en } = COMPASS_WORDS[steepest.aspect];
  const altitude = `${steepest.altitudeM} m`;
  const angle = `${roughly(steepest.slopeDeg, 5)}°`;
  if (steepest.slopeDeg < STEEP_FROM_DEG) {
    return [
      {
        de: `Der ${de}hang bei ${altitude} ist etwas steiler, lässt sich aber in weiten Bögen gehen.`,
        en: `The ${en} slope at ${altitude} is a little steeper, but goes in wide curves.`,
      },
      {
        de: `Um ${altitude} zieht ein ${de}hang kurz an.`,
        en: `At around ${altitude} a slope facing ${en} steepens briefly.`,
      },
    ];
  }
  const zigzag = {
    de: `Spitzkehren gehören dazu, und bei ${altitude} erreicht ein ${de}hang etwa ${angle}.`,
    en: `Kick turns are part of the deal, and at ${altitude} a slope facing ${en} reaches about ${angle}.`,
  };
  return [
    {
      de: `Bei ${altitude} wartet die Schlüsselstelle, ein etwa ${angle} steiler ${de}hang.`,
      en: `The crux comes at ${altitude}: a slope of about ${angle} that faces ${en}.`,
    },
    {
      de: `Den ${de}hang auf ${altitude} (um ${angle}) geht man mit Abständen.`,
      en: `Spread out for the ${en} slope at ${altitude} (around ${angle}).`,
    },
    ...(kickTurns > 6 ? [zigzag] : []),
  ];
}

function toTheTop({ summit, summitM, onFootM, finish }: RouteSurvey): Words[] {
  const side = COMPASS_WORDS[finish.side];
  const de = finish.isRidge
    ? `den ${side.de}${onFootM ? 'grat' : 'rücken'}`
    : `die ${side.de}flanke`;
  const en = `the ${side.en} ${finish.isRidge ? 'ridge' : 'flank'}`;
  const height = `(${summitM} m)`;
  if (onFootM > 0) {
    const depot = `${roughly(summitM - onFootM, 10)} m`;
    const rest = roughly(onFootM, 10);
    return [
      {
        de: `Skidepot auf etwa ${depot}, dann zu Fuß über ${de} auf ${den(summit)} ${height}.`,
        en: `Leave the skis at about ${depot} and climb ${en} of the ${summit.name} ${height} on foot.`,
      },
      {
        de: `Die letzten ${rest} Höhenmeter stapft man über ${de} zum Gipfel ${height}.`,
        en: `Boot up ${en} for the last ${rest} m to the summit ${height}.`,
      },
    ];
  }
  return [
    {
      de: `Zuletzt über ${de} mit Ski bis auf ${den(summit)} ${height}.`,
      en: `Finally skin up ${en} right to the top of the ${summit.name} ${height}.`,
    },
    {
      de: `Über ${de} erreicht man das Gipfelkreuz ${height}, bei guter Schneelage ohne abzuschnallen.`,
      en: `${en} leads to the summit cross ${height}, on skis all the way if the cover is good.`,
    },
    {
      de: `Der Schlussanstieg führt über ${de} zum höchsten Punkt ${height}.`,
      en: `The last stretch follows ${en} to the highest point ${height}.`,
    },
  ];
}
