import {truncateText} from './truncateText';

describe('truncateText', () => {
  it('keeps a text of the maximum length', () => {
    expect(truncateText('cache', 5)).toBe('cache');
  });

  it('marks the cut in a longer text', () => {
    expect(truncateText('geocache', 3)).toBe('geo…');
  });

  it('does not split a surrogate pair', () => {
    expect(truncateText('a😀', 2)).toBe('a…');
  });
});
