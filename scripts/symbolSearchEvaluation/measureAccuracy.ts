import {loadCodeTable} from '../../assets/code-tables/loader';
import type {Drawing} from '../../domain/symbolSearch/drawing';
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
  /** Whether the table's closest symbols are the ones that were drawn. */
  hasExpectedSymbols: boolean;
}

interface LabeledDrawing {
  symbolId: string;
  drawing: Drawing;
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

function runTrial(table: TableDrawings, samples: LabeledDrawing[]): Trial {
  const matches = rankTables(samples.map(({drawing}) => drawing));
  const matchIndex = matches.findIndex(
    ({tableId}) => tableId === table.tableId,
  );
  const {symbols} = loadCodeTable(table.tableId);
  const hasExpectedSymbols = matches[matchIndex].symbolIndices.every(
    (symbolIndex, index) => symbols[symbolIndex].id === samples[index].symbolId,
  );
  return {table, rank: matchIndex + 1, hasExpectedSymbols};
}

/** Ranks every combination of `setSize` distorted drawings of each table. */
export function runTrials(tables: TableDrawings[], setSize: number): Trial[] {
  const getRandom = createRandomGenerator(SEED);
  const trials: Trial[] = [];
  for (const table of tables) {
    for (let repetition = 0; repetition < REPETITION_COUNT; repetition++) {
      const samples = Object.entries(table.drawings).map(
        ([symbolId, pathData]) => ({
          symbolId,
          drawing: simulateFinger(parseDrawing(pathData), getRandom),
        }),
      );
      for (const combination of listCombinations(samples, setSize)) {
        trials.push(runTrial(table, combination));
      }
    }
  }
  return trials;
}

/** Returns the fraction of `trials` whose table has at most `maxRank`. */
export function measureAccuracy(trials: Trial[], maxRank: number): number {
  return trials.filter(({rank}) => rank <= maxRank).length / trials.length;
}
