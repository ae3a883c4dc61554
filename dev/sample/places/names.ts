import type { Chance } from '../chance';

type Gender = 'm' | 'f' | 'n';

/** A name with what German needs to decline it: "Hoher Säumerkogel" is Hoh, Säumerkogel, m. */
export interface PlaceName {
  name: string;
  noun: string;
  gender: Gender;
  adjective?: string;
  /** What the names of neighbouring places are formed from. */
  stem: string;
}

const words = (list: string) => list.trim().split(/\s+/);

/** Words that sound like the Tyrol but that no well-known summit is named after. */
const GERMAN_STEMS = words(`
  Säumer Köhler Wurzner Häher Süßwurz Föhnloch Rußbrand Mondmilch Lärchbart Flößer Schürfer Käuzl
  Spätlicht Krummholz Störzer Geißbart Weißmoos Grießler Zündler Dörrer Hüterbub Mähder Räucher
  Schindler Pechler Glöckler Tüchl Nebelhut Raureif Firnlahn Blaubeer Wächten Öllacken Ährler
  Übelries Äscher Zunder Lodner Kraxner Schellen Hornißl Bärlapp Quendel Speikbart Isling Jöchler
  Ulmer Eiszapf Dachsbau Sennin Türmer Rößler Klöppel Zwiesler Amsler Erzknapp Imker Nadler
  Ofenloch Dengler Hafner Löffelkraut Tannhäher Schmölzer
`);
const ROMANCE_HEADS = words('Val Ver Gal Tar Pla Mar Lar Sal Fal Kal Ra Tru Al Is Or Cam Pra Na');
const ROMANCE_TAILS = words('zun fein mül döß tell gätsch neid vön ziel sur');

export const VILLAGE_NAMES = [
  'Außerlärchen',
  'Grießmoos',
  'Tarnöll',
  'St. Wendel am Firn',
  'Köhlerau',
  'Obersäumen',
  'Plazöß',
  'Maria Föhr',
  'Innerlärchen',
];

/** The main valley first. */
export const VALLEY_NAMES = words(
  'Tarnölltal Säumertal Valzuntal Grießlahntal Köhlertal Larfeintal Hähertal',
);

export const HAMLET_NAMES = words(`
  Mühlgschwend Häherbrugg Pradöll Süßenreit Valtrein Kößlehen Zirmösl Gfällach Lodenmühl Rauhnest
  Marzöll Weißgand Ötschlehn Stöcklrain Bärmahd Tiefenlöß Salfrein Hüttgrün
`);

const ENDINGS = {
  horn: { m: words('kogel kogel turm stein'), f: words('spitze spitze spitze'), n: ['horn'] },
  dome: { m: words('kogel kogel kopf kopf berg'), f: words('spitze höhe'), n: words('egg köpfl') },
  pass: { m: ['sattel'], f: ['scharte', 'scharte'], n: ['joch', 'törl'] },
  pasture: { f: ['alm'] },
  hut: { f: ['hütte'] },
  lake: { m: ['see'] },
} satisfies Record<string, Partial<Record<Gender, string[]>>>;

const ADJECTIVES = words('Hoh Groß Hinter Vorder Äußer Weiß Schwarz Mittler');
const ADJECTIVE_SHARE = 0.35;
const STRONG_ENDINGS = { m: 'er', f: 'e', n: 'es' };

/** All different, German and Romance by turns as in the real valleys. */
export function inventStems(chance: Chance): string[] {
  const romance = ROMANCE_HEADS.flatMap((head) => ROMANCE_TAILS.map((tail) => head + tail));
  const german = chance.shuffled(GERMAN_STEMS);
  return chance.shuffled(romance).flatMap((stem, at) => [...german.slice(at, at + 1), stem]);
}

export function nameAfter(stem: string, kind: keyof typeof ENDINGS, chance: Chance): PlaceName {
  const endings = Object.entries(ENDINGS[kind]) as [Gender, string[]][];
  const { noun, gender } = chance.pick(
    endings.flatMap(([gender, list]) => list.map((ending) => ({ noun: stem + ending, gender }))),
  );
  if (kind !== 'horn' || chance.next() > ADJECTIVE_SHARE) return { name: noun, noun, gender, stem };
  const adjective = chance.pick(ADJECTIVES);
  return { name: `${adjective}${STRONG_ENDINGS[gender]} ${noun}`, noun, gender, adjective, stem };
}
