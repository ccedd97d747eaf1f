import {useMemo, useState} from 'react';
import {formatDegreesMinutes} from '../../domain/coordinates/formats/degreesMinutes';
import type {LatLon} from '../../domain/coordinates/types';
import {parseDistance} from '../../domain/geodesy/parseMeasurement';
import type {Measurement} from '../../domain/geodesy/parseMeasurement';
import type {LengthUnit} from '../../domain/geodesy/units';
import type {SearchFilters} from '../../domain/multiCache/search/searchCandidates';
import {useCoordinateInput} from '../useCoordinateInput';
import type {CoordinateInput} from '../useCoordinateInput';
import {useSettings} from '../useSettings';

interface FilterInputs {
  checksumKind: 'digitSum' | 'unknownSum';
  checksum: string;
  radius: string;
  radiusUnit: LengthUnit;
  center: string;
}

export interface FilterForm {
  inputs: FilterInputs;
  updateInputs: (changes: Partial<FilterInputs>) => void;
  hasInvalidChecksum: boolean;
  radius: Measurement;
  center: CoordinateInput;
  /** Null while a filter is invalid or incomplete. */
  filters: SearchFilters | null;
}

export function useSearchFilters(initialCenter: LatLon | null): FilterForm {
  const {lengthUnit} = useSettings();
  const [inputs, setInputs] = useState<FilterInputs>({
    checksumKind: 'digitSum',
    checksum: '',
    radius: '',
    radiusUnit: lengthUnit,
    center: initialCenter ? formatDegreesMinutes(initialCenter) : '',
  });
  const center = useCoordinateInput(inputs.center);
  // Following the GPS would restart the search at every fix.
  if (center.locationStatus === 'live' && center.point) {
    setInputs({...inputs, center: formatDegreesMinutes(center.point)});
  }

  const {checksumKind} = inputs;
  const checksum = inputs.checksum.trim();
  const hasInvalidChecksum = /\D/.test(checksum);
  const radius = parseDistance(inputs.radius, inputs.radiusUnit);
  const radiusM = radius.ok ? radius.value : null;
  const hasRadius = inputs.radius.trim() !== '';

  const filters = useMemo(() => {
    if (hasInvalidChecksum) {
      return null;
    }
    const sumFilter = checksum ? {[checksumKind]: Number(checksum)} : {};
    if (!hasRadius) {
      return sumFilter;
    }
    return radiusM !== null && center.point
      ? {...sumFilter, area: {center: center.point, radiusM}}
      : null;
  }, [
    center.point,
    checksum,
    checksumKind,
    hasInvalidChecksum,
    hasRadius,
    radiusM,
  ]);

  return {
    inputs,
    updateInputs: changes => setInputs(current => ({...current, ...changes})),
    hasInvalidChecksum,
    radius,
    center,
    filters,
  };
}
