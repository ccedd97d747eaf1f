/** The distance between neighbouring rows and between neighbouring columns. */
export const GRID_SPACING_DEG = 0.5;

/** Rows run from latitude −90° to 90°, both included. */
export const GRID_ROW_COUNT = 180 / GRID_SPACING_DEG + 1;

/** Columns run from longitude −180° to 180°, both included. */
export const GRID_COLUMN_COUNT = 360 / GRID_SPACING_DEG + 1;

const ZERO_DELTA_CHAR_CODE = 'A'.charCodeAt(0);

/**
 * Geoid heights along one parallel in whole metres. Delta encoding keeps each
 * height in one ASCII character, which takes one byte of Hermes bytecode.
 */
export interface GeoidRow {
  firstHeightM: number;
  /** Character `index` encodes the height of column `index + 1` minus that of column `index`. */
  deltas: string;
}

export function encodeGeoidRow(heightsM: readonly number[]): GeoidRow {
  const charCodes = heightsM
    .slice(1)
    .map((heightM, index) => ZERO_DELTA_CHAR_CODE + heightM - heightsM[index]);
  return {firstHeightM: heightsM[0], deltas: String.fromCharCode(...charCodes)};
}

export function decodeGeoidHeight(row: GeoidRow, columnIndex: number): number {
  let heightM = row.firstHeightM;
  for (let index = 0; index < columnIndex; index++) {
    heightM += row.deltas.charCodeAt(index) - ZERO_DELTA_CHAR_CODE;
  }
  return heightM;
}
