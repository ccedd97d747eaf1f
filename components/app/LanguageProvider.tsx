import {useMemo, useSyncExternalStore} from 'react';
import type {PropsWithChildren, ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {selectSupportedLanguage} from '../../domain/language';
import {useServices} from '../../hooks/useServices';
import {useSettings} from '../../hooks/useSettings';
import {createI18n} from '../../i18n/createI18n';

export function LanguageProvider({children}: PropsWithChildren): ReactElement {
  const {appStateMonitor, localeProvider} = useServices();
  const settings = useSettings();
  // Re-read on each return to the foreground.
  const systemLanguage = useSyncExternalStore(appStateMonitor.subscribe, () =>
    selectSupportedLanguage(localeProvider.getLanguageCodes()),
  );
  const language =
    settings.language === 'system' ? systemLanguage : settings.language;
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
