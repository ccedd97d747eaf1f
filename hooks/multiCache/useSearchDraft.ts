import {useMemo} from 'react';
import {z} from 'zod';
import {formatDegreesMinutes} from '../../domain/coordinates/formats/degreesMinutes';
import type {LatLon} from '../../domain/coordinates/types';
import {LENGTH_UNITS} from '../../domain/geodesy/units';
import {useSettings} from '../useSettings';
import {useToolDraft} from '../useToolDraft';

const draftSchema = z.object({
  /** The project or stage to which the other fields belong. */
  targetId: z.string().catch(''),
  /** The ends that were typed, as in `A.max=20;B.min=1`. */
  ranges: z.string().catch(''),
  checksumKind: z.enum(['digitSum', 'unknownSum']).catch('digitSum'),
  checksum: z.string().catch(''),
  radius: z.string().catch(''),
  radiusUnit: z.enum(LENGTH_UNITS).catch('m'),
  center: z.string().catch(''),
});

type SearchInputs = z.infer<typeof draftSchema>;

export interface SearchDraft {
  inputs: SearchInputs;
  updateInputs: (changes: Partial<SearchInputs>) => void;
}

/** Stores the ranges and filters until those of another target are edited. */
export function useSearchDraft(
  targetId: string,
  initialCenter: LatLon | null,
): SearchDraft {
  const {lengthUnit} = useSettings();
  const [draft, updateDraft] = useToolDraft('MissingValues', draftSchema);
  const defaults = useMemo(
    () =>
      draftSchema.parse({
        targetId,
        radiusUnit: lengthUnit,
        center: initialCenter ? formatDegreesMinutes(initialCenter) : '',
      }),
    [initialCenter, lengthUnit, targetId],
  );
  const inputs = draft.targetId === targetId ? draft : defaults;
  return {
    inputs,
    updateInputs: changes => updateDraft({...inputs, ...changes}),
  };
}
