import {MORSE_ALPHABET} from '../../../../domain/ciphers/morseAlphabet';
import {formatMapping} from '../../mapping';
import {renderMorseMarks} from '../../renderers/morse';
import type {CodeTableDefinition} from '../../types';

export const ELECTRIC_TELEGRAPHS_TABLES: CodeTableDefinition[] = [
  {
    id: 'morse',
    category: 'signals',
    name: {en: 'Morse code', de: 'Morsecode', fr: 'Code Morse'},
    aliases: {
      en: ['dots and dashes', 'SOS', 'telegraph'],
      de: ['Morsealphabet', 'Morsezeichen', 'Punkte und Striche'],
      fr: ['alphabet morse', 'points et traits'],
    },
    source: 'ITU-R M.1677-1, with national letters',
    verifiedAgainst: 'GC Wizard',
    preview: ['A', 'E', 'T'],
    renderGlyph: renderMorseMarks,
    mapping: formatMapping(MORSE_ALPHABET),
  },
];
