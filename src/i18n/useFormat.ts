import type { i18n } from 'i18next';
import { use } from 'react';
import { I18nContext } from 'react-i18next';
import { formatsFor, type Formats } from './format';

const made = new WeakMap<i18n, Formats>();

/** Numbers, units, dates and ages in the app's language. */
export function useFormat(): Formats {
  const { i18n: translator } = use(I18nContext);
  if (!made.has(translator)) made.set(translator, formatsFor(translator));
  return made.get(translator)!;
}
