import type {Axis} from '../../axis';
import {filterMarkers} from './readGap';
import type {Gap, Marker} from './readGap';

/** The markers of the first and the second angle of a pair. */
interface MarkerPair {
  first?: Marker;
  second?: Marker;
}

/** The text around and between the two angles of a pair. */
export interface PairGaps {
  before: Gap;
  between: Gap;
  after: Gap;
}

/** WKT, GeoJSON and KML put the longitude first. */
const LONGITUDE_FIRST_SYNTAX =
  /(?:POINT ?Z? ?\(|"coordinates" ?: ?\[|<coordinates>) ?-?$/;

/**
 * Returns the ways in which the hemispheres in `gaps` can belong to the two
 * angles: usually one, two if both prefixes and suffixes fit, or none.
 */
export function assignHemispheres(gaps: PairGaps): MarkerPair[] {
  const prefix = filterMarkers(gaps.before.trailingMarkers, 'hemisphere').pop();
  const inner = filterMarkers(gaps.between.leadingMarkers, 'hemisphere');
  const suffix: Marker | undefined = filterMarkers(
    gaps.after.leadingMarkers,
    'hemisphere',
  )[0];
  switch (inner.length) {
    case 0:
      return [assignOuterHemispheres(prefix, suffix, gaps)];
    case 1:
      return assignInnerHemisphere(prefix, inner[0], suffix, gaps);
    case 2:
      return prefix?.isLetter || suffix?.isLetter
        ? []
        : [{first: inner[0], second: inner[1]}];
    default:
      return [];
  }
}

/** Returns the axes that labels such as "lat" give to the two angles. */
export function assignLabels({before, between, after}: PairGaps): {
  first?: Axis;
  second?: Axis;
} {
  if (before.hasProse && LONGITUDE_FIRST_SYNTAX.test(before.text)) {
    return {first: 'lon'};
  }
  const prefixes = filterMarkers(before.trailingMarkers, 'label');
  const inner = filterMarkers(between.leadingMarkers, 'label');
  const suffixes = filterMarkers(after.leadingMarkers, 'label');
  const labels = (inner.length > 0 ? prefixes.slice(-1) : prefixes).concat(
    inner,
    suffixes,
  );
  if (labels.length >= 2) {
    return {first: labels[0].axis, second: labels[1].axis};
  }
  // A single label beside prose is a word of that prose: "a long walk".
  return {
    first: before.hasProse ? undefined : prefixes[0]?.axis,
    second: after.hasProse ? undefined : suffixes[0]?.axis,
  };
}

/** Skips the prose in "Parkplatz Nord 46.8, 9.2" and "46.8, 9.2 west of it". */
function assignOuterHemispheres(
  prefix: Marker | undefined,
  suffix: Marker | undefined,
  {before, after}: PairGaps,
): MarkerPair {
  const isPrefixProse = isProseWord(prefix, before) && prefix?.signs[0] === 1;
  return {
    first: isPrefixProse ? undefined : prefix,
    second: isProseWord(suffix, after) ? undefined : suffix,
  };
}

function assignInnerHemisphere(
  prefix: Marker | undefined,
  inner: Marker,
  suffix: Marker | undefined,
  gaps: PairGaps,
): MarkerPair[] {
  const asPrefixes = {first: prefix, second: inner};
  const asSuffixes = {first: inner, second: suffix};
  if (!prefix && !suffix) {
    return [inner.axis === 'lat' ? asSuffixes : asPrefixes];
  }
  const prefixScore = scorePartner(prefix, inner);
  const suffixScore = scorePartner(suffix, inner);
  if (prefixScore !== suffixScore) {
    return [prefixScore > suffixScore ? asPrefixes : asSuffixes];
  }
  if (inner.axis === 'lon') {
    return [asPrefixes];
  }
  // In "la cache est 46° nord, 7° est" the first "est" is the verb.
  return isProseWord(prefix, gaps.before) && !gaps.after.hasProse
    ? [asSuffixes]
    : [asSuffixes, asPrefixes];
}

/** A partner should name the other axis and be spelled in the same style. */
function scorePartner(partner: Marker | undefined, marker: Marker): number {
  if (!partner) {
    return 0;
  }
  if (partner.axis === marker.axis) {
    return 1;
  }
  return partner.isLetter === marker.isLetter ? 3 : 2;
}

function isProseWord(marker: Marker | undefined, gap: Gap): boolean {
  return marker !== undefined && !marker.isLetter && gap.hasProse;
}
