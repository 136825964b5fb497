// i18next needs Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders text, not markup, so escaping would corrupt users' names.
  interpolation: { escapeValue: false },
});

/** Translates outside components. Components use react-i18next's `useTranslation`. */
export const t = i18n.t;
