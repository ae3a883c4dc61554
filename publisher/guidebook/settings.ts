import type { JSONPath } from 'jsonc-parser';
import * as z from 'zod/mini';
import { regionSchema, type Region } from '@core/content/region';
import type { Bounds } from '@core/geo/coordinates';
import { sidesM } from '@core/geo/sphere';
import { GuideError } from '../problem';
import { readJsonFile, type JsonFile } from './jsonFile';
import { LIMITS } from './limits';
import { requireInRegion } from './regionBounds';
import type { Reporter } from './reporter';
import { expectedSetting } from './settingHints';
import type { SourceFolder } from './sourceFolder';
import { excerpt, likelyMeant, withSuggestion } from './spelling';

export const SETTINGS_FILE = 'guidebook.json';

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** `guide init` writes the imprint as a form of empty texts. */
const isBlank = (imprint: unknown): boolean =>
  imprint === undefined || (isRecord(imprint) && Object.values(imprint).every((text) => !text));

const settingsSchema = z.extend(regionSchema, {
  sample: z._default(z.boolean(), false),
  geoidOffsetM: z.number().check(z.gte(-110), z.lte(110)),
  credits: z._default(regionSchema.shape.credits, []),
  publisher: z.prefault(
    z.pipe(
      z.transform((imprint) => (isBlank(imprint) ? null : imprint)),
      regionSchema.shape.publisher,
    ),
    null,
  ),
  elevationModels: z._default(
    z.array(
      z.object({
        file: z.string().check(z.minLength(1)),
        resolutionM: z.number().check(z.positive()),
        bareEarth: z.boolean(),
      }),
    ),
    [],
  ),
});

/** All that the other files need, so that they are checked whatever else is wrong here. */
const basicsSchema = z.pick(settingsSchema, {
  language: true,
  bounds: true,
  elevationModels: true,
});

export interface BookSettings extends z.infer<typeof basicsSchema> {
  region: Region | null;
  at: JsonFile['at'];
}

export function readBookSettings(folder: SourceFolder, report: Reporter): BookSettings | undefined {
  const json = readJsonFile(folder.file(SETTINGS_FILE, LIMITS.settingsMb), report);
  if (!json) return undefined;
  const region = regionIn(json);
  const basics = basicsSchema.safeParse(json.value).data;
  if (!basics || !json.at(['bounds']).attempt(() => soundBounds(basics.bounds))) return undefined;
  if (region) {
    const centre = { de: 'Der Mittelpunkt', en: 'The centre' };
    json.at(['name']).attempt(() => requireName(region));
    json.at(['centre']).attempt(() => requireInRegion(region.centre, region.bounds, centre));
    json.at(['publisher']).attempt(() => requireImprint(region));
  }
  return { ...basics, region, at: json.at };
}

function regionIn(json: JsonFile): Region | null {
  const result = settingsSchema.safeParse(json.value, { reportInput: true });
  if (!result.success) {
    for (const issue of result.error.issues) reportIssue(json, issue);
    return null;
  }
  reportUnknownEntries(json, json.value, result.data, []);
  const { elevationModels, ...region } = result.data;
  return region;
}

function reportIssue(json: JsonFile, issue: z.core.$ZodIssue): void {
  const path = issue.path.filter((key) => typeof key !== 'symbol');
  const expected = expectedSetting(path);
  const given = issue.input === undefined ? null : excerpt(JSON.stringify(issue.input));
  json.at(path).error({
    de: `${given ? `${given} passt hier nicht.` : 'Der Eintrag fehlt.'} Erwartet: ${expected.de}.`,
    en: `${given ? `${given} does not fit here.` : 'The entry is missing.'} Expected: ${expected.en}.`,
  });
}

/** A misspelt optional entry would otherwise be lost without a word. */
function reportUnknownEntries(json: JsonFile, given: unknown, read: unknown, path: JSONPath): void {
  if (!isRecord(given) || !isRecord(read)) return;
  for (const [key, value] of Object.entries(given)) {
    const here = [...path, Array.isArray(given) ? Number(key) : key];
    if (Object.hasOwn(read, key)) {
      reportUnknownEntries(json, value, read[key], here);
      continue;
    }
    const absent = Object.keys(read).filter((known) => !(known in given));
    const meant = likelyMeant(key, absent);
    const message = {
      de: `Der Eintrag „${excerpt(key)}“ ist unbekannt und wird nicht gelesen.`,
      en: `The entry "${excerpt(key)}" is unknown and is not read.`,
    };
    if (meant) json.at(here).error(withSuggestion(message, meant));
    else json.at(here).warn(message);
  }
}

function requireName({ name, language }: Region): void {
  if (name[language]?.trim()) return;
  throw new GuideError({
    de: `Der Name des Gebiets fehlt in der Sprache des Tourenführers („${language}“).`,
    en: `The region's name is missing in the book's language ("${language}").`,
  });
}

function requireImprint({ sample, publisher }: Region): void {
  if (sample || publisher) return;
  throw new GuideError({
    de: 'Eine echte Ausgabe braucht ein Impressum. Fülle unter „publisher“ name, address, email, privacyUrl und termsUrl aus.',
    en: 'A real edition needs an imprint. Under "publisher", fill in name, address, email, privacyUrl and termsUrl.',
  });
}

function soundBounds(bounds: Bounds): Bounds {
  const [widthM, heightM] = sidesM(bounds);
  if (widthM <= 0 || heightM <= 0) {
    throw new GuideError({
      de: '„west“ muss kleiner sein als „east“ und „south“ kleiner als „north“.',
      en: '"west" must be less than "east", and "south" less than "north".',
    });
  }
  if (Math.hypot(widthM, heightM) > LIMITS.regionDiagonalKm * 1000) {
    throw new GuideError({
      de: `Das Gebiet misst von Ecke zu Ecke mehr als die erlaubten ${LIMITS.regionDiagonalKm} km.`,
      en: `From corner to corner, the region measures more than the limit of ${LIMITS.regionDiagonalKm} km.`,
    });
  }
  return bounds;
}
