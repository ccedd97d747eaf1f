/** The longest input of a text tool, in UTF-16 code units. */
export const MAX_TEXT_LENGTH = 10_000;
