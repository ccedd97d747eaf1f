import {useEffect, useMemo} from 'react';
import {formatDegreesMinutes} from '../../domain/coordinates/formats/degreesMinutes';
import {parseDistance} from '../../domain/geodesy/parseMeasurement';
import type {Measurement} from '../../domain/geodesy/parseMeasurement';
import type {SearchFilters} from '../../domain/multiCache/search/searchCandidates';
import {useCoordinateInput} from '../useCoordinateInput';
import type {CoordinateInput} from '../useCoordinateInput';
import type {SearchDraft} from './useSearchDraft';

export interface FilterForm extends SearchDraft {
  hasInvalidChecksum: boolean;
  radius: Measurement;
  center: CoordinateInput;
  /** Null while a filter is invalid or incomplete. */
  filters: SearchFilters | null;
}

export function useSearchFilters({
  inputs,
  updateInputs,
}: SearchDraft): FilterForm {
  const center = useCoordinateInput(inputs.center);
  const liveCenter = center.locationStatus === 'live' ? center.point : null;

  useEffect(() => {
    // Following the GPS would restart the search at every fix.
    if (liveCenter) {
      updateInputs({center: formatDegreesMinutes(liveCenter)});
    }
  }, [liveCenter, updateInputs]);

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

  return {inputs, updateInputs, hasInvalidChecksum, radius, center, filters};
}
