import type {CodeTableDefinition} from '../../types';
import {CONTOUR_STROKE, createStrokedGlyphs} from './glyphs';
import {createRingLetter, HEBREW_VALUES_NOTE} from './ringLetters';

export const MALACHIM_TABLE: CodeTableDefinition = {
  id: 'malachim',
  category: 'ciphers',
  name: {en: 'Malachim', de: 'Malachim', fr: 'Malachim'},
  aliases: {
    en: ['Agrippa', 'angelic script', 'magic'],
    de: ['Agrippa', 'Engelsschrift', 'Magie'],
    fr: ['Agrippa', 'écriture des anges', 'magie'],
  },
  note: HEBREW_VALUES_NOTE,
  isRightToLeft: true,
  source: 'Agrippa, De occulta philosophia, book 3',
  verifiedAgainst: 'GC Wizard, J. H. Peterson’s font',
  preview: ['A', 'B', 'R'],
  glyphs: createStrokedGlyphs(CONTOUR_STROKE, [
    [
      'A',
      createRingLetter(
        'M22 24V34H78V24M22 76V66H78V76M50 24V76M28 50H72',
        [22, 18],
        [78, 18],
        [22, 82],
        [78, 82],
        [50, 18],
        [50, 82],
        [22, 50],
        [78, 50],
      ),
    ],
    [
      'B',
      createRingLetter(
        'M20 28V52C20 92 80 92 80 52V28M50 28V56',
        [20, 22],
        [80, 22],
        [50, 22],
        [50, 62],
      ),
    ],
    ['C', 'M16 26H84V74H16V26M50 26V74'],
    [
      'D',
      createRingLetter(
        'M22 74V28M28 22H74M60 22V74',
        [22, 80],
        [22, 22],
        [80, 22],
        [60, 80],
      ),
    ],
    [
      'E/O',
      createRingLetter(
        'M26 22H74M80 28V72M74 78H26M20 72V28',
        [20, 22],
        [80, 22],
        [80, 78],
        [20, 78],
      ),
    ],
    [
      'G',
      createRingLetter(
        'M82 24C77 77 39 95 14 72M45 24Q51 62 42 82',
        [82, 18],
        [44, 18],
      ),
    ],
    [
      'H',
      createRingLetter(
        'M22 74V26M26 25L76 84L78 26',
        [22, 80],
        [22, 20],
        [78, 20],
      ),
    ],
    ['I/J/Y', createRingLetter('M52 21C76 56 71 82 42 82', [48, 16], [36, 82])],
    ['K', createRingLetter('M34 21C88 14 88 86 38 79', [28, 22], [32, 78])],
    ['L', createRingLetter('M26 50C27 96 76 94 74 44V22', [26, 44], [74, 16])],
    [
      'M',
      createRingLetter(
        'M26 22V78M74 22V78M26 47L74 53',
        [26, 16],
        [26, 84],
        [74, 16],
        [74, 84],
      ),
    ],
    [
      'N',
      createRingLetter('M70 22V78M31 29L70 54', [70, 16], [70, 84], [26, 26]),
    ],
    [
      'P',
      createRingLetter(
        'M30 23L70 77M70 23L30 77',
        [26, 18],
        [74, 82],
        [74, 18],
        [26, 82],
      ),
    ],
    [
      'Q',
      createRingLetter(
        'M22 26V60C22 90 78 90 78 60V26M22 48C26 76 74 76 78 48M50 26V69',
        [22, 20],
        [78, 20],
        [50, 20],
      ),
    ],
    [
      'R',
      createRingLetter(
        'M26 24L48 76M52 76L74 24',
        [24, 18],
        [50, 82],
        [76, 18],
      ),
    ],
    [
      'S',
      createRingLetter(
        'M14 32C26 62 74 62 86 32M33 32C41 46 59 46 67 32M50 32V72',
        [12, 26],
        [88, 26],
        [31, 26],
        [69, 26],
        [50, 26],
        [50, 78],
      ),
    ],
    [
      'S',
      createRingLetter(
        'M50 22V78M27 36L73 64M73 36L27 64',
        [50, 16],
        [50, 84],
        [21, 33],
        [79, 67],
        [79, 33],
        [21, 67],
      ),
    ],
    [
      'T',
      createRingLetter(
        'M29 28V72M47 28V72M71 28V72M18 48H82',
        [29, 22],
        [29, 78],
        [47, 22],
        [47, 78],
        [71, 22],
        [71, 78],
        [12, 48],
        [88, 48],
      ),
    ],
    [
      'V/U/W/F',
      createRingLetter(
        'M21 72L47 26M53 26L79 72M50 26V72',
        [18, 78],
        [50, 20],
        [82, 78],
        [50, 78],
      ),
    ],
    [
      'X/TS',
      createRingLetter('M50 21V79M24 38H76V62H24V38', [50, 15], [50, 85]),
    ],
    [
      'Z',
      createRingLetter(
        'M21 28L47 74M53 74L79 28M50 28V74',
        [18, 22],
        [50, 80],
        [82, 22],
        [50, 22],
      ),
    ],
    [
      'SH',
      createRingLetter(
        'M21 74L41 28M47 28L75 74M79 26L65 58',
        [18, 80],
        [44, 22],
        [78, 80],
        [82, 20],
      ),
    ],
    [
      'TH',
      createRingLetter(
        'M15 68L31 36M37 36L53 68M60 69L84 41M61 32L83 68',
        [12, 74],
        [34, 30],
        [56, 74],
        [88, 36],
        [58, 26],
        [86, 74],
      ),
    ],
  ]),
};
