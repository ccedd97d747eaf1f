import type {VariableMap} from '../variables';
import {cleanListingText} from './cleanListingText';
import {findWaypoints} from './findWaypoints';
import type {ListingWaypoint} from './findWaypoints';
import {findCoordinates} from './formulas/findCoordinates';
import {resolvePlaceholders} from './formulas/resolvePlaceholders';
import {findQuestions} from './questions/findQuestions';
import {COORDINATE_MARK, extractProse} from './questions/prose';
import {hasWords} from './questions/vocabulary';

export interface Listing {
  /** Each distinct formula, in text order. */
  templates: string[];
  questions: VariableMap<string>;
  /** The formulas and the plain coordinates, in text order. */
  waypoints: ListingWaypoint[];
  /** The first line if it reads like a heading, else empty. */
  title: string;
  /** The listing without markup. */
  plainText: string;
}

/** In UTF-16 code units. */
export const MAX_LISTING_LENGTH = 50_000;

const HEADING = /^[^=\t]{2,79}[^.:?=\t]$/;

/** Finds the formulas and questions of an English, German or French listing. */
export function parseListing(text: string): Listing {
  const plainText = cleanListingText(text);
  const coordinates = findCoordinates(plainText);
  const resolved = resolvePlaceholders(plainText, coordinates);
  const waypoints = findWaypoints(plainText, resolved.coordinates);
  const prose = extractProse(
    plainText,
    coordinates.flatMap(({ranges}) => ranges),
  );
  const formulas = waypoints.filter(({isFormula}) => isFormula);
  const questions = {
    ...findQuestions(
      prose,
      new Set(formulas.flatMap(({variableNames}) => variableNames)),
    ),
    ...resolved.questions,
  };
  return {
    templates: formulas.map(({template}) => template),
    questions,
    waypoints,
    title: readTitle(prose.split('\n', 1)[0], Object.values(questions)),
    plainText,
  };
}

function readTitle(firstLine: string, questions: readonly string[]): string {
  const isHeading =
    HEADING.test(firstLine) &&
    hasWords(firstLine) &&
    !firstLine.includes(COORDINATE_MARK) &&
    !questions.some(question => firstLine.includes(question));
  return isHeading ? firstLine.trim() : '';
}
