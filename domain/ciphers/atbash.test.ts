import fc from 'fast-check';
import {applyAtbash} from './atbash';

describe('applyAtbash', () => {
  // From Exercism's problem specification "atbash-cipher".
  it('decodes the published pangram', () => {
    expect(applyAtbash('gsvjfrxpyildmulcqfnkhlevigsvozabwlt')).toBe(
      'thequickbrownfoxjumpsoverthelazydog',
    );
  });

  it('keeps case, digits and punctuation', () => {
    expect(applyAtbash('Wizard 47!')).toBe('Draziw 47!');
  });

  it('is its own inverse', () => {
    fc.assert(
      fc.property(fc.string(), text => {
        expect(applyAtbash(applyAtbash(text))).toBe(text);
      }),
    );
  });
});
