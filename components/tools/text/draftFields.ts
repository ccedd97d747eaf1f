import {z} from 'zod';
import {DIRECTIONS} from '../../../domain/ciphers/direction';

/** The draft fields of every tool that decodes and encodes a text. */
export const CIPHER_DRAFT_FIELDS = {
  text: z.string().catch(''),
  direction: z.enum(DIRECTIONS).catch('decode'),
};
