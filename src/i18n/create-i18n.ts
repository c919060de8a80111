// Hermes lacks Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import englishCatalog from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishCatalog };
  }
}

export function createI18n(languageTag: string): i18n {
  const instance = createInstance();
  // Bundled resources initialize synchronously.
  void instance.init({
    lng: languageTag,
    fallbackLng: 'en',
    resources: { en: { translation: englishCatalog } },
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
