import {createSourceFailure} from '../../test/fixtures/mapStatus';
import {getBackoffDelayMs, isProbeDue, requestRetry} from './sourceFailure';

const AT_REST = {now: 5000, hasCenterTileChanged: false};
const AFTER_PAN = {now: 5000, hasCenterTileChanged: true};

describe('getBackoffDelayMs', () => {
  it('doubles from 1 s up to 64 s', () => {
    const delaysS = [0, 1, 2, 3, 4, 5, 6, 7].map(
      count => getBackoffDelayMs(count, 0) / 1000,
    );

    expect(delaysS).toEqual([1, 2, 4, 8, 16, 32, 64, 64]);
  });

  it('adds jitter', () => {
    expect(getBackoffDelayMs(1, 0.5)).toBe(2500);
  });
});

describe('isProbeDue', () => {
  it.each(['unavailable', 'no-coverage'])('probes %s after a pan', reason => {
    expect(isProbeDue(createSourceFailure(reason), AFTER_PAN)).toBe(true);
  });

  it('does not probe the same tile twice', () => {
    expect(isProbeDue(createSourceFailure('unavailable'), AT_REST)).toBe(false);
  });

  it('does not probe after a 403', () => {
    expect(isProbeDue(createSourceFailure('refused'), AFTER_PAN)).toBe(false);
  });

  it('does not probe during a backoff', () => {
    expect(
      isProbeDue(createSourceFailure('rate-limited', 5001), AFTER_PAN),
    ).toBe(false);
  });

  it('probes when the backoff has elapsed', () => {
    expect(isProbeDue(createSourceFailure('rate-limited', 5000), AT_REST)).toBe(
      true,
    );
  });
});

describe('requestRetry', () => {
  it.each([
    ['user', createSourceFailure('refused'), true],
    ['user', createSourceFailure('rate-limited', 9000), true],
    ['reconnection', createSourceFailure('unavailable'), true],
    ['reconnection', createSourceFailure('refused'), false],
    ['reconnection', createSourceFailure('rate-limited', 9000), false],
  ] as const)(
    'by %s of %j makes a probe due: %s',
    (trigger, failure, isDue) => {
      expect(isProbeDue(requestRetry(failure, trigger), AT_REST)).toBe(isDue);
    },
  );
});
