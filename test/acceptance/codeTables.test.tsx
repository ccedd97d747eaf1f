import {fireEvent, screen, within} from '@testing-library/react-native';
import {
  loadCodeTable,
  loadCodeTableIndex,
} from '../../assets/code-tables/loader';
import {LIGHT_PALETTE} from '../../assets/palette';
import {
  getDecodedText,
  listEncodedSymbols,
  openCodeTable,
  pressKeys,
  renderCodeTable,
} from '../codeTableActions';
import {createFakeNetworkMonitor} from '../fakes/createFakeServices';
import {enterText, renderApp} from '../renderApp';

const TABLES = loadCodeTableIndex().map(({id}) => loadCodeTable(id));

function createOfflineOverrides() {
  return {networkMonitor: createFakeNetworkMonitor({isOnline: false})};
}

function hasCharacter(table, character) {
  return table.symbols.some(
    symbol =>
      symbol.plain === character ||
      symbol.plaintextAlternatives?.includes(character),
  );
}

describe('symbol decoding offline', () => {
  it('copies the letters of three symbols in a table opened from the list', async () => {
    const {clipboard} = await renderApp(createOfflineOverrides());
    await openCodeTable('pigpen');

    pressKeys(['O', 'A', 'K', 'Copy']);

    expect(clipboard.text).toBe('OAK');
  });

  it.each(TABLES)('shows and copies three tapped symbols of $id', table => {
    const {clipboard} = renderCodeTable(table.id, createOfflineOverrides());
    const expectedText = table.symbols
      .slice(0, 3)
      .map(({plain}) => plain)
      .join(table.separator ?? '');

    for (const key of screen.getAllByTestId('symbol-key').slice(0, 3)) {
      fireEvent.press(key);
    }
    pressKeys(['Copy']);

    expect(getDecodedText()).toBe(expectedText);
    expect(clipboard.text).toBe(expectedText);
  });
});

describe('symbol encoding of "CACHE!"', () => {
  const alphabets = TABLES.filter(table =>
    [...'CACHE'].every(letter => hasCharacter(table, letter)),
  );

  async function encodeCache(tableId) {
    renderCodeTable(tableId);
    fireEvent.press(screen.getByText('Encode'));
    await enterText('Your text', 'CACHE!');
  }

  it.each(alphabets.filter(table => !hasCharacter(table, '!')))(
    'gives five symbols and a grey "!" in $id',
    async table => {
      await encodeCache(table.id);

      const passThrough = within(screen.getByLabelText('!, not in this table'));
      expect(listEncodedSymbols()).toEqual([...'CACHE']);
      expect(passThrough.getByText('!')).toHaveStyle({
        color: LIGHT_PALETTE.placeholder,
      });
    },
  );

  it.each(alphabets.filter(table => hasCharacter(table, '!')))(
    'gives six symbols in $id, which has a "!"',
    async table => {
      await encodeCache(table.id);

      expect(listEncodedSymbols()).toEqual([...'CACHE!']);
    },
  );
});
