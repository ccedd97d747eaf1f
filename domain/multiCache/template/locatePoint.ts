import {parseCoordinate} from '../../coordinates/parseCoordinate';
import type {LatLon} from '../../coordinates/types';
import type {TextRange} from '../formulaError';
import type {ParsedTemplate} from './parseTemplate';

/** Why a template yields text but no position, whatever its values are. */
export type PositionProblem =
  | {code: 'missing-latitude' | 'missing-longitude'}
  | {code: 'ambiguous-hemisphere'; range: TextRange};

export function findPositionProblem({
  axes,
}: ParsedTemplate): PositionProblem | null {
  if (axes.length === 1) {
    return axes[0].axis === 'lat'
      ? {code: 'missing-longitude'}
      : {code: 'missing-latitude'};
  }
  const marker = axes.find(axis => axis.marker?.letter === 'O')?.marker;
  return marker && axes[0].format !== 'grid'
    ? {code: 'ambiguous-hemisphere', range: marker.range}
    : null;
}

/**
 * Combines the values of both axes of `template`, which has no
 * `PositionProblem`. Returns null for grid values outside their grid.
 */
export function locatePoint(
  {axes, utmZone}: ParsedTemplate,
  firstValue: number,
  secondValue: number,
): LatLon | null {
  const {format, axis, marker} = axes[0];
  if (format !== 'grid') {
    return axis === 'lat'
      ? {lat: firstValue, lon: secondValue}
      : {lat: secondValue, lon: firstValue};
  }
  const [easting, northing] =
    marker?.axis === 'lat'
      ? [secondValue, firstValue]
      : [firstValue, secondValue];
  // Smaller numbers would parse as decimal degrees.
  if (Math.min(easting, northing) < 1000) {
    return null;
  }
  const result = parseCoordinate(
    utmZone
      ? `${utmZone} E ${easting} N ${northing}`
      : `${easting} / ${String(northing).padStart(6, '0')}`,
  );
  return result.ok ? {lat: result.value.lat, lon: result.value.lon} : null;
}
