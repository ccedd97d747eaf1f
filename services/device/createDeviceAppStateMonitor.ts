import {AppState} from 'react-native';
import type {AppStateMonitor} from '../AppStateMonitor';

export function createDeviceAppStateMonitor(): AppStateMonitor {
  return {
    // iOS can terminate an `inactive` app from the app switcher without a
    // `background` event. The state is `unknown` or null only during launch.
    isActive: () =>
      AppState.currentState !== 'background' &&
      AppState.currentState !== 'inactive',
    subscribe: onChange => {
      const subscription = AppState.addEventListener('change', onChange);
      return () => subscription.remove();
    },
  };
}
