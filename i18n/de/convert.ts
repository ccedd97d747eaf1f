import type {convert as source} from '../en/convert';
import type {Translation} from '../types';

export const convert: Translation<typeof source> = {};
