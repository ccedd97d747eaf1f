import {loadCodeTable} from '../../assets/code-tables/loader';
import {encodeText} from './encodeText';

/** Writes a symbol as its id, a space as _ and pass-through text in brackets. */
function describeEncoding(tableId, text) {
  return encodeText(loadCodeTable(tableId), text)
    .map(
      token =>
        token.symbol?.id ?? (token.kind === 'space' ? '_' : `[${token.text}]`),
    )
    .join(' ');
}

describe('encodeText', () => {
  it.each([
    ['returns nothing for an empty text', 'pigpen', '', ''],
    ['ignores case', 'pigpen', 'Oak', 'O A K'],
    ['keeps case where the table does', 'wingdings', 'Oak', 'O a k'],
    ['passes an unknown character through', 'pigpen', 'A!', 'A [!]'],
    ['passes an emoji through whole', 'pigpen', '🌳', '[🌳]'],
    ['reads a tab and a no-break space as spaces', 'pigpen', '\t\u00a0', '_ _'],
    ['drops invisible characters', 'pigpen', '\ufeffA\u200bB', 'A B'],
    ['straightens a curly apostrophe', 'morse', 'l’a', "L ' A"],
    ['finds an alternative reading', 'theban', 'JW', 'I U'],
    ['prefers a default reading to an alternative', 'templar', 'LK', 'L K'],
    ['uses the first of several glyphs', 'ean', '4', '4'],
  ])('%s', (_behaviour, tableId, text, expected) => {
    expect(describeEncoding(tableId, text)).toBe(expected);
  });
});

describe('encoding accented letters', () => {
  it.each([
    ['uses their own symbol', 'braille-german', 'ä', 'Ä'],
    ['composes decomposed input', 'braille-french', 'e\u0301', 'É'],
    ['keeps ß and ẞ one symbol each', 'braille-german', 'ßẞ', 'ß ß'],
    ['passes them through unchanged otherwise', 'pigpen', 'éß', '[é] [ß]'],
  ])('%s', (_behaviour, tableId, text, expected) => {
    expect(describeEncoding(tableId, text)).toBe(expected);
  });
});

describe('encoding letter groups', () => {
  it.each([
    ['spells them out in an alphabet', 'aurebesh', 'CACHE', 'C A C H E'],
    ['uses one that cannot be spelled out', 'georgian', "k'a", "K' A"],
    ['takes the longest syllable', 'katakana', 'nihon', 'NI HO N'],
  ])('%s', (_behaviour, tableId, text, expected) => {
    expect(describeEncoding(tableId, text)).toBe(expected);
  });
});

describe('encoding numbers', () => {
  it.each([
    ['writes one number sign per number', 'braille', '2.5', '# B . E'],
    ['repeats it after a space in Braille', 'braille', '4 7', '# D _ # G'],
    ['adds a letter sign before A to J', 'braille', '1a', '# A ABC A'],
    ['adds none before later letters', 'braille', '1m', '# A M'],
    ['adds the number sign to the French 0', 'braille-french', '0', '# 0'],
    ['returns to letters with J', 'semaphore', '4 7 m', '# D _ G _ J M'],
    ['shifts for punctuation on tape', 'ita2-tape', 'A?B', 'A # B ABC B'],
    ['uses no sign in a table with a switch', 'moon-type', 'A1', 'A A'],
    ['takes a whole numeral', 'maya-numerals', '12 3', '12 _ 3'],
    ['never splits a numeral', 'maya-numerals', '47', '[47]'],
  ])('%s', (_behaviour, tableId, text, expected) => {
    expect(describeEncoding(tableId, text)).toBe(expected);
  });
});
