import Mgrs, {Utm} from 'geodesy/mgrs.js';
import {createSuccess} from '../../result';
import type {Result} from '../../result';
import type {
  CoordinateFormat,
  CoordinateMatch,
  FormatError,
} from '../coordinateFormat';
import {findAll, getMatchRange, joinPatterns} from '../parser/patterns';
import type {LatLon} from '../types';
import {convertFromUtm, convertToUtm} from '../utmGrid';

/** At least three digits an axis: with two, "14 JUN 2026" would be a reference. */
const MGRS_PATTERN = joinPatterns(
  [
    /\b(\d\d?) ?([C-HJ-NP-X]) ?([A-HJ-NP-Z])([A-HJ-NP-V]) ?/,
    /(\d{5} ?\d{5}|\d{4} ?\d{4}|\d{3} ?\d{3})\b/,
  ],
  'gi',
);
const METRE_DIGIT_COUNT = 5;

/** `32T MT 65474 46618`. A reference names a square; it is read as its centre. */
export const mgrsFormat: CoordinateFormat = {
  fieldLayout: {kind: 'text'},
  formatPoint: formatMgrs,
  findMatches: text => findAll(MGRS_PATTERN, text).map(readMgrs),
};

function formatMgrs(point: LatLon): Result<string, FormatError> {
  const utm = convertToUtm(point);
  if (!utm.ok) {
    return utm;
  }
  const {zone, hemisphere, easting, northing} = utm.value;
  return createSuccess(
    new Utm(zone, hemisphere, easting, northing).toMgrs().toString(),
  );
}

function readMgrs(match: RegExpExecArray): CoordinateMatch {
  const [, zone, band, column, row, offsets] = match.map(group =>
    group.toUpperCase(),
  );
  const digitCount = Math.floor(offsets.length / 2);
  const squareSizeM = 10 ** (METRE_DIGIT_COUNT - digitCount);
  const easting = (Number(offsets.slice(0, digitCount)) + 0.5) * squareSizeM;
  const northing = (Number(offsets.slice(-digitCount)) + 0.5) * squareSizeM;
  const result = convertFromUtm(
    () => new Mgrs(Number(zone), band, column, row, easting, northing).toUtm(),
    band,
  );
  return {
    formatId: 'mgrs',
    ...getMatchRange(match),
    result,
    isTentative: !result.ok,
  };
}
