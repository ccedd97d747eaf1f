/** In-memory storage. Set `failsReads` or `failsWrites` to make that operation reject. */
export function createFakeStorage(initialItems = {}) {
  const storage = {
    items: new Map(Object.entries(initialItems)),
    failsReads: false,
    failsWrites: false,
    async getItem(key) {
      if (storage.failsReads) {
        throw new Error(`Scripted read failure for key "${key}".`);
      }
      return storage.items.get(key) ?? null;
    },
    setItem: jest.fn(async (key, value) => {
      if (storage.failsWrites) {
        throw new Error(`Scripted write failure for key "${key}".`);
      }
      storage.items.set(key, value);
    }),
    readJson: key => JSON.parse(storage.items.get(key) ?? 'null'),
  };
  return storage;
}
