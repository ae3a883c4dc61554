import type { Words } from '../../../publisher/problem';
import type { Chance } from '../chance';
import { am, COMPASS_WORDS, den, der, sentences, zum } from './phrasing';
import { isShady, isSunny, sacGradeOf, steepestDeg } from './ratings';
import type { RouteSurvey } from './survey';

/** The first paragraph, which everyone may read: the tour's character, and nothing of its way. */
export const writeTeaser = (survey: RouteSurvey, chance: Chance): Words =>
  sentences(chance.pick(openings(survey)), chance.pick(snowRemarks(survey)));

function openings(survey: RouteSurvey): Words[] {
  if (steepestDeg(survey) >= 38) return steepOpenings(survey);
  if (survey.climbM >= 1350) return longOpenings(survey);
  if (sacGradeOf(survey).startsWith('L')) return gentleOpenings(survey);
  return survey.climbM < 850 ? shortOpenings(survey) : classicOpenings(survey);
}

const steepOpenings = ({ summit, start, climbM }: RouteSurvey): Words[] => [
  {
    de: `${der(summit)} gehört zu den ernsten Zielen über dem ${start.valley}: ${climbM} Höhenmeter, die saubere Technik und einen kühlen Kopf verlangen.`,
    en: `The ${summit.name} is one of the serious objectives above the ${start.valley}: ${climbM} m that call for clean technique and a cool head.`,
  },
  {
    de: `Von ${start.name} aus wirkt ${der(summit)} abweisend. Aus der Nähe zeigt sich eine logische, wenn auch steile Linie.`,
    en: `From ${start.name} the ${summit.name} looks forbidding. Close up, a logical if steep line appears.`,
  },
  {
    de: `Auf den richtigen Tag für ${den(summit)} wartet man manchmal einen ganzen Winter. Wer gern steil fährt, wartet gern.`,
    en: `You can wait a whole winter for the right day on the ${summit.name}. If you like it steep, you won't mind.`,
  },
  {
    de: `${am(summit)} bleibt man meist unter sich, denn das steile Gelände hält den Andrang in Grenzen.`,
    en: `You will seldom have company on the ${summit.name}: the steep ground keeps the numbers down.`,
  },
];

const longOpenings = ({ summit, start, climbM }: RouteSurvey): Words[] => [
  {
    de: `Ein großer Tag: ${climbM} Höhenmeter liegen zwischen ${start.name} und dem Gipfelkreuz ${am(summit)}.`,
    en: `A big day: ${climbM} m of climbing lie between ${start.name} and the cross on the ${summit.name}.`,
  },
  {
    de: `Der Weg ${zum(summit)} ist weit, und genau das macht seinen Reiz aus. Mit jeder Geländestufe wird es stiller.`,
    en: `It is a long way to the ${summit.name}, and that is its charm. Each step in the terrain is quieter than the last.`,
  },
  {
    de: `Für ${den(summit)} bricht man in ${start.name} mit der Stirnlampe auf. Der Lohn ist eine Abfahrt, die nicht enden will.`,
    en: `For the ${summit.name} you leave ${start.name} by head torch. The reward is a descent that never seems to end.`,
  },
];

const gentleOpenings = ({ summit, start, climbM }: RouteSurvey): Words[] => [
  {
    de: `Sanfte Böden, weite Hänge, viel Aussicht: Für die ersten Touren ist ${der(summit)} wie geschaffen.`,
    en: `Gentle basins, wide slopes and a big view: the ${summit.name} is made for anyone's first tours.`,
  },
  {
    de: `In ${start.name} lernen die Kinder das Tourengehen ${am(summit)}. Die ${climbM} Höhenmeter vergehen dabei fast von selbst.`,
    en: `The children of ${start.name} learn to tour on the ${summit.name}. Its ${climbM} m pass almost unnoticed.`,
  },
  {
    de: `Eine Genusstour ohne Hast. In angenehmer Neigung zieht die Spur aus dem ${start.valley} auf ${den(summit)}.`,
    en: `A tour to take slowly. The track rises at a comfortable angle from the ${start.valley} to the ${summit.name}.`,
  },
];

const shortOpenings = ({ summit, start, climbM }: RouteSurvey): Words[] => [
  {
    de: `Mit ${climbM} Höhenmetern passt ${der(summit)} in einen halben Tag, und zum Mittagessen ist man zurück in ${start.name}.`,
    en: `At ${climbM} m the ${summit.name} fits into half a day, and you are back in ${start.name} for lunch.`,
  },
  {
    de: `Kurz, aber kein Spaziergang: ${der(summit)} bietet auf kleinem Raum alles, was eine Skitour ausmacht.`,
    en: `Short, but no stroll: the ${summit.name} packs everything a ski tour needs into a small space.`,
  },
];

const classicOpenings = ({ summit, start, climbM, summitM }: RouteSurvey): Words[] => [
  {
    de: `${der(summit)} ist ein Klassiker im ${start.valley}: ${climbM} Höhenmeter, von denen sich fast jeder in der Abfahrt auszahlt.`,
    en: `The ${summit.name} is a classic of the ${start.valley}: ${climbM} m, nearly all of which pay off on the way down.`,
  },
  {
    de: `Wer in ${start.name} nach der Lieblingstour fragt, wird oft auf ${den(summit)} geschickt. Nach den ersten Schwüngen weiß man, warum.`,
    en: `Ask for a favourite tour in ${start.name} and you are often sent up the ${summit.name}. The first few turns show why.`,
  },
  {
    de: `Mulden, Rücken und ein richtiger Gipfel auf ${summitM} m: Der Anstieg ${zum(summit)} wird nie eintönig.`,
    en: `Hollows, spurs and a proper summit at ${summitM} m: the climb to the ${summit.name} never gets dull.`,
  },
  {
    de: `${der(summit)} steht zu Unrecht im Schatten bekannterer Nachbarn. Das Skigelände über ${start.name} hält jedem Vergleich stand.`,
    en: `The ${summit.name} is unfairly overshadowed by better-known neighbours. Its slopes above ${start.name} stand any comparison.`,
  },
  {
    de: `Eine runde Sache für alle, die schon ein paar Winter auf Fellen stehen: von ${start.name} in ${climbM} Höhenmetern auf ${den(summit)}.`,
    en: `A well-rounded day for anyone with a few winters on skins: ${climbM} m from ${start.name} to the ${summit.name}.`,
  },
];

function snowRemarks(survey: RouteSurvey): Words[] {
  const { de, en } = COMPASS_WORDS[survey.aspect];
  if (isShady(survey)) {
    return [
      {
        de: `In den ${de}hängen hält sich der Pulver oft noch Tage nach dem Schneefall.`,
        en: `Powder often lasts for days on the ${en} slopes.`,
      },
      {
        de: `Die ${de}seite sieht wenig Sonne: kalte Finger, guter Schnee.`,
        en: `The ${en} side sees little sun: cold fingers, good snow.`,
      },
      {
        de: `Wenn es anderswo schon Harsch gibt, staubt es hier auf der ${de}seite oft noch.`,
        en: `When there is crust elsewhere, the ${en} side here is often still soft.`,
      },
    ];
  }
  if (isSunny(survey)) {
    return [
      {
        de: `Die ${de}hänge firnen früh auf und belohnen einen zeitigen Start.`,
        en: `The ${en} slopes turn to spring snow early and reward an early start.`,
      },
      {
        de: `Auf der ${de}seite steigt man auch an kurzen Tagen in der Sonne auf.`,
        en: `On the ${en} side you climb in the sun even when the days are short.`,
      },
      {
        de: `Nach einer klaren Nacht wartet auf der ${de}seite feinster Firn.`,
        en: `After a clear night the ${en} side gives the finest spring snow.`,
      },
    ];
  }
  const sun =
    survey.aspect === 'E'
      ? { de: 'Morgen', en: 'morning' }
      : { de: 'Nachmittags', en: 'afternoon' };
  return [
    {
      de: `Die ${de}hänge liegen in der ${sun.de}sonne.`,
      en: `The ${en} slopes catch the ${sun.en} sun.`,
    },
    {
      de: `Auf der ${de}seite liegen Pulver und Firn oft nur eine Geländerippe auseinander.`,
      en: `On the ${en} side, powder and spring snow are often just one rib apart.`,
    },
    {
      de: `Am schönsten ist die ${de}seite im flachen ${sun.de}licht.`,
      en: `The ${en} side is at its best in the low ${sun.en} light.`,
    },
  ];
}
