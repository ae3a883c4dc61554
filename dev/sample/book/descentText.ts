import { STEEP_FROM_DEG } from '@core/map/slopeClasses';
import type { Words } from '../../../publisher/problem';
import type { Chance } from '../chance';
import { am, COMPASS_WORDS, den, inKilometres, roughly, sentences } from './phrasing';
import type { LineSurvey, Pitch, RouteSurvey } from './survey';

const LONG_RUN_OUT_M = 1400;

export function writeDescent(survey: RouteSurvey, chance: Chance): Words {
  const line = survey.down ?? survey.up;
  const stages = [
    { altitudeM: line.steepest.altitudeM, choices: bestPitch(line.steepest) },
    ...line.waymarks
      .filter(({ kind }) => kind !== 'pass')
      .slice(0, 1)
      .map(({ place, altitudeM }) => ({
        altitudeM,
        choices: [
          {
            de: `Als Richtpunkt nimmt man ${den(place)}.`,
            en: `Use the ${place.name} as your marker.`,
          },
          {
            de: `${am(place)} lohnt der Blick zurück auf die eigenen Spuren.`,
            en: `At the ${place.name}, look back at your tracks.`,
          },
        ],
      })),
  ].sort((a, b) => b.altitudeM - a.altitudeM);
  return sentences(
    chance.pick(droppingIn(survey)),
    ...stages.map(({ choices }) => chance.pick(choices)),
    chance.pick(runOut(survey, line)),
  );
}

function droppingIn({ down, onFootM, aspect }: RouteSurvey): Words[] {
  const top = onFootM > 0 ? { de: 'Skidepot', en: 'ski depot' } : { de: 'Gipfel', en: 'summit' };
  const { de, en } = COMPASS_WORDS[down?.setsOff ?? aspect];
  if (down) {
    return [
      {
        de: `Vom ${top.de} fährt man nach ${de}en ab und verlässt in der Folge die Aufstiegsspur.`,
        en: `From the ${top.en} ski ${en}, and further on leave the skin track.`,
      },
      {
        de: `Die Abfahrt nimmt eine eigene Linie, die man im Aufstieg nicht ganz einsieht. Sie beginnt am ${top.de} Richtung ${de}en.`,
        en: `The descent takes its own line, not all of which you see on the way up. It starts ${en} from the ${top.en}.`,
      },
    ];
  }
  return [
    {
      de: `Vom ${top.de} geht es entlang der Aufstiegsspur zurück.`,
      en: `From the ${top.en}, return along the skin track.`,
    },
    {
      de: `Abfahrt wie Aufstieg; die ${de}hänge bieten neben der Spur genug Platz.`,
      en: `Descend the way you came; the ${en} slopes leave plenty of room beside the track.`,
    },
    {
      de: `Man fährt ab dem ${top.de} über die Hänge ab, die man vom Aufstieg kennt.`,
      en: `From the ${top.en}, ski the slopes that you know from the way up.`,
    },
  ];
}

function bestPitch({ aspect, altitudeM, slopeDeg }: Pitch): Words[] {
  const { de, en } = COMPASS_WORDS[aspect];
  const altitude = `${altitudeM} m`;
  const angle = `${roughly(slopeDeg, 5)}°`;
  if (slopeDeg < STEEP_FROM_DEG) {
    return [
      {
        de: `Die schönsten Schwünge gibt es im ${de}hang um ${altitude}.`,
        en: `The best turns are on the ${en} slope at around ${altitude}.`,
      },
      {
        de: `Im ${de}hang bei ${altitude} kann man die Ski laufen lassen.`,
        en: `On the ${en} slope at ${altitude} you can let the skis run.`,
      },
    ];
  }
  return [
    {
      de: `Den ${de}hang bei ${altitude} (etwa ${angle}) fährt man einzeln.`,
      en: `Ski the ${en} slope at ${altitude} (about ${angle}) one at a time.`,
    },
    {
      de: `Um ${altitude} bricht das Gelände mit rund ${angle} nach ${de}en ab; vor der Einfahrt anhalten und schauen.`,
      en: `At around ${altitude} the ground drops away ${en} at some ${angle}; stop and look before you commit.`,
    },
  ];
}

function runOut({ start, walkInM, down }: RouteSurvey, { treeLineM }: LineSurvey): Words[] {
  if (!down && walkInM > LONG_RUN_OUT_M) {
    const { de, en } = inKilometres(walkInM);
    return [
      {
        de: `Für die letzten ${de} nach ${start.name} nimmt man Schwung mit.`,
        en: `Carry your speed into the last ${en} to ${start.name}.`,
      },
      {
        de: `Zum Schluss gleitet man ${de} gemütlich hinaus nach ${start.name}.`,
        en: `To finish, glide out for an easy ${en} to ${start.name}.`,
      },
    ];
  }
  if (treeLineM) {
    const altitude = `${roughly(treeLineM, 50)} m`;
    return [
      {
        de: `Unterhalb von ${altitude} führen Waldschneisen zurück nach ${start.name}.`,
        en: `Below ${altitude}, gaps in the forest lead back to ${start.name}.`,
      },
      {
        de: `Im Wald ab ${altitude} wird es enger, bis sich die Wiesen von ${start.name} öffnen.`,
        en: `From ${altitude} the forest is tighter, until the meadows of ${start.name} open up.`,
      },
    ];
  }
  return [
    {
      de: `Über freie Flächen läuft die Abfahrt in ${start.name} aus.`,
      en: `The descent runs out over open ground at ${start.name}.`,
    },
    {
      de: `In ${start.name} schwingt man direkt am Parkplatz ab.`,
      en: `Your last turn is right by the car park at ${start.name}.`,
    },
  ];
}
