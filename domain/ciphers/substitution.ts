const ASCII_CODE_COUNT = 128;

/** The replacement code of each ASCII code. */
export type SubstitutionTable = readonly number[];

/** Maps each of `alphabets` to the result of `permute`, and every other character to itself. */
export function createSubstitutionTable(
  alphabets: readonly string[],
  permute: (alphabet: string) => string,
): SubstitutionTable {
  const table = Array.from({length: ASCII_CODE_COUNT}, (_, code) => code);
  for (const alphabet of alphabets) {
    const replacements = permute(alphabet);
    for (let index = 0; index < alphabet.length; index++) {
      table[alphabet.charCodeAt(index)] = replacements.charCodeAt(index);
    }
  }
  return table;
}

export function applySubstitution(
  text: string,
  table: SubstitutionTable,
): string {
  const codes: number[] = new Array(text.length);
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    codes[index] = code < ASCII_CODE_COUNT ? table[code] : code;
  }
  return String.fromCharCode.apply(null, codes);
}
