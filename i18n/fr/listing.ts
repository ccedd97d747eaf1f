import type {listing as source} from '../en/listing';
import type {Translation} from '../types';

export const listing: Translation<typeof source> = {};
