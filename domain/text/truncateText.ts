/** Cuts `text` after `maxLength` code units, never inside a surrogate pair, and marks the cut. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength
    ? text
    : `${text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '')}…`;
}
