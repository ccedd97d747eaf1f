import type {multiCache as source} from '../en/multiCache';
import type {Translation} from '../types';

export const multiCache: Translation<typeof source> = {};
