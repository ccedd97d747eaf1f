import type {VariableMap, VariableName} from '../variables';
import {getOffset} from './axisTable';
import type {AxisTable} from './axisTable';
import {METRES_PER_LATITUDE_DEGREE, RADIANS_PER_DEGREE} from './searchArea';
import {BATCH_SIZE} from './searchCandidates';
import type {SearchSpace} from './searchSpace';

/**
 * Measures how far each unknown can move the point at most, in metres, whatever
 * values the others have. Yields null after each batch, and the result last.
 */
export function* measureDisplacements({
  dimensions,
  tables,
}: SearchSpace): Generator<VariableMap<number> | null, void> {
  const metresPerUnit = yield* measureScales(tables);
  const displacementsM: VariableMap<number> = {};
  for (const {name} of dimensions) {
    const firstSpan = yield* measureLargestSpan(tables[0], name);
    const secondSpan = yield* measureLargestSpan(tables[1], name);
    displacementsM[name] = Math.hypot(
      firstSpan * metresPerUnit[0],
      secondSpan * metresPerUnit[1],
    );
  }
  yield displacementsM;
}

/** Returns the metres per unit of each table's values, at their largest. */
function* measureScales(
  tables: readonly AxisTable[],
): Generator<null, number[]> {
  if (tables[0].axis.format === 'grid') {
    return [1, 1];
  }
  const latTable = tables[0].axis.axis === 'lat' ? tables[0] : tables[1];
  let lowestLat = 90;
  for (let index = 0; index < latTable.size; index++) {
    const lat = Math.abs(latTable.getValue(index));
    lowestLat = lat < lowestLat ? lat : lowestLat;
    if (index % BATCH_SIZE === 0) {
      yield null;
    }
  }
  const latScale = METRES_PER_LATITUDE_DEGREE;
  const lonScale = latScale * Math.cos(lowestLat * RADIANS_PER_DEGREE);
  return tables.map(table => (table === latTable ? latScale : lonScale));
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
  for (let start = 0; start < table.size; start++) {
    if (getOffset(dimension, start) > 0) {
      continue;
    }
    let min = Infinity;
    let max = -Infinity;
    for (let offset = 0; offset < dimension.operands.length; offset++) {
      // NaN, an invalid combination, fails both comparisons.
      const value = table.getValue(start + offset * dimension.stride);
      min = value < min ? value : min;
      max = value > max ? value : max;
      if (++visitedCount % BATCH_SIZE === 0) {
        yield null;
      }
    }
    largestSpan = Math.max(largestSpan, max - min);
  }
  return largestSpan;
}
