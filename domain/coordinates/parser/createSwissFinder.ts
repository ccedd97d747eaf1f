import type {
  CoordinateFormatId,
  CoordinateMatch,
  MatchFinder,
} from '../coordinateFormat';
import {convertFromSwissGrid} from '../swissGrid';
import type {GridPoint} from '../swissGrid';
import {findAll, getMatchRange, joinPatterns} from './patterns';

interface SwissSystem {
  formatId: CoordinateFormatId;
  /** Captures the whole metres of one axis, with any thousands separators. */
  metresPattern: RegExp;
  offsetToLv95: GridPoint;
}

const NUMBER_START = /(?=\d)(?<!\d['.,]?|(?:^|\W)-)/;
const FRACTION = /(?:[.,](\d{1,12}))?/;
const AXIS_LETTER = /m?[mxyeno](?![a-z])/;
const AXIS_WORD = /(?:east|north)(?:ing)?|[eo]st|nord|rechtswert|hochwert/;
const AXIS_SEPARATOR = new RegExp(
  `(?:[^\\w°]|${AXIS_LETTER.source}|${AXIS_WORD.source}){1,12}`,
);
const NUMBER_END = /(?!['.,]?\d|°|(?![men]{1,2}\b)[a-z])/;
/** Both axes of either system end like this; most other text does not. */
const THOUSANDS_GROUP = /\d{3}[ '.,]?\d{3}/;
const DECIMAL_NUMBER = /^\d+[.,]\d+$/;

/**
 * Creates the finder of one Swiss reference system. The larger number is the
 * easting, whatever the order and the labels: X and Y are used both ways.
 */
export function createSwissFinder(system: SwissSystem): MatchFinder {
  const axis = [system.metresPattern, FRACTION];
  const pattern = joinPatterns(
    [NUMBER_START, ...axis, AXIS_SEPARATOR, ...axis, NUMBER_END],
    'gi',
  );
  return text =>
    THOUSANDS_GROUP.test(text)
      ? findAll(pattern, text).flatMap(match => readMatch(match, system))
      : [];
}

function readMatch(
  match: RegExpExecArray,
  {formatId, offsetToLv95}: SwissSystem,
): CoordinateMatch[] {
  const first = readMetres(match[1], match[2]);
  const second = readMetres(match[3], match[4]);
  const result = convertFromSwissGrid({
    easting: Math.max(first, second) + offsetToLv95.easting,
    northing: Math.min(first, second) + offsetToLv95.northing,
  });
  // "731.486 / 249.027" is a grid point; "91.486, 549.027" is mistyped degrees.
  if (DECIMAL_NUMBER.test(match[1]) && (!result.ok || first < 100_000)) {
    return [];
  }
  return [{formatId, ...getMatchRange(match), result, isTentative: !result.ok}];
}

function readMetres(groupedDigits: string, fractionDigits = ''): number {
  return Number(`${groupedDigits.replace(/\D/g, '')}.${fractionDigits}`);
}
