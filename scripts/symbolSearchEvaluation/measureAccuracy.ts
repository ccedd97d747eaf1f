import {rankTables} from '../../domain/symbolSearch/rankTables';
import {
  createRandomGenerator,
  parseDrawing,
  simulateFinger,
} from './simulateFinger';

/** How many distorted copies of each drawing are ranked. */
const REPETITION_COUNT = 5;
const SEED = 20270108;

/** An entry of test/vectors/symbol-drawings.json. */
export interface TableDrawings {
  tableId: string;
  /** How the table's glyphs are made: `rule`, `font` or `drawn`. */
  glyphSource: string;
  /** SVG path data by symbol id. */
  drawings: Record<string, string>;
}

export interface Trial {
  table: TableDrawings;
  /** The position of the table in the ranking, counted from 1. */
  rank: number;
}

function listCombinations<Item>(items: Item[], size: number): Item[][] {
  if (size === 0) {
    return [[]];
  }
  return items.flatMap((item, index) =>
    listCombinations(items.slice(index + 1), size - 1).map(rest => [
      item,
      ...rest,
    ]),
  );
}

/** Ranks every combination of `setSize` distorted drawings of each table. */
export function runTrials(tables: TableDrawings[], setSize: number): Trial[] {
  const getRandom = createRandomGenerator(SEED);
  const trials: Trial[] = [];
  for (const table of tables) {
    for (let repetition = 0; repetition < REPETITION_COUNT; repetition++) {
      const drawings = Object.values(table.drawings).map(pathData =>
        simulateFinger(parseDrawing(pathData), getRandom),
      );
      for (const combination of listCombinations(drawings, setSize)) {
        const index = rankTables(combination).findIndex(
          match => match.tableId === table.tableId,
        );
        if (index === -1) {
          throw new Error(`tableId "${table.tableId}" has no descriptors.`);
        }
        trials.push({table, rank: index + 1});
      }
    }
  }
  return trials;
}

/** Returns the fraction of `trials` whose table has at most `maxRank`. */
export function measureAccuracy(trials: Trial[], maxRank: number): number {
  return trials.filter(({rank}) => rank <= maxRank).length / trials.length;
}
