/** Encoding and decoding for codes in which a group of symbols stands for each character. */
import {foldAccents} from '../text/foldAccents';
import {normalizeTypedText} from '../text/normalizeTypedText';
import type {CodeWords} from './codeGroups';

export const WORD_GAP = ' / ';

export interface GroupCode {
  groupsByCharacter: ReadonlyMap<string, string>;
  charactersByGroup: ReadonlyMap<string, string>;
}

export interface Transcription {
  text: string;
  /** Each group that is decoded as "?", or each character that is left out of the encoding. */
  unknownTokens: string[];
}

/** A group that several `entries` share decodes to the first of their characters. */
export function createGroupCode(
  entries: readonly (readonly [character: string, group: string])[],
): GroupCode {
  const invertedEntries = entries.map(
    ([character, group]) => [group, character] as const,
  );
  return {
    groupsByCharacter: new Map(entries),
    charactersByGroup: new Map(invertedEntries.reverse()),
  };
}

/** An accented letter that `code` lacks is encoded as its base letter. */
export function encodeGroups(
  text: string,
  code: GroupCode,
  wordSeparator = WORD_GAP,
): Transcription {
  const unknownTokens: string[] = [];
  const encodeWord = (word: string): string => {
    const groups: string[] = [];
    for (const character of word) {
      const group = code.groupsByCharacter.get(character);
      if (group === undefined) {
        unknownTokens.push(character);
      } else {
        groups.push(group);
      }
    }
    return groups.join(' ');
  };
  const encodedWords = normalizeTypedText(text)
    .toUpperCase()
    .replace(/[\u00c0-\u024f\u1e00-\u1eff]/g, letter =>
      code.groupsByCharacter.has(letter) ? letter : foldAccents(letter),
    )
    .split(/\s+/)
    .map(encodeWord)
    .filter(word => word !== '');
  return {text: encodedWords.join(wordSeparator), unknownTokens};
}

export function decodeGroups(words: CodeWords, code: GroupCode): Transcription {
  const unknownTokens: string[] = [];
  const decodeGroup = (group: string): string => {
    const character = code.charactersByGroup.get(group);
    if (character === undefined) {
      unknownTokens.push(group);
    }
    return character ?? '?';
  };
  const text = words.map(groups => groups.map(decodeGroup).join('')).join(' ');
  return {text, unknownTokens};
}
