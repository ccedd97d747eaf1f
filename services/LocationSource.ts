import type {Coordinate} from '../domain/coordinates/types';
import type {Unsubscribe} from './Unsubscribe';

/**
 * - `approximate`: granted with reduced accuracy.
 * - `requestable`: the system prompt can be shown. Android reports this both
 *   before the first request and after a denial.
 * - `blocked`: only the system settings can grant it.
 * - `services-disabled`: location is switched off for the whole device.
 *   Android reports this only through `LocationObserver.onError`.
 */
export type LocationPermission =
  'granted' | 'approximate' | 'requestable' | 'blocked' | 'services-disabled';

export interface LocationFix extends Coordinate {
  speedMps: number | null;
  /** Course over ground from true north. Android reports a missing course as 0. */
  courseDeg: number | null;
}

export type LocationErrorCode =
  'permission-denied' | 'services-disabled' | 'position-unavailable';

interface LocationObserver {
  onFix(fix: LocationFix): void;
  onError(code: LocationErrorCode): void;
}

export interface LocationSource {
  checkPermission(): Promise<LocationPermission>;
  /** Requests the when-in-use permission. */
  requestPermission(): Promise<LocationPermission>;
  watchPosition(observer: LocationObserver): Unsubscribe;
}
