import type {Axis} from '../../axis';
import type {Magnitude} from './magnitude';

/** Angles without separators: DDMM.mmm, DDMMSS.s and DDMMmmm. */
const PACKED_LAYOUTS: Record<Axis, RegExp[]> = {
  lat: [
    /^(0?\d\d)(\d\d)(?:\.(\d+))?$/,
    /^(\d\d)(\d\d)(\d\d)(?:\.(\d+))?$/,
    /^(\d\d)(\d\d)(\d{3})$/,
  ],
  lon: [
    /^(\d{3}|\d\d(?=\d\d\.))(\d\d)(?:\.(\d+))?$/,
    /^([01]\d\d)(\d\d)(\d\d)(?:\.(\d+))?$/,
    /^(\d{3})(\d\d)(\d{3})$/,
  ],
};
const MAX_DEGREE_DIGIT_COUNT = 3;

/**
 * Splits an angle such as the "4651.284" of "N4651.284" into its components.
 * Returns null if the number is too long for degrees and fits no layout of
 * `hemisphereAxis`; without a hemisphere, no layout applies.
 */
export function unpackMagnitude(
  magnitude: Magnitude,
  hemisphereAxis: Axis | undefined,
): Magnitude | null {
  const {start, integerDigits, fractionDigits} = magnitude.components[0];
  if (integerDigits.length <= MAX_DEGREE_DIGIT_COUNT) {
    return magnitude;
  }
  if (!hemisphereAxis || magnitude.components.length > 1) {
    return null;
  }
  const digits = fractionDigits
    ? `${integerDigits}.${fractionDigits}`
    : integerDigits;
  const match = PACKED_LAYOUTS[hemisphereAxis]
    .map(layout => layout.exec(digits))
    .find(Boolean);
  if (!match) {
    return null;
  }
  const components = match.slice(1, -1).map(componentDigits => ({
    start,
    integerDigits: componentDigits,
    fractionDigits: '',
    hasUnit: false,
  }));
  components[components.length - 1].fractionDigits =
    match[match.length - 1] ?? '';
  return {...magnitude, components};
}
