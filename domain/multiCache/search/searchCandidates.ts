import type {LatLon} from '../../coordinates/types';
import {locatePoint} from '../template/locatePoint';
import {renderTemplate} from '../template/renderTemplate';
import type {RenderedTemplate} from '../template/renderTemplate';
import type {VariableMap} from '../variables';
import {getOffset} from './axisTable';

import {METRES_PER_LATITUDE_DEGREE, createAreaTest} from './searchArea';
import type {SearchArea} from './searchArea';
import type {SearchSpace} from './searchSpace';

export const MAX_LISTED_CANDIDATE_COUNT = 100;

/** Combinations between two yields. */
export const BATCH_SIZE = 100;

export interface SearchFilters {
  /** The sum of all digits of the coordinate. */
  digitSum?: number;
  /** The sum of the values of the empty variables. */
  unknownSum?: number;
  area?: SearchArea;
}

export interface Candidate extends RenderedTemplate {
  /** The digits of each empty variable. */
  inputs: VariableMap<string>;
  point: LatLon;
}

export interface SearchProgress {
  checkedCount: number;
  matchCount: number;
  /** The first `MAX_LISTED_CANDIDATE_COUNT` matches. */
  candidates: readonly Candidate[];
}

/**
 * The combinations that share one result of the first axis. They are
 * consecutive both in the space and in the table of the second axis.
 */
interface Row {
  firstTableIndex: number;
  secondTableStart: number;
  spaceStart: number;
  length: number;
}

/**
 * Checks every combination of `space`, yielding after each batch. The last
 * yield is the result; to cancel, stop iterating.
 */
export function* searchCandidates(
  space: SearchSpace,
  filters: SearchFilters,
): Generator<SearchProgress, void> {
  const locateMatch = createMatcher(space, filters);
  let candidates: readonly Candidate[] = [];
  let matchCount = 0;

  function checkBatch(row: Row, start: number, end: number): void {
    for (let column = start; column < end; column++) {
      const point = locateMatch(row, column);
      if (point && ++matchCount <= MAX_LISTED_CANDIDATE_COUNT) {
        candidates = [
          ...candidates,
          createCandidate(space, row, column, point),
        ];
      }
    }
  }

  for (let rowIndex = 0; rowIndex < space.tables[0].size; rowIndex++) {
    const row = getRow(space, rowIndex);
    if (!canRowMatch(space, row, filters)) {
      yield {checkedCount: row.spaceStart + row.length, matchCount, candidates};
      continue;
    }
    for (let start = 0; start < row.length; start += BATCH_SIZE) {
      const end = Math.min(start + BATCH_SIZE, row.length);
      checkBatch(row, start, end);
      yield {checkedCount: row.spaceStart + end, matchCount, candidates};
    }
  }
}

function getRow(
  {combinationCount, tables}: SearchSpace,
  rowIndex: number,
): Row {
  const length = combinationCount / tables[0].size;
  const rowsPerSharedCombination = combinationCount / tables[1].size;
  return {
    firstTableIndex: rowIndex,
    secondTableStart: Math.floor(rowIndex / rowsPerSharedCombination) * length,
    spaceStart: rowIndex * length,
    length,
  };
}

function canRowMatch(
  {tables}: SearchSpace,
  row: Row,
  {area}: SearchFilters,
): boolean {
  const {axis, format} = tables[0].axis;
  const value = tables[0].getValue(row.firstTableIndex);
  if (!area || axis !== 'lat' || format === 'grid') {
    return !Number.isNaN(value);
  }
  return (
    Math.abs(value - area.center.lat) * METRES_PER_LATITUDE_DEGREE <=
    area.radiusM
  );
}

/** The returned function gives a combination's point if it passes `filters`. */
function createMatcher(
  space: SearchSpace,
  {digitSum, unknownSum, area}: SearchFilters,
): (row: Row, column: number) => LatLon | null {
  const [firstTable, secondTable] = space.tables;
  const isInArea = area && createAreaTest(area);
  return ({firstTableIndex, secondTableStart, spaceStart}, column) => {
    if (
      unknownSum !== undefined &&
      unknownSum !== sumUnknowns(space, spaceStart + column)
    ) {
      return null;
    }
    const secondTableIndex = secondTableStart + column;
    const secondValue = secondTable.getValue(secondTableIndex);
    if (Number.isNaN(secondValue)) {
      return null;
    }
    if (
      digitSum !== undefined &&
      digitSum !==
        firstTable.getDigitSum(firstTableIndex) +
          secondTable.getDigitSum(secondTableIndex)
    ) {
      return null;
    }
    const firstValue = firstTable.getValue(firstTableIndex);
    const point = locatePoint(space.template, firstValue, secondValue);
    return point && (!isInArea || isInArea(point)) ? point : null;
  };
}

function sumUnknowns({dimensions}: SearchSpace, index: number): number {
  return dimensions.reduce(
    (sum, dimension) =>
      sum + Number(dimension.operands[getOffset(dimension, index)].digits),
    0,
  );
}

function createCandidate(
  {template, tables, dimensions}: SearchSpace,
  row: Row,
  column: number,
  point: LatLon,
): Candidate {
  const axisDigits = [
    tables[0].evaluateFieldDigits(row.firstTableIndex) ?? [],
    tables[1].evaluateFieldDigits(row.secondTableStart + column) ?? [],
  ];
  const inputs = Object.fromEntries(
    dimensions.map(dimension => [
      dimension.name,
      dimension.operands[getOffset(dimension, row.spaceStart + column)].digits,
    ]),
  );
  return {...renderTemplate(template, axisDigits), inputs, point};
}
