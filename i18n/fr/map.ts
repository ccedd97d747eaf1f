import type {map as source} from '../en/map';
import type {Translation} from '../types';

export const map: Translation<typeof source> = {};
