import {LARGE_UNITS} from '../geodesy/format';
import {convertFromMetres} from '../geodesy/units';
import type {LengthUnit} from '../geodesy/units';
import type {Viewport} from './mapLayer';
import type {MapResolution} from './mapResolution';
import {getMetresPerPixel} from './mercator';
import {getWorldSizePx, TILE_GRIDS} from './tileGrid';

export interface ScaleBar {
  /** 1, 2 or 5 times a power of ten, in `unit`. */
  length: number;
  unit: string;
  widthPx: number;
}

const MAX_WIDTH_PX = 120;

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
    ? createScaleBar(maxLength / largeUnit.size, largeUnit.symbol)
    : createScaleBar(maxLength, lengthUnit);
}

function createScaleBar(maxLength: number, unit: string): ScaleBar {
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const factor = [5, 2].find(value => value * magnitude <= maxLength) ?? 1;
  const length = factor * magnitude;
  return {length, unit, widthPx: (MAX_WIDTH_PX * length) / maxLength};
}
