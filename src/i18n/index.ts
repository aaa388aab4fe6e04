import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { auth } from './en/auth';
import { common, dates, errors, navigation } from './en/common';
import { dashboard } from './en/dashboard';
import { documents } from './en/documents';
import { events } from './en/events';
import { live } from './en/live';
import { messages } from './en/messages';
import { prices } from './en/prices';
import { reports } from './en/reports';
import { settings } from './en/settings';

const translation = {
  auth,
  common,
  dashboard,
  dates,
  documents,
  errors,
  events,
  live,
  messages,
  navigation,
  prices,
  reports,
  settings,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});
