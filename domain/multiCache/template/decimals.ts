/** Geocaching coordinates have minutes with exactly three decimals. */
import {MAX_DEGREES} from '../../coordinates/axis';
import type {TextRange} from '../formulaError';
import {calculateAxisValue} from './evaluateAxis';
import type {TemplateAxis} from './parseTemplate';

export interface DecimalsWarning {
  code: 'too-few-decimals' | 'too-many-decimals';
  range: TextRange;
}

const MINUTE_DECIMAL_COUNT = 3;
const DECIMALS_INDEX = 2;
const MINUTES_PER_DEGREE = 60;

/** Returns a warning if computed minutes lack exactly three decimals. */
export function checkDecimals(
  axis: TemplateAxis,
  fieldDigits: readonly string[],
): DecimalsWarning | null {
  const decimalCount = fieldDigits[DECIMALS_INDEX]?.length ?? 0;
  if (decimalCount === MINUTE_DECIMAL_COUNT || !hasComputedMinutes(axis)) {
    return null;
  }
  return {
    code:
      decimalCount < MINUTE_DECIMAL_COUNT
        ? 'too-few-decimals'
        : 'too-many-decimals',
    range: axis.fields[axis.fields.length - 1].range,
  };
}

/** Lists the field digits that `fieldDigits` can mean, the literal value first. */
export function listAxisReadings(
  axis: TemplateAxis,
  fieldDigits: string[],
): string[][] {
  const warning = checkDecimals(axis, fieldDigits);
  if (!warning || fieldDigits.length <= DECIMALS_INDEX) {
    return [fieldDigits];
  }
  return warning.code === 'too-few-decimals'
    ? listPaddedReadings(axis, fieldDigits)
    : [fieldDigits, ...listCarriedReadings(axis, fieldDigits)];
}

/** Returns an upper bound for the length of `listAxisReadings`. */
export function getMaxReadingCount(axis: TemplateAxis): number {
  // One slot gives 420 or 042; two slots can also give 402.
  const slotCount = countDecimalSlots(axis);
  return hasComputedMinutes(axis) && slotCount < MINUTE_DECIMAL_COUNT
    ? slotCount + 1
    : 1;
}

/** Returns whether the decimals exceed both three digits and their slots. */
export function hasSurplusDecimals(
  axis: TemplateAxis,
  fieldDigits: readonly string[],
): boolean {
  return (
    checkDecimals(axis, fieldDigits)?.code === 'too-many-decimals' &&
    fieldDigits[DECIMALS_INDEX].length > countDecimalSlots(axis)
  );
}

/** `12.42` is 12.420 or 12.042; from `12.4(A+B)` it may also be 12.402. */
function listPaddedReadings(
  axis: TemplateAxis,
  [degrees, minutes, decimals]: readonly string[],
): string[][] {
  const paddedDecimals = new Set([
    decimals.padEnd(MINUTE_DECIMAL_COUNT, '0'),
    decimals.padStart(MINUTE_DECIMAL_COUNT, '0'),
  ]);
  if (axis.fields[DECIMALS_INDEX].parts[1]?.kind === 'group') {
    paddedDecimals.add(`${decimals[0]}0${decimals[1]}`);
  }
  return Array.from(paddedDecimals, padded => [degrees, minutes, padded]);
}

/** One calculation counts thousandths of a minute: `22.812 + 345` is 23.157. */
function listCarriedReadings(
  axis: TemplateAxis,
  [degrees, minutes, decimals]: readonly string[],
): string[][] {
  const {parts} = axis.fields[DECIMALS_INDEX];
  if (parts.length > 1 || !['binary', 'group'].includes(parts[0].kind)) {
    return [];
  }
  const totalMinutes =
    Number(degrees) * MINUTES_PER_DEGREE +
    Number(minutes) +
    Number(decimals.slice(0, -MINUTE_DECIMAL_COUNT));
  const reading = [
    String(Math.floor(totalMinutes / MINUTES_PER_DEGREE)).padStart(
      degrees.length,
      '0',
    ),
    String(totalMinutes % MINUTES_PER_DEGREE).padStart(2, '0'),
    decimals.slice(-MINUTE_DECIMAL_COUNT),
  ];
  const isInRange =
    Math.abs(calculateAxisValue(axis, reading)) <= MAX_DEGREES[axis.axis];
  return isInRange ? [reading] : [];
}

function countDecimalSlots({fields}: TemplateAxis): number {
  return (fields[DECIMALS_INDEX]?.parts ?? []).reduce(
    (count, part) => count + (part.kind === 'integer' ? part.digits.length : 1),
    0,
  );
}

function hasComputedMinutes({format, fields}: TemplateAxis): boolean {
  return (
    format === 'dm' &&
    fields.some(
      ({role, parts}) =>
        role !== 'degrees' && parts.some(part => part.kind !== 'integer'),
    )
  );
}
