/** Geocaching coordinates have minutes with exactly three decimals. */
import type {TextRange} from '../formulaError';
import type {TemplateAxis} from './parseTemplate';

const MINUTE_DECIMAL_COUNT = 3;

export interface DecimalsWarning {
  code: 'too-few-decimals' | 'too-many-decimals';
  range: TextRange;
}

/**
 * Where zeros complete short decimals. For `5(A×B)` = 56 these give 560, 056
 * and 506. Unless a group ends the decimals, the last two are the same.
 */
export const PADDINGS = ['trailing', 'leading', 'beforeLastGroup'] as const;
type Padding = (typeof PADDINGS)[number];

const DECIMALS_INDEX = 2;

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

/** Returns `fieldDigits` with short computed decimals completed by zeros. */
export function padDecimals(
  axis: TemplateAxis,
  fieldDigits: string[],
  padding: Padding,
): string[] {
  if (
    fieldDigits.length <= DECIMALS_INDEX ||
    checkDecimals(axis, fieldDigits)?.code !== 'too-few-decimals'
  ) {
    return fieldDigits;
  }
  const [degrees, minutes, decimals] = fieldDigits;
  if (padding === 'trailing') {
    return [degrees, minutes, decimals.padEnd(MINUTE_DECIMAL_COUNT, '0')];
  }
  // Two parts that yield fewer than three digits yield one digit each.
  const secondPart = axis.fields[DECIMALS_INDEX].parts[1];
  if (padding === 'beforeLastGroup' && secondPart?.kind === 'group') {
    return [degrees, minutes, `${decimals[0]}0${decimals[1]}`];
  }
  return [degrees, minutes, decimals.padStart(MINUTE_DECIMAL_COUNT, '0')];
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

/** Returns whether the decimals exceed both three digits and their slots. */
export function hasOverflowingDecimals(
  axis: TemplateAxis,
  fieldDigits: readonly string[],
): boolean {
  return (
    checkDecimals(axis, fieldDigits)?.code === 'too-many-decimals' &&
    fieldDigits[DECIMALS_INDEX].length >
      axis.fields[DECIMALS_INDEX].parts.reduce(
        (count, part) =>
          count + (part.kind === 'integer' ? part.digits.length : 1),
        0,
      )
  );
}
