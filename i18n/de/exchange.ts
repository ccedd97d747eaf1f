import type {exchange as source} from '../en/exchange';
import type {Translation} from '../types';

export const exchange: Translation<typeof source> = {};
