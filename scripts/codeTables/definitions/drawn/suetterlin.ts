import svgPath from 'svgpath';
import type {CodeTableDefinition} from '../../types';
import {CONTOUR_STROKE, createStrokedGlyphs} from './glyphs';

// Guide lines: ascender 14, x-height 40, baseline 68, descender 94.
const SMALL_A =
  'M16 54L30 40C26 78 56 74 57 50C57 36 42 37 43 47C45 57 60 53 68 40V68L82 54';
const SMALL_N = 'M23 54L37 40V68L63 40V68L77 54';
const SMALL_O = 'M22 54L37 40C30 76 62 74 63 52C63 36 47 37 50 47Q56 58 78 53';
const CAPITAL_A =
  'M45 14C18 14 18 68 40 68C60 68 60 14 45 14C32 18 50 40 68 14V60Q68 78 82 52';
const CAPITAL_O =
  'M51 14C24 14 24 68 47 68C70 68 68 14 51 14C38 18 58 38 73 14';
const CAPITAL_U =
  'M16 22C22 10 33 12 33 24V54C33 74 59 74 59 50C60 10 48 12 47 18C48 30 64 26 70 14V60Q70 78 84 52';

/** The umlaut mark is a reduced e. */
const UMLAUT = 'M39 24L45 18V29M45 25L54 18V29L60 23';

/** Lowers `capitalPath`, which reaches the ascender line, to fit the mark. */
function addCapitalUmlaut(capitalPath: string): string {
  return (
    svgPath(capitalPath).translate(0, 14).toString() +
    svgPath(UMLAUT).translate(0, -11).toString()
  );
}

export const SUETTERLIN_TABLE: CodeTableDefinition = {
  id: 'suetterlin',
  category: 'scripts',
  name: {
    en: 'Sütterlin handwriting',
    de: 'Sütterlinschrift',
    fr: 'Écriture Sütterlin',
  },
  aliases: {
    en: ['Suetterlin', 'old German cursive', 'Kurrent'],
    de: ['Suetterlin', 'altdeutsche Schreibschrift', 'Kurrent'],
    fr: ['Suetterlin', 'cursive allemande', 'Kurrent'],
  },
  note: {
    en: 'The long s begins or continues a syllable; the round s ends it.',
    de: 'Das lange s steht am Anfang und im Inneren einer Silbe, das runde s am Ende.',
    fr: 'Le s long s’écrit au début ou au milieu d’une syllabe, le s rond à la fin.',
  },
  source: 'Ludwig Sütterlin’s German school script',
  verifiedAgainst: 'GC Wizard',
  preview: ['A', 'e', 'z'],
  glyphs: createStrokedGlyphs(CONTOUR_STROKE, [
    ['a', SMALL_A],
    [
      'b',
      'M28 54C50 46 62 14 50 14C38 14 38 68 51 68C64 68 64 40 55 41C46 44 54 60 72 53',
    ],
    ['c', 'M36 54L50 40V68L64 54'],
    ['d', 'M32 52L43 42V68C66 54 62 14 46 14C34 16 48 38 68 30'],
    ['e', 'M28 54L43 40V68M43 54L58 40V68L72 54'],
    [
      'f',
      'M32 50C56 36 66 14 55 14Q48 14 48 34V94M48 54C34 52 36 68 48 64Q56 62 66 53',
    ],
    [
      'g',
      'M18 54L32 40C28 78 57 74 58 50C58 36 43 37 44 47C46 57 61 53 69 40V80C69 100 52 96 56 84Q60 72 84 56',
    ],
    [
      'h',
      'M34 54C58 36 68 14 57 14Q50 14 50 32V78C50 100 33 97 37 85Q42 72 66 54',
    ],
    ['i', 'M36 54L50 40V68L64 54M51 28L57 17'],
    ['j', 'M36 54L52 40V78C52 100 35 97 39 85Q44 72 68 54M53 28L59 17'],
    [
      'k',
      'M24 54Q42 40 45 14V68M45 40C68 26 66 62 42 62C30 60 36 48 48 55L62 68L76 54',
    ],
    ['l', 'M32 54C54 46 64 14 52 14C40 14 40 68 53 68Q60 68 68 54'],
    ['m', 'M10 54L24 40V68L50 40V68L76 40V68L90 54'],
    ['n', SMALL_N],
    ['o', SMALL_O],
    [
      'p',
      'M30 54L45 40V78C45 100 28 97 32 85C36 72 64 62 63 47C61 34 48 40 52 51Q58 60 72 54',
    ],
    [
      'q',
      'M18 54L32 40C28 78 57 74 58 50C58 36 43 37 44 47C46 57 61 53 69 40V94Q70 68 84 54',
    ],
    ['r', 'M26 54L41 40V68C48 48 66 56 62 65C56 76 48 58 56 40Q62 54 74 53'],
    ['s', 'M36 54Q54 40 57 14L54 94'],
    ['s', 'M32 54C52 28 66 44 62 58C58 76 40 70 40 44C40 8 62 8 62 26'],
    ['t', 'M32 52Q50 36 52 14V70M52 54C36 48 38 64 52 62Q62 61 68 53'],
    ['u', 'M23 54L37 40V68L63 40V68L77 54M39 22Q50 36 62 22'],
    [
      'v',
      'M20 54L35 40V68C42 50 60 56 57 65C52 76 42 58 51 46C70 26 90 58 68 68',
    ],
    [
      'w',
      'M8 54L22 40V68L47 40V68C54 50 72 56 69 65C64 76 54 58 63 46C82 26 102 58 80 68',
    ],
    [
      'x',
      'M20 54L34 40C38 70 62 62 60 47C56 30 35 44 35 68C35 98 56 96 63 78Q70 58 80 54',
    ],
    [
      'y',
      'M20 54L35 40V68C42 50 59 56 56 65C51 76 42 58 50 46C62 32 72 42 72 62C72 102 54 98 58 84Q62 70 82 56',
    ],
    [
      'z',
      'M30 54C50 28 62 42 54 54C46 66 36 54 47 54C66 56 60 94 47 94C32 90 50 68 70 56',
    ],
    ['ä', SMALL_A + UMLAUT],
    ['ö', SMALL_O + UMLAUT],
    ['ü', SMALL_N + UMLAUT],
    [
      'ß',
      'M24 54Q42 40 45 14L42 94M45 26C72 12 74 46 56 47C48 46 52 38 62 43C78 54 62 76 52 64',
    ],
    ['A', CAPITAL_A],
    [
      'B',
      'M22 28C50 50 72 16 55 14C36 14 48 68 28 68C16 66 22 50 38 58C60 74 68 70 66 52C64 38 52 46 60 52Q70 56 80 48',
    ],
    ['C', 'M68 14Q64 26 54 16C40 6 50 68 34 68C22 66 28 50 44 61Q64 78 72 50'],
    ['D', 'M24 52Q34 32 38 46C46 82 62 70 62 44C62 4 42 8 44 28Q50 60 76 50'],
    [
      'E',
      'M30 26C40 50 72 32 64 17C60 10 47 14 47 28V82C47 96 62 96 65 86M38 52Q50 64 64 52',
    ],
    [
      'F',
      'M68 24C68 10 51 10 51 24V80C51 100 30 96 35 82Q38 70 51 60C38 42 28 56 44 60Q60 64 68 52',
    ],
    [
      'G',
      'M43 14C16 14 16 68 38 68C58 68 58 14 43 14C30 18 48 40 66 14V80C66 100 48 96 53 84Q58 72 82 54',
    ],
    [
      'H',
      'M22 26C42 48 62 22 52 15Q39 10 39 28V68C42 30 68 34 68 60C68 102 48 98 52 82Q56 70 80 52',
    ],
    ['I', 'M40 22C46 10 61 12 61 24V52C61 74 40 72 36 56'],
    ['J', 'M38 24C42 10 58 10 58 24V80C58 100 36 96 41 83Q46 70 68 54'],
    [
      'K',
      'M62 24C54 8 44 12 44 30V56C42 74 16 70 21 57C28 40 70 38 63 54C58 66 40 64 45 55C54 50 62 68 69 68Q75 66 79 50',
    ],
    [
      'L',
      'M30 34C62 50 76 16 58 14C40 14 52 68 34 68C22 66 28 52 44 61Q64 78 73 52',
    ],
    [
      'M',
      'M10 24C28 -4 36 68 21 68C8 68 14 14 35 14C56 14 58 68 45 68C32 68 40 28 57 14Q66 30 77 14C62 50 68 90 89 50',
    ],
    [
      'N',
      'M18 24C44 -8 54 68 35 68C20 68 26 28 46 14Q58 30 70 14C52 52 60 88 83 50',
    ],
    ['O', CAPITAL_O],
    [
      'P',
      'M24 24Q42 2 43 30V94M43 32C54 2 76 12 68 38C60 70 34 76 32 60C34 46 48 54 54 63Q66 76 77 52',
    ],
    [
      'Q',
      'M43 14C16 14 16 68 38 68C58 68 58 14 43 14C30 18 48 40 66 14V94M66 72L82 52',
    ],
    [
      'R',
      'M16 22C46 -6 50 68 30 68C10 68 26 14 52 14C70 14 70 44 54 44C42 42 52 24 59 40L66 68Q72 68 84 50',
    ],
    ['S', 'M28 24C60 -10 72 68 49 68C26 68 44 -2 72 17'],
    ['T', 'M30 26C48 2 55 16 55 44V70M55 52C38 44 38 62 54 61Q64 60 72 50'],
    ['U', CAPITAL_U],
    [
      'V',
      'M20 22C36 -2 42 36 35 68C42 50 58 58 54 66C44 76 40 18 61 14C82 14 82 48 64 66',
    ],
    [
      'W',
      'M8 22C38 -8 40 68 25 68C10 68 20 14 37 14C50 14 50 44 46 68C52 50 68 58 64 66C54 76 52 18 73 14C94 14 94 48 74 66',
    ],
    [
      'X',
      'M26 24C26 10 44 10 44 22V56C44 74 24 70 26 57C28 42 72 36 71 22C70 10 56 12 56 24V60Q60 80 76 52',
    ],
    [
      'Y',
      'M18 24C34 -2 40 36 33 68C40 50 56 58 52 66C42 76 38 16 58 14C72 14 73 36 73 56C73 102 52 98 57 83Q62 68 82 54',
    ],
    [
      'Z',
      'M34 24C54 0 70 24 56 44C46 60 32 46 46 44C70 46 64 94 49 94C32 90 50 66 70 52',
    ],
    ['Ä', addCapitalUmlaut(CAPITAL_A)],
    ['Ö', addCapitalUmlaut(CAPITAL_O)],
    ['Ü', addCapitalUmlaut(CAPITAL_U)],
  ]),
};
