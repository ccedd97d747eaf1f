import fc from 'fast-check';
import {
  loadCodeTable,
  loadCodeTableIndex,
} from '../../assets/code-tables/loader';
import {parseKeyPresses, serializeKeyPresses} from './keyPresses';

const pigpen = loadCodeTable('pigpen');

describe('parseKeyPresses', () => {
  it('restores every key of every table', () => {
    for (const table of loadCodeTableIndex().map(({id}) => loadCodeTable(id))) {
      const keyPresses = table.symbols.flatMap(symbol => [
        {symbol},
        {symbol, reading: symbol.digit},
        {symbol: null},
      ]);

      const serialized = serializeKeyPresses(keyPresses);

      expect(parseKeyPresses(table, serialized)).toEqual(keyPresses);
    }
  });

  it('returns no key press for an empty string', () => {
    expect(parseKeyPresses(pigpen, '')).toEqual([]);
  });

  it('skips a symbol that the table lacks', () => {
    const keyPresses = parseKeyPresses(pigpen, 'A\nSCH\nB');

    expect(serializeKeyPresses(keyPresses)).toBe('A\nB');
  });

  it('returns only keys of the table for arbitrary records', () => {
    fc.assert(
      fc.property(fc.array(fc.string({maxLength: 2})), records =>
        parseKeyPresses(pigpen, records.join('\n')).every(
          ({symbol}) => symbol === null || pigpen.symbols.includes(symbol),
        ),
      ),
    );
  });
});
