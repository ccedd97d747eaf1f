export const ZURICH = {lat: 47.37211667, lon: 8.54268333};

export function createFix(overrides = {}) {
  return {
    ...ZURICH,
    alt: 408,
    accuracyM: 4,
    speedMps: 0,
    courseDeg: null,
    timestamp: Date.now(),
    ...overrides,
  };
}

/**
 * A scripted location source. Each watch starts with `initialFix`, or stays silent
 * if that is null. Wrap `emitFix` and `emitError` in `act`.
 */
export function createFakeLocationSource({
  permission = 'granted',
  permissionAfterRequest = 'granted',
  initialFix = {},
} = {}) {
  const observers = new Set();
  const source = {
    permission,
    checkPermission: async () => source.permission,
    requestPermission: jest.fn(async () => {
      source.permission = permissionAfterRequest;
      return source.permission;
    }),
    watchPosition(observer) {
      observers.add(observer);
      if (initialFix) {
        observer.onFix(createFix(initialFix));
      }
      return () => observers.delete(observer);
    },
    emitFix: overrides =>
      observers.forEach(observer => observer.onFix(createFix(overrides))),
    emitError: code => observers.forEach(observer => observer.onError(code)),
    isWatching: () => observers.size > 0,
  };
  return source;
}
