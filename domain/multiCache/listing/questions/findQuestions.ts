import {VARIABLE_NAMES} from '../../variables';
import type {VariableMap, VariableName} from '../../variables';
import {isCalculation} from '../isCalculation';
import {findMarkers} from './findMarkers';
import type {Marker} from './findMarkers';
import {RANKS} from './markerForms';
import type {MarkerRole} from './markerForms';
import {createMarkerSite} from './markerSite';
import type {MarkerSite} from './markerSite';
import {readMultipleChoice} from './readMultipleChoice';
import {readQuestionAfter} from './readQuestionAfter';
import {readQuestionAround, readQuestionBefore} from './readQuestionBefore';
import {asksForNumber} from './vocabulary';

interface Candidate {
  question: string;
  rank: number;
}

/** Lets a later marker of the same rank replace a sentence that asks nothing. */
const STATEMENT_PENALTY = 0.25;

const READERS: Record<MarkerRole, (site: MarkerSite) => string> = {
  leading: readQuestionAfter,
  trailing: readQuestionBefore,
  embedded: readQuestionAround,
  constant: readMultipleChoice,
};

/** Returns each variable's question. `usedNames` are the variables of the formulas. */
export function findQuestions(
  prose: string,
  usedNames: ReadonlySet<VariableName>,
): VariableMap<string> {
  const candidates = selectCandidates(prose, findMarkers(prose));
  const calculations = Object.values(candidates)
    .map(({question}) => question)
    .filter(isCalculation)
    .join(' ');
  const questions: VariableMap<string> = {};
  VARIABLE_NAMES.forEach((name, index) => {
    const candidate = candidates[name];
    const continuesAlphabet =
      index === 0 || VARIABLE_NAMES[index - 1] in questions;
    if (
      candidate &&
      (usedNames.has(name) ||
        calculations.includes(name) ||
        isQuestionWithoutFormula(name, candidate, continuesAlphabet))
    ) {
      questions[name] = candidate.question;
    }
  });
  return questions;
}

/** Keeps the variables of a projection or a checksum, but not `P = car park` or `Q:`. */
function isQuestionWithoutFormula(
  name: VariableName,
  {question, rank}: Candidate,
  continuesAlphabet: boolean,
): boolean {
  if (rank === RANKS.explicit && continuesAlphabet) {
    return true;
  }
  return rank < RANKS.possible && name !== 'Q' && asksForNumber(question);
}

/** Selects for each variable the first question of the lowest rank. */
function selectCandidates(
  prose: string,
  markers: readonly Marker[],
): VariableMap<Candidate> {
  const candidates: VariableMap<Candidate> = {};
  const getRank = (name: VariableName): number =>
    candidates[name]?.rank ?? Infinity;
  markers.forEach((marker, index) => {
    const {mention, rank} = marker;
    const names = mention.names.filter(name => rank < getRank(name));
    if (names.length === 0) {
      return;
    }
    const question = readQuestion(createMarkerSite(prose, markers, index));
    if (question !== '') {
      const isWeak = marker.role === 'embedded' && !asksForNumber(question);
      const candidate = {
        question,
        rank: isWeak ? rank + STATEMENT_PENALTY : rank,
      };
      names
        .filter(name => candidate.rank < getRank(name))
        .forEach(name => (candidates[name] = candidate));
    }
  });
  return candidates;
}

/** Returns '' if the marker has no question. */
function readQuestion(site: MarkerSite): string {
  const {mention, role} = site.marker;
  const question = READERS[role](site);
  const variables = site.prose.slice(mention.start, mention.end);
  // `19AB` shows which digit of the answer belongs to which variable.
  return question && variables.length > 1 && !question.includes(variables)
    ? `${question} (${variables})`
    : question;
}
