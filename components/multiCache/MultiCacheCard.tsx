export function MultiCacheCard(): null {
  return null;
}
