import {screen} from '@testing-library/react-native';
import {enterText, openTab, pressButton, renderApp} from '../test/renderApp';

describe('Tools list', () => {
  beforeEach(async () => {
    await renderApp();
    await openTab('Tools');
  });

  it('finds a tool by a keyword', async () => {
    await enterText('Search tools', 'caesar');

    expect(screen.getByRole('button', {name: 'Rotation'})).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Morse'})).toBeNull();
  });

  it('hides the title of a group without matches', async () => {
    await enterText('Search tools', 'kelvin');

    expect(screen.getByText('Numbers')).toBeVisible();
    expect(screen.queryByText('Text and ciphers')).toBeNull();
  });

  it('leads to Auto-decode when nothing matches', async () => {
    await enterText('Search tools', 'enigma');

    await pressButton('Open Auto-decode');

    expect(screen.getByLabelText('Unknown code')).toBeVisible();
  });
});
