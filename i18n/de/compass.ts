import type {compass as source} from '../en/compass';
import type {Translation} from '../types';

export const compass: Translation<typeof source> = {};
