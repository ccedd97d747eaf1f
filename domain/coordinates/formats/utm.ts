import Utm from 'geodesy/utm.js';
import {createSuccess} from '../../result';
import type {Result} from '../../result';
import type {CoordinateError} from '../coordinateError';
import type {
  CoordinateFormat,
  CoordinateMatch,
  FormatError,
} from '../coordinateFormat';
import {findAll, getMatchRange, joinPatterns} from '../parser/patterns';
import type {LatLon} from '../types';
import {convertFromUtm, convertToUtm, getLatitudeBand} from '../utmGrid';

const UTM_PATTERN = joinPatterns(
  [
    /\b(\d\d?) ?(north|nord|south|s[uü]d|[C-HJ-NP-X])[ ,;:/)]{0,3}/,
    /(?:(?:[EOX]|east(?:ing)?|[eo]st)[ :=]{0,3})?/,
    /(0?\d{3}[ ']?\d{3}(?:[.,]\d{1,4})?)(?: ?m)?/,
    /(?: ?[EO](?=[^a-z]{6,20}(?:m ?)?N))?/,
    /(?:[ ,;/]{1,3}|(?=N))(?:(?:[NY]|north(?:ing)?|nord)[ :=]{0,3})?/,
    /((?:\d[ ']\d{3}[ ']\d{3}|\d{6,8})(?:[.,]\d{1,4})?)/,
    /(?!\d|(?![mn]{1,2}\b)[a-z])/,
  ],
  'gi',
);
const NORTHING_DIGIT_COUNT = 7;

/** `32T E 465474 N 5246619`, with the latitude band, as listings write it. */
export const utmFormat: CoordinateFormat = {
  fieldLayout: {kind: 'text'},
  formatPoint: formatUtm,
  findMatches: findUtmMatches,
};

function formatUtm(point: LatLon): Result<string, FormatError> {
  const utm = convertToUtm(point);
  if (!utm.ok) {
    return utm;
  }
  const {zone, easting, northing} = utm.value;
  const northingDigits = northing
    .toFixed(0)
    .padStart(NORTHING_DIGIT_COUNT, '0');
  return createSuccess(
    `${zone}${getLatitudeBand(point.lat)} E ${easting.toFixed(0)} N ${northingDigits}`,
  );
}

function findUtmMatches(text: string): CoordinateMatch[] {
  return findAll(UTM_PATTERN, text).map(match => {
    const result = readUtm(match);
    return {
      formatId: 'utm',
      ...getMatchRange(match),
      result,
      isTentative: !result.ok,
    };
  });
}

/**
 * The letter after the zone is a latitude band. N and S also name hemispheres,
 * and are read so when the northing does not lie in the band of that letter.
 */
function readUtm(match: RegExpExecArray): Result<LatLon, CoordinateError> {
  const [, zone, designator, easting, northing] = match;
  const band = designator.toUpperCase();
  const createUtm = (hemisphere: 'N' | 'S'): Utm =>
    new Utm(
      Number(zone),
      hemisphere,
      readMetres(easting),
      readMetres(northing),
    );

  const pointInBand = convertFromUtm(
    () => createUtm(band >= 'N' ? 'N' : 'S'),
    band,
  );
  const initial = band[0];
  return !pointInBand.ok && (initial === 'N' || initial === 'S')
    ? convertFromUtm(() => createUtm(initial))
    : pointInBand;
}

function readMetres(text: string): number {
  return Number(text.replace(/[ ']/g, '').replace(',', '.'));
}
