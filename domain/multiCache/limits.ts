// Text lengths are in UTF-16 code units, as `String.length` counts them.
export const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_TEMPLATE_LENGTH = 200;
/** Applies to a variable's typed text and to bearing and distance formulas. */
export const MAX_EXPRESSION_LENGTH = 60;
export const MAX_QUESTION_LENGTH = 300;
export const MAX_WORD_SOURCE_LENGTH = 100;

export const MAX_STAGE_COUNT = 30;

/**
 * Limit of all projects together, as UTF-8 JSON. They share one storage
 * value, and Android cannot read a value above about 2 MB.
 */
export const MAX_PROJECTS_BYTE_COUNT = 1_900_000;
/** The part of that limit which new projects leave free for edits. */
export const EDIT_RESERVE_BYTE_COUNT = 50_000;
