/** Divides the mask of one axis, without its hemisphere, into fields. */
import type {AngleNotation} from '../../coordinates/formatAngle';
import {findMatches} from '../findMatches';
import type {TextRange} from '../formulaError';
import {countSlots, hasOperator} from './maskTemplate';

export type FieldRole =
  'degrees' | 'minutes' | 'seconds' | 'decimals' | 'digits';

/** `grid` is Swiss grid or UTM; `plain` is a number that is no coordinate. */
export type AxisFormat = AngleNotation | 'grid' | 'plain';

export interface FieldLayout {
  role: FieldRole;
  mask: string;
  range: TextRange;
}

export interface AxisLayout {
  format: AxisFormat;
  fields: FieldLayout[];
}

/** The text between two marks. `mark` is the one that follows it. */
interface Segment {
  mask: string;
  start: number;
  mark: string;
}

/** The notations by their sequence of marks; `#` stands for a field. */
const NOTATIONS: Partial<Record<string, [AngleNotation, FieldRole[]]>> = {
  '#': ['dd', ['degrees']],
  '#.#': ['dd', ['degrees', 'decimals']],
  '#°#': ['dm', ['degrees', 'minutes']],
  '#°#.#': ['dm', ['degrees', 'minutes', 'decimals']],
  "#°#'.#": ['dm', ['degrees', 'minutes', 'decimals']],
  '#.#.#': ['dm', ['degrees', 'minutes', 'decimals']],
  "#°#'#": ['dms', ['degrees', 'minutes', 'seconds']],
  "#°#'#.#": ['dms', ['degrees', 'minutes', 'seconds', 'decimals']],
};

const MAX_SLOT_COUNTS: Partial<Record<FieldRole, number>> = {
  degrees: 3,
  minutes: 3,
  seconds: 2,
};
const MAX_GRID_DIGIT_COUNT = 7;

const SEGMENT = /([^ °'".,](?:[^°'".,]*[^ °'".,])?)([ °'".,]*)/g;
const GRID_NUMBER = /^[\w#][\w# ']*$/;
const SPACED_ANGLE = /^\w{1,3} \w\w /;
const DOTTED_GRID_NUMBER = /^(?:\w\.\w{3}|[1-9]\w\w)\.[\w#][\w# ]*$/;

/** Returns null if `range` of `mask` is not an angle. */
export function readAngleLayout(
  mask: string,
  range: TextRange,
): AxisLayout | null {
  const writtenSegments = splitAtMarks(mask, range);
  if (writtenSegments[0]?.start !== range.start) {
    return null;
  }
  const segments = restoreMarks(writtenSegments);
  // Without any mark, only `47 22 ABC` is recognizable as an angle.
  if (!writtenSegments[0].mark && segments.length < 3) {
    return null;
  }
  const marks = segments.slice(0, -1).map(({mark}) => `${mark}#`);
  const notation = NOTATIONS[`#${marks.join('')}`];
  if (!notation) {
    return null;
  }
  const [format, roles] = notation;
  const fields = segments.map((segment, index) =>
    createField(roles[index], segment),
  );
  // In 47-22.123 and 47:22.123 the sign separates degrees from minutes.
  const hasAmbiguousOperator =
    hasOperator(segments[0].mask) && writtenSegments[0].mark !== '°';
  return hasAmbiguousOperator || fields.some(hasTooManySlots)
    ? null
    : {format, fields};
}

/** Returns null if `range` of `mask` is not an easting or northing. */
export function readGridLayout(
  mask: string,
  range: TextRange,
): AxisLayout | null {
  const axisMask = mask.slice(range.start, range.end);
  if (
    !(GRID_NUMBER.test(axisMask) || DOTTED_GRID_NUMBER.test(axisMask)) ||
    SPACED_ANGLE.test(axisMask) ||
    countSlots(axisMask) > MAX_GRID_DIGIT_COUNT
  ) {
    return null;
  }
  const fields = splitAtMarks(mask, range)
    .flatMap(splitAtThousands)
    .map(segment => createField('digits', segment));
  return {format: 'grid', fields};
}

/** Returns null if `range` of `mask` is not one number or expression. */
export function readPlainLayout(
  mask: string,
  range: TextRange,
): AxisLayout | null {
  const axisMask = mask.slice(range.start, range.end);
  return /^[^°'".,]+$/.test(axisMask)
    ? {format: 'plain', fields: [{role: 'digits', mask: axisMask, range}]}
    : null;
}

function createField(role: FieldRole, {mask, start}: Segment): FieldLayout {
  return {role, mask, range: {start, end: start + mask.length}};
}

function hasTooManySlots({role, mask}: FieldLayout): boolean {
  const maxSlotCount = MAX_SLOT_COUNTS[role] ?? Infinity;
  return (
    mask.length > maxSlotCount &&
    !hasOperator(mask) &&
    countSlots(mask) > maxSlotCount
  );
}

function splitAtMarks(mask: string, {start, end}: TextRange): Segment[] {
  return findMatches(mask.slice(start, end), SEGMENT).map(match => ({
    mask: match[1],
    start: start + match.index,
    mark: match[2].trim().replace(',', '.'),
  }));
}

/** Splits `segment` at its first space, which stands for `mark`. */
function splitAtFirstSpace(segment: Segment, mark: string): Segment[] {
  const spaces = / +/.exec(segment.mask);
  if (!spaces) {
    return [segment];
  }
  const tailOffset = spaces.index + spaces[0].length;
  return [
    {mask: segment.mask.slice(0, spaces.index), start: segment.start, mark},
    {
      mask: segment.mask.slice(tailOffset),
      start: segment.start + tailOffset,
      mark: segment.mark,
    },
  ];
}

/** A space separates thousands where three slots stand on one side of it. */
function splitAtThousands(segment: Segment): Segment[] {
  const [first, second = ''] = segment.mask.split(/ +/);
  if (second === '' || Math.max(countSlots(first), countSlots(second)) < 3) {
    return [segment];
  }
  const [head, tail] = splitAtFirstSpace(segment, ' ');
  return [head, ...splitAtThousands(tail)];
}

/** Adds the marks that listings omit or replace. */
function restoreMarks(writtenSegments: readonly Segment[]): Segment[] {
  const segments = writtenSegments.slice();
  if (!segments.some(({mark}) => mark === '°')) {
    segments.splice(0, 1, ...splitAtFirstSpace(segments[0], '°'));
  }
  if (segments.length > 1 && hasSecondsAfterSpace(segments[1])) {
    segments.splice(1, 1, ...splitAtFirstSpace(segments[1], "'"));
  }
  if (segments.length === 3 && isDecimalMark(segments[1], segments[2])) {
    segments[1] = {...segments[1], mark: '.'};
  }
  return segments;
}

/** In `46 33 1A.B`, what follows complete minutes and a space is seconds. */
function hasSecondsAfterSpace({mask}: Segment): boolean {
  return (
    mask.includes(' ') &&
    !hasOperator(mask) &&
    countSlots(mask.split(' ')[0]) === 2
  );
}

/** In `47° 22'ABC` and `47° 22 ABC`, the last mark stands for the decimal point. */
function isDecimalMark(minutes: Segment, last: Segment): boolean {
  return (
    minutes.mark === "'" && last.mark === '' && countSlots(last.mask) !== 2
  );
}
