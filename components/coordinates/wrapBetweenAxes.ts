/** Makes the spaces within each axis of a formatted coordinate non-breaking. */
export function wrapBetweenAxes(coordinateText: string): string {
  return coordinateText.replace(/(?<![,/]) (?![NEW] )/g, '\u00a0');
}
