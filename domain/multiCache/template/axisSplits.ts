/**
 * Lists the ways in which a mask could divide into axes. N, S, E, W and O are
 * also variables, and a space also stands between digits, so there are often
 * several.
 */
import {findMatches} from '../findMatches';
import type {TextRange} from '../formulaError';
import {findHemisphereMarkers} from './hemisphereMarkers';
import type {HemisphereMarker} from './hemisphereMarkers';

export interface AxisSpan {
  /** The axis without its hemisphere and sign. */
  range: TextRange;
  marker: HemisphereMarker | null;
  hasMinusSign: boolean;
}

export interface AxisSplit {
  /** One or two axes, in text order. */
  spans: AxisSpan[];
  /** Such as `32T`. */
  utmZone?: string;
}

const LEADING_FILLER = ' ,;:=|';
const TRAILING_FILLER = ' .,;';
const AXIS_SEPARATORS = ' .,;|/·-';
const UNMARKED_SEPARATOR = / +[-·] +|[ ,;|/]+/g;
const UTM_ZONE = /^ *(\d{1,2}) ?([C-X]) +/i;
/** What follows the second hemisphere while the longitude is being typed. */
const UNFINISHED_AXIS = /^ *\d{0,3} *°? *$/;

/** Lists the splits for `N … E …`. */
export function listPrefixSplits(mask: string, offset = 0): AxisSplit[] {
  const {start, end} = findContent(mask, offset);
  const markers = findHemisphereMarkers(mask);
  const first = markers.find(marker => marker.range.start === start);
  if (!first) {
    return [];
  }
  const createSpan = (marker: HemisphereMarker, spanEnd: number): AxisSpan =>
    createMarkedSpan(marker, {
      start: skipForward(mask, marker.range.end, LEADING_FILLER),
      end: spanEnd,
    });
  const pairSplits = markers
    .filter(({axis, range}) => axis !== first.axis && range.start > start)
    .map(second => {
      const firstEnd = skipBackward(mask, second.range.start, AXIS_SEPARATORS);
      const firstSpan = createSpan(first, firstEnd);
      const isUnfinished =
        firstEnd < second.range.start &&
        UNFINISHED_AXIS.test(mask.slice(second.range.end));
      return {
        spans: isUnfinished
          ? [firstSpan]
          : [firstSpan, createSpan(second, end)],
      };
    });
  return [{spans: [createSpan(first, end)]}, ...pairSplits];
}

/** Lists the splits for `… N … E`. */
export function listSuffixSplits(mask: string): AxisSplit[] {
  const {start, end} = findContent(mask, 0);
  const markers = findHemisphereMarkers(mask);
  const last = markers.find(marker => marker.range.end === end);
  if (!last) {
    return [];
  }
  const createSpan = (marker: HemisphereMarker, spanStart: number): AxisSpan =>
    createMarkedSpan(marker, {
      start: spanStart,
      end: skipBackward(mask, marker.range.start, ' '),
    });
  const pairSplits = markers
    .filter(({axis}) => axis !== last.axis)
    .map(first => ({
      spans: [
        createSpan(first, start),
        createSpan(last, skipForward(mask, first.range.end, AXIS_SEPARATORS)),
      ],
    }));
  return [{spans: [createSpan(last, start)]}, ...pairSplits];
}

/** Lists the splits for axes without hemispheres. */
export function listUnmarkedSplits(mask: string, offset = 0): AxisSplit[] {
  const {start, end} = findContent(mask, offset);
  const pairSplits = findMatches(
    mask.slice(start, end),
    UNMARKED_SEPARATOR,
  ).map(({0: separator, index}) => ({
    spans: [
      createSignedSpan(mask, start, start + index),
      createSignedSpan(mask, start + index + separator.length, end),
    ],
  }));
  return [{spans: [createSignedSpan(mask, start, end)]}, ...pairSplits];
}

/** Lists the splits for `32T E … N …` and `32T … …`. */
export function listUtmSplits(mask: string): AxisSplit[] {
  const match = UTM_ZONE.exec(mask);
  if (!match) {
    return [];
  }
  const [{length}, zoneNumber, band] = match;
  return [
    ...listPrefixSplits(mask, length),
    ...listUnmarkedSplits(mask, length),
  ].map(split => ({...split, utmZone: zoneNumber + band.toUpperCase()}));
}

function createMarkedSpan(
  marker: HemisphereMarker,
  range: TextRange,
): AxisSpan {
  return {range, marker, hasMinusSign: false};
}

function createSignedSpan(mask: string, start: number, end: number): AxisSpan {
  const hasSign = mask[start] === '-' || mask[start] === '+';
  return {
    range: {start: hasSign ? start + 1 : start, end},
    marker: null,
    hasMinusSign: mask[start] === '-',
  };
}

function findContent(mask: string, offset: number): TextRange {
  return {
    start: skipForward(mask, offset, ' '),
    end: skipBackward(mask, mask.length, TRAILING_FILLER),
  };
}

function skipForward(mask: string, start: number, characters: string): number {
  let index = start;
  while (index < mask.length && characters.includes(mask[index])) {
    index++;
  }
  return index;
}

function skipBackward(mask: string, end: number, characters: string): number {
  let index = end;
  while (index > 0 && characters.includes(mask[index - 1])) {
    index--;
  }
  return index;
}
