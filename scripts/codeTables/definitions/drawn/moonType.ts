import {createCircle, REGULAR_STROKE} from '../../pathData';
import type {CodeTableDefinition} from '../../types';
import {createStrokedGlyphs} from './glyphs';

export const MOON_TYPE_TABLE: CodeTableDefinition = {
  id: 'moon-type',
  category: 'tactile',
  name: {en: 'Moon type', de: 'Moonalphabet', fr: 'Alphabet Moon'},
  aliases: {
    en: ['Moon alphabet', 'blind', 'embossed'],
    de: ['Moonschrift', 'Blindenschrift', 'Reliefschrift'],
    fr: ['écriture Moon', 'aveugle', 'relief'],
  },
  source: 'William Moon’s embossed alphabet',
  verifiedAgainst: 'GC Wizard',
  preview: ['B', 'H', 'N'],
  glyphs: createStrokedGlyphs(REGULAR_STROKE, [
    ['A/1', 'M18 84L50 16L82 84'],
    ['B/2', 'M30 16V64A20 20 0 0 0 70 64'],
    ['C/3', 'M76 16C6 16 6 84 76 84'],
    ['D/4', 'M24 16C94 16 94 84 24 84'],
    ['E/5', 'M16 84V16H84'],
    ['F/6', 'M30 84V36A20 20 0 0 1 70 36'],
    ['G/7', 'M70 84V36A20 20 0 0 0 30 36'],
    [
      'H/8',
      createCircle([50, 50], 23),
      'M50 27A23 23 0 0 0 50 73Q26 50 50 27Z',
    ],
    ['I/9', 'M50 16V84'],
    ['J/0', 'M70 16V64A20 20 0 0 1 30 64'],
    ['K', 'M84 18L16 50L84 82'],
    ['L', 'M16 16V84H84'],
    ['M', 'M16 16H84V84'],
    ['N', 'M16 80V36Q18 22 30 32L70 68Q82 78 84 64V20'],
    ['O', createCircle([50, 50], 34)],
    ['P', 'M40 32L19 54Q11 68 26 68H84'],
    ['Q', 'M60 32L81 54Q89 68 74 68H16'],
    ['R', 'M16 16L84 84'],
    ['S', 'M16 84L84 16'],
    ['T', 'M16 50H84'],
    ['U', 'M16 20C16 102 84 102 84 20'],
    ['V', 'M18 16L50 84L82 16'],
    ['W', 'M16 80C16 -2 84 -2 84 80'],
    ['X', 'M16 18L84 50L16 82'],
    ['Y', 'M84 16V84H16'],
    ['Z', 'M20 16H64Q78 18 68 30L32 70Q22 82 36 84H80'],
  ]),
};
