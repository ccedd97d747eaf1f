import {createFakeLocationSource} from './createFakeLocationSource';
import {createFakeMapHost} from './createFakeMapHost';
import {createFakeStorage} from './createFakeStorage';

function createEmitter() {
  const listeners = new Set();
  return {
    emit: value => [...listeners].forEach(listener => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    hasListeners: () => listeners.size > 0,
  };
}

function createObservableValue(value) {
  const {emit, subscribe} = createEmitter();
  return {
    subscribe,
    getValue: () => value,
    setValue(nextValue) {
      value = nextValue;
      emit();
    },
  };
}

export function createFakeNetworkMonitor({isOnline = true} = {}) {
  const {subscribe, getValue, setValue} = createObservableValue(isOnline);
  return {subscribe, isOnline: getValue, setIsOnline: setValue};
}

function createFakeAppStateMonitor() {
  const {subscribe, getValue, setValue} = createObservableValue(true);
  return {subscribe, isActive: getValue, setIsActive: setValue};
}

function createFakeClipboard() {
  const clipboard = {
    text: '',
    readText: jest.fn(async () => clipboard.text),
    writeText(text) {
      clipboard.text = text;
    },
  };
  return clipboard;
}

function createAsyncMock(result) {
  return jest.fn(async () => result);
}

export function createFakeServices(overrides = {}) {
  const headings = createEmitter();
  const backButton = createEmitter();
  const wakeLocks = createEmitter();
  return {
    locationSource: createFakeLocationSource(),
    headingSource: {
      watchHeading: headings.subscribe,
      emitHeading: headings.emit,
      isWatching: headings.hasListeners,
    },
    storage: createFakeStorage(),
    clipboard: createFakeClipboard(),
    networkMonitor: createFakeNetworkMonitor(),
    appStateMonitor: createFakeAppStateMonitor(),
    backButtonMonitor: {
      interceptPress: backButton.subscribe,
      emitPress: backButton.emit,
    },
    localeProvider: {getLanguageCodes: () => ['en']},
    share: {shareText: createAsyncMock()},
    linking: {
      openUrl: createAsyncMock(),
      openAppSettings: createAsyncMock(),
      openLocationSettings: createAsyncMock(),
      openMapApp: createAsyncMock(),
    },
    review: {
      requestReview: createAsyncMock(),
      openStorePage: createAsyncMock(),
    },
    haptics: {triggerTap: jest.fn(), triggerSuccess: jest.fn()},
    keepAwake: {
      acquireWakeLock: () => wakeLocks.subscribe(() => {}),
      isHeld: wakeLocks.hasListeners,
    },
    fileService: {
      shareFile: createAsyncMock(),
      pickTextFile: createAsyncMock({status: 'cancelled'}),
    },
    tileConfig: {
      urlTemplates: {
        swiss: 'https://swiss.invalid/{z}/{x}/{y}',
        trails: 'https://trails.invalid/{z}/{x}/{y}',
        osm: 'https://osm.invalid/{z}/{x}/{y}',
      },
      referrerPolicy: 'no-referrer',
    },
    ...createFakeMapHost(),
    ...overrides,
  };
}
