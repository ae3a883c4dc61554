import type { Language } from '@core/content/language';
import { createInstance, type i18n } from 'i18next';
import { vocabulary } from './vocabulary';

export function translatorFor(language: Language): i18n {
  const parts = Object.entries(vocabulary).map(([part, words]) => [part, words[language]]);
  const translator = createInstance();
  void translator.init({
    lng: language,
    fallbackLng: false,
    defaultNS: 'common',
    resources: { [language]: Object.fromEntries(parts) },
    initAsync: false,
    // React draws text as text; HTML escapes would show up on the screen.
    interpolation: { escapeValue: false },
  });
  return translator;
}
