import type {Services} from '../Services';
import {createDeviceAppStateMonitor} from './createDeviceAppStateMonitor';
import {createDeviceBackButtonMonitor} from './createDeviceBackButtonMonitor';
import {createDeviceClipboardService} from './createDeviceClipboardService';
import {createDeviceFileService} from './createDeviceFileService';
import {createDeviceHapticsService} from './createDeviceHapticsService';
import {createDeviceHeadingSource} from './createDeviceHeadingSource';
import {createDeviceKeepAwakeService} from './createDeviceKeepAwakeService';
import {createDeviceKeyValueStorage} from './createDeviceKeyValueStorage';
import {createDeviceLinkingService} from './createDeviceLinkingService';
import {createDeviceLocaleProvider} from './createDeviceLocaleProvider';
import {createDeviceLocationSource} from './createDeviceLocationSource';
import {createDeviceNetworkMonitor} from './createDeviceNetworkMonitor';
import {createDeviceReviewService} from './createDeviceReviewService';
import {createDeviceShareService} from './createDeviceShareService';
import {deviceTileConfig} from './deviceTileConfig';
import {WebViewMapHost} from './WebViewMapHost';

export function createDeviceServices(): Services {
  return {
    locationSource: createDeviceLocationSource(),
    headingSource: createDeviceHeadingSource(),
    storage: createDeviceKeyValueStorage(),
    clipboard: createDeviceClipboardService(),
    networkMonitor: createDeviceNetworkMonitor(),
    appStateMonitor: createDeviceAppStateMonitor(),
    backButtonMonitor: createDeviceBackButtonMonitor(),
    localeProvider: createDeviceLocaleProvider(),
    share: createDeviceShareService(),
    linking: createDeviceLinkingService(),
    review: createDeviceReviewService(),
    haptics: createDeviceHapticsService(),
    keepAwake: createDeviceKeepAwakeService(),
    fileService: createDeviceFileService(),
    tileConfig: deviceTileConfig,
    MapHost: WebViewMapHost,
  };
}
