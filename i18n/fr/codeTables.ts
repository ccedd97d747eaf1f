import type {codeTables as source} from '../en/codeTables';
import type {Translation} from '../types';

export const codeTables: Translation<typeof source> = {};
