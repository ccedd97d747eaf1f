import type {TextRange} from '../../formulaError';
import {findMentions} from './findMentions';
import type {Mention} from './findMentions';
import {IGNORED_FORMS, MARKER_FORMS, RANKS} from './markerForms';
import type {ContextPatterns, MarkerRole} from './markerForms';
import {sliceBefore} from './prose';

/** A mention with the signs and words of its form, such as `= A` or `and B is`. */
export interface Marker extends TextRange {
  mention: Mention;
  role: MarkerRole;
  rank: number;
}

type Context = Record<keyof ContextPatterns, string>;

const CONTEXT_LENGTH = 24;
/** Lower-case letters also number the options of a multiple-choice question. */
const LOWER_CASE_PENALTY = 1.5;

/** Lists, in text order, the ranges of `prose` that may tie a variable to a question. */
export function findMarkers(prose: string): Marker[] {
  return findMentions(prose)
    .map(mention => createMarker(mention, readContext(prose, mention)))
    .filter(marker => marker !== null);
}

function readContext(prose: string, {start, end}: TextRange): Context {
  const before = sliceBefore(prose, start, CONTEXT_LENGTH);
  return {
    before: before.slice(before.lastIndexOf('\n') + 1),
    variable: prose.slice(start, end),
    after: prose.slice(end, end + CONTEXT_LENGTH).split('\n', 1)[0],
  };
}

function matchesContext(patterns: ContextPatterns, context: Context): boolean {
  return (
    (patterns.variable?.test(context.variable) ?? true) &&
    (patterns.after?.test(context.after) ?? true) &&
    (patterns.before?.test(context.before) ?? true)
  );
}

function createMarker(mention: Mention, context: Context): Marker | null {
  const form =
    !IGNORED_FORMS.some(patterns => matchesContext(patterns, context)) &&
    MARKER_FORMS.find(patterns => matchesContext(patterns, context));
  if (!form) {
    return null;
  }
  const isLowerCase = /^[a-z]/.test(context.variable);
  return {
    start: mention.start - (form.before?.exec(context.before)?.[0].length ?? 0),
    end: mention.end + (form.after?.exec(context.after)?.[0].length ?? 0),
    mention,
    role: form.role,
    rank: RANKS[form.rank] + (isLowerCase ? LOWER_CASE_PENALTY : 0),
  };
}
