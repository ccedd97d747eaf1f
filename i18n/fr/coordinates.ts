import type {coordinates as source} from '../en/coordinates';
import type {Translation} from '../types';

export const coordinates: Translation<typeof source> = {};
