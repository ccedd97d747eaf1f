import type {Unsubscribe} from './Unsubscribe';

export interface NetworkMonitor {
  /** False only when the device is known to have no connection. */
  isOnline: () => boolean;
  subscribe: (onChange: () => void) => Unsubscribe;
}
