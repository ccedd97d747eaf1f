import {decodeDescriptor} from './sparseDescriptor';
import type {SparseDescriptor} from './sparseDescriptor';

/** By table id, then by symbol index: the encoded descriptor of each way to draw the symbol. */
export type EncodedShapeIndex = Record<string, string[][]>;

export interface TableShapes {
  tableId: string;
  shapes: {symbolIndex: number; descriptor: SparseDescriptor}[];
}

let cachedIndex: TableShapes[] | undefined;

function decodeShapeIndex(encodedIndex: EncodedShapeIndex): TableShapes[] {
  return Object.entries(encodedIndex).map(([tableId, symbols]) => ({
    tableId,
    shapes: symbols.flatMap((variants, symbolIndex) =>
      variants.map(text => ({symbolIndex, descriptor: decodeDescriptor(text)})),
    ),
  }));
}

/** Returns the shapes of all tables that are not colour-only. The first call loads them. */
export function loadShapeIndex(): TableShapes[] {
  cachedIndex ??= decodeShapeIndex(
    require('../../assets/generated/shapeDescriptors.json'),
  );
  return cachedIndex;
}
