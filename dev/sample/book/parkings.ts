import type { Words } from '../../../publisher/problem';
import { chanceFor } from '../chance';
import type { Settlement } from '../places/places';
import { roughly, sentences } from './phrasing';

const SITES = {
  village: [
    { label: 'Sportplatz', de: 'am Sportplatz', en: 'at the sports ground' },
    { label: 'Kirche', de: 'unterhalb der Kirche', en: 'below the church' },
    { label: 'Loipe', de: 'am Einstieg der Loipe', en: 'at the start of the cross-country trail' },
    { label: 'Gemeindeamt', de: 'hinter dem Gemeindeamt', en: 'behind the village hall' },
  ],
  hamlet: [
    { label: 'Säge', de: 'bei der alten Säge', en: 'by the old sawmill' },
    { label: 'Kapelle', de: 'neben der Kapelle', en: 'next to the chapel' },
    { label: 'Gasthof', de: 'gegenüber dem Gasthof', en: 'opposite the inn' },
    { label: 'Brücke', de: 'vor der Brücke', en: 'just before the bridge' },
  ],
};

const CUSTOMS: Words[] = [
  {
    de: 'Tagesgebühr 5 €, der Automat nimmt nur Münzen.',
    en: '€5 a day; the machine takes coins only.',
  },
  {
    de: 'Gebührenfrei, an schönen Wochenenden ab 8 Uhr voll.',
    en: 'No charge; full by 8 am on fine weekends.',
  },
  { de: 'Bitte die Hofzufahrten freihalten.', en: 'Please keep the farm entrances clear.' },
  { de: 'Der Talbus hält in Sichtweite.', en: 'The valley bus stops within sight.' },
  {
    de: 'Am Ausgang steht ein LVS-Checkpoint.',
    en: 'There is a transceiver checkpoint at the exit.',
  },
];

const ROAD_END: Words = {
  de: 'Hier endet die Räumung: Wendeplatz freilassen, nach Schneefall Ketten mitnehmen.',
  en: 'Ploughing ends here: leave the turning area free, and carry chains after snowfall.',
};

export function describeParking({ name, kind, isRoadEnd }: Settlement): {
  name: string;
  notes: Words;
} {
  const chance = chanceFor(`parking ${name}`);
  const site = chance.pick(SITES[kind]);
  const spaces = roughly(chance.between(15, 35) * (kind === 'village' ? 2 : 1), 5);
  const size = {
    de: `Etwa ${spaces} Plätze ${site.de}.`,
    en: `About ${spaces} spaces ${site.en}.`,
  };
  return {
    name: `${name}, ${site.label}`,
    notes: sentences(size, chance.pick(CUSTOMS), isRoadEnd && ROAD_END),
  };
}
