import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { findBestLanguageTag } from 'react-native-localize';

import auth from './en/auth.json';
import common from './en/common.json';
import errors from './en/errors.json';
import quiz from './en/quiz.json';

const RESOURCES = { en: { translation: { auth, common, errors, quiz } } };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof RESOURCES.en;
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: RESOURCES,
  lng: findBestLanguageTag(Object.keys(RESOURCES))?.languageTag,
  fallbackLng: 'en',
  // React Native renders strings as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
});
