import type {CodeTableDefinition} from '../../types';
import {CONTOUR_STROKE, createStrokedGlyphs} from './glyphs';
import {createRingLetter, HEBREW_VALUES_NOTE} from './ringLetters';

export const CELESTIAL_TABLE: CodeTableDefinition = {
  id: 'celestial',
  category: 'ciphers',
  name: {
    en: 'Celestial alphabet',
    de: 'Himmlisches Alphabet',
    fr: 'Alphabet céleste',
  },
  aliases: {
    en: ['Agrippa', 'angelic script', 'stars'],
    de: ['Agrippa', 'Engelsschrift', 'Himmelsschrift', 'Celestial'],
    fr: ['Agrippa', 'écriture des anges', 'étoiles'],
  },
  note: HEBREW_VALUES_NOTE,
  isRightToLeft: true,
  source: 'Agrippa, De occulta philosophia, book 3',
  verifiedAgainst: 'J. H. Peterson’s font (all but TH)',
  preview: ['A', 'I', 'SH'],
  glyphs: createStrokedGlyphs(CONTOUR_STROKE, [
    [
      'A',
      createRingLetter(
        'M26 25L74 75M73 26L57 57M27 74L42 41',
        [22, 20],
        [78, 80],
        [76, 20],
        [24, 80],
      ),
    ],
    ['B', createRingLetter('M42 20H78L58 48L78 80H28', [36, 20], [22, 80])],
    ['C', createRingLetter('M24 86V26M30 20H70M76 26V86', [24, 20], [76, 20])],
    ['D', createRingLetter('M32 20H66M72 26V86', [26, 20], [72, 20])],
    [
      'E/O',
      createRingLetter('M79 26Q73 84 18 80M46 26V76', [80, 20], [46, 20]),
    ],
    ['G', createRingLetter('M66 24V86M36 52H66', [66, 18], [30, 52])],
    ['H', createRingLetter('M24 22H82V82M42 22V82', [18, 22])],
    [
      'I/J/Y',
      createRingLetter(
        'M53 28L77 70M74 76H26M23 70L47 28',
        [50, 22],
        [80, 76],
        [20, 76],
      ),
    ],
    [
      'K',
      createRingLetter('M32 22H46C88 22 88 78 46 78H32', [26, 22], [26, 78]),
    ],
    [
      'L',
      createRingLetter(
        'M63 19L37 36M38 43L62 55M63 62L37 81',
        [68, 15],
        [32, 40],
        [68, 58],
        [32, 85],
      ),
    ],
    ['M', createRingLetter('M28 25L46 53M20 82L76 20V74', [24, 20], [76, 80])],
    ['N', createRingLetter('M40 25L80 78H28', [36, 20], [22, 78])],
    [
      'P',
      createRingLetter(
        'M45 48C30 32 41 12 56 16C81 24 76 68 36 80',
        [50, 52],
        [30, 82],
      ),
    ],
    [
      'Q',
      createRingLetter(
        'M26 23Q61 10 77 46M54 23V76',
        [20, 26],
        [80, 52],
        [54, 82],
      ),
    ],
    ['R', createRingLetter('M30 20H58Q74 20 74 38V84', [24, 20])],
    [
      'S',
      createRingLetter(
        'M30 22H70M76 29C70 100 30 100 24 29',
        [24, 22],
        [76, 22],
      ),
    ],
    ['T', createRingLetter('M26 22H80V84M25 74L80 22', [20, 22], [20, 78])],
    ['V/U/W/F', createRingLetter('M50 24V86', [50, 18])],
    [
      'X/TS',
      createRingLetter(
        'M34 23L74 80H32M67 23L51 48',
        [30, 18],
        [26, 80],
        [70, 18],
      ),
    ],
    ['Z', createRingLetter('M32 20H68M50 20V86', [26, 20], [74, 20])],
    [
      'SH',
      createRingLetter(
        'M18 29C18 98 82 98 82 29M50 28V80',
        [18, 22],
        [82, 22],
        [50, 22],
      ),
    ],
    ['TH', createRingLetter('M24 29C22 100 78 100 76 29', [24, 22], [76, 22])],
  ]),
};
