import type {AxisLayout, FieldLayout} from './axisLayout';
import type {AxisSpan} from './axisSplits';
import {countSlots, hasOperator} from './maskTemplate';
import type {TemplateLayout} from './templateLayout';

/** The cost of each departure from how listings write a coordinate. */
const PENALTIES = {
  /** Degrees with a space or an operator: `E 08°`, `A / E08°`. */
  compoundDegrees: 6,
  /** Minutes with three slots or an operator: `8 2A`, `A - B`. */
  compoundMinutes: 6,
  /** Decimals that cannot yield three digits: `ABCD`, `12`, `A+`. */
  impossibleDecimals: 3,
  /** Decimals that need a two-digit value: `A(B×C)`. */
  shortDecimals: 1,
  /** `12.ABCE 008°` */
  markerAfterLetter: 4,
  /** `12.AB1E 008°` */
  markerAfterDigit: 2,
  /** Not for grid axes, which usually have none. */
  missingMarker: 3,
  /** `N 47° … E008°` */
  inconsistentSpacing: 2,
};

const SPACE_OR_OPERATOR = /[^\w#]/;

/** Returns how unusual `layout` is as a way to read `mask`. */
export function calculatePenalty(
  mask: string,
  {spans, axes}: TemplateLayout,
): number {
  let penalty = 0;
  axes.forEach((axis, index) => {
    penalty += calculateMarkerPenalty(mask, spans[index], axis);
    penalty += calculateAnglePenalty(axis);
  });
  if (axes.length === 1) {
    return penalty;
  }
  return axes[0].format === 'grid'
    ? penalty + calculateGridPenalty(axes[0].fields, axes[1].fields)
    : penalty + calculateSpacingPenalty(spans);
}

function calculateMarkerPenalty(
  mask: string,
  {marker}: AxisSpan,
  {format}: AxisLayout,
): number {
  if (!marker) {
    return format === 'grid' ? 0 : PENALTIES.missingMarker;
  }
  const previousCharacter = mask.charAt(marker.range.start - 1);
  if (/[a-z]/i.test(previousCharacter)) {
    return PENALTIES.markerAfterLetter;
  }
  return /[\d_]/.test(previousCharacter) ? PENALTIES.markerAfterDigit : 0;
}

function calculateAnglePenalty({format, fields}: AxisLayout): number {
  let penalty = 0;
  if (fields[0].role === 'degrees' && SPACE_OR_OPERATOR.test(fields[0].mask)) {
    penalty += PENALTIES.compoundDegrees;
  }
  if (format === 'dm') {
    const minutes = fields[1].mask;
    const isCompound = countSlots(minutes) > 2 || hasOperator(minutes);
    penalty += isCompound ? PENALTIES.compoundMinutes : 0;
    penalty += calculateDecimalsPenalty(fields[2]?.mask ?? '');
  }
  return penalty;
}

function calculateDecimalsPenalty(mask: string): number {
  if (hasOperator(mask)) {
    return /[\w²³]$/.test(mask) ? 0 : PENALTIES.impossibleDecimals;
  }
  const slotCount = countSlots(mask);
  if (slotCount === 3 || /^[a-z#]_*$/i.test(mask)) {
    return 0;
  }
  return slotCount === 2 && /[a-z#]/i.test(mask)
    ? PENALTIES.shortDecimals
    : PENALTIES.impossibleDecimals;
}

/** Easting and northing are grouped alike, above all in their first fields. */
function calculateGridPenalty(
  firstFields: readonly FieldLayout[],
  secondFields: readonly FieldLayout[],
): number {
  const fieldCount = Math.max(firstFields.length, secondFields.length);
  let penalty = 0;
  for (let index = 0; index < fieldCount; index++) {
    const slotDifference =
      countSlots(firstFields[index]?.mask ?? '') -
      countSlots(secondFields[index]?.mask ?? '');
    penalty += Math.abs(slotDifference) * (fieldCount - index);
  }
  return penalty;
}

function calculateSpacingPenalty(spans: readonly AxisSpan[]): number {
  const [isFirstTight, isSecondTight] = spans.map(
    ({marker, range}) => marker?.range.end === range.start,
  );
  return isFirstTight === isSecondTight ? 0 : PENALTIES.inconsistentSpacing;
}
