import {createCircle, REGULAR_STROKE} from '../../pathData';
import type {CodeTableDefinition} from '../../types';
import {createCircles, createStrokedGlyphs} from './glyphs';

export const MARY_STUART_TABLE: CodeTableDefinition = {
  id: 'mary-stuart',
  category: 'ciphers',
  name: {
    en: 'Mary Stuart cipher',
    de: 'Maria-Stuart-Code',
    fr: 'Chiffre de Marie Stuart',
  },
  aliases: {
    en: ['Mary Queen of Scots', 'Babington plot'],
    de: ['Babington', 'Königin von Schottland'],
    fr: ['Babington', 'reine d’Écosse'],
  },
  note: {
    en: 'The cipher has no J, V or W: I stands in for J, and U for V and W.',
    de: 'Der Code kennt kein J, V und W: I steht auch für J, U auch für V und W.',
    fr: 'Ce chiffre n’a ni J, ni V, ni W : I remplace J, et U remplace V et W.',
  },
  source: 'Cipher of the Babington plot',
  verifiedAgainst: 'GC Wizard',
  preview: ['B', 'H', 'N'],
  glyphs: createStrokedGlyphs(REGULAR_STROKE, [
    ['A', createCircle([50, 50], 23)],
    ['B', 'M50 18V82M34 38H66M34 62H66'],
    ['C', 'M34 78L50 22L66 78'],
    ['D', 'M16 50H84M33 33V67M50 33V67M67 33V67'],
    ['E', 'M66 44C60 18 26 28 26 54C26 80 62 76 66 44Q64 70 78 72'],
    ['F', 'M29 25H71V75H29Z'],
    ['G', 'M50 16C26 16 26 84 50 84C74 84 74 16 50 16ZM32 50H68'],
    ['H', createCircles(18, [32, 50], [68, 50])],
    ['I/J', 'M50 28V72'],
    ['K', 'M50 14V46M35 27H65' + createCircle([50, 65], 19)],
    ['L', 'M26 36Q38 20 39 38L36 72M38 52C54 22 68 26 63 50Q58 78 76 70'],
    ['M', 'M44 24L32 76M68 24L56 76'],
    ['N', 'M72 14L28 86' + createCircle([50, 50], 18)],
    ['O', 'M20 28H80M30 28L50 76L70 28'],
    ['P', 'M66 24Q30 20 44 44C68 70 60 80 34 76'],
    ['Q', 'M22 74Q22 46 28 30L31 42C44 20 52 28 51 70M51 44C68 16 78 30 78 74'],
    ['R', 'M68 20Q50 10 49 34L46 84M32 48H66'],
    ['S', 'M20 74H80M27 74L50 26L73 74'],
    ['T', 'M66 24C34 16 28 46 56 48C22 50 30 86 68 74'],
    ['U/V/W', 'M70 31C20 16 16 84 70 69'],
    ['X', 'M32 24H66Q52 50 48 82'],
    [
      'Y',
      'M50 48C24 30 40 18 51 18C66 18 72 32 50 48C24 68 36 82 50 82C66 82 74 66 50 48Z',
    ],
    ['Z', 'M66 36C60 60 32 56 34 36C36 14 68 12 66 36Q64 66 40 84'],
  ]),
};
