import type {Axis} from '../../../coordinates/axis';
import type {AngleNotation} from '../../../coordinates/formatAngle';
import type {TextRange} from '../../formulaError';
import {matchAt} from '../matchAt';
import {scanAngle} from './scanAngle';
import {isAxisStart} from './scanField';
import {scanGridPair} from './scanGridPair';

export interface AxisMatch extends TextRange {
  /** Null without a hemisphere. */
  axis: Axis | null;
  /** A `grid` match holds both axes. */
  notation: AngleNotation | 'grid';
}

/** Lower-case `est` is the French verb unless three-digit degrees follow. */
const HEMISPHERE_WORD =
  /[Nn]or(?:th|d)|[Ss](?:outh|[uü]d)|[Ee]ast|Est|est(?= 0\d\d)|[Oo](?:ue)?st|[Ww]est/;
const UPPER_CASE_HEMISPHERE = /NOR(?:TH|D)|S(?:OUTH|[UÜ]D)|(?:EA?|O|OUE|WE)ST/;
const HEMISPHERE = `(?:${HEMISPHERE_WORD.source}|${UPPER_CASE_HEMISPHERE.source}|[NSEWO])(?![a-zà-ÿ])`;

const PREFIX = new RegExp(
  `${HEMISPHERE}(?: ?[:=]|\\.(?= ?\\d+°))?\\s?|[nsew] ?(?=\\d)`,
  'y',
);
const SUFFIX = new RegExp(` ?${HEMISPHERE}(?!\\w)`, 'y');
/** A hemisphere, also directly after a word, or a number. */
const POSSIBLE_START = new RegExp(
  `\\b(?=[NSEWOnsewo\\d])(?:\\d|${PREFIX.source})|[NS] ?\\d\\d|-\\d`,
  'g',
);

/** Lists every latitude, longitude and grid pair of the normalized `text`. */
export function findAxes(text: string): AxisMatch[] {
  const matches: AxisMatch[] = [];
  let start = findPossibleStart(text, 0);
  while (start < text.length) {
    const match =
      matchPrefixedAxis(text, start) ?? matchUnprefixedAxis(text, start);
    if (match) {
      matches.push(match);
    }
    start = match ? match.end : findPossibleStart(text, start + 1);
  }
  return matches;
}

function findPossibleStart(text: string, fromIndex: number): number {
  POSSIBLE_START.lastIndex = fromIndex;
  return POSSIBLE_START.exec(text)?.index ?? text.length;
}

function getAxis(hemisphere: string): Axis {
  return /^ ?[NS]/i.test(hemisphere) ? 'lat' : 'lon';
}

function matchPrefixedAxis(text: string, start: number): AxisMatch | null {
  const prefix = matchAt(PREFIX, text, start);
  const angleStart = start + prefix.length;
  // In `North: N47 22.ABC`, the word is only a caption.
  if (prefix === '' || isAxisStart(text, angleStart)) {
    return null;
  }
  const gridEnd = prefix[0] === 'E' ? scanGridPair(text, angleStart) : null;
  if (gridEnd !== null) {
    return {start, end: gridEnd, axis: null, notation: 'grid'};
  }
  const angle = scanAngle(text, angleStart);
  return angle && {start, ...angle, axis: getAxis(prefix)};
}

function matchUnprefixedAxis(text: string, start: number): AxisMatch | null {
  const firstDigit = matchAt(/-?\d/y, text, start);
  if (firstDigit === '' || /[\w.'°]/.test(text.charAt(start - 1))) {
    return null;
  }
  const gridEnd = scanGridPair(text, start);
  if (gridEnd !== null) {
    return {start, end: gridEnd, axis: null, notation: 'grid'};
  }
  const angle = scanAngle(text, start + firstDigit.length - 1);
  if (!angle) {
    return null;
  }
  const suffix = matchAt(SUFFIX, text, angle.end);
  // In `12.5000 N 47° 22.ABC`, the hemisphere belongs to what follows it.
  const nextNotation = matchPrefixedAxis(text, angle.end + 1)?.notation;
  return suffix && (nextNotation ?? angle.notation) === angle.notation
    ? {start, ...angle, end: angle.end + suffix.length, axis: getAxis(suffix)}
    : {start, ...angle, axis: null};
}
