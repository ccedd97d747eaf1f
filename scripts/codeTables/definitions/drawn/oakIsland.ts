import {createCircle, REGULAR_STROKE} from '../../pathData';
import type {CodeTableDefinition} from '../../types';
import {createCircles, createStrokedGlyphs} from './glyphs';

export const OAK_ISLAND_TABLE: CodeTableDefinition = {
  id: 'oak-island',
  category: 'ciphers',
  name: {
    en: 'Oak Island cipher',
    de: 'Oak-Island-Code',
    fr: 'Chiffre d’Oak Island',
  },
  aliases: {
    en: ['Money Pit', 'treasure', 'inscribed stone'],
    de: ['Money Pit', 'Schatz', 'Steintafel'],
    fr: ['Money Pit', 'trésor', 'île aux Chênes'],
  },
  source: 'Reported Money Pit inscription, extended to 26 letters',
  verifiedAgainst: 'GC Wizard',
  preview: ['G', 'O', 'S'],
  glyphs: createStrokedGlyphs(REGULAR_STROKE, [
    ['A', '', createCircle([50, 50], 9)],
    ['B', 'M50 16V84M26 38H74'],
    ['C', 'M50 16V84M26 62H74'],
    ['D', 'M30 24L70 16V76L30 84Z'],
    ['E', '', createCircles(9, [50, 28], [50, 72])],
    ['F', 'M18 24H82L50 80Z'],
    ['G', 'M18 28H82L50 82ZM30 14L80 80'],
    ['H', '', createCircles(9, [24, 27], [76, 27], [50, 73])],
    ['I', '', createCircles(9, [50, 27], [24, 73], [76, 73])],
    ['J', 'M24 82V18H76V82'],
    ['K', 'M74 18L24 50L74 82'],
    ['L', 'M74 18H26V82H74'],
    ['M', 'M50 16V84M30 34H70M30 66H70'],
    ['N', 'M20 18L80 82M80 18L20 82'],
    ['O', 'M20 20L80 80', createCircles(9, [72, 28], [28, 72])],
    ['P', 'M12 50H88' + createCircle([50, 50], 24)],
    ['Q', 'M30 16L70 84' + createCircle([50, 50], 24)],
    ['R', 'M70 16L30 84' + createCircle([50, 50], 24)],
    ['S', createCircle([50, 50], 32), createCircle([50, 50], 8)],
    ['T', 'M18 78H82L50 20Z'],
    ['U', 'M50 18V82M18 50H82'],
    ['V', 'M14 50H86M37 24V76M63 24V76'],
    ['W', 'M20 20H80V80H20Z'],
    ['X', '', createCircles(9, [27, 27], [73, 27], [27, 73], [73, 73])],
    ['Y', 'M76 18L36 82M20 40L36 82L80 70'],
    ['Z', 'M16 50L80 16V84Z', createCircle([58, 50], 7)],
  ]),
};
