import * as z from 'zod/mini';

/** The settings that travel from the build's environment to the running app. */
export const buildExtraSchema = z.object({
  serverUrl: z.string(),
  weatherUrl: z.string(),
  appId: z.string(),
  appVersion: z.string(),
  hasGoogleKey: z.object({ ios: z.boolean(), android: z.boolean() }),
});
export type BuildExtra = z.infer<typeof buildExtraSchema>;
