import {loadCodeTable} from '../../assets/code-tables/loader';
import {decodeKeyPresses} from './decodeKeyPresses';
import {parseKeyPresses} from './keyPresses';

function decodeKeys(tableId, symbolIds) {
  const table = loadCodeTable(tableId);
  const keyPresses = parseKeyPresses(table, [...symbolIds].join('\n'));
  return decodeKeyPresses(table, keyPresses).text;
}

describe('decodeKeyPresses', () => {
  it('joins letters and spaces', () => {
    expect(decodeKeys('pigpen', 'THE OAK')).toBe('THE OAK');
  });

  it('reads a symbol of several letters', () => {
    expect(decodeKeys('braille-german', ['SCH', 'A', 'T', 'Z'])).toBe('SCHATZ');
  });

  it('uses the alternative that was selected for a key press', () => {
    expect(decodeKeys('theban', ['I\tJ', 'I', 'M'])).toBe('JIM');
  });

  it('mixes the letters and digits of a table with a switch', () => {
    expect(decodeKeys('moon-type', ['E', 'H\t8'])).toBe('E8');
  });

  it('keeps the case of a case-sensitive table', () => {
    expect(decodeKeys('wingdings', 'Aa')).toBe('Aa');
  });

  it('separates numerals that can exceed 9', () => {
    expect(decodeKeys('maya-numerals', ['12', '3'])).toBe('12 3');
  });

  it('marks the space between groups of such numerals with a slash', () => {
    expect(decodeKeys('greek-numerals', ['40', '7', ' ', '8'])).toBe(
      '40 7 / 8',
    );
  });

  it('joins decimal digits without a separator', () => {
    expect(decodeKeys('thai-numerals', '47')).toBe('47');
  });
});

describe('number and letter signs', () => {
  it.each([
    ['turn A into 1', 'braille', '#A', '1'],
    ['last across a full stop', 'braille', '#BB.CBG', '22.327'],
    ['end at a space in Braille', 'braille', '#D G', '4 G'],
    ['end at a letter after J in Braille', 'braille', '#AMA', '1MA'],
    ['end at the letter sign', 'braille', ['#', 'A', 'ABC', 'A'], '1A'],
    ['follow the Antoine digits', 'braille-french', '#Â0', '10'],
    ['last across a space in semaphore', 'semaphore', '#D K', '4 0'],
    ['end at J in semaphore', 'semaphore', '#AJA', '1A'],
    ['leave J a letter outside a number', 'semaphore', 'JA', 'JA'],
    ['shift to punctuation on tape', 'ita2-tape', '#QMW', '1.2'],
  ])('%s', (_behaviour, tableId, symbolIds, expected) => {
    expect(decodeKeys(tableId, symbolIds)).toBe(expected);
  });
});
