import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { isolateRightToLeftText } from './isolateRightToLeftText';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Replaces HTML escaping: React Native renders strings as text, never as markup.
  interpolation: { escape: isolateRightToLeftText },
});
