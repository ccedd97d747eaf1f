/** Joins `lines` into text that wraps only between the axes. */
export function joinAxes(lines: readonly string[]): string {
  return lines.map(line => line.replace(/\s/g, '\u00a0')).join(' ');
}
