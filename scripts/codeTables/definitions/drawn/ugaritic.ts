import svgPath from 'svgpath';
import type {Point} from '../../pathData';
import type {CodeTableDefinition} from '../../types';
import {createFilledGlyphs, positionPath} from './glyphs';

function createWedge(head: Point, tip: Point): string {
  return positionPath(
    head,
    tip,
    length =>
      `M0 -9Q${length / 3} -2 ${length} -1.5V1.5Q${length / 3} 2 0 9Q3 0 0 -9Z`,
  );
}

/** The wedge that opens to the right of `apex`, like a less-than sign. */
function createAngleWedge(apex: Point, height: number): string {
  return svgPath('M0 0L46 -50L50 -47L24 0L50 47L46 50Z')
    .scale(height / 100)
    .translate(...apex)
    .toString();
}

export const UGARITIC_TABLE: CodeTableDefinition = {
  id: 'ugaritic',
  category: 'ancient',
  name: {
    en: 'Ugaritic cuneiform',
    de: 'Ugaritische Keilschrift',
    fr: 'Cunéiforme ougaritique',
  },
  aliases: {
    en: ['Ugarit', 'wedges', 'clay tablet'],
    de: ['Ugarit', 'Keile', 'Tontafel'],
    fr: ['Ougarit', 'clous', 'tablette d’argile'],
  },
  source: 'Unicode Ugaritic block',
  verifiedAgainst: 'Noto Sans Ugaritic font',
  preview: ['B', 'H', 'Q'],
  glyphs: createFilledGlyphs([
    ['A', createWedge([16, 50], [46, 50]), createWedge([42, 50], [86, 50])],
    [
      'B',
      createWedge([34, 22], [34, 66]),
      createWedge([58, 22], [58, 66]),
      createWedge([16, 68], [48, 68]),
      createWedge([44, 68], [86, 68]),
    ],
    [
      'D',
      createWedge([24, 22], [24, 66]),
      createWedge([47, 22], [47, 66]),
      createWedge([70, 22], [70, 66]),
      createWedge([8, 68], [36, 68]),
      createWedge([32, 68], [60, 68]),
      createWedge([56, 68], [94, 68]),
    ],
    ['G', createWedge([50, 16], [50, 84])],
    [
      'H',
      createWedge([16, 27], [84, 27]),
      createWedge([16, 50], [84, 50]),
      createWedge([16, 73], [84, 73]),
    ],
    [
      'I/E',
      createWedge([18, 16], [84, 16]),
      createWedge([18, 37], [84, 37]),
      createWedge([18, 58], [84, 58]),
      createWedge([34, 69], [34, 94]),
    ],
    [
      'K/C',
      createWedge([8, 39], [44, 42]),
      createWedge([8, 61], [44, 58]),
      createWedge([42, 50], [94, 50]),
    ],
    [
      'L',
      createWedge([27, 16], [27, 84]),
      createWedge([50, 16], [50, 84]),
      createWedge([73, 16], [73, 84]),
    ],
    ['M', createWedge([20, 30], [66, 30]), createWedge([68, 16], [68, 84])],
    [
      'N',
      createWedge([10, 50], [36, 50]),
      createWedge([32, 50], [58, 50]),
      createWedge([54, 50], [92, 50]),
    ],
    ['P', createWedge([16, 38], [84, 38]), createWedge([16, 62], [84, 62])],
    ['Q', createWedge([12, 50], [56, 50]), createAngleWedge([52, 50], 68)],
    [
      'R',
      createWedge([6, 39], [36, 39]),
      createWedge([32, 39], [64, 42]),
      createWedge([6, 61], [36, 61]),
      createWedge([32, 61], [64, 58]),
      createWedge([62, 50], [95, 50]),
    ],
    [
      'S',
      createWedge([39, 16], [42, 48]),
      createWedge([61, 16], [58, 48]),
      createWedge([50, 46], [50, 86]),
    ],
    ['T', createWedge([16, 50], [84, 50])],
    [
      'U/O',
      createWedge([30, 22], [30, 66]),
      createWedge([52, 22], [52, 66]),
      createWedge([74, 22], [74, 66]),
      createWedge([14, 68], [88, 68]),
    ],
    [
      'W',
      createWedge([6, 39], [42, 42]),
      createWedge([6, 61], [42, 58]),
      createWedge([40, 50], [68, 50]),
      createWedge([64, 50], [95, 50]),
    ],
    [
      'Y',
      createWedge([38, 14], [38, 40]),
      createWedge([38, 36], [38, 62]),
      createWedge([38, 58], [38, 88]),
      createWedge([62, 14], [62, 40]),
      createWedge([62, 36], [62, 62]),
      createWedge([62, 58], [62, 88]),
    ],
    ['Z', createWedge([50, 14], [50, 44]), createWedge([50, 40], [50, 86])],
    ['DH', createAngleWedge([20, 50], 68), createWedge([72, 22], [53, 82])],
    ['GH', createWedge([16, 44], [86, 44]), createWedge([34, 70], [80, 28])],
    [
      'KH',
      createWedge([50, 14], [50, 40]),
      createWedge([50, 36], [50, 62]),
      createWedge([50, 58], [50, 88]),
    ],
    [
      'SH',
      createAngleWedge([10, 50], 68),
      createWedge([57, 16], [57, 84]),
      createWedge([82, 24], [68, 66]),
    ],
    ['TH', createWedge([52, 14], [52, 86]), createAngleWedge([28, 54], 60)],
    [
      'Ḥ',
      createWedge([10, 48], [58, 48]),
      createWedge([44, 14], [44, 70]),
      createAngleWedge([54, 48], 68),
      createAngleWedge([34, 76], 32),
    ],
    ['Ṣ', createWedge([38, 16], [38, 84]), createWedge([62, 16], [62, 84])],
    [
      'Ś',
      createWedge([50, 14], [50, 86]),
      createAngleWedge([24, 26], 24),
      createAngleWedge([24, 50], 24),
      createAngleWedge([24, 74], 24),
      createAngleWedge([64, 26], 24),
      createAngleWedge([64, 50], 24),
      createAngleWedge([64, 74], 24),
    ],
    [
      'Ṭ',
      createWedge([10, 50], [58, 50]),
      createWedge([44, 16], [44, 84]),
      createAngleWedge([54, 50], 68),
    ],
    [
      'Ẓ',
      createWedge([8, 39], [66, 39]),
      createWedge([8, 61], [66, 61]),
      createAngleWedge([59, 50], 68),
    ],
    ['ʿ', createAngleWedge([32, 50], 68)],
  ]),
};
