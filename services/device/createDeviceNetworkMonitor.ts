import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from '../NetworkMonitor';

export function createDeviceNetworkMonitor(): NetworkMonitor {
  const listeners = new Set<() => void>();
  let isOnline = true;

  // The default reachability probe requests a Google server every minute.
  NetInfo.configure({reachabilityShouldRun: () => false});
  // Without the probe, `isInternetReachable` is always false on iOS.
  // `isConnected` is null while the state is unknown.
  NetInfo.addEventListener(({isConnected}) => {
    const wasOnline = isOnline;
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) {
      listeners.forEach(listener => listener());
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe: onChange => {
      listeners.add(onChange);
      return () => {
        listeners.delete(onChange);
      };
    },
  };
}
