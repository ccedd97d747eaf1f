import {createCircle, THIN_STROKE} from '../../pathData';
import type {CodeTableDefinition} from '../../types';
import {createCircles, createStrokedGlyphs} from './glyphs';

/** Bows between the x-height (36) and the baseline (64), by side of the stem. */
const RIGHT_BOW = 'M36 46C44 30 65 34 65 49Q65 64 48 64';
const RIGHT_BOWS =
  'M23 46C31 30 51 34 51 49Q51 64 35 64M50 44C58 30 78 34 78 49Q78 64 62 64';
const LEFT_BOW = 'M64 54C56 70 35 66 35 51Q35 36 52 36';
const LEFT_BOWS =
  'M77 54C69 70 49 66 49 51Q49 36 65 36M50 56C42 70 22 66 22 51Q22 36 38 36';

/** The short stem that carries a vowel mark where no consonant follows. */
const CARRIER = 'M50 44V68';

export const TENGWAR_TABLE: CodeTableDefinition = {
  id: 'tengwar',
  category: 'fiction',
  name: {
    en: 'Tengwar (Elvish)',
    de: 'Tengwar (Elbisch)',
    fr: 'Tengwar (elfique)',
  },
  aliases: {
    en: ['Tolkien', 'The Lord of the Rings', 'elves', 'Sindarin', 'Quenya'],
    de: ['Tolkien', 'Der Herr der Ringe', 'Elbenschrift', 'Sindarin', 'Quenya'],
    fr: ['Tolkien', 'Le Seigneur des anneaux', 'elfes', 'sindarin', 'quenya'],
  },
  note: {
    en: 'English mode. A vowel mark usually sits above the next consonant: read the mark first.',
    de: 'Englischer Modus. Ein Vokalzeichen steht meist über dem folgenden Konsonanten: Lies es zuerst.',
    fr: 'Mode anglais. La voyelle se place en général sur la consonne suivante : lisez-la en premier.',
  },
  source: 'The Lord of the Rings, Appendix E; general use for English',
  verifiedAgainst:
    'Constructium and Tengwar Annatar fonts, tengwarjs, GC Wizard',
  credit: 'The Lord of the Rings (J. R. R. Tolkien)',
  preview: ['A', 'B', 'L'],
  glyphs: createStrokedGlyphs(THIN_STROKE, [
    ['A', CARRIER, createCircles(4.5, [50, 17], [41, 29], [59, 29])],
    ['B', RIGHT_BOWS + 'M23 35V90M23 64H81'],
    ['D', RIGHT_BOWS + 'M23 35V90'],
    ['E', CARRIER + 'M45 31L59 15'],
    ['F', RIGHT_BOW + 'M36 10V64H68'],
    ['G', LEFT_BOWS + 'M19 36H77V90'],
    ['H', 'M35 14Q42 14 46 26L60 60Q62 66 69 64M50 36L38 60Q36 66 29 64'],
    ['I', CARRIER, createCircle([50, 27], 5)],
    ['J', LEFT_BOWS + 'M77 35V90'],
    ['K/C', LEFT_BOW + 'M32 36H64V90'],
    ['L', 'M28 38C40 31 60 42 73 34M46 37C20 54 32 86 54 84Q70 82 69 68'],
    ['M', RIGHT_BOWS + 'M23 35V64H81'],
    ['N', RIGHT_BOWS + 'M23 35V65'],
    ['O', CARRIER + 'M41 33C48 6 70 12 60 26'],
    ['P', RIGHT_BOW + 'M36 35V90M36 64H68'],
    [
      'R',
      'M33 37Q40 34 43 43L50 60M47 44C58 26 76 42 60 54L44 66C30 80 48 94 60 81',
    ],
    ['R', RIGHT_BOW + 'M36 35V65'],
    ['S', 'M62 12C56 28 34 36 34 52C34 70 66 70 66 50Q65 42 57 44'],
    ['S', 'M38 88C44 72 66 64 66 48C66 30 34 30 34 50Q35 58 43 56'],
    ['T', RIGHT_BOW + 'M36 35V90'],
    ['U', CARRIER + 'M42 34C70 24 62 6 47 17'],
    ['V', RIGHT_BOWS + 'M23 10V64H81'],
    ['W', RIGHT_BOW + 'M36 35V64H68'],
    ['Y', LEFT_BOW + 'M64 35V65'],
    [
      'Z',
      'M62 10C56 24 35 32 35 46C35 62 66 62 66 45Q65 38 57 40M43 57C26 70 36 88 52 87C68 86 70 68 57 71',
    ],
    [
      'Z',
      'M38 90C44 76 65 68 65 54C65 38 34 38 34 55Q35 62 43 60M57 43C74 30 64 12 48 13C32 14 30 32 43 29',
    ],
    ['CH', LEFT_BOW + 'M64 35V90'],
    ['DH', RIGHT_BOWS + 'M23 10V65'],
    ['GH', LEFT_BOWS + 'M77 10V65M19 36H77'],
    ['KH', LEFT_BOW + 'M64 10V65M32 36H64'],
    ['NG', LEFT_BOWS + 'M19 36H77V65'],
    ['SH', LEFT_BOW + 'M64 10V65'],
    ['TH', RIGHT_BOW + 'M36 10V65'],
    ['ZH', LEFT_BOWS + 'M77 10V65'],
    ['0', 'M35 46C38 30 65 32 65 50C65 64 50 68 43 61'],
    ['1', 'M32 36H68M48 36C28 46 36 65 50 65Q64 64 63 52'],
    [
      '2',
      'M22 36H78M38 36C16 48 30 76 47 59M59 36C39 46 47 65 61 65Q75 64 74 52',
    ],
    [
      '3',
      'M12 36H88M28 36C6 48 20 76 37 59M49 36C27 48 41 76 58 59M70 36C50 46 58 65 72 65Q86 64 85 52',
    ],
    ['4', 'M43 10Q36 16 36 30V72C36 94 68 92 64 72'],
    [
      '5',
      'M37 10Q30 16 30 30V72C30 94 64 94 57 65M30 36H72M54 36C34 46 42 65 56 65Q70 64 69 52',
    ],
    [
      '6',
      'M27 10Q20 16 20 30V72C20 94 52 94 45 65M20 36H82M43 36C21 48 35 76 52 59M64 36C44 46 52 65 66 65Q80 64 79 52',
    ],
    ['7', 'M68 10Q61 16 61 30V72C61 94 28 92 34 72'],
    [
      '8',
      'M54 10Q47 16 47 30V72C47 94 16 92 22 72M47 46C55 30 76 34 76 49Q76 64 59 64M47 64H79',
    ],
    [
      '9',
      'M42 10Q35 16 35 30V72C35 94 6 92 11 72M35 46C43 30 61 34 61 49Q61 64 47 64M60 44C68 30 87 34 87 49Q87 64 72 64M35 64H90',
    ],
  ]),
};
