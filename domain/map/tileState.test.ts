import {
  classifyErrorStatus,
  detectSourceFailure,
  getTileProgress,
  isWhiteImage,
} from './tileState';

describe('classifyErrorStatus', () => {
  it.each([
    [403, 'refused'],
    [429, 'rate-limited'],
    [400, 'unavailable'],
    [503, 'unavailable'],
  ])('classifies %d as %s', (httpStatus, expected) => {
    expect(classifyErrorStatus(httpStatus)).toBe(expected);
  });
});

describe('isWhiteImage', () => {
  it('accepts white with JPEG noise', () => {
    expect(isWhiteImage(Uint8ClampedArray.of(253, 255, 252, 255))).toBe(true);
  });

  it('rejects the uniform blue of a lake', () => {
    expect(isWhiteImage(Uint8ClampedArray.of(210, 238, 255, 255))).toBe(false);
  });
});

describe('detectSourceFailure', () => {
  it.each(['refused', 'rate-limited'] as const)(
    'fails the source for a single %s tile',
    reason => {
      expect(detectSourceFailure('loaded', ['loaded', 'loaded', reason])).toBe(
        reason,
      );
    },
  );

  describe.each(['unavailable', 'no-coverage'] as const)('%s', reason => {
    it('fails the source at the centre and in most of the view', () => {
      expect(detectSourceFailure(reason, [reason, reason, 'pending'])).toBe(
        reason,
      );
    });

    it('is tolerated at the centre alone', () => {
      expect(
        detectSourceFailure(reason, [reason, 'loaded', 'loaded']),
      ).toBeNull();
    });

    it('is tolerated around a loaded centre', () => {
      expect(
        detectSourceFailure('loaded', ['loaded', reason, reason]),
      ).toBeNull();
    });
  });
});

describe('getTileProgress', () => {
  it.each([
    [['loaded', 'unavailable', 'pending'], 'loading'],
    [['loaded', 'unavailable'], 'incomplete'],
    [['loaded', 'no-coverage'], 'complete'],
  ] as const)('summarizes %j as %s', (tiles, expected) => {
    expect(getTileProgress(tiles)).toBe(expected);
  });
});
