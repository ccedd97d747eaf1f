import type {Axis} from '../../coordinates/axis';
import {createSuccess} from '../../result';
import {listVariableNames} from '../expression/expression';
import type {Expression} from '../expression/expression';
import {parseExpressionInRange} from '../expression/parseExpression';
import {isDigit, skipDigits} from '../expression/tokenize';

import {createFormulaFailure} from '../formulaError';
import type {FormulaResult, TextRange} from '../formulaError';
import {MAX_TEMPLATE_LENGTH} from '../limits';

import type {VariableName} from '../variables';
import type {AxisFormat, FieldLayout, FieldRole} from './axisLayout';
import type {AxisSpan} from './axisSplits';
import type {HemisphereMarker} from './hemisphereMarkers';
import {hasOperator, maskTemplate, normalizeTemplate} from './maskTemplate';
import {findTemplateLayout} from './templateLayout';

/** A run of digits in the result, such as the minutes. */
export interface TemplateField {
  role: FieldRole;
  range: TextRange;
  /** Literal digits, variables and groups, whose digits are concatenated. */
  parts: Expression[];
}

export interface TemplateAxis {
  /** Meaningful for angles only. */
  axis: Axis;
  format: AxisFormat;
  isNegative: boolean;
  marker: HemisphereMarker | null;
  /** Includes the hemisphere or sign. */
  range: TextRange;
  fields: TemplateField[];
}

export interface ParsedTemplate {
  source: string;
  /** One or two axes, in text order. */
  axes: TemplateAxis[];
  utmZone?: string;
  /** The parts of all fields. */
  parts: Expression[];
  variableNames: VariableName[];
}

/** Parses a coordinate formula such as `N 47° 2A.B(C+1)0 E 008° 32.DEF`. */
export function parseTemplate(source: string): FormulaResult<ParsedTemplate> {
  const fullRange = {start: 0, end: source.length};
  if (source.length > MAX_TEMPLATE_LENGTH) {
    return createFormulaFailure('too-long', fullRange);
  }
  const text = normalizeTemplate(source);
  if (text.trim() === '') {
    return createFormulaFailure('empty-input', fullRange);
  }
  const mask = maskTemplate(text);
  if (!mask.ok) {
    return mask;
  }
  const layout = findTemplateLayout(mask.value);
  if (!layout) {
    return createFormulaFailure('unrecognized-layout', fullRange);
  }
  const axes: TemplateAxis[] = [];
  const allParts: Expression[] = [];
  for (const {format, fields: fieldLayouts} of layout.axes) {
    const fields: TemplateField[] = [];
    for (const field of fieldLayouts) {
      const parts = parseParts(text, field);
      if (!parts.ok) {
        return parts;
      }
      fields.push({role: field.role, range: field.range, parts: parts.value});
      allParts.push(...parts.value);
    }
    const index = axes.length;
    axes.push(createAxis(layout.spans[index], index, format, fields));
  }
  return createSuccess({
    source,
    axes,
    utmZone: layout.utmZone,
    parts: allParts,
    variableNames: listVariableNames(allParts),
  });
}

function createAxis(
  {marker, range, hasMinusSign}: AxisSpan,
  axisIndex: number,
  format: AxisFormat,
  fields: TemplateField[],
): TemplateAxis {
  const signedStart = hasMinusSign ? range.start - 1 : range.start;
  return {
    axis: marker?.axis ?? (axisIndex === 0 ? 'lat' : 'lon'),
    format,
    isNegative:
      hasMinusSign || marker?.letter === 'S' || marker?.letter === 'W',
    marker,
    range: {
      start: Math.min(signedStart, marker?.range.start ?? Infinity),
      end: Math.max(range.end, marker?.range.end ?? 0),
    },
    fields,
  };
}

/** A field with an operator outside brackets is one expression. */
function parseParts(
  text: string,
  field: FieldLayout,
): FormulaResult<Expression[]> {
  if (hasOperator(field.mask)) {
    const expression = parseExpressionInRange(text, field.range);
    return expression.ok ? createSuccess([expression.value]) : expression;
  }
  const parts: Expression[] = [];
  for (const range of listPartRanges(field)) {
    const part = parsePart(text, range);
    if (!part.ok) {
      return part;
    }
    parts.push(part.value);
  }
  return createSuccess(parts);
}

/** A part is a run of digits, one letter or one group. */
function listPartRanges({mask, range}: FieldLayout): TextRange[] {
  const ranges: TextRange[] = [];
  let start = 0;
  while (start < mask.length) {
    let end = Math.max(skipDigits(mask, start), start + 1);
    while (mask.charAt(end) === '_') {
      end++;
    }
    if (mask[start] !== ' ') {
      ranges.push({start: range.start + start, end: range.start + end});
    }
    start = end;
  }
  return ranges;
}

function parsePart(text: string, range: TextRange): FormulaResult<Expression> {
  if (!isDigit(text[range.start])) {
    return parseExpressionInRange(text, range);
  }
  const digits = text.slice(range.start, range.end);
  return createSuccess({kind: 'integer', range, digits});
}
