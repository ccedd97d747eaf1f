/** Selects the most conventional of the ways to divide a mask into axes. */
import type {TextRange} from '../formulaError';
import {readAngleLayout, readGridLayout, readPlainLayout} from './axisLayout';
import type {AxisLayout} from './axisLayout';
import {
  listPrefixSplits,
  listSuffixSplits,
  listUnmarkedSplits,
  listUtmSplits,
} from './axisSplits';
import type {AxisSpan, AxisSplit} from './axisSplits';
import {calculatePenalty} from './layoutPenalty';

export interface TemplateLayout extends AxisSplit {
  /** One per span. */
  axes: AxisLayout[];
}

/** Returns null if `mask` is neither a coordinate, one axis nor a number. */
export function findTemplateLayout(mask: string): TemplateLayout | null {
  const splits = listSplits(mask);
  const pairSplits = splits.filter(({spans}) => spans.length === 2);
  const singleSplits = splits.filter(({spans}) => spans.length === 1);
  return selectLayout(mask, pairSplits) ?? selectLayout(mask, singleSplits);
}

function listSplits(mask: string): AxisSplit[] {
  const prefixSplits = listPrefixSplits(mask);
  if (prefixSplits.length > 0) {
    return prefixSplits;
  }
  return [
    ...listUnmarkedSplits(mask),
    ...listSuffixSplits(mask),
    ...listUtmSplits(mask),
  ];
}

/** Of two layouts with the same penalty, the earlier one wins. */
function selectLayout(
  mask: string,
  splits: readonly AxisSplit[],
): TemplateLayout | null {
  const layouts = splits
    .map(split => readLayout(mask, split))
    .filter(layout => layout !== null);
  if (layouts.length === 0) {
    return null;
  }
  return layouts.reduce((best, layout) =>
    calculatePenalty(mask, layout) < calculatePenalty(mask, best)
      ? layout
      : best,
  );
}

function readLayout(
  mask: string,
  {spans, utmZone}: AxisSplit,
): TemplateLayout | null {
  const axes =
    spans.length === 2
      ? (readAxes(mask, spans, readGridLayout) ??
        readAxes(mask, spans, readAngleLayout))
      : (readAxes(mask, spans, readAngleLayout) ??
        readAxes(mask, spans, readPlainLayout));
  return axes && (!utmZone || axes[0].format === 'grid')
    ? {spans, utmZone, axes}
    : null;
}

/** Returns null unless all `spans` have the same format. */
function readAxes(
  mask: string,
  spans: readonly AxisSpan[],
  readAxisLayout: (mask: string, range: TextRange) => AxisLayout | null,
): AxisLayout[] | null {
  const axes: AxisLayout[] = [];
  for (const {range} of spans) {
    const axis = readAxisLayout(mask, range);
    if (!axis || (axes.length > 0 && axis.format !== axes[0].format)) {
      return null;
    }
    axes.push(axis);
  }
  return axes;
}
