/** Splits `text` into chunks of `chunkLength` characters. The last one may be shorter. */
export function splitIntoChunks(text: string, chunkLength: number): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length; start += chunkLength) {
    chunks.push(text.slice(start, start + chunkLength));
  }
  return chunks;
}
