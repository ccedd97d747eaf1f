import {createCircle, THIN_STROKE} from '../../pathData';
import type {Point} from '../../pathData';
import type {CodeTableDefinition} from '../../types';
import {createCircles, createStrokedGlyphs, positionPath} from './glyphs';

/** An open left hand, palm up. The fingers are centred on x = 38, 52, 66, 80. */
const HAND =
  'M42 96V86Q30 80 22 68L10 52C5 44 14 38 20 45L32 58V18C32 10 44 10 44 18V46H46V11C46 3 58 3 58 11V46H60V16C60 8 72 8 72 16V48H74V28C74 20 86 20 86 28V62Q86 78 74 86V96Z';
const ARROWHEAD_LENGTH = 7;
const TAP_RADIUS = 6;

function createArrow(start: Point, end: Point): string {
  return positionPath(start, end, length => {
    const barbX = length - ARROWHEAD_LENGTH;
    return `M0 0H${length}M${barbX} -6L${length} 0L${barbX} 6`;
  });
}

function createTaps(...centers: Point[]): string {
  return createCircles(TAP_RADIUS, ...centers);
}

const MARKS = createStrokedGlyphs(THIN_STROKE, [
  ['A', '', createTaps([15, 48])],
  ['B', createArrow([38, 18], [38, 44])],
  ['C', '', createTaps([58, 89])],
  ['D', createArrow([52, 12], [52, 44])],
  ['E', '', createTaps([38, 18])],
  ['F', 'M33 20H57C66 20 66 33 57 33H33C24 33 24 20 33 20Z'],
  ['G', createArrow([66, 16], [66, 44])],
  ['H', createArrow([80, 27], [80, 50])],
  ['I', '', createTaps([52, 11])],
  ['J', '', createTaps([45, 10], [59, 10])],
  ['K', '', createTaps([50, 58], [66, 58], [50, 74], [66, 74])],
  ['L', createArrow([52, 12], [52, 88])],
  ['M', '', createTaps([79, 54])],
  ['N', '', createTaps([39, 52])],
  ['O', '', createTaps([66, 16])],
  ['P', createArrow([26, 40], [26, 12])],
  ['Q', createArrow([90, 80], [90, 48])],
  ['R', 'M38 68Q44 56 50 66T62 66' + createArrow([62, 66], [78, 66])],
  ['S', createCircle([58, 66], 12)],
  ['T', createArrow([14, 48], [30, 67])],
  ['U', '', createTaps([80, 28])],
  ['V', '', createTaps([38, 73])],
  ['W', '', createTaps([36, 73], [50, 73])],
  ['X', createArrow([43, 89], [73, 89])],
  ['Y', createArrow([30, 36], [90, 36])],
  ['Z', createArrow([42, 80], [78, 55])],
  ['Ä', '', createTaps([11, 50], [22, 42])],
  ['Ö', '', createTaps([60, 15], [74, 15])],
  ['Ü', '', createTaps([74, 27], [88, 27])],
  ['CH', 'M45 55L71 78M71 55L45 78'],
  ['SCH', 'M33 29H85C94 29 94 42 85 42H33C24 42 24 29 33 29Z'],
  ['ST', createArrow([26, 85], [7, 61])],
]);

export const LORM_TABLE: CodeTableDefinition = {
  id: 'lorm',
  category: 'tactile',
  name: {en: 'Lorm hand alphabet', de: 'Lorm-Alphabet', fr: 'Alphabet de Lorm'},
  aliases: {
    en: ['deafblind', 'palm', 'touch'],
    de: ['Lormen', 'taubblind', 'Tastalphabet', 'Hand'],
    fr: ['sourdaveugle', 'paume', 'main'],
  },
  note: {
    en: 'On the palm of the left hand, a dot is a tap, an arrow a stroke and a loop a squeeze.',
    de: 'In der linken Hand heißt ein Punkt tippen, ein Pfeil streichen und eine Schlinge umfassen.',
    fr: 'Sur la paume gauche, un point est une touche, une flèche un glissement et une boucle une pression.',
  },
  source: 'Hieronymus Lorm’s hand alphabet, German values',
  verifiedAgainst: 'GC Wizard',
  preview: ['K', 'L', 'S'],
  glyphs: MARKS.map(([key, mark]) => [key, {...mark, guidePath: HAND}]),
};
