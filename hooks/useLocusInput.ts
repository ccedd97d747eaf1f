import {z} from 'zod';
import type {Locus} from '../domain/geodesy/locus';
import {parseBearing, parseDistance} from '../domain/geodesy/parseMeasurement';
import type {Measurement} from '../domain/geodesy/parseMeasurement';
import {ANGLE_UNITS, LENGTH_UNITS} from '../domain/geodesy/units';
import type {LengthUnit} from '../domain/geodesy/units';
import {useCoordinateInput} from './useCoordinateInput';
import type {CoordinateInput} from './useCoordinateInput';
import {useSettings} from './useSettings';
import {useToolDraft} from './useToolDraft';

const draftSchema = z.object({
  origin: z.string().catch(''),
  bearing: z.string().catch(''),
  angleUnit: z.enum(ANGLE_UNITS).catch('deg'),
  radius: z.string().catch(''),
  /** Empty follows the setting; a typed radius keeps the unit it was typed in. */
  lengthUnit: z.enum(['', ...LENGTH_UNITS]).catch(''),
});

type LocusDraft = z.infer<typeof draftSchema>;

export interface LocusInput {
  pointName: string;
  kind: Locus['kind'];
  draft: LocusDraft;
  updateDraft: (changes: Partial<LocusDraft>) => void;
  clearDraft: () => void;
  isEmpty: boolean;
  origin: CoordinateInput;
  lengthUnit: LengthUnit;
  /** The bearing or the radius, according to the kind of the locus. */
  measurement: Measurement;
  /** Null until the origin and the measurement are valid. */
  locus: Locus | null;
}

/** The stored inputs for the bearing or circle from the point `pointName`. */
export function useLocusInput(
  pointName: string,
  kind: Locus['kind'],
): LocusInput {
  const settings = useSettings();
  const [draft, updateDraft] = useToolDraft(
    `Intersection${pointName}`,
    draftSchema,
  );
  const {angleUnit} = draft;
  const origin = useCoordinateInput(draft.origin);
  const lengthUnit = draft.lengthUnit || settings.lengthUnit;
  const measurement =
    kind === 'bearing'
      ? parseBearing(draft.bearing, angleUnit)
      : parseDistance(draft.radius, lengthUnit);

  function createLocus(): Locus | null {
    if (!origin.point || !measurement.ok) {
      return null;
    }
    return kind === 'bearing'
      ? {kind, origin: origin.point, bearingDeg: measurement.value}
      : {kind, origin: origin.point, radiusM: measurement.value};
  }

  return {
    pointName,
    kind,
    draft,
    updateDraft,
    clearDraft: () => updateDraft(draftSchema.parse({angleUnit})),
    isEmpty: !draft.origin && !draft.bearing && !draft.radius,
    origin,
    lengthUnit,
    measurement,
    locus: createLocus(),
  };
}
