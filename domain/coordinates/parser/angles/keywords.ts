import type {Axis} from '../../axis';

/** What a word beside an angle says about that angle. */
export interface Keyword {
  kind: 'hemisphere' | 'label';
  axis: Axis;
  /** The possible signs of the angle. "O" is east in German, west in French. */
  signs: number[];
}

const KEYWORD_SPELLINGS: [Keyword, string][] = [
  [
    {kind: 'hemisphere', axis: 'lat', signs: [1]},
    'n north nord norden nördlich nördliche nördlicher nördl n.br',
  ],
  [
    {kind: 'hemisphere', axis: 'lat', signs: [-1]},
    's south sud süd sued süden südlich südliche südlicher südl s.br',
  ],
  [
    {kind: 'hemisphere', axis: 'lon', signs: [1]},
    'e east est ost osten östlich östliche östlicher östl ö ö.l',
  ],
  [
    {kind: 'hemisphere', axis: 'lon', signs: [-1]},
    'w west ouest ovest westen westlich westliche westlicher westl w.l',
  ],
  [{kind: 'hemisphere', axis: 'lon', signs: [1, -1]}, 'o'],
  [
    {kind: 'label', axis: 'lat', signs: []},
    'lat latitude breite breitengrad φ',
  ],
  [
    {kind: 'label', axis: 'lon', signs: []},
    'lon lng long longitude länge laenge längengrad laengengrad λ',
  ],
];

/** The keywords by their lower-case spelling. */
export const KEYWORDS = new Map(
  KEYWORD_SPELLINGS.flatMap(([keyword, spellings]) =>
    spellings.split(' ').map(spelling => [spelling, keyword] as const),
  ),
);

/** Words and symbols that may stand between the two angles of a coordinate. */
export const CONNECTORS = new Set([
  ...['and', 'und', 'et', 'de', 'by'],
  // As in the German "46° n. Br., 7° ö. L.".
  'br',
  ...Array.from(',;:./\\|·•&=+-~*°\'"()[]{}'),
]);
