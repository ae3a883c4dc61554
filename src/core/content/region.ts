import * as z from 'zod/mini';
import { boundsSchema, geoPointSchema } from '../geo/coordinates';
import { dayAt } from '../time/calendar';
import { bookTextSchema, LANGUAGES } from './language';

const httpsSchema = z.string().check(z.regex(/^https:\/\/[^\s/?#@]+([/?#]\S*)?$/));

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(dayAt(0, timeZone));
  } catch {
    return false;
  }
}

export const regionSchema = z.object({
  name: bookTextSchema,
  /** The language that the book is written in. */
  language: z.enum(LANGUAGES),
  sample: z.boolean(),
  centre: z.extend(geoPointSchema, { altitudeM: z.number() }),
  bounds: boundsSchema,
  timeZone: z.string().check(z.refine(isTimeZone)),
  /** How far sea level lies above the WGS84 ellipsoid. */
  geoidOffsetM: z.number(),
  bulletinUrl: z
    .object({ de: z.optional(httpsSchema), en: z.optional(httpsSchema) })
    .check(z.refine(({ de, en }) => Boolean(de ?? en))),
  emergencyNumbers: z.array(
    z.object({ number: z.string().check(z.regex(/^\+?\d[\d ]+$/)), label: bookTextSchema }),
  ),
  credits: z.array(z.string()),
  /** The imprint. Only a sample edition may go without. */
  publisher: z.nullable(
    z.object({
      name: z.string().check(z.minLength(1)),
      address: z.string().check(z.minLength(1)),
      email: z.email(),
      privacyUrl: httpsSchema,
      termsUrl: httpsSchema,
    }),
  ),
});
export type Region = z.infer<typeof regionSchema>;
