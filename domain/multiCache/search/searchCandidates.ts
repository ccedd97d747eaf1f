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

/** Table entries between two yields. */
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
  /** From 0 to 1. */
  checkedRatio: number;
  /** Each reading of a combination is a match of its own. */
  matchCount: number;
  /** The first `MAX_LISTED_CANDIDATE_COUNT` matches. */
  candidates: readonly Candidate[];
}

/**
 * One entry of the first table with the consecutive entries of the second that
 * combine with it, its columns.
 */
interface Row {
  firstEntryIndex: number;
  secondEntryStart: number;
  columnCount: number;
  /** The index in the space of the first column's combination. */
  spaceStart: number;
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

  const rowCount =
    space.tables[0].combinationCount * space.tables[0].readingCount;
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    const row = getRow(space, rowIndex);
    if (!canRowMatch(space, row, filters)) {
      yield {checkedRatio: (rowIndex + 1) / rowCount, matchCount, candidates};
      continue;
    }
    for (let start = 0; start < row.columnCount; start += BATCH_SIZE) {
      const end = Math.min(start + BATCH_SIZE, row.columnCount);
      checkBatch(row, start, end);
      const checkedRatio = (rowIndex + end / row.columnCount) / rowCount;
      yield {checkedRatio, matchCount, candidates};
    }
  }
}

function getRow(
  {combinationCount, tables}: SearchSpace,
  firstEntryIndex: number,
): Row {
  const firstOnlyCount = combinationCount / tables[1].combinationCount;
  const secondOnlyCount = combinationCount / tables[0].combinationCount;
  const firstCombinationIndex = Math.floor(
    firstEntryIndex / tables[0].readingCount,
  );
  const sharedCombinationIndex = Math.floor(
    firstCombinationIndex / firstOnlyCount,
  );
  const columnCount = secondOnlyCount * tables[1].readingCount;
  return {
    firstEntryIndex,
    secondEntryStart: sharedCombinationIndex * columnCount,
    columnCount,
    spaceStart: firstCombinationIndex * secondOnlyCount,
  };
}

function canRowMatch(
  {tables}: SearchSpace,
  row: Row,
  {area}: SearchFilters,
): boolean {
  const {axis, format} = tables[0].axis;
  const value = tables[0].getValue(row.firstEntryIndex);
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
  return (row, column) => {
    const {firstEntryIndex, secondEntryStart} = row;
    if (
      unknownSum !== undefined &&
      unknownSum !==
        listUnknownValues(space, row, column).reduce(
          (sum, value) => sum + value,
        )
    ) {
      return null;
    }
    const secondEntryIndex = secondEntryStart + column;
    const secondValue = secondTable.getValue(secondEntryIndex);
    if (Number.isNaN(secondValue)) {
      return null;
    }
    if (
      digitSum !== undefined &&
      digitSum !==
        firstTable.getDigitSum(firstEntryIndex) +
          secondTable.getDigitSum(secondEntryIndex)
    ) {
      return null;
    }
    const firstValue = firstTable.getValue(firstEntryIndex);
    const point = locatePoint(space.template, firstValue, secondValue);
    return point && (!isInArea || isInArea(point)) ? point : null;
  };
}

/** Returns one value per dimension of the space. */
function listUnknownValues(
  {dimensions, tables}: SearchSpace,
  row: Row,
  column: number,
): number[] {
  const index = row.spaceStart + Math.floor(column / tables[1].readingCount);
  return dimensions.map(dimension =>
    Number(dimension.operands[getOffset(dimension, index)].digits),
  );
}

function createCandidate(
  space: SearchSpace,
  row: Row,
  column: number,
  point: LatLon,
): Candidate {
  const axisDigits = [
    space.tables[0].getFieldDigits(row.firstEntryIndex),
    space.tables[1].getFieldDigits(row.secondEntryStart + column),
  ];
  const values = listUnknownValues(space, row, column);
  const inputs = Object.fromEntries(
    space.dimensions.map(({name}, index) => [name, String(values[index])]),
  );
  return {...renderTemplate(space.template, axisDigits), inputs, point};
}
