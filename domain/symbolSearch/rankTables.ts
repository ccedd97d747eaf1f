import {COMMON_TABLE_IDS} from './commonTables';
import {describeDrawing} from './describeDrawing';
import type {ShapeDescriptor} from './describeDrawing';
import {listInterpretations} from './interpretations';
import {hasStrokes} from './drawing';
import type {Drawing} from './drawing';
import {loadShapeIndex} from './shapeIndex';
import type {TableShapes} from './shapeIndex';
import {computeSimilarity} from './sparseDescriptor';

const COMMON_TABLE_BONUS = 0.012;

/** Most random scribbles score below this. */
const MIN_CLOSE_SCORE = 0.77;

/** A ranking is ambiguous if more than `MAX_TIE_COUNT` tables score within this of the best. */
const TIE_TOLERANCE = 0.03;
const MAX_TIE_COUNT = 5;

export interface TableMatch {
  tableId: string;
  /** The mean similarity of the closest symbols (0 to 1), plus the bonus of a common table. */
  score: number;
  /** For each drawing that has strokes, the index of the closest symbol in the table. */
  symbolIndices: number[];
}

interface SymbolMatch {
  symbolIndex: number;
  similarity: number;
}

/** A new stroke changes one drawing; the matches of the others are reused. */
const matchCache = new WeakMap<Drawing, SymbolMatch[]>();

function findClosestSymbol(
  {shapes}: TableShapes,
  queries: ShapeDescriptor[],
): SymbolMatch {
  let closest = {symbolIndex: 0, similarity: 0};
  for (const query of queries) {
    for (const {symbolIndex, descriptor} of shapes) {
      const similarity = computeSimilarity(query, descriptor);
      if (similarity > closest.similarity) {
        closest = {symbolIndex, similarity};
      }
    }
  }
  return closest;
}

/** Returns the closest symbol of each table, in the order of the shape index. */
function matchDrawing(drawing: Drawing): SymbolMatch[] {
  let matches = matchCache.get(drawing);
  if (!matches) {
    const queries = listInterpretations(drawing).map(describeDrawing);
    matches = loadShapeIndex().map(table => findClosestSymbol(table, queries));
    matchCache.set(drawing, matches);
  }
  return matches;
}

/**
 * Ranks the code tables by how well they match all `drawings` (in pad units),
 * best first. Without any stroke the ranking is empty.
 */
export function rankTables(drawings: readonly Drawing[]): TableMatch[] {
  const matchesByDrawing = drawings.filter(hasStrokes).map(matchDrawing);
  if (matchesByDrawing.length === 0) {
    return [];
  }
  return loadShapeIndex()
    .map(({tableId}, tableIndex) => {
      const symbols = matchesByDrawing.map(matches => matches[tableIndex]);
      const total = symbols.reduce((sum, {similarity}) => sum + similarity, 0);
      const bonus = COMMON_TABLE_IDS.has(tableId) ? COMMON_TABLE_BONUS : 0;
      return {
        tableId,
        score: total / symbols.length + bonus,
        symbolIndices: symbols.map(({symbolIndex}) => symbolIndex),
      };
    })
    .sort((left, right) => right.score - left.score);
}

/** Tells how far to trust a ranking of `rankTables` that is not empty. */
export function classifyRanking(
  matches: readonly TableMatch[],
): 'close' | 'ambiguous' | 'weak' {
  const bestScore = matches[0].score;
  if (bestScore < MIN_CLOSE_SCORE) {
    return 'weak';
  }
  const ties = matches.filter(({score}) => bestScore - score < TIE_TOLERANCE);
  return ties.length > MAX_TIE_COUNT ? 'ambiguous' : 'close';
}
