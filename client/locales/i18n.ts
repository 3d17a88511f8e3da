// Hermes has no Intl.PluralRules, which i18next needs for plurals.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import activities from './en/activities.json';
import calendar from './en/calendar.json';
import common from './en/common.json';
import maps from './en/maps.json';
import photos from './en/photos.json';
import settings from './en/settings.json';
import shares from './en/shares.json';
import story from './en/story.json';
import weather from './en/weather.json';
import welcome from './en/welcome.json';

const en = {
  activities,
  calendar,
  common,
  maps,
  photos,
  settings,
  shares,
  story,
  weather,
  welcome,
};

// With these types, a key that does not exist is a compile error.
declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React renders interpolated values as text.
  interpolation: { escapeValue: false },
});
