/** Splitting of ciphertext in which a group of symbols stands for each character. */
import {normalizeTypedText} from '../text/normalizeTypedText';
import {splitIntoChunks} from '../text/splitIntoChunks';

/** The code groups of each word of a text. */
export type CodeWords = string[][];

/** A hyphen is part of a gap unless it is the sign of a number. */
const GAP_PATTERN = /((?:[\s/|,;.:]|-(?!\d)|(?<=\d)-)+)/;
const LINE_BREAK_WIDTH = 100;

function measureGap(gap: string): number {
  if (/[/|]/.test(gap)) {
    return Infinity;
  }
  const lineBreakCount = gap.split('\n').length - 1;
  return lineBreakCount > 0
    ? lineBreakCount * LINE_BREAK_WIDTH
    : gap.replace(/\S/g, '').length;
}

/** A slash always ends a word. So does a gap with more white space than the narrowest one. */
function selectWordGaps(gaps: readonly string[]): Set<string> {
  const distinctGaps = Array.from(new Set(gaps));
  const letterGapWidth = Math.min(
    Number.MAX_VALUE,
    ...distinctGaps.map(measureGap),
  );
  return new Set(distinctGaps.filter(gap => measureGap(gap) > letterGapWidth));
}

/** Splits `text` into words and groups. `gapPattern` must capture the whole gap. */
export function splitCodeWords(
  text: string,
  gapPattern: RegExp = GAP_PATTERN,
): CodeWords {
  // Groups have even indices and gaps odd ones. Only the first and last group can be empty.
  const parts = normalizeTypedText(text).split(gapPattern);
  const startIndex = parts[0] === '' ? 2 : 0;
  const endIndex = parts[parts.length - 1] === '' ? -2 : parts.length;
  const innerParts = parts.slice(startIndex, endIndex);
  const wordGaps = selectWordGaps(innerParts.filter((_, index) => index % 2));

  const words: CodeWords = [];
  for (let index = 0; index < innerParts.length; index += 2) {
    if (index === 0 || wordGaps.has(innerParts[index - 1])) {
      words.push([]);
    }
    words[words.length - 1].push(innerParts[index]);
  }
  return words;
}

/** Detects text that was cut into equal blocks without regard to the length of its groups. */
function isBlockFormat(runs: readonly string[], groupLength: number): boolean {
  const blockLength = runs[0]?.length;
  return (
    runs.length > 2 &&
    blockLength % groupLength !== 0 &&
    runs.slice(0, -1).every(run => run.length === blockLength)
  );
}

/** Like `splitCodeWords`, for groups of `groupLength` symbols that may stand without gaps. */
export function splitFixedLengthCodeWords(
  text: string,
  groupLength: number,
): CodeWords {
  const words = splitCodeWords(text);
  const runs = words.flat();
  if (isBlockFormat(runs, groupLength)) {
    return [splitIntoChunks(runs.join(''), groupLength)];
  }
  const areRunsWords = runs.some(run => run.length >= 2 * groupLength);
  return areRunsWords || runs.length === 1
    ? runs.map(run => splitIntoChunks(run, groupLength))
    : words;
}
