import vectors from '../../test/vectors/reverse-wherigo.json';
import {decodeReverseWherigo, findWherigoCodes} from './reverseWherigo';

describe('decodeReverseWherigo', () => {
  it.each(vectors.filter(({expected}) => !expected.error))(
    'decodes $codes',
    ({codes, expected}) => {
      expect(decodeReverseWherigo(codes).value).toEqual(expected);
    },
  );

  it.each(vectors.filter(({expected}) => expected.error))(
    'reports $expected.error when $description',
    ({codes, expected}) => {
      expect(decodeReverseWherigo(codes).error.code).toBe(expected.error);
    },
  );

  it('falls back to the 10-year variant and says so', () => {
    // 253187 768210 489402, with each digit's position added modulo 10.
    const {value} = decodeReverseWherigo(['376533', '447222', '724070']);

    expect(value).toEqual({
      lat: 47.37212,
      lon: 8.54268,
      isTenYearVariant: true,
    });
  });
});

describe('findWherigoCodes', () => {
  it.each([
    '253187489402768210',
    '253187 489402 768210',
    'Code 1: 253187\r\nCode 2: 489402\r\nCode 3: 768210',
  ])('finds the codes in %j', text => {
    expect(findWherigoCodes(text)).toEqual(['253187', '489402', '768210']);
  });

  it.each(['253187', '25318748940276821', '111111 253187 489402 768210'])(
    'finds none in %j',
    text => {
      expect(findWherigoCodes(text)).toBeNull();
    },
  );
});
