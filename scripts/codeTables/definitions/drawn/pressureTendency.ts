import {REGULAR_STROKE} from '../../pathData';
import type {CodeTableDefinition} from '../../types';
import {createStrokedGlyphs} from './glyphs';

export const PRESSURE_TENDENCY_TABLE: CodeTableDefinition = {
  id: 'pressure-tendency',
  category: 'symbols',
  name: {
    en: 'Weather: pressure tendency',
    de: 'Wetter: Luftdrucktendenz',
    fr: 'Météo : tendance barométrique',
  },
  aliases: {
    en: ['WMO', 'station model', 'barometer', 'weather map'],
    de: ['WMO', 'Stationsmodell', 'Barometer', 'Wetterkarte'],
    fr: ['OMM', 'pression', 'baromètre', 'carte météo'],
  },
  source: 'WMO station model, code a',
  verifiedAgainst: 'GC Wizard',
  preview: ['0', '3', '6'],
  glyphs: createStrokedGlyphs(REGULAR_STROKE, [
    ['0', 'M16 76L66 24L84 48'],
    ['1', 'M14 76L58 24H86'],
    ['2', 'M18 74L82 26'],
    ['3', 'M14 48L28 74L86 26'],
    ['4', 'M14 50H86'],
    ['5', 'M14 26L72 74L86 48'],
    ['6', 'M14 24L58 76H86'],
    ['7', 'M18 26L82 74'],
    ['8', 'M16 48L32 24L84 76'],
  ]),
};
