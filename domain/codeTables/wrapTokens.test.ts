import fc from 'fast-check';
import {loadCodeTable} from '../../assets/code-tables/loader';
import {encodeText} from './encodeText';
import {wrapTokens} from './wrapTokens';

function wrapPigpen(text, maxWidth) {
  return wrapTokens(
    encodeText(loadCodeTable('pigpen'), text),
    maxWidth,
    () => 1,
  );
}

function wrapText(text, maxWidth) {
  return wrapPigpen(text, maxWidth).map(line =>
    line.map(token => token.text).join(''),
  );
}

describe('wrapTokens', () => {
  it('breaks between words', () => {
    expect(wrapText('UNDER THE OAK', 7)).toEqual(['UNDER', 'THE OAK']);
  });

  it('fills a line completely', () => {
    expect(wrapText('THE OAK TREE', 7)).toEqual(['THE OAK', 'TREE']);
  });

  it('breaks inside a word that is wider than a line', () => {
    expect(wrapText('GEOCACHE', 5)).toEqual(['GEOCA', 'CHE']);
  });

  it('keeps typed line breaks and empty lines', () => {
    expect(wrapText('A\n\nB', 5)).toEqual(['A', '', 'B']);
  });

  it('gives a token that is wider than a line its own line', () => {
    expect(wrapText('AB', 0.5)).toEqual(['A', 'B']);
  });

  it('merges adjacent pass-through characters', () => {
    expect(wrapPigpen('47°', 5)).toEqual([
      [{kind: 'passThrough', text: '47°'}],
    ]);
  });

  it('loses nothing but white space', () => {
    const texts = fc.string({
      unit: fc.constantFrom(...'AB7! \n'),
      size: 'medium',
    });

    fc.assert(
      fc.property(texts, fc.integer({min: 1, max: 9}), (text, maxWidth) => {
        const wrappedText = wrapText(text, maxWidth).join('');

        expect(wrappedText.replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      }),
    );
  });
});
