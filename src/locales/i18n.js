import './polyfills';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { numberFormatterPlugin } from './numberFormat';

export const i18n = createInstance();

i18n
  .use(initReactI18next)
  .use(numberFormatterPlugin)
  .init({
    lng: 'en',
    fallbackLng: false,
    resources: { en },
    ns: Object.keys(en),
    defaultNS: 'common',
    fallbackNS: 'common',
    initAsync: false,
    // React renders values as text, so HTML escaping would show entities.
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
