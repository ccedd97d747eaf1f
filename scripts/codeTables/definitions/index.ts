import type {CodeTableDefinition} from '../types';
import {RUNES_TABLES} from './ancient/runes';
import {GRIDS_TABLES} from './ciphers/grids';
import {DRAWN_TABLES} from './drawn';
import {ELECTRIC_TELEGRAPHS_TABLES} from './signals/electricTelegraphs';
import {FLAGS_TABLES} from './signals/flags';
import {RAISED_DOTS_TABLES} from './tactile/raisedDots';

export const CODE_TABLE_DEFINITIONS: CodeTableDefinition[] = [
  ...RUNES_TABLES,
  ...GRIDS_TABLES,
  ...DRAWN_TABLES,
  ...ELECTRIC_TELEGRAPHS_TABLES,
  ...FLAGS_TABLES,
  ...RAISED_DOTS_TABLES,
];
