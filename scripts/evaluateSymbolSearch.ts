/**
 * Prints the accuracy of symbol search on the model-labelled drawings.
 * Usage: npx tsx scripts/evaluateSymbolSearch.ts [tuning] [heldOut]   (default: both)
 */
import {COMMON_TABLE_IDS} from '../domain/symbolSearch/commonTables';
import {getRequired} from './codeTables/mapping';
import {
  measureAccuracy,
  runTrials,
} from './symbolSearchEvaluation/measureAccuracy';
import type {
  TableDrawings,
  Trial,
} from './symbolSearchEvaluation/measureAccuracy';

const {tuning, heldOut} = require('../test/vectors/symbol-drawings.json');
const SPLITS: Record<string, TableDrawings[]> = {tuning, heldOut};

const GROUP_FILTERS: Record<string, (table: TableDrawings) => boolean> = {
  all: () => true,
  rule: table => table.glyphSource === 'rule',
  font: table => table.glyphSource === 'font',
  drawn: table => table.glyphSource === 'drawn',
  common: table => COMMON_TABLE_IDS.has(table.tableId),
  uncommon: table => !COMMON_TABLE_IDS.has(table.tableId),
};

function formatRow(label: string, singles: Trial[], triples: Trial[]): string {
  const tableCount = new Set(singles.map(({table}) => table)).size;
  const percentages = [
    measureAccuracy(singles, 1),
    measureAccuracy(singles, 5),
    measureAccuracy(triples, 1),
    measureAccuracy(triples, 5),
    singles.filter(trial => trial.hasExpectedSymbols).length / singles.length,
  ].map(fraction => `${(100 * fraction).toFixed(1)}%`);
  return `| ${[label, tableCount, ...percentages].join(' | ')} |`;
}

function printReport(splitName: string): void {
  const tables = getRequired(SPLITS, splitName);
  const singles = runTrials(tables, 1);
  const triples = runTrials(tables, 3);

  function printRow(label: string, rowTables: TableDrawings[]): void {
    const isInRow = ({table}: Trial): boolean => rowTables.includes(table);
    console.log(
      formatRow(label, singles.filter(isInRow), triples.filter(isInRow)),
    );
  }

  console.log(
    `\n| ${splitName} | Tables | One: first | One: top five | Three: first | Three: top five | Right symbol |`,
  );
  console.log('|---|--:|--:|--:|--:|--:|--:|');
  for (const [groupName, isInGroup] of Object.entries(GROUP_FILTERS)) {
    printRow(groupName, tables.filter(isInGroup));
  }
  tables.forEach(table => printRow(table.tableId, [table]));
}

const splitNames = process.argv.slice(2);
(splitNames.length > 0 ? splitNames : Object.keys(SPLITS)).forEach(printReport);
