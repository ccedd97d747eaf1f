/** Joins the sources of `parts` into one regular expression with `flags`. */
export function joinPatterns(parts: RegExp[], flags: string): RegExp {
  return new RegExp(parts.map(part => part.source).join(''), flags);
}

/** Runs the sticky or global `pattern` on `text`, starting at `index`. */
export function matchFrom(
  pattern: RegExp,
  text: string,
  index: number,
): RegExpExecArray | null {
  pattern.lastIndex = index;
  return pattern.exec(text);
}

/**
 * Returns every match of the global `pattern`. Unlike `String.matchAll`, it does
 * not copy `pattern`, which costs more than searching a short `text`.
 */
export function findAll(pattern: RegExp, text: string): RegExpExecArray[] {
  const matches = [];
  let match = matchFrom(pattern, text, 0);
  while (match) {
    matches.push(match);
    match = pattern.exec(text);
  }
  return matches;
}

export function getMatchRange(match: RegExpExecArray): {
  start: number;
  end: number;
} {
  return {start: match.index, end: match.index + match[0].length};
}
