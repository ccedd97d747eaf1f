import {findMatches} from '../findMatches';
import type {CoordinateMatch} from './formulas/findCoordinates';
import {inspectTemplate} from './inspectTemplate';
import type {TemplateFacts} from './inspectTemplate';
import {isCalculation} from './isCalculation';
import {readWaypointLabel} from './waypointLabel';
import type {WaypointLabel} from './waypointLabel';

export interface ListingWaypoint extends TemplateFacts {
  template: string;
  label: WaypointLabel;
}

const MAX_LABEL_DISTANCE = 160;

/** `XXX` or `yyy` stands for all three decimals, not for one variable three times. */
const PLACEHOLDER = /\b([a-z])\1\1\b/gi;
const PLACEHOLDER_DEFINITION = /\b([a-z])\1\1 ?= ?([^\n\t,;=]{1,100})/gi;
/** Shows only the format of a result: `N 47° 22.xxx E 008° 32.xxx`. */
const BLANK_TEMPLATE = /[.,]xxx\b.*[.,]xxx\b/i;

/** Describes each distinct coordinate of `text`. */
export function findWaypoints(
  text: string,
  coordinates: readonly CoordinateMatch[],
): ListingWaypoint[] {
  const definitions = findPlaceholderDefinitions(text);
  const waypoints: ListingWaypoint[] = [];
  const visitedKeys = new Set<string>();
  let previousEnd = 0;
  for (const {template: writtenTemplate, ranges} of coordinates) {
    const {start} = ranges[0];
    const labelStart = Math.max(previousEnd, start - MAX_LABEL_DISTANCE);
    previousEnd = ranges[ranges.length - 1].end;
    const template = writtenTemplate.replace(
      PLACEHOLDER,
      (placeholder, letter) => definitions.get(letter) ?? placeholder,
    );
    const key = template.replace(/[ °']/g, '');
    if (visitedKeys.has(key) || BLANK_TEMPLATE.test(template)) {
      continue;
    }
    visitedKeys.add(key);
    const {hasPoint, ...facts} = inspectTemplate(template);
    if (facts.isFormula || hasPoint) {
      const label = readWaypointLabel(text.slice(labelStart, start));
      waypoints.push({template, label, ...facts});
    }
  }
  return waypoints;
}

/** Maps the letter of each `XXX = A×B+100` to its expression, in brackets. */
function findPlaceholderDefinitions(text: string): Map<string, string> {
  return new Map(
    findMatches(text, PLACEHOLDER_DEFINITION)
      .filter(([, , expression]) => isCalculation(expression))
      .map(([, letter, expression]) => [letter, `(${expression.trim()})`]),
  );
}
