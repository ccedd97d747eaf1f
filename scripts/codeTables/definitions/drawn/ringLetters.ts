/** Shared by Agrippa's alphabets, whose lines end in small rings. */
import type {LocalizedText} from '../../../../domain/codeTables/types';
import type {Point} from '../../pathData';
import {createCircles} from './glyphs';

const RING_RADIUS = 6;

export const HEBREW_VALUES_NOTE: LocalizedText = {
  en: 'The signs are Hebrew letters. Charts differ on their Latin values.',
  de: 'Die Zeichen sind hebräische Buchstaben. Die Umschrift ist je nach Tabelle etwas anders.',
  fr: 'Ces signes sont des lettres hébraïques. Leur transcription varie selon les tables.',
};

/** `linePath` must stop `RING_RADIUS` short of each of `ringCenters`. */
export function createRingLetter(
  linePath: string,
  ...ringCenters: Point[]
): string {
  return linePath + createCircles(RING_RADIUS, ...ringCenters);
}
