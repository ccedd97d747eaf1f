import {parseInteger} from './parseInteger';

const RANGE = {min: 1, max: 3999};

describe('parseInteger', () => {
  it.each(['1250', '1,250', '1.250', "1'250", '1 250'])('reads %s', text => {
    expect(parseInteger(text, RANGE).value).toBe(1250);
  });

  it.each(['12.5', 'twelve'])('rejects %s as not an integer', text => {
    expect(parseInteger(text, RANGE).error).toEqual({code: 'not-an-integer'});
  });

  it.each(['0', '-1', '4000'])('reports the range for %s', text => {
    expect(parseInteger(text, RANGE).error).toEqual({
      code: 'out-of-range',
      ...RANGE,
    });
  });

  it('reports a blank field as empty', () => {
    expect(parseInteger(' ', RANGE).error).toEqual({code: 'empty-input'});
  });
});
