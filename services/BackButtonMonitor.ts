import type {Unsubscribe} from './Unsubscribe';

export interface BackButtonMonitor {
  /** Routes Android's back button to `onPress` instead of the navigator. */
  interceptPress(onPress: () => void): Unsubscribe;
}
