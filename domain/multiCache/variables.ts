// prettier-ignore
export const VARIABLE_NAMES = [
  'A', 'B', 'C', 'D', 'E', 'F', 'G', 'H', 'I', 'J', 'K', 'L', 'M',
  'N', 'O', 'P', 'Q', 'R', 'S', 'T', 'U', 'V', 'W', 'X', 'Y', 'Z',
] as const;

export type VariableName = (typeof VARIABLE_NAMES)[number];

/** At most one `Value` per variable. */
export type VariableMap<Value> = Partial<Record<VariableName, Value>>;

export function isVariableName(text: string): text is VariableName {
  return text.length === 1 && text >= 'A' && text <= 'Z';
}

/** Returns `names` in alphabetical order, without duplicates. */
export function sortVariableNames(
  names: readonly VariableName[],
): VariableName[] {
  return [...new Set(names)].sort();
}
