import { bulletin } from './words/bulletin';
import { common } from './words/common';
import { conditions } from './words/conditions';
import { download } from './words/download';
import { emergency } from './words/emergency';
import { favourites } from './words/favourites';
import { follow } from './words/follow';
import { list } from './words/list';
import { map } from './words/map';
import { notices } from './words/notices';
import { paywall } from './words/paywall';
import { readiness } from './words/readiness';
import { settings } from './words/settings';
import { tour } from './words/tour';
import { welcome } from './words/welcome';

/** One namespace for each part of the app. */
export const vocabulary = {
  bulletin,
  common,
  conditions,
  download,
  emergency,
  favourites,
  follow,
  list,
  map,
  notices,
  paywall,
  readiness,
  settings,
  tour,
  welcome,
};

type Vocabulary = typeof vocabulary;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Part in keyof Vocabulary]: Vocabulary[Part]['en'] };
  }
}
