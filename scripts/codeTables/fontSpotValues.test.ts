/** Compares the most common font tables with the source that each test names. */
import {ANCIENT_ALPHABETS_TABLES} from './definitions/ancient/ancientAlphabets';
import {RUNES_TABLES} from './definitions/ancient/runes';
import {EUROPEAN_SCRIPTS_TABLES} from './definitions/scripts/europeanScripts';
import {SYMBOL_FONTS_TABLES} from './definitions/symbols/symbolFonts';
import {parseMapping} from './mapping';

const FONT_DEFINITIONS = [
  ...ANCIENT_ALPHABETS_TABLES,
  ...RUNES_TABLES,
  ...EUROPEAN_SCRIPTS_TABLES,
  ...SYMBOL_FONTS_TABLES,
];

describe.each([
  ['elder-futhark', 'Unicode character names', 'F=ᚠ A=ᚨ B=ᛒ D=ᛞ M=ᛗ O=ᛟ'],
  ['greek', 'Unicode character names', 'A=α D=δ L=λ X=ξ PS=ψ'],
  ['hieroglyphs', 'WikiHiero', 'A=𓄿 B=𓃀 M=𓅓 N=𓈖 R=𓂋 T=𓏏'],
  ['wingdings', 'dingbat-to-unicode', 'A=✌ C=👍 J=☺ Q=✈ T=❄ Y=✡'],
])('%s according to %s', (tableId, _source, cases) => {
  it.each(parseMapping(cases))(
    'takes %s from the character %s',
    (plain, expected) => {
      const {mapping} = FONT_DEFINITIONS.find(({id}) => id === tableId);

      const [, hexCodePoint] = parseMapping(mapping).find(
        ([key]) => key === plain,
      );

      expect(String.fromCodePoint(parseInt(hexCodePoint, 16))).toBe(expected);
    },
  );
});
