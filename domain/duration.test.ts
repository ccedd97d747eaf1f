import {roundDownDuration} from './duration';

describe('roundDownDuration', () => {
  it.each([
    [59_999, 59, 'seconds'],
    [60_000, 1, 'minutes'],
    [3_599_999, 59, 'minutes'],
    [7_300_000, 2, 'hours'],
  ])('rounds %d ms down to %d %s', (durationMs, value, unit) => {
    expect(roundDownDuration(durationMs)).toEqual({value, unit});
  });

  it('treats a negative duration as zero', () => {
    expect(roundDownDuration(-800)).toEqual({value: 0, unit: 'seconds'});
  });
});
