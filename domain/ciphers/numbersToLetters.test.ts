import fc from 'fast-check';
import {getLetterValues} from './letterValues';
import {convertNumbersToLetters} from './numbersToLetters';

describe('convertNumbersToLetters', () => {
  it.each([
    ['a0', 'ABZ?'],
    ['a1', '?AYZ'],
    ['a26', '?ZBA'],
  ])('reads 0 1 25 26 in scheme %s as %s', (scheme, expected) => {
    expect(convertNumbersToLetters('0 1 25 26', scheme).text).toBe(expected);
  });

  it('ignores leading zeros', () => {
    expect(convertNumbersToLetters('00 07 010', 'a0').text).toBe('AHK');
  });

  it('lists what is not a number of the scheme', () => {
    expect(convertNumbersToLetters('27 -1 x 1', 'a1')).toEqual({
      text: '???A',
      unknownTokens: ['27', '-1', 'x'],
    });
  });

  it('restores letters from their values', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[A-Z]*$/), text => {
        const values = getLetterValues(text).map(({value}) => value);

        expect(convertNumbersToLetters(values.join(' '), 'a1').text).toBe(text);
      }),
    );
  });
});
