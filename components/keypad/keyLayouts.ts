export const BACKSPACE_KEY = '⌫';
export const EQUALS_KEY = '=';

/** One string per row, one character per key. */
export const KEY_LAYOUTS = {
  digits: ['789÷(', '456×)', '123-⌫', '°0.+='],
  letters: ['ABCDEFG', 'HIJKLMN', 'OPQRSTU', "VWXYZ'⌫"],
};

/** Like the system keyboard, the keypad must leave room for the fields. */
export const MAX_KEYPAD_FONT_SCALE = 1.2;
