import {useTranslation} from 'react-i18next';
import {selectSupportedLanguage} from '../domain/language';
import type {Language} from '../domain/language';

/** Returns the interface language. */
export function useLanguage(): Language {
  const {i18n} = useTranslation();
  return selectSupportedLanguage([i18n.language]);
}
