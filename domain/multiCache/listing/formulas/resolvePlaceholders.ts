/** `XXX` or `yyy` stands for all three decimals, not for one variable three times. */
import {findMatches} from '../../findMatches';
import {VARIABLE_NAMES, isVariableName} from '../../variables';
import type {VariableMap, VariableName} from '../../variables';
import {isCalculation} from '../isCalculation';
import type {CoordinateMatch} from './findCoordinates';
import {replaceOperatorWords} from './operatorWords';

interface ResolvedPlaceholders {
  coordinates: CoordinateMatch[];
  /** Of the variables that replace placeholders defined in words. */
  questions: VariableMap<string>;
}

const PLACEHOLDER = /\b([a-z])\1\1\b/gi;
const DEFINITION_START = /\b([a-z])\1\1 ?= ?/gi;
/** A line that begins or follows one that ends with an operator continues it. */
const DEFINITION_END = /(?<![+*×/-])\n(?![+*×/-] ?[\d(])|[\t;=]|\.(?: |$)/;
const TRAILING_CONJUNCTION = /[,.]?(?: (?:and|und|et))? ?$/;
/** Shows only the format of a result: `N 47° 22.xxx E 008° 32.xxx`. */
const BLANK_TEMPLATE = /[.,]xxx\b.*[.,]xxx\b/i;

/**
 * Replaces each placeholder by its calculation, or by a variable whose question
 * is its definition. A placeholder stays if its definition is not certain.
 */
export function resolvePlaceholders(
  text: string,
  coordinates: readonly CoordinateMatch[],
): ResolvedPlaceholders {
  const definitions = findDefinitions(text);
  const matches = coordinates.filter(
    ({template}) => definitions.has('X') || !BLANK_TEMPLATE.test(template),
  );
  const templates = matches.map(({template}) => template);
  const queues = new Map(
    [...definitions].map(([letter, texts]) => [
      letter,
      alignDefinitions(letter, texts, templates),
    ]),
  );
  const freeNames = listFreeNames(text, templates);
  const questions: VariableMap<string> = {};

  function replacePlaceholder(placeholder: string): string {
    const letter = placeholder[0].toUpperCase();
    const definition = queues.get(letter)?.shift();
    if (definition === undefined) {
      return placeholder;
    }
    const expression = replaceOperatorWords(definition);
    if (isCalculation(expression)) {
      return `(${expression})`;
    }
    const name = [letter, ...freeNames]
      .filter(isVariableName)
      .find(
        candidate => freeNames.includes(candidate) && !questions[candidate],
      );
    if (name) {
      questions[name] = definition;
    }
    return name ?? placeholder;
  }

  return {
    coordinates: matches.map(match => ({
      ...match,
      template: match.template.replace(PLACEHOLDER, replacePlaceholder),
    })),
    questions,
  };
}

/** Lists the definitions of each upper-case letter, in text order. */
function findDefinitions(text: string): Map<string, string[]> {
  const definitions = new Map<string, string[]>();
  const starts = findMatches(text, DEFINITION_START);
  starts.forEach((match, index) => {
    const definition = text
      .slice(match.index + match[0].length, starts[index + 1]?.index)
      .split(DEFINITION_END, 1)[0]
      .replace(/\n/g, ' ')
      .replace(TRAILING_CONJUNCTION, '');
    const letter = match[1].toUpperCase();
    // `XXX = ___` is a blank for the result.
    if (/[a-z]/i.test(definition)) {
      const texts = definitions.get(letter) ?? [];
      texts.push(definition);
      definitions.set(letter, texts);
    }
  });
  return definitions;
}

/** Returns one definition per placeholder of `letter`, or none if they do not pair up. */
function alignDefinitions(
  letter: string,
  definitions: readonly string[],
  templates: readonly string[],
): string[] {
  const count = countPlaceholders(letter, templates);
  if (count === definitions.length) {
    return [...definitions];
  }
  // A listing may repeat its formula or its definition.
  const isRepetition =
    new Set(definitions).size === 1 &&
    countPlaceholders(letter, [...new Set(templates)]) === 1;
  return isRepetition ? Array(count).fill(definitions[0]) : [];
}

function countPlaceholders(
  letter: string,
  templates: readonly string[],
): number {
  return findMatches(templates.join('\n').toUpperCase(), PLACEHOLDER).filter(
    match => match[1] === letter,
  ).length;
}

/** Lists, from Z down, the letters that neither a formula nor the text uses as a variable. */
function listFreeNames(
  text: string,
  templates: readonly string[],
): VariableName[] {
  const usedLetters = [...templates, ...(text.match(/\b[A-Z]\b/g) ?? [])]
    .join(' ')
    .replace(PLACEHOLDER, '')
    .toUpperCase();
  return VARIABLE_NAMES.filter(name => !usedLetters.includes(name)).reverse();
}
