import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { findBestLanguageTag } from 'react-native-localize';

import auth from './en/auth.json';
import common from './en/common.json';
import discussions from './en/discussions.json';
import editor from './en/editor.json';
import errors from './en/errors.json';
import messages from './en/messages.json';
import moderation from './en/moderation.json';
import notifications from './en/notifications.json';
import progress from './en/progress.json';
import questionStatistics from './en/questionStatistics.json';
import quiz from './en/quiz.json';
import repetition from './en/repetition.json';
import revisions from './en/revisions.json';
import sheets from './en/sheets.json';
import subscription from './en/subscription.json';
import verification from './en/verification.json';

const RESOURCES = {
  en: {
    translation: {
      auth,
      common,
      discussions,
      editor,
      errors,
      messages,
      moderation,
      notifications,
      progress,
      questionStatistics,
      quiz,
      repetition,
      revisions,
      sheets,
      subscription,
      verification,
    },
  },
};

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
