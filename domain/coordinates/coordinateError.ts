import type {LatLon} from './types';

export type CoordinateErrorCode =
  | 'empty-input'
  | 'input-too-long'
  | 'no-coordinate'
  | 'multiple-coordinates'
  | 'url-without-coordinate'
  | 'contains-variables'
  | 'malformed-number'
  | 'incomplete-coordinate'
  | 'mixed-notation'
  | 'missing-latitude'
  | 'missing-longitude'
  | 'duplicate-axis'
  | 'latitude-out-of-range'
  | 'longitude-out-of-range'
  | 'minutes-out-of-range'
  | 'seconds-out-of-range'
  | 'ambiguous-decimal-comma'
  | 'ambiguous-hemisphere'
  | 'ambiguous-sign'
  | 'conflicting-sign'
  | 'missing-hemisphere'
  | 'outside-swiss-grid'
  | 'invalid-grid-zone'
  | 'short-plus-code';

export interface CoordinateError {
  code: CoordinateErrorCode;
  /**
   * The points that the text may mean, for the user to choose from.
   * For `ambiguous-hemisphere` they are the eastern and the western point.
   */
  candidates?: LatLon[];
}
