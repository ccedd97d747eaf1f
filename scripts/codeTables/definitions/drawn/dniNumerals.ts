import svgPath from 'svgpath';
import {CENTER, createCircle, THIN_STROKE} from '../../pathData';
import type {CodeTableDefinition} from '../../types';
import {createStrokedGlyphs} from './glyphs';
import type {StrokedDrawing} from './glyphs';

const BOX = 'M10 20H90M10 80H90M20 20V80M80 20V80';

/** The marks for 0 to 4. A quarter turn to the left multiplies one by 5. */
const UNIT_MARKS = [
  '',
  'M50 20V80',
  'M20 20Q56 50 20 80',
  'M50 20L20 50L50 80',
  'M50 80V38H80',
];

function createNumeral(value: number): StrokedDrawing {
  const fivesMark = svgPath(UNIT_MARKS[Math.floor(value / 5)])
    .rotate(-90, ...CENTER)
    .toString();
  return [String(value), BOX + fivesMark + UNIT_MARKS[value % 5]];
}

export const DNI_NUMERALS_TABLE: CodeTableDefinition = {
  id: 'dni-numerals',
  category: 'numerals',
  name: {en: 'D’ni numerals', de: 'D’ni-Zahlen', fr: 'Chiffres D’ni'},
  aliases: {
    en: ['Dni', 'Myst', 'Riven', 'base 25'],
    de: ['Dni', 'Myst', 'Riven', 'Basis 25'],
    fr: ['Dni', 'Myst', 'Riven', 'base 25'],
  },
  note: {
    en: 'Joined boxes form one number in base 25: 2 3 is 2 × 25 + 3 = 53.',
    de: 'Verbundene Kästchen bilden eine Zahl zur Basis 25: 2 3 ist 2 × 25 + 3 = 53.',
    fr: 'Des cases accolées forment un nombre en base 25 : 2 3 vaut 2 × 25 + 3 = 53.',
  },
  source: 'The Myst games',
  verifiedAgainst: 'Constructium font, GC Wizard',
  credit: 'Myst (Cyan)',
  preview: ['2', '9', '18'],
  glyphs: createStrokedGlyphs(THIN_STROKE, [
    ['0', BOX, createCircle(CENTER, 5)],
    ...Array.from({length: 24}, (_, index) => createNumeral(index + 1)),
    ['25', BOX + 'M20 20L80 80M80 20L20 80'],
  ]),
};
