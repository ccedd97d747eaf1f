/**
 * Equals `[...text.matchAll(pattern)]` for a global `pattern` that never matches
 * the empty string. `matchAll` recompiles its pattern on each call on Hermes.
 */
export function findMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    matches.push(match);
  }
  return matches;
}
