/**
 * Describes the glyphs of assets/code-tables/ for symbol search. Generators run
 * in alphabetical order, so generateCodeTables.ts has written them already.
 */
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {loadCodeTable, loadCodeTableIndex} from '../assets/code-tables/loader';
import type {Glyph} from '../domain/codeTables/types';
import {describeDrawing} from '../domain/symbolSearch/describeDrawing';
import type {EncodedShapeIndex} from '../domain/symbolSearch/shapeIndex';
import {encodeDescriptor} from '../domain/symbolSearch/sparseDescriptor';
import {PROJECT_ROOT} from './lib/paths';
import {traceGlyph} from './shapeDescriptors/traceGlyph';

const OUTPUT_FILE = path.join(
  PROJECT_ROOT,
  'assets/generated/shapeDescriptors.json',
);

function encodeGlyphVariants(glyph: Glyph): string[] {
  const variants = traceGlyph(glyph).map(describeDrawing).map(encodeDescriptor);
  return [...new Set(variants)];
}

const shapeIndex: EncodedShapeIndex = Object.fromEntries(
  loadCodeTableIndex()
    .map(({id}) => loadCodeTable(id))
    .filter(table => !table.isColorOnly)
    .map(table => [table.id, table.symbols.map(encodeGlyphVariants)]),
);

writeFileSync(OUTPUT_FILE, `${JSON.stringify(shapeIndex)}\n`);
