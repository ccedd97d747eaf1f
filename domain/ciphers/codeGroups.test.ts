import {splitCodeWords, splitFixedLengthCodeWords} from './codeGroups';

describe('splitCodeWords', () => {
  it.each([
    '8 9 / 1 2',
    '8 9|1 2',
    '8 9   1 2',
    '8 9\n1 2',
    '8-9 1-2',
    '8–9 1–2',
    '8.9 1.2',
    '8, 9 - 1, 2',
    '8\n9\n\n1\n2',
    ' / 8 9 / 1 2.',
  ])('finds two words in %j', text => {
    expect(splitCodeWords(text)).toEqual([
      ['8', '9'],
      ['1', '2'],
    ]);
  });

  it('ends a word at a slash even if there is no other gap', () => {
    expect(splitCodeWords('8 / 9')).toEqual([['8'], ['9']]);
  });

  it('keeps the sign of a negative number', () => {
    expect(splitCodeWords('8 -9')).toEqual([['8', '-9']]);
  });

  it.each(['', ' ', ' / '])('finds no word in %j', text => {
    expect(splitCodeWords(text)).toEqual([]);
  });
});

describe('splitFixedLengthCodeWords', () => {
  it('takes each run of several groups as a word', () => {
    expect(splitFixedLengthCodeWords('11 2324', 2)).toEqual([
      ['11'],
      ['23', '24'],
    ]);
  });

  it('joins blocks that cut through groups', () => {
    expect(splitFixedLengthCodeWords('112 233 44', 2)).toEqual([
      ['11', '22', '33', '44'],
    ]);
  });

  it('confines a surplus symbol to its own group', () => {
    expect(splitFixedLengthCodeWords('11 222 33', 2)).toEqual([
      ['11', '222', '33'],
    ]);
  });
});
