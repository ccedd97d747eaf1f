const AXIS_BOUNDARY = /(?<=[,/]) | (?=[NEW] )/;
/** A longer axis does not fit on one line of a card at 200 % text size. */
const MAX_UNBROKEN_LENGTH = 14;

/** Makes a formatted coordinate break between its axes rather than within one. */
export function wrapBetweenAxes(coordinateText: string): string {
  const axes = coordinateText.split(AXIS_BOUNDARY);
  return axes.some(axis => axis.length > MAX_UNBROKEN_LENGTH)
    ? axes.join('\n')
    : axes.map(axis => axis.replace(/ /g, '\u00a0')).join(' ');
}
