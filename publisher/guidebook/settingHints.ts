import type { JSONPath } from 'jsonc-parser';
import type { Words } from '../problem';

const example = (text: string): Words => ({
  de: `zum Beispiel ${text}`,
  en: `for example ${text}`,
});

/** What each entry of guidebook.json takes, by its dotted path. The first match counts. */
const HINTS: [RegExp, Words][] = [
  [/^$/, { de: 'Einträge zwischen { und }', en: 'entries between { and }' }],
  [/^name$|label$/, example('{ "de": "…", "en": "…" }')],
  [/^language$/, { de: '"de" oder "en"', en: '"de" or "en"' }],
  [
    /^sample$|bareEarth$/,
    { de: 'true oder false, ohne Anführungszeichen', en: 'true or false, without quotation marks' },
  ],
  [/^centre$/, example('{ "lat": 47.2, "lon": 11.1, "altitudeM": 1500 }')],
  [/^bounds$/, example('{ "west": 10.9, "south": 47.1, "east": 11.3, "north": 47.3 }')],
  [
    /M$/,
    {
      de: 'Meter als Zahl, ohne Anführungszeichen',
      en: 'metres as a number, without quotation marks',
    },
  ],
  [
    /^(centre|bounds)\./,
    {
      de: 'Dezimalgrad (WGS84) wie 47.2, ohne Anführungszeichen',
      en: 'decimal degrees (WGS84) such as 47.2, without quotation marks',
    },
  ],
  [/^timeZone$/, example('"Europe/Vienna"')],
  [/^bulletinUrl$/, example('{ "de": "https://…", "en": "https://…" }')],
  [
    /Url/,
    { de: 'eine Adresse, die mit https:// beginnt', en: 'an address starting with https://' },
  ],
  [/^emergencyNumbers(\.\d+)?$/, example('[{ "number": "140", "label": { "de": "…" } }]')],
  [/number$/, { de: 'Ziffern in Anführungszeichen', en: 'digits in quotation marks' }],
  [/^credits$/, example('["© OpenStreetMap contributors"]')],
  [
    /^elevationModels(\.\d+)?$/,
    example('[{ "file": "model.tif", "resolutionM": 5, "bareEarth": true }]'),
  ],
  [
    /^publisher$/,
    example('{ "name": "…", "address": "…", "email": "…", "privacyUrl": "…", "termsUrl": "…" }'),
  ],
  [/email$/, { de: 'eine E-Mail-Adresse', en: 'an email address' }],
];

const TEXT: Words = { de: 'ein Text in Anführungszeichen', en: 'a text in quotation marks' };

export const expectedSetting = (path: JSONPath): Words =>
  HINTS.find(([entry]) => entry.test(path.join('.')))?.[1] ?? TEXT;
