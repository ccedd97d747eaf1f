import {Platform} from 'react-native';
import type {TextInputProps} from 'react-native';

const VERBATIM_INPUT = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
} satisfies TextInputProps;

const IS_IOS = Platform.OS === 'ios';

/** Keyboard and correction settings for each kind of field. */
export const INPUT_KINDS = {
  /** Names and notes. */
  prose: {autoCapitalize: 'sentences', autoComplete: 'off'},
  /** Puzzle text, which may contain accents. */
  code: VERBATIM_INPUT,
  /** Text whose quotes must stay straight: iOS curls them on its default keyboard. */
  ascii: {
    ...VERBATIM_INPUT,
    keyboardType: IS_IOS ? 'ascii-capable' : 'default',
  },
  integer: {...VERBATIM_INPUT, keyboardType: 'number-pad'},
  decimal: {...VERBATIM_INPUT, keyboardType: 'decimal-pad'},
  /** The number pads of iOS have no minus. */
  signedDecimal: {
    ...VERBATIM_INPUT,
    keyboardType: IS_IOS ? 'numbers-and-punctuation' : 'numeric',
  },
  /** Digits with spaces, punctuation and some letters: coordinates and number lists. */
  numericText: {
    ...VERBATIM_INPUT,
    keyboardType: IS_IOS ? 'numbers-and-punctuation' : 'default',
  },
} satisfies Record<string, TextInputProps>;

export type InputKind = keyof typeof INPUT_KINDS;
