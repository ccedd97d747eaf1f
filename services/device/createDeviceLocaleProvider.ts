import {getLocales} from 'react-native-localize';
import type {LocaleProvider} from '../LocaleProvider';

export function createDeviceLocaleProvider(): LocaleProvider {
  return {
    getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
  };
}
