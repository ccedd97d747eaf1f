import type {CodeTableDefinition} from '../../types';
import {AUREBESH_TABLE} from './aurebesh';
import {CELESTIAL_TABLE} from './celestial';
import {CIRTH_TABLE} from './cirth';
import {DAGGERS_TABLE} from './daggers';
import {DNI_NUMERALS_TABLE} from './dniNumerals';
import {ENOCHIAN_TABLE} from './enochian';
import {FINGERSPELLING_ASL_TABLE} from './fingerspellingAsl';
import {ILLUMINATI_TABLE} from './illuminati';
import {KLINGON_TABLE} from './klingon';
import {LORM_TABLE} from './lorm';
import {MALACHIM_TABLE} from './malachim';
import {MARY_STUART_TABLE} from './maryStuart';
import {MOON_TYPE_TABLE} from './moonType';
import {OAK_ISLAND_TABLE} from './oakIsland';
import {PRESSURE_TENDENCY_TABLE} from './pressureTendency';
import {STANDARD_GALACTIC_TABLE} from './standardGalactic';
import {SUETTERLIN_TABLE} from './suetterlin';
import {TENGWAR_TABLE} from './tengwar';
import {THEBAN_TABLE} from './theban';
import {UGARITIC_TABLE} from './ugaritic';
import {ZODIAC_408_TABLE} from './zodiac408';

export const DRAWN_TABLES: CodeTableDefinition[] = [
  KLINGON_TABLE,
  AUREBESH_TABLE,
  MOON_TYPE_TABLE,
  FINGERSPELLING_ASL_TABLE,
  STANDARD_GALACTIC_TABLE,
  TENGWAR_TABLE,
  THEBAN_TABLE,
  SUETTERLIN_TABLE,
  CIRTH_TABLE,
  DNI_NUMERALS_TABLE,
  ILLUMINATI_TABLE,
  MALACHIM_TABLE,
  ENOCHIAN_TABLE,
  DAGGERS_TABLE,
  LORM_TABLE,
  UGARITIC_TABLE,
  MARY_STUART_TABLE,
  OAK_ISLAND_TABLE,
  ZODIAC_408_TABLE,
  CELESTIAL_TABLE,
  PRESSURE_TENDENCY_TABLE,
];
