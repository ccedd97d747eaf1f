import type {CodeTableDefinition} from '../../types';

export const DRAWN_TABLES: CodeTableDefinition[] = [];
