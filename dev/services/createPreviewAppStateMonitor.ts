import type {AppStateMonitor} from '../../services/AppStateMonitor';
import {getPreviewOption, subscribeToPreviewOptions} from '../previewOptions';

function readSystemSettings(): string {
  return `${getPreviewOption('permission')} ${getPreviewOption('locale')}`;
}

/** Follows the tab's visibility. A new permission or locale counts as a visit to the system settings. */
export function createPreviewAppStateMonitor(): AppStateMonitor {
  const listeners = new Set<() => void>();
  let knownSettings = readSystemSettings();
  let isInSettings = false;

  function notifyListeners(): void {
    listeners.forEach(listener => listener());
  }

  function setIsInSettings(value: boolean): void {
    isInSettings = value;
    notifyListeners();
  }

  document.addEventListener('visibilitychange', notifyListeners);
  subscribeToPreviewOptions(() => {
    if (knownSettings !== readSystemSettings()) {
      knownSettings = readSystemSettings();
      setIsInSettings(true);
      setTimeout(() => setIsInSettings(false));
    }
  });

  return {
    isActive: () => !document.hidden && !isInSettings,
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
  };
}
