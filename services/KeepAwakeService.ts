export interface KeepAwakeService {
  /** Keeps the display on until the returned function is called. */
  acquireWakeLock(): () => void;
}
