import type {HeadingSource} from '../../services/HeadingSource';
import type {KeyValueStorage} from '../../services/KeyValueStorage';
import type {Services} from '../../services/Services';
import {getPreviewOption, subscribeToPreviewOptions} from '../previewOptions';
import {logSystemRequest} from '../systemRequestLog';
import {connectTileServer} from './connectTileServer';
import {IframeMapHost} from './IframeMapHost';
import {createPreviewAppStateMonitor} from './createPreviewAppStateMonitor';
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
    appStateMonitor: createPreviewAppStateMonitor(),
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
