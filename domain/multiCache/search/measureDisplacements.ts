import type {VariableMap, VariableName} from '../variables';
import {getOffset} from './axisTable';
import type {AxisTable} from './axisTable';
import {METRES_PER_LATITUDE_DEGREE, RADIANS_PER_DEGREE} from './searchArea';
import {BATCH_SIZE} from './searchCandidates';
import type {SearchSpace} from './searchSpace';

export interface Displacements {
  /** How far each unknown can move the point at most, in any reading. */
  distancesM: VariableMap<number>;
  /** Some combinations yield no coordinate, so the distances do not cover them. */
  hasInvalidCombinations: boolean;
  hasSeveralReadings: boolean;
}

interface TableStatistics extends Omit<Displacements, 'distancesM'> {
  lowestMagnitude: number;
}

/** Evaluates both tables in full. Yields null after each batch, and the result last. */
export function* measureDisplacements({
  dimensions,
  tables,
}: SearchSpace): Generator<Displacements | null, void> {
  const statistics = [yield* scanTable(tables[0]), yield* scanTable(tables[1])];
  const lowestLat =
    statistics[tables[0].axis.axis === 'lat' ? 0 : 1].lowestMagnitude;
  const distancesM: VariableMap<number> = {};
  for (const {name} of dimensions) {
    const firstSpan = yield* measureLargestSpan(tables[0], name);
    const secondSpan = yield* measureLargestSpan(tables[1], name);
    distancesM[name] = Math.hypot(
      firstSpan * getMetresPerUnit(tables[0], lowestLat),
      secondSpan * getMetresPerUnit(tables[1], lowestLat),
    );
  }
  yield {
    distancesM,
    hasInvalidCombinations: statistics.some(
      table => table.hasInvalidCombinations,
    ),
    hasSeveralReadings: statistics.some(table => table.hasSeveralReadings),
  };
}

function getMetresPerUnit({axis}: AxisTable, lat: number): number {
  if (axis.format === 'grid') {
    return 1;
  }
  const scale = axis.axis === 'lat' ? 1 : Math.cos(lat * RADIANS_PER_DEGREE);
  return METRES_PER_LATITUDE_DEGREE * scale;
}

function* scanTable(table: AxisTable): Generator<null, TableStatistics> {
  const statistics = {
    lowestMagnitude: 90,
    hasInvalidCombinations: false,
    hasSeveralReadings: false,
  };
  const entryCount = table.combinationCount * table.readingCount;
  for (let index = 0; index < entryCount; index++) {
    const magnitude = Math.abs(table.getValue(index));
    const isFirstReading = index % table.readingCount === 0;
    if (Number.isNaN(magnitude)) {
      statistics.hasInvalidCombinations ||= isFirstReading;
    } else {
      statistics.hasSeveralReadings ||= !isFirstReading;
      statistics.lowestMagnitude = Math.min(
        statistics.lowestMagnitude,
        magnitude,
      );
    }
    if (index % BATCH_SIZE === 0) {
      yield null;
    }
  }
  return statistics;
}

/** Returns the largest difference of two values that differ only in `name`. */
function* measureLargestSpan(
  table: AxisTable,
  name: VariableName,
): Generator<null, number> {
  const dimension = table.dimensions.find(other => other.name === name);
  if (!dimension) {
    return 0;
  }
  let largestSpan = 0;
  let visitedCount = 0;
  for (let start = 0; start < table.combinationCount; start++) {
    if (getOffset(dimension, start) > 0) {
      continue;
    }
    let min = Infinity;
    let max = -Infinity;
    for (let offset = 0; offset < dimension.operands.length; offset++) {
      const firstEntryIndex =
        (start + offset * dimension.stride) * table.readingCount;
      for (let index = 0; index < table.readingCount; index++) {
        // NaN, an absent reading, fails both comparisons.
        const value = table.getValue(firstEntryIndex + index);
        min = value < min ? value : min;
        max = value > max ? value : max;
      }
      if (++visitedCount % BATCH_SIZE === 0) {
        yield null;
      }
    }
    largestSpan = Math.max(largestSpan, max - min);
  }
  return largestSpan;
}
