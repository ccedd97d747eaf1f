/**
 * Renders code tables from their definitions to build/contact-sheets/<id>.png.
 * Usage: npx tsx scripts/renderContactSheets.ts [id ...]   (default: all)
 */
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {Resvg} from '@resvg/resvg-js';
import {buildCodeTable} from './codeTables/buildCodeTable';
import {CODE_TABLE_DEFINITIONS} from './codeTables/definitions';
import {formatContactSheet} from './codeTables/formatContactSheet';
import {getRequired} from './codeTables/mapping';
import {BUILD_DIRECTORY} from './lib/paths';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'contact-sheets');
const LABEL_FONT_PATH = require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf');
const PIXEL_RATIO = 2;

const definitionsById = Object.fromEntries(
  CODE_TABLE_DEFINITIONS.map(definition => [definition.id, definition]),
);
const requestedIds = process.argv.slice(2);
const tableIds =
  requestedIds.length > 0 ? requestedIds : Object.keys(definitionsById);

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const tableId of tableIds) {
  const table = buildCodeTable(getRequired(definitionsById, tableId));
  const image = new Resvg(formatContactSheet([table]), {
    fitTo: {mode: 'zoom', value: PIXEL_RATIO},
    font: {
      loadSystemFonts: false,
      fontFiles: [LABEL_FONT_PATH],
      defaultFontFamily: 'DejaVu Sans',
    },
  }).render();
  const outputPath = path.join(OUTPUT_DIRECTORY, `${tableId}.png`);
  writeFileSync(outputPath, image.asPng());
  console.log(outputPath);
}
