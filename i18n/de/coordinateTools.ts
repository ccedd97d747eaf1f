import type {coordinateTools as source} from '../en/coordinateTools';
import type {Translation} from '../types';

export const coordinateTools: Translation<typeof source> = {};
