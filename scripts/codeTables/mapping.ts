type MappingEntry = [key: string, value: string];

/** Splits whitespace-separated `key=value` entries. Only keys may contain `=`. */
export function parseMapping(mapping: string): MappingEntry[] {
  return mapping
    .trim()
    .split(/\s+/)
    .map(entry => {
      const separatorIndex = entry.lastIndexOf('=');
      if (separatorIndex < 1 || separatorIndex === entry.length - 1) {
        throw new Error(`Mapping entry "${entry}" is not key=value.`);
      }
      return [entry.slice(0, separatorIndex), entry.slice(separatorIndex + 1)];
    });
}

/** Returns `record[key]`, so that a typo in a mapping fails the generator. */
export function getRequired<T>(record: Record<string, T>, key: string): T {
  if (!Object.hasOwn(record, key)) {
    throw new Error(
      `Unknown value "${key}"; expected one of ${Object.keys(record).join(' ')}.`,
    );
  }
  return record[key];
}

/** Writes `valuesByKey` as a mapping in keyboard order: A–Z, digits, the rest. */
export function formatMapping(valuesByKey: Record<string, string>): string {
  const getRank = (key: string): number =>
    [/[A-Z]/, /\d/, /./].findIndex(pattern => pattern.test(key));
  return Object.entries(valuesByKey)
    .sort(([firstKey], [secondKey]) => getRank(firstKey) - getRank(secondKey))
    .map(([key, value]) => `${key}=${value}`)
    .join(' ');
}

/** Parses the comma-separated numbers of a mapping's `value`. */
export function parseCounts(value: string): number[] {
  return value.split(',').map(Number);
}
