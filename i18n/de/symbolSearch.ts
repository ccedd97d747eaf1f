import type {symbolSearch as source} from '../en/symbolSearch';
import type {Translation} from '../types';

export const symbolSearch: Translation<typeof source> = {};
