import {hyphenateTableName} from './hyphenateTableName';

describe('hyphenateTableName', () => {
  it('marks each joint of a German compound', () => {
    expect(hyphenateTableName('Siebensegmentanzeige', 'de')).toBe(
      'Sieben\u00adsegment\u00adanzeige',
    );
  });

  it('leaves a German noun on its own unchanged', () => {
    expect(hyphenateTableName('Hebräisches Alphabet', 'de')).toBe(
      'Hebräisches Alphabet',
    );
  });

  it('leaves other languages unchanged', () => {
    expect(hyphenateTableName('Morse code', 'en')).toBe('Morse code');
  });
});
