import * as z from 'zod/mini';
import { LANGUAGES, type Language } from './content/language';
import { WAYS } from './follow/ways';
import { jsonOrUndefined } from './json';

const followingSchema = z.object({
  tourId: z.string(),
  leg: z.enum(WAYS),
  alongM: z.number(),
  /** When the user was there, in milliseconds since 1970. */
  at: z.number(),
});

const offUnlessSet = z.catch(z.boolean(), false);

/** Each field falls back by itself, so that one damaged value costs no other. */
const preferencesSchema = (deviceLanguage: Language) =>
  z.object({
    language: z.catch(z.enum(LANGUAGES), deviceLanguage),
    mapLayer: z.catch(z.enum(['terrain', 'standard']), 'terrain'),
    locationPrompted: offUnlessSet,
    safetyNoticeSeen: offUnlessSet,
    preferOfflineMap: offUnlessSet,
    slopeShading: offUnlessSet,
    keepAwake: offUnlessSet,
    following: z.catch(z.nullable(followingSchema), null),
  });
export type Preferences = z.infer<ReturnType<typeof preferencesSchema>>;

/** Only what the user has set is saved, so the language follows the phone's until they choose. */
type Choices = Record<string, unknown>;

export const parseChoices = (saved: string | null): Choices =>
  z.catch(z.record(z.string(), z.unknown()), {}).parse(jsonOrUndefined(saved));

export function preferencesFrom(choices: Choices, deviceLanguages: string[]): Preferences {
  const [spoken] = deviceLanguages.flatMap((code) => LANGUAGES.filter((ours) => ours === code));
  return preferencesSchema(spoken ?? 'en').parse(choices);
}
