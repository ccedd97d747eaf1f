import type {AngleNotation} from '../../formatAngle';

/** The degrees, minutes or seconds of an angle, as written. */
export interface Component {
  start: number;
  integerDigits: string;
  fractionDigits: string;
  hasUnit: boolean;
}

/** The digits of an angle, without its sign and hemisphere. */
export interface Magnitude {
  start: number;
  end: number;
  /** Degrees, then optionally minutes, then optionally seconds. */
  components: Component[];
  /** Whether it has surplus decimal points, as a date has, or a space within its minutes. */
  isMalformed: boolean;
}

/** Listings write minutes with this many decimals. */
export const LISTING_DECIMAL_COUNT = 3;

const NOTATIONS: AngleNotation[] = ['dd', 'dm', 'dms'];

export function getNotation({components}: Magnitude): AngleNotation {
  return NOTATIONS[components.length - 1];
}

export function getLastComponent({components}: Magnitude): Component {
  return components[components.length - 1];
}

export function countDecimals(magnitude: Magnitude): number {
  return getLastComponent(magnitude).fractionDigits.length;
}

export function hasDegreeSign({components}: Magnitude): boolean {
  return components[0].hasUnit;
}

export function hasMinutes({components}: Magnitude): boolean {
  return components.length > 1;
}

/** Whether `magnitude` is more than a whole number, such as the 2 in "S2". */
export function hasAngleSyntax(magnitude: Magnitude): boolean {
  return (
    hasDegreeSign(magnitude) ||
    hasMinutes(magnitude) ||
    countDecimals(magnitude) > 0
  );
}
