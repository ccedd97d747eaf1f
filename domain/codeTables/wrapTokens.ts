import type {MessageToken} from './message';

/**
 * Breaks `tokens` into lines of at most `maxWidth`: at line feeds, between words, and inside a
 * word that is wider than a line. Adjacent pass-through tokens of a line are merged.
 */
export function wrapTokens(
  tokens: readonly MessageToken[],
  maxWidth: number,
  measureToken: (token: MessageToken) => number,
): MessageToken[][] {
  const lines: MessageToken[][] = [];
  let start = 0;
  while (start < tokens.length) {
    const end = findLineEnd(tokens, start, maxWidth, measureToken);
    lines.push(mergePassThroughTokens(tokens.slice(start, end)));
    start = tokens[end]?.kind === 'space' ? end + 1 : end;
  }
  return lines;
}

/** Returns the exclusive end index of the line that begins at `start`. */
function findLineEnd(
  tokens: readonly MessageToken[],
  start: number,
  maxWidth: number,
  measureToken: (token: MessageToken) => number,
): number {
  let width = 0;
  let lastSpaceIndex: number | null = null;
  for (let index = start; index < tokens.length; index++) {
    const token = tokens[index];
    if (token.text === '\n') {
      return index;
    }
    if (token.kind === 'space' && index > start) {
      lastSpaceIndex = index;
    }
    width += measureToken(token);
    if (width > maxWidth && index > start) {
      return lastSpaceIndex ?? index;
    }
  }
  return tokens.length;
}

/** A merged run keeps its order in a right-to-left line, where 47 would otherwise show as 74. */
function mergePassThroughTokens(tokens: MessageToken[]): MessageToken[] {
  const mergedTokens: MessageToken[] = [];
  for (const token of tokens) {
    const lastIndex = mergedTokens.length - 1;
    if (
      token.kind === 'passThrough' &&
      mergedTokens[lastIndex]?.kind === 'passThrough'
    ) {
      const text = mergedTokens[lastIndex].text + token.text;
      mergedTokens[lastIndex] = {kind: 'passThrough', text};
    } else {
      mergedTokens.push(token);
    }
  }
  return mergedTokens;
}
