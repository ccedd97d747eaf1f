/**
 * Replaces each library behind services/device/ with its own Jest mock or,
 * where it ships none, with the functions that the adapters call.
 */

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
}));

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

jest.mock('react-native-compass-heading', () => ({
  start: jest.fn(async () => true),
  stop: jest.fn(async () => {}),
}));

jest.mock('react-native-file-access', () => ({
  Dirs: {CacheDir: '/cache'},
  FileSystem: {
    readFile: jest.fn(),
    stat: jest.fn(),
    writeFile: jest.fn(async () => {}),
  },
}));

jest.mock('react-native-geolocation-service', () => ({
  __esModule: true,
  default: {
    clearWatch: jest.fn(),
    requestAuthorization: jest.fn(async () => 'granted'),
    watchPosition: jest.fn(() => 0),
  },
  PositionError: {
    PERMISSION_DENIED: 1,
    POSITION_UNAVAILABLE: 2,
    SETTINGS_NOT_SATISFIED: 5,
  },
}));

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

jest.mock('react-native-in-app-review', () => ({
  RequestInAppReview: jest.fn(async () => true),
}));

jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({success: true, message: ''})),
}));

jest.mock('react-native-webview', () => {
  const {Component, createElement} = require('react');
  class WebView extends Component {
    injectJavaScript = jest.fn();
    postMessage = jest.fn();
    reload = jest.fn();

    render() {
      return createElement('WebView', this.props);
    }
  }
  return {__esModule: true, default: WebView, WebView};
});
