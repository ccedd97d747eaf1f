import type {Result} from '../result';
import type {CoordinateError} from './coordinateError';
import type {AngleNotation} from './formatAngle';
import type {GridPoint} from './swissGrid';
import type {LatLon} from './types';

export type CoordinateFormatId =
  AngleNotation | 'lv95' | 'utm' | 'mgrs' | 'lv03' | 'plusCode';

export interface FormatError {
  code: 'outside-swiss-grid' | 'outside-utm-grid';
}

/** A range of the normalized text that reads as a coordinate, valid or not. */
export interface CoordinateMatch {
  formatId: CoordinateFormatId;
  start: number;
  end: number;
  result: Result<LatLon, CoordinateError>;
  /**
   * Marks an error in text that may be no coordinate at all. It is reported
   * only when the text has no other match.
   */
  isTentative?: boolean;
}

export type MatchFinder = (normalizedText: string) => CoordinateMatch[];

/** The fields in which a format is typed. */
export type FieldLayout =
  | {kind: 'angles'; notation: AngleNotation}
  | {kind: 'swissGrid'; offsetToLv95: GridPoint}
  | {kind: 'text'};

export interface CoordinateFormat {
  fieldLayout: FieldLayout;
  formatPoint: (point: LatLon) => Result<string, FormatError>;
  findMatches: MatchFinder;
}
