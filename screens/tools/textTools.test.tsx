import {screen} from '@testing-library/react-native';
import {
  enterText,
  openTool,
  pickOption,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../test/renderApp';

let services;

beforeEach(async () => {
  services = await renderApp();
});

describe('every text tool', () => {
  it.each([
    ['ASCII', 'Cache'],
    ['Atbash', 'Geocache'],
    ['Bacon', 'STONE'],
    ['Base64', 'Geocache'],
    ['Morse', 'GC 47'],
    ['Numbers, letters', '47'],
    ['Phone keypad', 'CACHE'],
    ['Polybius', 'CACHE'],
    ['Rotation', 'Geocache 47'],
    ['Vigenère', 'Geocache'],
  ])('%s solves its own example', async (title, expected) => {
    await openTool(title);

    await pressButton('Try an example');

    expect(screen.getByText(expected)).toBeVisible();
  });

  it.each([
    ['ASCII', '71 67'],
    ['Bacon', 'AABBA AAABA'],
    ['Base64', 'R0M='],
    ['Morse', '--. -.-.'],
    ['Phone keypad', '4 222'],
    ['Polybius', '22 13'],
  ])('%s encodes GC as %s', async (title, expected) => {
    await openTool(title);
    await pressControl('radio', 'Encode');

    await enterText('Input', 'GC');

    expect(screen.getByText(expected)).toBeVisible();
  });

  it.each([
    ['ASCII', '71 6x', /“6x” is not a valid code/],
    ['ASCII', '$t(common.copy)', /“\$t\(common\.copy\)”/],
    ['Base64', 'R0*', /“\*” can’t stand here/],
    ['Morse', '.- ........', /not in this code: “\.{8}”/],
    ['Numbers, letters', '47', /no letters to count/],
    ['Vigenère', 'abc', /Enter the key/],
  ])('%s says what is wrong with "%s"', async (title, text, message) => {
    await openTool(title);

    await enterText('Input', text);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });
});

describe('the text tool pattern', () => {
  beforeEach(() => openTool('Base64'));

  it('removes the result when the input becomes invalid', async () => {
    await enterText('Input', 'R0M=');

    await enterText('Input', 'R0M*');

    expect(screen.queryByText('GC')).toBeNull();
  });

  it('clears the input', async () => {
    await enterText('Input', 'R0M=');

    await pressButton('Clear');

    expect(screen.getByLabelText('Input')).toHaveDisplayValue('');
  });

  it('pastes the clipboard', async () => {
    services.clipboard.text = 'R0M=';

    await pressButton('Paste');

    expect(screen.getByText('GC')).toBeVisible();
  });

  it('refuses to paste more than 10,000 characters', async () => {
    services.clipboard.text = 'A'.repeat(10_001);

    await pressButton('Paste');

    expect(screen.getByText(/the limit is 10000/)).toBeOnTheScreen();
  });

  it('keeps the input when an edit exceeds 10,000 characters', async () => {
    await enterText('Input', 'R0M=');

    await enterText('Input', 'A'.repeat(10_001));

    expect(screen.getByLabelText('Input')).toHaveDisplayValue('R0M=');
    expect(screen.getByRole('alert')).toHaveTextContent(/the limit is 10000/);
  });

  it('copies all of a result that is shown cut short', async () => {
    await enterText('Input', 'Zm9v'.repeat(2500));

    await pressButton('Copy');

    expect(services.clipboard.text).toBe('foo'.repeat(2500));
  });

  it('shows all of a long result on request', async () => {
    await enterText('Input', 'Zm9v'.repeat(2500));

    await pressButton('Show all 7500 characters');

    expect(screen.getByText('foo'.repeat(2500))).toBeVisible();
  });

  it('shows the coordinate that a result contains', async () => {
    await enterText('Input', btoa('N47 22.123 E8 32.456'));

    expect(screen.getByText("N 47° 22.123' E 008° 32.456'")).toBeVisible();
  });

  it('restores the input and the direction after a relaunch', async () => {
    await pressControl('radio', 'Encode');
    await enterText('Input', 'GC');

    await relaunchApp(services);
    await openTool('Base64');

    expect(screen.getByText('R0M=')).toBeVisible();
  });
});

describe('Morse', () => {
  it('decodes what is tapped on its keys', async () => {
    await openTool('Morse');

    for (const key of ['Dot', 'Dash', 'Letter', 'Dash', 'Word', 'Dot']) {
      await pressButton(key);
    }

    expect(screen.getByText('AT E')).toBeVisible();
  });
});

describe('Rotation', () => {
  beforeEach(async () => {
    await openTool('Rotation');
    await enterText('Input', 'Gegli');
  });

  it('makes a row of the shift list the result', async () => {
    await pressControl('radio', /^4\s+Cache$/);

    expect(screen.getByText('Cache')).toBeVisible();
  });

  it('steps the Caesar shift', async () => {
    await pickOption('Variant', 'caesar');

    await pressButton('Increase shift');

    expect(screen.getByText('Cache')).toBeVisible();
  });
});

describe('Numbers, letters', () => {
  beforeEach(() => openTool('Numbers, letters'));

  it.each([
    ['Ä=A', '60'],
    ['Ä=AE', '65'],
    ['Ä=27 … ß=30', '68'],
  ])('counts Brücke with %s as %s', async (accentMode, expected) => {
    await enterText('Input', 'Brücke');

    await pressControl('radio', accentMode);

    expect(screen.getByText(expected)).toBeVisible();
  });

  it('offers no umlaut choice for a text without umlauts', async () => {
    await enterText('Input', 'Bridge');

    expect(screen.queryByText('Ä=AE')).toBeNull();
  });

  it('copies the product', async () => {
    await enterText('Input', 'Geocache');

    await pressButton('Copy Product');

    expect(services.clipboard.text).toBe('189000');
  });

  it('reads numbers in the chosen scheme', async () => {
    await pressControl('radio', 'To letters');
    await pickOption('Numbering', 'a26');

    await enterText('Input', '26 1 27');

    expect(screen.getByText('AZ?')).toBeVisible();
  });
});

describe('the settings of a cipher', () => {
  it('fills the Polybius square from the keyword', async () => {
    await openTool('Polybius');
    await enterText('Input', '11 12 13');

    await enterText('Keyword (optional)', 'geocache');

    expect(screen.getByText('GEO')).toBeVisible();
  });

  it('swaps A and B in Bacon', async () => {
    await openTool('Bacon');
    await enterText('Input', 'BBAAB BBBAB');

    await pressControl('switch', 'A and B swapped');

    expect(screen.getByText('GC')).toBeVisible();
  });

  it('names a digit in the Vigenère key', async () => {
    await openTool('Vigenère');

    await enterText('Key', 'GC7');

    expect(screen.getByRole('alert')).toHaveTextContent(/Remove “7”/);
  });
});
