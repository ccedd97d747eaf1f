import {findNextReading} from './readings';

describe('findNextReading', () => {
  const symbol = {plain: 'U', plaintextAlternatives: ['V', 'W'], digit: '5'};

  it('returns the following alternative', () => {
    expect(findNextReading(symbol, 'V')).toBe('W');
  });

  it('returns to the default after the last alternative', () => {
    expect(findNextReading(symbol, 'W')).toBe('U');
  });

  it('offers no alternative for a digit', () => {
    expect(findNextReading(symbol, '5')).toBeNull();
  });

  it('offers none for a symbol with one reading', () => {
    expect(findNextReading({plain: 'A'}, 'A')).toBeNull();
  });
});
