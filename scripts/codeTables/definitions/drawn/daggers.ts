import svgPath from 'svgpath';
import type {Point} from '../../pathData';
import type {CodeTableDefinition} from '../../types';
import {createFilledGlyphs, positionPath} from './glyphs';

/** A dagger on the x axis, with its pommel at 0. */
const DAGGER =
  'M0 0C0 -11 14 -9 25 -3C14 -30 44 -30 33 -3L46 -8L100 -1V1L46 8L33 3C44 30 14 30 25 3C14 9 0 11 0 0Z';
const DAGGER_LENGTH = 100;

function createDagger(pommel: Point, tip: Point): string {
  return positionPath(pommel, tip, length =>
    svgPath(DAGGER)
      .scale(length / DAGGER_LENGTH)
      .toString(),
  );
}

export const DAGGERS_TABLE: CodeTableDefinition = {
  id: 'daggers',
  category: 'ciphers',
  name: {
    en: 'Alphabet of Daggers',
    de: 'Dolchalphabet',
    fr: 'Alphabet des dagues',
  },
  aliases: {
    en: ['Aleister Crowley', 'swords', 'knives'],
    de: ['Aleister Crowley', 'Dolche', 'Schwerter', 'Dagger'],
    fr: ['Aleister Crowley', 'poignards', 'épées'],
  },
  source: 'Aleister Crowley, The Vision and the Voice',
  verifiedAgainst: 'GC Wizard',
  preview: ['A', 'B', 'K'],
  glyphs: createFilledGlyphs([
    [
      'A',
      createDagger([22, 30], [22, 90]),
      createDagger([50, 10], [50, 70]),
      createDagger([78, 30], [78, 90]),
    ],
    ['B', createDagger([82, 28], [18, 28]), createDagger([82, 72], [18, 72])],
    ['C', createDagger([50, 16], [50, 84])],
    [
      'D',
      createDagger([90, 22], [30, 22]),
      createDagger([10, 50], [70, 50]),
      createDagger([90, 78], [30, 78]),
    ],
    [
      'E',
      createDagger([45, 8], [7, 46]),
      createDagger([68, 31], [30, 69]),
      createDagger([91, 54], [53, 92]),
    ],
    [
      'F',
      createDagger([22, 72], [22, 12]),
      createDagger([50, 90], [50, 30]),
      createDagger([78, 72], [78, 12]),
    ],
    [
      'G',
      createDagger([36, 6], [36, 48]),
      createDagger([36, 53], [36, 95]),
      createDagger([64, 30], [64, 72]),
    ],
    ['H', createDagger([50, 5], [50, 47]), createDagger([50, 95], [50, 53])],
    [
      'I',
      createDagger([54, 4], [54, 44]),
      createDagger([22, 50], [64, 50]),
      createDagger([54, 96], [54, 56]),
    ],
    ['J', createDagger([76, 12], [46, 42]), createDagger([36, 94], [36, 52])],
    [
      'K',
      createDagger([14, 12], [44, 42]),
      createDagger([86, 12], [56, 42]),
      createDagger([50, 94], [50, 52]),
    ],
    [
      'L',
      createDagger([22, 12], [22, 58]),
      createDagger([50, 12], [50, 58]),
      createDagger([78, 12], [78, 58]),
      createDagger([20, 76], [80, 76]),
    ],
    [
      'M',
      createDagger([50, 42], [50, 6]),
      createDagger([50, 92], [50, 58]),
      createDagger([10, 88], [47, 50]),
      createDagger([90, 88], [53, 50]),
    ],
    [
      'N',
      createDagger([10, 22], [56, 22]),
      createDagger([10, 50], [56, 50]),
      createDagger([10, 78], [56, 78]),
      createDagger([75, 82], [75, 20]),
    ],
    [
      'O',
      createDagger([10, 10], [47, 47]),
      createDagger([90, 10], [53, 47]),
      createDagger([10, 90], [47, 53]),
      createDagger([90, 90], [53, 53]),
      createDagger([50, 6], [50, 40]),
    ],
    [
      'P',
      createDagger([52, 10], [52, 78]),
      createDagger([12, 50], [76, 50]),
      createDagger([88, 76], [22, 76]),
    ],
    [
      'Q',
      createDagger([14, 16], [56, 58]),
      createDagger([88, 44], [46, 86]),
      createDagger([12, 56], [38, 82]),
    ],
    [
      'R',
      createDagger([42, 8], [42, 52]),
      createDagger([80, 20], [50, 50]),
      createDagger([80, 84], [50, 54]),
      createDagger([28, 95], [28, 53]),
    ],
    ['S', createDagger([50, 84], [50, 16])],
    [
      'T',
      createDagger([20, 20], [20, 80]),
      createDagger([50, 20], [50, 80]),
      createDagger([80, 20], [80, 80]),
    ],
    [
      'U',
      createDagger([48, 10], [8, 50]),
      createDagger([18, 82], [62, 38]),
      createDagger([90, 50], [50, 90]),
    ],
    [
      'V',
      createDagger([50, 12], [50, 78]),
      createDagger([26, 46], [26, 90]),
      createDagger([74, 46], [74, 90]),
    ],
    [
      'W',
      createDagger([14, 18], [14, 60]),
      createDagger([42, 18], [42, 60]),
      createDagger([70, 18], [70, 60]),
      createDagger([28, 82], [28, 40]),
      createDagger([56, 82], [56, 40]),
      createDagger([84, 82], [84, 40]),
    ],
    [
      'X',
      createDagger([44, 44], [8, 8]),
      createDagger([56, 44], [92, 8]),
      createDagger([44, 56], [8, 92]),
      createDagger([56, 56], [92, 92]),
    ],
    [
      'Y',
      createDagger([44, 12], [6, 50]),
      createDagger([56, 12], [94, 50]),
      createDagger([50, 38], [50, 94]),
    ],
    [
      'Z',
      createDagger([20, 20], [80, 20]),
      createDagger([20, 50], [80, 50]),
      createDagger([20, 80], [80, 80]),
    ],
  ]),
};
