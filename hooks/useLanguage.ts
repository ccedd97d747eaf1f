import {useSyncExternalStore} from 'react';
import {selectSupportedLanguage} from '../domain/language';
import type {Language} from '../domain/language';
import {useServices} from './useServices';
import {useSettings} from './useSettings';

/** Returns the interface language. The system language is re-read on each return to the foreground. */
export function useLanguage(): Language {
  const {appStateMonitor, localeProvider} = useServices();
  const {language} = useSettings();
  return useSyncExternalStore(appStateMonitor.subscribe, () =>
    language === 'system'
      ? selectSupportedLanguage(localeProvider.getLanguageCodes())
      : language,
  );
}
