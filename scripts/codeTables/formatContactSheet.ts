import {GLYPH_HEIGHT} from '../../domain/codeTables/types';
import type {CodeSymbol, CodeTable} from '../../domain/codeTables/types';
import {formatGlyphSvg} from './formatGlyphSvg';

const LIGHT_THEME = {background: '#F3F6F8', key: '#FFFFFF', text: '#071952'};
const DARK_THEME = {background: '#0B151E', key: '#15222E', text: '#EAF2F6'};
type SheetTheme = typeof LIGHT_THEME;

/** Sizes in pixels. Glyphs have the size of a key in the app. */
const PANEL_WIDTH = 800;
const GLYPH_SIZE = 40;
const KEY_HEIGHT = 58;
const KEY_GAP = 4;
const TITLE_HEIGHT = 22;
const GLYPH_SCALE = GLYPH_SIZE / GLYPH_HEIGHT;

/** Returns an SVG of every key of `tables`: light on the left, dark on the right. */
export function formatContactSheet(tables: CodeTable[]): string {
  const panels: string[] = [];
  let top = 0;
  for (const table of tables) {
    panels.push(
      translateSvg(0, top, formatPanel(table, LIGHT_THEME)),
      translateSvg(PANEL_WIDTH, top, formatPanel(table, DARK_THEME)),
    );
    top += measurePanel(table).height;
  }
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${2 * PANEL_WIDTH}" height="${top}">${panels.join('')}</svg>`;
}

function measurePanel(table: CodeTable): {
  keyWidth: number;
  columnCount: number;
  height: number;
} {
  const keyWidth =
    Math.ceil(Math.max(GLYPH_SIZE, table.maxGlyphWidth * GLYPH_SCALE)) +
    KEY_GAP;
  const columnCount = Math.floor(
    (PANEL_WIDTH - KEY_GAP) / (keyWidth + KEY_GAP),
  );
  const rowCount = Math.ceil(table.symbols.length / columnCount);
  return {
    keyWidth,
    columnCount,
    height: TITLE_HEIGHT + rowCount * (KEY_HEIGHT + KEY_GAP),
  };
}

function formatPanel(table: CodeTable, theme: SheetTheme): string {
  const {keyWidth, columnCount, height} = measurePanel(table);
  const keyTheme = table.hasLightBackground ? LIGHT_THEME : theme;
  const keys = table.symbols.map((symbol, index) =>
    translateSvg(
      KEY_GAP + (index % columnCount) * (keyWidth + KEY_GAP),
      TITLE_HEIGHT + Math.floor(index / columnCount) * (KEY_HEIGHT + KEY_GAP),
      formatKey(symbol, keyWidth, keyTheme),
    ),
  );
  return `<rect width="${PANEL_WIDTH}" height="${height}" fill="${theme.background}"/>
    <text x="${KEY_GAP}" y="16" font-size="13" fill="${theme.text}">${table.id}</text>
    ${keys.join('')}`;
}

function formatKey(
  symbol: CodeSymbol,
  keyWidth: number,
  theme: SheetTheme,
): string {
  const {plain, plaintextAlternatives = [], digit} = symbol;
  const label = [plain, ...plaintextAlternatives, digit]
    .filter(Boolean)
    .join('/')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;');
  const glyphLeft = (keyWidth - symbol.width * GLYPH_SCALE) / 2;
  return `<rect width="${keyWidth}" height="${KEY_HEIGHT}" rx="8" fill="${theme.key}"/>
    <g transform="translate(${glyphLeft} 3) scale(${GLYPH_SCALE})">${formatGlyphSvg(symbol, theme.text)}</g>
    <text x="${keyWidth / 2}" y="${KEY_HEIGHT - 4}" font-size="10" text-anchor="middle" fill="${theme.text}">${label}</text>`;
}

function translateSvg(x: number, y: number, content: string): string {
  return `<g transform="translate(${x} ${y})">${content}</g>`;
}
