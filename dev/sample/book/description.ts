import { STEEP_FROM_DEG } from '@core/map/slopeClasses';
import type { Words } from '../../../publisher/problem';
import type { Chance } from '../chance';
import {
  COMPASS_WORDS,
  den,
  der,
  inKilometres,
  paragraphs,
  roughly,
  sentences,
  zum,
} from './phrasing';
import { steepestDeg } from './ratings';
import type { RouteSurvey } from './survey';

export const writeDescription = (survey: RouteSurvey, chance: Chance): Words =>
  paragraphs(
    sentences(chance.pick(outlines(survey)), hutRemark(survey), chance.pick(views(survey))),
    sentences(chance.pick(demands(survey)), chance.pick(gear(survey))),
  );

function outlines({ start, climbM, lengthM, up, summitM, down }: RouteSurvey): Words[] {
  const length = inKilometres(lengthM);
  const openM = up.treeLineM && roughly(summitM - up.treeLineM, 50);
  const cover = openM
    ? {
        de: `Die oberen ${openM} Höhenmeter führen durch freies Gelände.`,
        en: `The upper ${openM} m are on open ground.`,
      }
    : {
        de: 'Das Gelände ist fast durchgehend offen.',
        en: 'The ground is open almost all the way.',
      };
  const round = down && {
    de: 'Eine eigene Abfahrt macht daraus eine kleine Runde.',
    en: 'A separate descent turns it into a small circuit.',
  };
  return [
    {
      de: `Die Tour beginnt in ${start.name} im ${start.valley} und verteilt ${climbM} Höhenmeter auf ${length.de}.`,
      en: `The tour starts at ${start.name} in the ${start.valley} and spreads ${climbM} m of ascent over ${length.en}.`,
    },
    {
      de: `Von ${start.name} bis zum Gipfel sind es ${length.de} und ${climbM} Höhenmeter.`,
      en: `From ${start.name} to the summit it is ${length.en} and ${climbM} m of ascent.`,
    },
    {
      de: `Auf ${length.de} führt die Route vom Talboden bei ${start.name} bis auf ${summitM} m.`,
      en: `In ${length.en} the route leads from the valley floor at ${start.name} up to ${summitM} m.`,
    },
  ].map((outline) => sentences(outline, cover, round));
}

function hutRemark({ up }: RouteSurvey): Words | undefined {
  const hut = up.waymarks.find(({ kind }) => kind === 'hut')?.place;
  return (
    hut && {
      de: `Wer die Tour auf zwei Tage verteilen will, nutzt ${den(hut)} als Stützpunkt.`,
      en: `To spread the tour over two days, stay at the ${hut.name}.`,
    }
  );
}

function views({ neighbour, start }: RouteSurvey): Words[] {
  const { summit } = neighbour;
  const { de, en } = COMPASS_WORDS[neighbour.towards];
  return [
    {
      de: `Oben steht im ${de}en ${der(summit)} zum Greifen nah.`,
      en: `From the top, the ${summit.name} to the ${en} seems close enough to touch.`,
    },
    {
      de: `Der Blick reicht über das ${start.valley} und nach ${de}en ${zum(summit)}.`,
      en: `The view takes in the ${start.valley} and, to the ${en}, the ${summit.name}.`,
    },
    {
      de: `Bei der Gipfelrast lässt sich im ${de}en schon das nächste Ziel studieren: ${der(summit)}.`,
      en: `Over lunch on top you can study your next objective to the ${en}: the ${summit.name}.`,
    },
  ];
}

function demands(survey: RouteSurvey): Words[] {
  const angle = roughly(steepestDeg(survey), 5);
  if (steepestDeg(survey) < STEEP_FROM_DEG) {
    return [
      {
        de: 'Die Spur bleibt überwiegend in mäßig steilem Gelände. Die Hänge darüber gehören trotzdem in die Planung.',
        en: 'The track keeps mostly to moderate ground. The slopes above it still belong in your planning.',
      },
      {
        de: 'Skitechnisch verlangt die Tour wenig, bei Nebel ist die Orientierung im weiten Gelände aber schwierig.',
        en: 'The skiing asks little of you, but in fog the open ground is hard to navigate.',
      },
    ];
  }
  return [
    {
      de: `Hänge um ${angle}° verlangen saubere Spitzkehren und eine eigene Beurteilung vor Ort.`,
      en: `Slopes of around ${angle}° call for tidy kick turns and your own judgement on the spot.`,
    },
    {
      de: `Mit Passagen um ${angle}° ist die Tour nichts für den ersten Tag nach einem Sturm.`,
      en: `With passages of around ${angle}°, this is no tour for the first day after a storm.`,
    },
    {
      de: `Man sollte Gelände um ${angle}° auch bei hartem Schnee kontrolliert fahren können.`,
      en: `You should be able to ski ground of around ${angle}° in control, even on hard snow.`,
    },
  ];
}

function gear(survey: RouteSurvey): Words[] {
  if (survey.onFootM > 60) {
    return [
      {
        de: 'Für den Gipfelaufbau gehören Steigeisen und ein leichter Pickel in den Rucksack.',
        en: 'Pack crampons and a light axe for the summit block.',
      },
      {
        de: 'Der Schlussanstieg zu Fuß ist ausgesetzt; Steigeisen mitnehmen.',
        en: 'The final climb on foot is exposed; take crampons.',
      },
    ];
  }
  return [
    {
      de: 'Harscheisen leisten am Morgen gute Dienste.',
      en: 'Ski crampons earn their keep in the morning.',
    },
    {
      de: 'Oben ist es oft abgeblasen, früh im Winter also auf Steine achten.',
      en: 'The top is often wind-scoured, so watch for rocks early in the winter.',
    },
    {
      de: 'Windgeschützte Rastplätze sind rar; eine warme Jacke lohnt sich.',
      en: 'Sheltered spots for a break are rare, so bring a warm jacket.',
    },
  ];
}
