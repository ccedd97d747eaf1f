import type {Axis, Hemisphere} from '../../coordinates/axis';
import {findMatches} from '../findMatches';
import type {TextRange} from '../formulaError';

/** O is east in German (Ost) and west in French (ouest). */
type HemisphereLetter = Hemisphere | 'O';

export interface HemisphereMarker {
  letter: HemisphereLetter;
  axis: Axis;
  range: TextRange;
}

const HEMISPHERE_NAMES: Record<string, HemisphereLetter> = {
  n: 'N',
  north: 'N',
  nord: 'N',
  s: 'S',
  south: 'S',
  sud: 'S',
  e: 'E',
  east: 'E',
  ost: 'E',
  est: 'E',
  w: 'W',
  west: 'W',
  ouest: 'W',
  o: 'O',
};

const MARKER = /\b(?:north|nord|south|sud|east|ost|est|west|ouest)|[NSEWO]/gi;

export function isHemisphereWord(word: string): boolean {
  return Object.keys(HEMISPHERE_NAMES).includes(word.toLowerCase());
}

/** Lists each letter and word of `mask` that could name a hemisphere. */
export function findHemisphereMarkers(mask: string): HemisphereMarker[] {
  return findMatches(mask, MARKER).map(({0: name, index}) => {
    const letter = HEMISPHERE_NAMES[name.toLowerCase()];
    return {
      letter,
      axis: letter === 'N' || letter === 'S' ? 'lat' : 'lon',
      range: {start: index, end: index + name.length},
    };
  });
}
