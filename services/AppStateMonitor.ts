import type {Unsubscribe} from './Unsubscribe';

export interface AppStateMonitor {
  /** True while the app is in the foreground. */
  isActive: () => boolean;
  subscribe: (onChange: () => void) => Unsubscribe;
}
