import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type {KeepAwakeService} from '../KeepAwakeService';

export function createDeviceKeepAwakeService(): KeepAwakeService {
  // The library sets a single flag, so it is cleared only with the last lock.
  const activeLocks = new Set<symbol>();
  return {
    acquireWakeLock() {
      const lock = Symbol('wakeLock');
      activeLocks.add(lock);
      activateKeepAwake();
      return () => {
        activeLocks.delete(lock);
        if (activeLocks.size === 0) {
          deactivateKeepAwake();
        }
      };
    },
  };
}
