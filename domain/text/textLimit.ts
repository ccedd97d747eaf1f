/** The longest input of a text tool, in UTF-16 code units. */
export const MAX_TEXT_LENGTH = 10_000;

/** The longest input of a number field. Every valid number is shorter, even with grouping. */
export const MAX_NUMBER_TEXT_LENGTH = 200;
