import {OFFSET_TO_LV95} from '../../coordinates/formats/swissLv03';
import {parseCoordinate} from '../../coordinates/parseCoordinate';
import {convertFromSwissGrid} from '../../coordinates/swissGrid';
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
  if (!utmZone) {
    return locateSwissPoint(firstValue, secondValue);
  }
  return marker?.axis === 'lat'
    ? locateUtmPoint(utmZone, secondValue, firstValue)
    : locateUtmPoint(utmZone, firstValue, secondValue);
}

/** Every Swiss easting exceeds every northing, and only LV95 has seven digits. */
function locateSwissPoint(
  firstValue: number,
  secondValue: number,
): LatLon | null {
  const easting = Math.max(firstValue, secondValue);
  const northing = Math.min(firstValue, secondValue);
  const result = convertFromSwissGrid(
    easting >= 1_000_000
      ? {easting, northing}
      : {
          easting: easting + OFFSET_TO_LV95.easting,
          northing: northing + OFFSET_TO_LV95.northing,
        },
  );
  return result.ok ? result.value : null;
}

function locateUtmPoint(
  zone: string,
  easting: number,
  northing: number,
): LatLon | null {
  // An easting has six digits; smaller numbers could parse as degrees.
  if (easting < 100_000) {
    return null;
  }
  const result = parseCoordinate(`${zone} E ${easting} N ${northing}`);
  return result.ok ? {lat: result.value.lat, lon: result.value.lon} : null;
}
