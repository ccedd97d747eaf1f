import {convertFromMetres, type LengthUnit} from '../geodesy/units';
import type {Viewport} from './mapLayer';
import type {MapResolution} from './mapResolution';
import {getMetresPerPixel} from './mercator';
import {getWorldSizePx, TILE_GRIDS} from './tileGrid';

export interface ScaleBar {
  /** 1, 2 or 5 times a power of ten, in `unit`. */
  length: number;
  unit: LengthUnit | 'km' | 'mi';
  widthPx: number;
}

const MAX_WIDTH_PX = 120;

const LARGE_UNITS = {
  m: {unit: 'km', size: 1000},
  ft: {unit: 'mi', size: 5280},
} as const;

/** Returns the longest round length that spans at most 120 px at the centre. */
export function calculateScaleBar(
  {center, zoom}: Viewport,
  resolution: MapResolution,
  lengthUnit: LengthUnit,
): ScaleBar {
  const worldSizePx = getWorldSizePx(TILE_GRIDS[resolution], zoom);
  const maxLengthM = MAX_WIDTH_PX * getMetresPerPixel(center.lat, worldSizePx);
  const maxLength = convertFromMetres(maxLengthM, lengthUnit);
  const largeUnit = LARGE_UNITS[lengthUnit];
  return maxLength >= largeUnit.size
    ? createScaleBar(maxLength / largeUnit.size, largeUnit.unit)
    : createScaleBar(maxLength, lengthUnit);
}

function createScaleBar(maxLength: number, unit: ScaleBar['unit']): ScaleBar {
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const factor = [5, 2].find(value => value * magnitude <= maxLength) ?? 1;
  const length = factor * magnitude;
  return {length, unit, widthPx: (MAX_WIDTH_PX * length) / maxLength};
}
