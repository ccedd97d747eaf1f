import {findMatches} from '../findMatches';

/** What the words before a coordinate call it. */
export interface WaypointLabel {
  /** `aside` is a car park, a bonus cache or an example. */
  kind: 'stage' | 'final' | 'aside' | null;
  /** Such as `Stage 2`; empty unless the listing numbers the stage. */
  name: string;
}

export const STAGE_WORD =
  /stage|station|[eé]tapp?e|waypoint|wegpunkt|posten?|p(?:oint|unkt)|st[eo]p|wpt?|s/;
const FINAL_WORD = /finale?s?|cache|dose|versteck|bo[iî]te|ziel|schatz|trésor/;
const ASIDE_WORD =
  /park(?:ing|platz|en)|car park|park at|gare[rz]|stationnement|bonus|ex[ae]mple|beispiel/;

/** Captures a numbered stage, an aside or the final. */
const LABEL = new RegExp(
  `(?:^|[^a-zà-ÿ])(?:((?:${STAGE_WORD.source}) ?#?\\d\\d?)\\b|(${ASIDE_WORD.source})|(?:${FINAL_WORD.source}))`,
  'gi',
);

/** Reads the last sentence of `precedingText`, which may be a heading one line up. */
export function readWaypointLabel(precedingText: string): WaypointLabel {
  const lines = precedingText.trimEnd().split('\n').slice(-2);
  const sentence =
    lines
      .join('\n')
      .split(/[.!?]\s/)
      .pop() ?? '';
  const labelsByLine = sentence
    .split('\n')
    .map(line => findMatches(line, LABEL));
  const labels = labelsByLine.filter(({length}) => length > 0).pop() ?? [];
  if (labels.length === 0) {
    return {kind: null, name: ''};
  }
  if (labels.some(([, , asideWord]) => asideWord)) {
    return {kind: 'aside', name: ''};
  }
  const [, stageName] = labels[labels.length - 1];
  return stageName
    ? {kind: 'stage', name: stageName[0].toUpperCase() + stageName.slice(1)}
    : {kind: 'final', name: ''};
}
