import type { Notice } from '@core/content/notice';
import type { Difficulty } from '@core/content/tour';
import type { Aspect } from '@core/geo/aspect';
import type { Words } from '../../problem';
import { plainSpelling } from '../spelling';
import { unreadableCell } from './text';

const choiceKey = (text: string): string => plainSpelling(text).replace(/[\s_-]+/g, ' ');

/** A reader for one of a few values, each of which also goes by other words. */
function oneOf<Value extends string>(words: Record<Value, string[]>, advice: Words) {
  const values = Object.keys(words) as Value[];
  const byWord = new Map(
    values.flatMap((value) => [value, ...words[value]].map((word) => [choiceKey(word), value])),
  );
  return (text: string): Value => {
    const value = byWord.get(choiceKey(text));
    if (value === undefined) throw unreadableCell(text, advice);
    return value;
  };
}

const answerFrom = oneOf(
  {
    yes: ['y', 'ja', 'j', 'x', 'true', 'wahr', '1', '✓', '✔'],
    no: ['n', 'nein', 'false', 'falsch', '0'],
  },
  {
    de: 'Schreibe „ja“ oder „x“, sonst „nein“ oder nichts.',
    en: 'Write "yes" or "x", otherwise "no" or nothing.',
  },
);

export const yesOrNoFrom = (text: string): boolean => answerFrom(text) === 'yes';

/** "N-O" is left out on purpose: it may as well mean "north to east". */
export const aspectFrom = oneOf<Aspect>(
  {
    N: ['nord', 'norden', 'north'],
    NE: ['NO', 'nordost', 'nord-ost', 'nordosten', 'northeast', 'north-east'],
    E: ['O', 'ost', 'osten', 'east'],
    SE: ['SO', 'südost', 'süd-ost', 'südosten', 'southeast', 'south-east'],
    S: ['süd', 'süden', 'south'],
    SW: ['südwest', 'süd-west', 'südwesten', 'southwest', 'south-west'],
    W: ['west', 'westen'],
    NW: ['nordwest', 'nord-west', 'nordwesten', 'northwest', 'north-west'],
  },
  {
    de: 'Nenne eine einzige Hauptrichtung: N, NO, O, SO, S, SW, W oder NW.',
    en: 'Give one main aspect: N, NE, E, SE, S, SW, W or NW.',
  },
);

const SAC_GRADE = /^(L|WS|ZS|S|SS|AS|EX)([+-]?)$/;

const levelFrom = oneOf<Difficulty>(
  {
    easy: ['L', 'leicht', 'einfach'],
    moderate: ['WS', 'mittel', 'mittelschwer', 'mittelschwierig'],
    difficult: ['ZS', 'schwierig', 'schwer'],
    very_difficult: ['S', 'SS', 'AS', 'EX', 'sehr schwierig', 'sehr schwer'],
  },
  {
    de: 'Möglich sind leicht, mittel, schwierig, sehr schwierig oder ein SAC-Grad (L, WS, ZS, S, SS, AS, EX, auch mit + oder -).',
    en: 'Give easy, moderate, difficult, very difficult or one SAC grade (L, WS, ZS, S, SS, AS, EX, also with + or -).',
  },
);

export function ratingFrom(text: string): { difficulty: Difficulty; grade: string | null } {
  const compact = text.toUpperCase().replace(/\s/g, '').replace(/[−–]/, '-');
  const [grade = null, letters = text] = SAC_GRADE.exec(compact) ?? [];
  return { difficulty: levelFrom(letters), grade };
}

export const noticeKindFrom = oneOf<Notice['kind']>(
  {
    road_closed: ['closed road', 'road closure', 'Straßensperre', 'Straße gesperrt'],
    wildlife: ['wildlife zone', 'Wildruhezone', 'Wildschutz', 'Wildschutzzone', 'Wildschutzgebiet'],
    other: ['Sonstiges', 'Anderes', 'Hinweis'],
  },
  {
    de: 'Möglich sind Straßensperre, Wildruhezone und Sonstiges.',
    en: 'Give road_closed, wildlife or other.',
  },
);
