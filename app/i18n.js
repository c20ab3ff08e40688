import { getLocales } from 'expo-localization';
import { init, use as addPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LANGUAGES } from '../domain/languages.js';
import en from './locales/en';
import es from './locales/es';

/** The first of the device's languages that the app speaks. */
export const deviceLanguage = () =>
  getLocales().find(({ languageCode }) => LANGUAGES.includes(languageCode))?.languageCode ??
  LANGUAGES[0];

/** The language in the device's own regional form where it has one, such as `en-GB`. */
export const localeFor = (language) =>
  getLocales().find(({ languageCode }) => languageCode === language)?.languageTag ?? language;

addPlugin(initReactI18next);
init({
  lng: deviceLanguage(),
  fallbackLng: LANGUAGES[0],
  resources: { en: { translation: en }, es: { translation: es } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
