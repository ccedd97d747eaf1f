import fc from 'fast-check';
import {
  loadCodeTable,
  loadCodeTableIndex,
} from '../../assets/code-tables/loader';
import {createExampleText} from './createExampleText';
import {decodeKeyPresses} from './decodeKeyPresses';
import {encodeText} from './encodeText';

function listReadings(table) {
  return table.symbols
    .filter(symbol => !symbol.isControl)
    .flatMap(symbol => [
      symbol.plain,
      symbol.digit ?? [],
      symbol.plaintextAlternatives ?? [],
    ])
    .flat();
}

/** Taps the symbols of `tokens` as a reader would, who knows only the position of the switch. */
function decodeTokens(table, tokens) {
  const hasSwitch = table.digitMode?.kind === 'switch';
  const keyPresses = tokens.map(({symbol = null, text}) => ({
    symbol,
    reading: hasSwitch && text === symbol?.digit ? text : undefined,
  }));
  return decodeKeyPresses(table, keyPresses).tokens;
}

/** Returns the decoded text, with a listed alternative wherever one was encoded. */
function encodeAndDecode(table, text) {
  const encodedTokens = encodeText(table, text);
  return decodeTokens(table, encodedTokens)
    .map(({symbol, text: decodedText}, index) => {
      if (!symbol) {
        return ' ';
      }
      const encodedText = encodedTokens[index].text;
      const isAlternative =
        decodedText === symbol.plain &&
        symbol.plaintextAlternatives?.includes(encodedText);
      return isAlternative ? encodedText : decodedText;
    })
    .join('');
}

describe.each(loadCodeTableIndex().map(({id}) => id))('%s', tableId => {
  const table = loadCodeTable(tableId);

  it('decodes any encoded text to itself or a listed alternative', () => {
    const readings = [...listReadings(table), ' '];

    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(...readings), {minLength: 20}),
        parts => {
          const text = parts.join(table.separator ?? '');

          expect(encodeAndDecode(table, text)).toBe(text);
        },
      ),
      {numRuns: 25, examples: [[readings]]},
    );
  });

  it('encodes its example text completely', () => {
    const tokens = encodeText(table, createExampleText(table));

    expect(tokens.map(({kind}) => kind)).not.toContain('passThrough');
  });
});
