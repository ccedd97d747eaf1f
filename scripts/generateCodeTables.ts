/**
 * Writes assets/code-tables/ and docs/code-table-sources.md from
 * scripts/codeTables/definitions/.
 */
import {mkdirSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import type {
  CodeTablePreview,
  CodeTableSummary,
} from '../domain/codeTables/types';
import {buildCodeTable} from './codeTables/buildCodeTable';
import {
  buildCredits,
  buildPreview,
  buildSummary,
} from './codeTables/buildIndex';
import {CODE_TABLE_DEFINITIONS} from './codeTables/definitions';
import {formatLoaderModule} from './codeTables/formatLoaderModule';
import {formatSourcesPage} from './codeTables/formatSourcesPage';
import {PROJECT_ROOT} from './lib/paths';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'assets', 'code-tables');
const SOURCES_PAGE_PATH = path.join(
  PROJECT_ROOT,
  'docs',
  'code-table-sources.md',
);

function writeJson(baseName: string, content: unknown): void {
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, `${baseName}.json`),
    `${JSON.stringify(content)}\n`,
  );
}

// Built first, so that an invalid definition leaves the output untouched.
const tables = CODE_TABLE_DEFINITIONS.map(buildCodeTable);
const credits = buildCredits(CODE_TABLE_DEFINITIONS);
const summaries: CodeTableSummary[] = [];
const previews: Record<string, CodeTablePreview> = {};

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const [index, table] of tables.entries()) {
  const definition = CODE_TABLE_DEFINITIONS[index];
  summaries.push(buildSummary(definition, table));
  previews[table.id] = buildPreview(definition, table);
  writeJson(table.id, table);
}
writeJson('_index', summaries);
writeJson('_previews', previews);
writeJson('_credits', credits);
writeFileSync(
  path.join(OUTPUT_DIRECTORY, 'loader.ts'),
  formatLoaderModule(tables.map(table => table.id)),
);
formatSourcesPage(CODE_TABLE_DEFINITIONS, credits).then(page =>
  writeFileSync(SOURCES_PAGE_PATH, page),
);
