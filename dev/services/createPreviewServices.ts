import type {AppStateMonitor} from '../../services/AppStateMonitor';
import type {HeadingSource} from '../../services/HeadingSource';
import type {KeyValueStorage} from '../../services/KeyValueStorage';
import type {Services} from '../../services/Services';
import {getPreviewOption, subscribeToPreviewOptions} from '../previewOptions';
import {logSystemRequest} from '../systemRequestLog';
import {connectTileServer} from './connectTileServer';
import {IframeMapHost} from './IframeMapHost';
import {previewFileService} from './previewFileService';
import {previewLocationSource} from './previewLocationSource';

const MAGNETIC_HEADING_DEG = 325;
const HEADING_INTERVAL_MS = 250;

const storage: KeyValueStorage = {
  async getItem(key) {
    if (getPreviewOption('storage') === 'read-failure') {
      throw new Error(`Simulated read failure for key "${key}".`);
    }
    return localStorage.getItem(key);
  },
  async setItem(key, value) {
    if (getPreviewOption('storage') === 'write-failure') {
      throw new Error(`Simulated write failure for key "${key}".`);
    }
    localStorage.setItem(key, value);
  },
};

const headingSource: HeadingSource = {
  watchHeading(onHeading) {
    const timer = setInterval(() => {
      if (getPreviewOption('compass') === 'on') {
        onHeading(MAGNETIC_HEADING_DEG);
      }
    }, HEADING_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};

/** Follows the tab's visibility. A permission change counts as a visit to the system settings. */
function createAppStateMonitor(): AppStateMonitor {
  const listeners = new Set<() => void>();
  let knownPermission = getPreviewOption('permission');

  function notifyListeners(): void {
    listeners.forEach(listener => listener());
  }

  document.addEventListener('visibilitychange', notifyListeners);
  subscribeToPreviewOptions(() => {
    notifyListeners();
    setTimeout(() => {
      knownPermission = getPreviewOption('permission');
      notifyListeners();
    });
  });

  return {
    isActive: () =>
      !document.hidden && knownPermission === getPreviewOption('permission'),
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
  };
}

function getLanguageCodes(): string[] {
  const locale = getPreviewOption('locale');
  return locale === 'browser'
    ? navigator.languages.map(tag => tag.split('-')[0])
    : [locale];
}

export function createPreviewServices(): Services {
  const getTileConfig = connectTileServer();
  return {
    locationSource: previewLocationSource,
    headingSource,
    storage,
    // A browser may refuse clipboard access; Paste then takes the coordinate buffer.
    clipboard: {
      readText: () => navigator.clipboard.readText().catch(() => ''),
      writeText: text =>
        navigator.clipboard
          .writeText(text)
          .catch(() => logSystemRequest(`Copy: ${text}`)),
    },
    networkMonitor: {
      isOnline: () => getPreviewOption('network') === 'online',
      subscribe: subscribeToPreviewOptions,
    },
    appStateMonitor: createAppStateMonitor(),
    backButtonMonitor: {
      interceptPress(onPress) {
        const controller = new AbortController();
        window.addEventListener(
          'keyup',
          event => event.key === 'Escape' && onPress(),
          {signal: controller.signal},
        );
        return () => controller.abort();
      },
    },
    localeProvider: {getLanguageCodes},
    share: {shareText: message => logSystemRequest(`Share: ${message}`)},
    linking: {
      openUrl: url => logSystemRequest(`Open URL: ${url}`),
      openAppSettings: () => logSystemRequest('Open the app settings'),
      openLocationSettings: () =>
        logSystemRequest('Open the location settings'),
      openMapApp: ({lat, lon}, label) =>
        logSystemRequest(`Open a map app: ${lat}, ${lon} (${label})`),
    },
    review: {
      requestReview: () => logSystemRequest('Request a review'),
      openStorePage: () => logSystemRequest('Open the store page'),
    },
    haptics: {triggerTap: () => {}, triggerSuccess: () => {}},
    keepAwake: {acquireWakeLock: () => () => {}},
    fileService: previewFileService,
    get tileConfig() {
      return getTileConfig();
    },
    MapHost: IframeMapHost,
  };
}
