import '../../test/setup/mockDeviceLibraries';
import {getLocales} from 'react-native-localize';
import {createDeviceLocaleProvider} from './createDeviceLocaleProvider';

describe('createDeviceLocaleProvider', () => {
  it('lists the language codes in order of preference', () => {
    getLocales.mockReturnValueOnce([
      {languageCode: 'it', languageTag: 'it-CH'},
      {languageCode: 'fr', languageTag: 'fr-CH'},
    ]);

    expect(createDeviceLocaleProvider().getLanguageCodes()).toEqual([
      'it',
      'fr',
    ]);
  });
});
