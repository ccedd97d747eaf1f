import type {Language} from '../../domain/language';

/** The final parts of the German compounds among the table names. */
const COMPOUND_PARTS = [
  'alphabet',
  'anzeige',
  'braille',
  'code',
  'farben',
  'flaggen',
  'grad',
  'kugeln',
  'schlüssel',
  'schrift',
  'segment',
  'stäbchen',
  'symbole',
  'tastatur',
  'telegraf',
  'tendenz',
  'ziffern',
];

const COMPOUND_PART_PATTERN = new RegExp(COMPOUND_PARTS.join('|'), 'g');

/** Inserts soft hyphens, so that a word wider than its line breaks at a joint: Flaggen-alphabet. */
export function hyphenateTableName(name: string, language: Language): string {
  return language === 'de'
    ? name.replace(COMPOUND_PART_PATTERN, '\u00ad$&')
    : name;
}
