/** The text around a variable shows whether, and on which side, its question stands. */
import {STAGE_WORD} from '../waypointLabel';

/** How surely a form marks a question. The lowest rank of a variable wins. */
export const RANKS = {explicit: 0, probable: 1, possible: 2, unlikely: 3};

export type MarkerRole =
  /** `A = number of windows` */
  | 'leading'
  /** `How many windows? (A)` */
  | 'trailing'
  /** `The church was built in 1ABC.` */
  | 'embedded'
  /** `oak: A = 3` */
  | 'constant';

/** Each pattern sees only the line of the variable. */
export interface ContextPatterns {
  before?: RegExp;
  variable?: RegExp;
  after?: RegExp;
}

interface MarkerForm extends ContextPatterns {
  role: MarkerRole;
  rank: keyof typeof RANKS;
}

const LINE_START = /(?:^|\t|^\d\d?[.)] )[([]?$/;
const SENTENCE_START = /(?:^|[\t"“(\ufffc]|[.!?:)\ufffc–-] )$/;
const CLAUSE_START =
  /(?:[,;]|\b(?:and|where|with|let|und|wobei|mit|sei|et|avec|soit)|où) $/i;
const VALUE_PHRASE = /\b(?:value of|wert(?: von| für)?|valeur de|dabei ist) $/i;
const QUESTION_CAPTION = /\b(?:question|clue|frage|aufgabe|indice|variable) $/i;
const STAGE_CAPTION = new RegExp(`^(?:${STAGE_WORD.source}) $`, 'i');
const ASSIGNMENT_VERB =
  /\b(?:is|be|as|it|this|gives|your?|ist|sei|als|ergibt|est|sera|donne) $/;

const COPULA =
  /^ (?:is|are|be|equals|stands for|ist|sind|sei|entspricht|est|sont|sera|correspond (?:à|au)) /;
const ARTICLE = /^ (?=(?:the|die|der|das|le|la) |l['’])/;
const CAPTION_END = /^[.)]?(?: [–-])?(?:\s|$)/;
const COLON = /^[)\]]? ?:\s?/;
const BLANK = /^[)\]]? ?(?:[=:]\s?(?:[_…?][ _…?.]*|\.\.+|\[ ?\])|=$|\t?__+)/;
const CONSTANT_BEFORE_SIGN =
  /^ ?= ?\d+(?= ?(?:$|[,;()/…\t]|\.(?! \w\w)|[A-Za-z] ?[=)]))/;
const CONSTANT_BEFORE_WORD =
  /^ ?= ?\d+(?= (?:etc|usw|bis|to|à|and|und|et|or|oder|ou|if|wenn|falls|si|-)[ .)])/;

/** Letters that mark no question. */
export const IGNORED_FORMS: readonly ContextPatterns[] = [
  // An operand, as in the checksum `A + B + C = 15`.
  {before: /(?:[+*×÷·]|\b[A-Z] ?[x/–−-]|\b\d+[x/–−-]) ?\(?$/},
  {after: /^ ?(?:[+*×÷]|[x/–−-] ?[\dA-Z]\b(?!\.| [a-z]))/},
  // A range, as in `the values A to F`.
  {after: /^ (?:to|through|bis|à) [A-Z]\b/},
  {before: /\b[A-Z] (?:to|through|bis|à) $/},
  // The numbering `S1`, `Q2` or `F3`, and `QS` for Quersumme.
  {variable: /^(?:[SQ]\d\d?|QS)$/},
  {before: LINE_START, variable: /^[A-Z]\d$/},
  // A unit, as in `20 m`.
  {before: /\d $/, variable: /^[a-z]$/, after: /^(?! ?=)/},
  // English articles and pronouns; French "il y a", and "A" for "À".
  {variable: /^[ayI]$/, after: /^(?! (?:is|ist|est) )(?:[ -][\wÀ-ÿ"“]| ?\?)/},
  {
    before: SENTENCE_START,
    variable: /^A$/,
    after: new RegExp(`(?!${COPULA.source})^ [a-zà-ÿ\\d]`),
  },
];

/** The first form that matches applies. */
export const MARKER_FORMS: readonly MarkerForm[] = [
  // A = 3
  {role: 'constant', rank: 'probable', after: CONSTANT_BEFORE_SIGN},
  {role: 'constant', rank: 'probable', after: CONSTANT_BEFORE_WORD},
  // How many windows? A = ___
  {role: 'trailing', rank: 'probable', after: BLANK},
  // A = windows
  {role: 'leading', rank: 'explicit', after: /^[)\]"”]?\s?:?=\s?/},
  // windows = A
  {
    role: 'trailing',
    rank: 'explicit',
    before: /[([]?=\s?["“„([]?$/,
    after: /^["”“)\]]?/,
  },
  // A: windows
  {role: 'leading', rank: 'explicit', before: LINE_START, after: COLON},
  // How many windows? A
  {
    role: 'trailing',
    rank: 'probable',
    before: /(?<=\?)\s$/,
    after: /^\.?(?=$|\t)/,
  },
  // A) windows, A. Windows, A - windows, and a table cell
  {
    role: 'leading',
    rank: 'probable',
    before: LINE_START,
    after: /^(?:\.?[)\]]\s?| ?(?:\.+|[–—…-])\s|\t)(?=.)/,
  },
  // windows (A)
  {role: 'trailing', rank: 'explicit', before: /[([{] ?$/, after: /^ ?[)\]}]/},
  // For A: windows
  {role: 'leading', rank: 'probable', after: COLON},
  // Question A How many windows?
  {
    role: 'leading',
    rank: 'probable',
    before: QUESTION_CAPTION,
    after: CAPTION_END,
  },
  // Stage A - How many windows?
  {
    role: 'leading',
    rank: 'possible',
    before: STAGE_CAPTION,
    after: CAPTION_END,
  },
  // A How many windows?
  {
    role: 'leading',
    rank: 'possible',
    before: LINE_START,
    after: /^ (?=[A-Z][a-z])/,
  },
  // A, alone on the line above its question
  {
    role: 'leading',
    rank: 'possible',
    before: /^$/,
    variable: /^.$/,
    after: /^$/,
  },
  // windows: A
  {
    role: 'trailing',
    rank: 'probable',
    before: /(?:[:–—…-] |\.\. ?|\t)$/,
    after: /^(?=[.,;]|$)/,
  },
  // where A is the number of windows and B the number of doors
  {role: 'leading', rank: 'probable', before: SENTENCE_START, after: COPULA},
  {role: 'leading', rank: 'probable', before: CLAUSE_START, after: COPULA},
  {role: 'leading', rank: 'probable', before: CLAUSE_START, after: ARTICLE},
  {role: 'leading', rank: 'probable', before: VALUE_PHRASE, after: COPULA},
  {role: 'leading', rank: 'probable', before: VALUE_PHRASE, after: ARTICLE},
  // Collect A, B and C.
  {role: 'embedded', rank: 'unlikely', variable: /^\w(?:,| \w\w)/},
  // The number of windows gives A.
  {role: 'embedded', rank: 'probable', before: ASSIGNMENT_VERB},
  // It was built in 18AB.
  {role: 'embedded', rank: 'probable', variable: /^\w{2,4}$|\d/},
  // There are A windows.
  {role: 'embedded', rank: 'possible'},
];
