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

function formatAccuracy(trials: Trial[], maxRank: number): string {
  return `${(100 * measureAccuracy(trials, maxRank)).toFixed(1)}%`;
}

function printReport(splitName: string): void {
  const tables = getRequired(SPLITS, splitName);
  const trialsBySetSize = [runTrials(tables, 1), runTrials(tables, 3)];

  function printRow(label: string, rowTables: TableDrawings[]): void {
    const cells = trialsBySetSize
      .map(trials => trials.filter(({table}) => rowTables.includes(table)))
      .flatMap(trials => [
        formatAccuracy(trials, 1),
        formatAccuracy(trials, 5),
      ]);
    console.log(`| ${[label, rowTables.length, ...cells].join(' | ')} |`);
  }

  console.log(
    `\n| ${splitName} | Tables | One: first | One: top five | Three: first | Three: top five |`,
  );
  console.log('|---|--:|--:|--:|--:|--:|');
  for (const [groupName, isInGroup] of Object.entries(GROUP_FILTERS)) {
    printRow(groupName, tables.filter(isInGroup));
  }
  tables.forEach(table => printRow(table.tableId, [table]));
}

const splitNames = process.argv.slice(2);
(splitNames.length > 0 ? splitNames : Object.keys(SPLITS)).forEach(printReport);
