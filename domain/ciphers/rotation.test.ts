import fc from 'fast-check';
import {
  CAESAR_SHIFTS,
  listCaesarShifts,
  rotateText,
  ROTATION_VARIANTS,
} from './rotation';

describe('rotateText', () => {
  it.each([
    ['rot5', 'Geocache 92!'],
    ['rot13', 'Trbpnpur 47!'],
    ['rot18', 'Trbpnpur 92!'],
    ['rot47', 'v6@42496 cfP'],
  ])('applies %s to its own alphabets only', (variant, expected) => {
    expect(rotateText('Geocache 47!', {variant}, 'encode')).toBe(expected);
  });

  it('shifts forward to encode, wrapping after Z', () => {
    const rotation = {variant: 'caesar', shift: 3};

    expect(rotateText('Xyz abc', rotation, 'encode')).toBe('Abc def');
  });

  it('keeps accented letters, composed or not', () => {
    expect(rotateText('üu\u0308', {variant: 'rot13'}, 'encode')).toBe('üü');
  });

  it('gives smart punctuation the ROT47 result of the keys pressed', () => {
    expect(rotateText('’“—', {variant: 'rot47'}, 'decode')).toBe('VQ\\\\');
  });

  it.each(ROTATION_VARIANTS)('decodes what %s encodes', variant => {
    fc.assert(
      fc.property(
        fc.string(),
        fc.constantFrom(...CAESAR_SHIFTS),
        (text, shift) => {
          const encoded = rotateText(text, {variant, shift}, 'encode');

          expect(rotateText(encoded, {variant, shift}, 'decode')).toBe(text);
        },
      ),
    );
  });
});

describe('listCaesarShifts', () => {
  it('lists the shifts 1 to 25 in order', () => {
    const rows = listCaesarShifts('A', 'encode');

    expect(rows.map(row => row.text).join('')).toBe(
      'BCDEFGHIJKLMNOPQRSTUVWXYZ',
    );
  });

  it('numbers a decoded row by the shift that encoded it', () => {
    expect(listCaesarShifts('Fdfkh', 'decode')).toContainEqual({
      shift: 3,
      text: 'Cache',
    });
  });
});
