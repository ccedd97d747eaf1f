import type {CoordinateMatch} from './formulas/findCoordinates';
import {inspectTemplate} from './inspectTemplate';
import type {TemplateFacts} from './inspectTemplate';
import {readWaypointLabel} from './waypointLabel';
import type {WaypointLabel} from './waypointLabel';

export interface ListingWaypoint extends TemplateFacts {
  template: string;
  label: WaypointLabel;
}

const MAX_LABEL_DISTANCE = 160;

/** Describes each distinct coordinate of `text`. */
export function findWaypoints(
  text: string,
  coordinates: readonly CoordinateMatch[],
): ListingWaypoint[] {
  const waypoints: ListingWaypoint[] = [];
  const visitedKeys = new Set<string>();
  let previousEnd = 0;
  for (const {template, ranges} of coordinates) {
    const {start} = ranges[0];
    const labelStart = Math.max(previousEnd, start - MAX_LABEL_DISTANCE);
    previousEnd = ranges[ranges.length - 1].end;
    const key = template.replace(/[ °']/g, '');
    if (visitedKeys.has(key)) {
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
