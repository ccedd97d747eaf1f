import type {tools as source} from '../en/tools';
import type {Translation} from '../types';

export const tools: Translation<typeof source> = {};
