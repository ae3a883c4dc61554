import { cachePath } from '../../dev/scripts/projectPaths';

export type EditionName = 'sample' | 'davos';

/** Where `prepare.ts` puts the optimised web build and the published editions. */
export const WEB_BUILD = cachePath('e2e', 'web');
export const publishedEdition = (name: EditionName): string => cachePath('e2e', name);

/** With BUNDLER_URL, tests load the app from a running bundler and reuse the last editions. */
export const BUNDLER_URL = process.env.BUNDLER_URL;
