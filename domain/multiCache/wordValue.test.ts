import {calculateWordValue} from './wordValue';

describe('calculateWordValue', () => {
  it.each([
    ['Linde', 'letterSum', 44],
    ['Église!', 'letterSum', 57],
    ['1874', 'letterSum', null],
    ['1874', 'digitSum', 20],
    ['Anno 1874', 'digitSum', 20],
    ['Linde', 'digitSum', 8],
    ['12.06.1874', 'digitalRoot', 2],
    ['Église', 'digitalRoot', 3],
    ['Route 66', 'length', 7],
    ['Straße', 'length', 6],
    [' – ', 'length', null],
  ] as const)('gives %j a %s of %s', (text, method, expected) => {
    expect(calculateWordValue({text, method})).toBe(expected);
  });

  it('counts an umlaut as two letters on request', () => {
    const value = calculateWordValue({
      text: 'Bär',
      method: 'letterSum',
      accentMode: 'expanded',
    });

    expect(value).toBe(26);
  });
});
