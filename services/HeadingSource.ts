import type {Unsubscribe} from './Unsubscribe';

export interface HeadingSource {
  /**
   * Reports the heading from magnetic north in degrees, 0…360. A device
   * without a compass never calls `onHeading`.
   */
  watchHeading(onHeading: (magneticHeadingDeg: number) => void): Unsubscribe;
}
