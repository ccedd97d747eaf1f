import {createSearchMatcher, createSearchText} from './search';

function isMatch(query, fields) {
  return createSearchMatcher(query)(createSearchText(fields));
}

describe('createSearchMatcher', () => {
  it.each([
    ['case', 'MORSE', 'Morse code'],
    ['accents in the text', 'vigenere', 'Vigenère'],
    ['accents in the query', 'sémaphore', 'Semaphore'],
    ['the transcription of an umlaut', 'roemisch', 'Römische Zahlen'],
    ['hyphens in the text', 'multicache', 'Multi-Cache'],
    ['hyphens in the query', 'rot-13', 'ROT13'],
    ['word order', 'code morse', 'Morse code'],
  ])('ignores %s', (_difference, query, field) => {
    expect(isMatch(query, [field])).toBe(true);
  });

  it('finds the words of a query in different fields', () => {
    expect(isMatch('pig frei', ['Pigpen', 'Freimaurer'])).toBe(true);
  });

  it('does not find one word across two fields', () => {
    expect(isMatch('penfrei', ['Pigpen', 'Freimaurer'])).toBe(false);
  });

  it('requires every word', () => {
    expect(isMatch('morse flag', ['Morse code'])).toBe(false);
  });

  it('accepts every text for a blank query', () => {
    expect(isMatch('  ', ['Morse code'])).toBe(true);
  });
});
