import type {CodeTableDefinition} from '../types';
import {ANCIENT_ALPHABETS_TABLES} from './ancient/ancientAlphabets';
import {RUNES_TABLES} from './ancient/runes';
import {GRIDS_TABLES} from './ciphers/grids';
import {LITERARY_TABLES} from './ciphers/literary';
import {SHAPES_TABLES} from './ciphers/shapes';
import {STROKES_TABLES} from './ciphers/strokes';
import {CABLES_TABLES} from './colors/cables';
import {COLOR_ALPHABETS_TABLES} from './colors/colorAlphabets';
import {COLOR_SEQUENCES_TABLES} from './colors/colorSequences';
import {DRAWN_TABLES} from './drawn';
import {INVENTED_SCRIPTS_TABLES} from './fiction/inventedScripts';
import {BARCODES_TABLES} from './machine/barcodes';
import {DEVICES_TABLES} from './machine/devices';
import {POSTAL_CODES_TABLES} from './machine/postalCodes';
import {PUNCHED_MEDIA_TABLES} from './machine/punchedMedia';
import {ADDITIVE_NUMERALS_TABLES} from './numerals/additiveNumerals';
import {CONSTRUCTED_NUMERALS_TABLES} from './numerals/constructedNumerals';
import {DECIMAL_DIGITS_TABLES} from './numerals/decimalDigits';
import {EAST_ASIAN_NUMERALS_TABLES} from './numerals/eastAsianNumerals';
import {AMERICAN_SCRIPTS_TABLES} from './scripts/americanScripts';
import {ASIAN_SCRIPTS_TABLES} from './scripts/asianScripts';
import {EUROPEAN_SCRIPTS_TABLES} from './scripts/europeanScripts';
import {MIDDLE_EASTERN_AND_AFRICAN_SCRIPTS_TABLES} from './scripts/middleEasternAndAfricanScripts';
import {ELECTRIC_TELEGRAPHS_TABLES} from './signals/electricTelegraphs';
import {FLAGS_TABLES} from './signals/flags';
import {OPTICAL_TELEGRAPHS_TABLES} from './signals/opticalTelegraphs';
import {GAMES_TABLES} from './symbols/games';
import {MUSIC_TABLES} from './symbols/music';
import {SKY_TABLES} from './symbols/sky';
import {SYMBOL_FONTS_TABLES} from './symbols/symbolFonts';
import {RAISED_DOTS_TABLES} from './tactile/raisedDots';

export const CODE_TABLE_DEFINITIONS: CodeTableDefinition[] = [
  ...ANCIENT_ALPHABETS_TABLES,
  ...RUNES_TABLES,
  ...GRIDS_TABLES,
  ...LITERARY_TABLES,
  ...SHAPES_TABLES,
  ...STROKES_TABLES,
  ...CABLES_TABLES,
  ...COLOR_ALPHABETS_TABLES,
  ...COLOR_SEQUENCES_TABLES,
  ...DRAWN_TABLES,
  ...INVENTED_SCRIPTS_TABLES,
  ...BARCODES_TABLES,
  ...DEVICES_TABLES,
  ...POSTAL_CODES_TABLES,
  ...PUNCHED_MEDIA_TABLES,
  ...ADDITIVE_NUMERALS_TABLES,
  ...CONSTRUCTED_NUMERALS_TABLES,
  ...DECIMAL_DIGITS_TABLES,
  ...EAST_ASIAN_NUMERALS_TABLES,
  ...AMERICAN_SCRIPTS_TABLES,
  ...ASIAN_SCRIPTS_TABLES,
  ...EUROPEAN_SCRIPTS_TABLES,
  ...MIDDLE_EASTERN_AND_AFRICAN_SCRIPTS_TABLES,
  ...ELECTRIC_TELEGRAPHS_TABLES,
  ...FLAGS_TABLES,
  ...OPTICAL_TELEGRAPHS_TABLES,
  ...GAMES_TABLES,
  ...MUSIC_TABLES,
  ...SKY_TABLES,
  ...SYMBOL_FONTS_TABLES,
  ...RAISED_DOTS_TABLES,
];
