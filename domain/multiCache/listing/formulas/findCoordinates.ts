import {normalizeFormula} from '../../expression/normalizeFormula';
import type {TextRange} from '../../formulaError';
import {findAxes} from './findAxes';
import type {AxisMatch} from './findAxes';
import {replaceOperatorWords} from './operatorWords';

/** A formula or a plain coordinate of a listing. */
export interface CoordinateMatch {
  /** On one line, with signs for operator words and without the words between its axes. */
  template: string;
  /** Two ranges if words separate the axes. */
  ranges: TextRange[];
}

const AXIS_SEPARATOR = /^[\s,;/·-]{0,4}$/;
/** The length of a caption such as `, longitude: `. */
const MAX_CAPTION_LENGTH = 20;

/** Finds the coordinates of the cleaned `text`, in text order. */
export function findCoordinates(text: string): CoordinateMatch[] {
  // `normalizeFormula` would turn line breaks and tabs into spaces.
  const normalizedText = text.replace(/[^\n\t]+/g, normalizeFormula);
  const axes = findAxes(normalizedText);
  const coordinates: CoordinateMatch[] = [];
  for (let index = 0; index < axes.length; index++) {
    const first = axes[index];
    const second: AxisMatch | undefined = axes[index + 1];
    if (second && isPair(first, second)) {
      const gap = normalizedText.slice(first.end, second.start);
      const ranges = AXIS_SEPARATOR.test(gap)
        ? [{start: first.start, end: second.end}]
        : [first, second];
      coordinates.push(createMatch(text, ranges));
      index++;
    } else if (canStandAlone(first)) {
      coordinates.push(createMatch(text, [first]));
    }
  }
  return coordinates;
}

function isPair(first: AxisMatch, second: AxisMatch): boolean {
  if (first.notation !== second.notation || first.notation === 'grid') {
    return false;
  }
  // Some listings ask the questions of the longitude between the two axes.
  if (first.axis === 'lat') {
    return second.axis === 'lon';
  }
  const expectedAxis = first.axis === 'lon' ? 'lat' : null;
  return (
    second.axis === expectedAxis &&
    second.start - first.end <= MAX_CAPTION_LENGTH
  );
}

function canStandAlone({axis, notation}: AxisMatch): boolean {
  return notation === 'grid' || (axis !== null && notation !== 'dd');
}

function createMatch(text: string, ranges: TextRange[]): CoordinateMatch {
  const parts = ranges.map(({start, end}) => text.slice(start, end));
  const formula = parts.join(' ').replace(/\s+/g, ' ');
  return {template: replaceOperatorWords(formula), ranges};
}
