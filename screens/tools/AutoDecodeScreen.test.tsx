import {screen} from '@testing-library/react-native';
import {
  advanceTime,
  enterText,
  openTool,
  pressButton,
  renderApp,
} from '../../test/renderApp';

async function decodeText(text) {
  await enterText('Unknown code', text);
  await advanceTime(300);
}

describe('Auto-decode', () => {
  beforeEach(async () => {
    await renderApp();
    await openTool('Auto-decode');
  });

  it('shows no result of an earlier text while the user types', async () => {
    await decodeText('Haqre gur oevqtr');

    await enterText('Unknown code', 'Haqre gur oevqtrf');

    expect(screen.getByText('Trying every code…')).toBeVisible();
    expect(screen.queryByText('Under the bridge')).toBeNull();
  });

  it('names both steps of a chain', async () => {
    await decodeText('SGFxcmUgZ3VyIG9ldnF0cg==');

    expect(screen.getByText('Base64 › ROT13')).toBeVisible();
  });

  it('offers Map for the coordinate in its example', async () => {
    await pressButton('Try an example');
    await advanceTime(300);

    expect(screen.getByText("N 47° 22.123' E 008° 32.456'")).toBeVisible();
    expect(screen.getByRole('button', {name: 'Map'})).toBeVisible();
  });

  it.each([
    ['Rotation', 'ILOPUK AOL ZAVUL'],
    ['Atbash', 'YVSRMW GSV HGLMV'],
    ['ASCII', '424548494E44205448452053544F4E45'],
    ['Base64', 'QkVISU5EIFRIRSBTVE9ORQ=='],
    ['Morse', '-... . .... .. -. -.. / - .... . / ... - --- -. .'],
    ['Numbers, letters', '1-4-7-8-13-3 19-7-4 18-19-14-13-4'],
    ['Polybius', '121523243314 442315 4344343315'],
    ['Phone keypad', '22 33 44 444 66 3 0 8 44 33 0 7777 8 666 66 33'],
    [
      'Bacon',
      'BBBBABBABBBBAAABABBBBAABABBBAA ABBAABBAAABBABB ABBABABBAABAAABBAABABBABB',
    ],
  ])('opens %s with the same result', async (title, ciphertext) => {
    await decodeText(ciphertext);

    await pressButton('Open tool');

    expect(screen.getByRole('heading', {name: title})).toBeVisible();
    expect(screen.getByText('BEHIND THE STONE')).toBeVisible();
  });

  it('marks a clear best match', async () => {
    await decodeText('Haqre gur oevqtr');

    expect(screen.getByText('Best match')).toBeVisible();
  });

  it('marks no best match when two results differ only in their digits', async () => {
    await decodeText('Gur cnqybpx pbqr vf 4821');

    expect(screen.getAllByText(/^The padlock code/)).toHaveLength(2);
    expect(screen.queryByText('Best match')).toBeNull();
  });

  it('says so when nothing is plausible', async () => {
    await decodeText('xqvk zjwp mfhg tbrl ydcn qzkx');

    expect(screen.getByText('Nothing readable found')).toBeVisible();
  });

  it('says so when the text needs no decoding', async () => {
    await decodeText('Look under the third root');

    expect(screen.getByText(/already readable/)).toBeVisible();
  });
});
