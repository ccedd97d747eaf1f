// Hermes has no Intl.PluralRules, without which French "0 projet" would be plural.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import type {i18n as I18n} from 'i18next';
import type {Language} from '../domain/language';
import {de} from './de';
import {en} from './en';
import {fr} from './fr';

// Functions, so that Metro's inline requires evaluate only the language in use.
const TRANSLATION_LOADERS: Record<Language, () => object> = {
  en: () => en,
  de: () => de,
  fr: () => fr,
};

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: false,
    resources: {[language]: {translation: TRANSLATION_LOADERS[language]()}},
    initAsync: false,
    // Strings are rendered as text, never as HTML.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
