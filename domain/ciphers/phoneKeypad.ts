import {
  createGroupCode,
  decodeGroups,
  encodeGroups,
  type GroupCode,
  type Transcription,
} from './groupCode';

/** The letters printed on the keys 1 to 9. */
export const PHONE_KEYS: readonly {digit: string; letters: string}[] = [
  {digit: '1', letters: ''},
  {digit: '2', letters: 'ABC'},
  {digit: '3', letters: 'DEF'},
  {digit: '4', letters: 'GHI'},
  {digit: '5', letters: 'JKL'},
  {digit: '6', letters: 'MNO'},
  {digit: '7', letters: 'PQRS'},
  {digit: '8', letters: 'TUV'},
  {digit: '9', letters: 'WXYZ'},
];

/** A key types its letters in turn and then its digit. The key 0 starts with a space. */
function createKeypadCode(
  formatGroup: (digit: string, pressCount: number) => string,
): GroupCode {
  return createGroupCode(
    [...PHONE_KEYS, {digit: '0', letters: ' '}].flatMap(({digit, letters}) =>
      Array.from(
        letters + digit,
        (character, index) =>
          [character, formatGroup(digit, index + 1)] as const,
      ),
    ),
  );
}

const MULTI_TAP_CODE = createKeypadCode((digit, count) => digit.repeat(count));
const SINGLE_TAP_CODE = createKeypadCode(digit => digit);

/** Matches repeated presses of one key, or a run of characters that are neither key nor gap. */
const GROUP_PATTERN = /(\d)\1*|[^\d\s,;.:\-–]+/g;

/** Repeats each key up to the position of its letter: CACHE is 222 2 222 44 33. */
export function encodeMultiTap(text: string): Transcription {
  return encodeGroups(text, MULTI_TAP_CODE, ' 0 ');
}

/** Writes one digit per letter, as in a vanity number: CACHE is 22243. It cannot be decoded. */
export function encodeSingleTap(text: string): string {
  const groups = encodeGroups(text, SINGLE_TAP_CODE, '/').text;
  return groups.replace(/ /g, '').replace(/\//g, ' ');
}

/** A gap is needed only between two letters of one key. 0, "/" and a line break end a word. */
export function decodeMultiTap(digits: string): Transcription {
  const words = digits
    .split(/[/|\n]/)
    .map(word => word.match(GROUP_PATTERN) ?? [])
    .filter(groups => groups.length > 0);
  return decodeGroups(words, MULTI_TAP_CODE);
}
