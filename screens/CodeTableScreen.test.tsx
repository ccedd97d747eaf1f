import {screen} from '@testing-library/react-native';
import {MAX_MESSAGE_LENGTH} from '../domain/codeTables/message';
import {
  getDecodedText,
  listEncodedSymbols,
  openCodeTable,
  pressKeys,
  renderCodeTable,
} from '../test/codeTableActions';
import {createFakeStorage} from '../test/fakes/createFakeStorage';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../test/renderApp';

async function launchAppOnTable(tableId, serviceOverrides) {
  const services = await renderApp(serviceOverrides);
  await openCodeTable(tableId);
  return services;
}

async function renderEncodedText(tableId, text) {
  renderCodeTable(tableId);
  await pressControl('radio', 'Encode');
  await enterText('Your text', text);
}

describe('decoding', () => {
  it('says what to do while no symbol is tapped', () => {
    renderCodeTable('pigpen');

    expect(screen.getByText(/^Tap the symbols/)).toBeVisible();
  });

  it('appends letters and spaces', () => {
    renderCodeTable('pigpen');

    pressKeys(['A', 'N', 'Space', 'O', 'A', 'K']);

    expect(getDecodedText()).toBe('AN OAK');
  });

  it('shows each tapped symbol', () => {
    renderCodeTable('pigpen');

    pressKeys('OO');

    const symbols = screen.getAllByLabelText('Symbol for O', {
      includeHiddenElements: true,
    });
    expect(symbols).toHaveLength(2);
  });

  it('gives a haptic for a key press', () => {
    const {haptics} = renderCodeTable('pigpen');

    pressKeys('A');

    expect(haptics.triggerTap).toHaveBeenCalledTimes(1);
  });

  it('removes the whole SCH symbol with Backspace', () => {
    renderCodeTable('braille-german');

    pressKeys(['M', 'SCH', 'Backspace']);

    expect(getDecodedText()).toBe('M');
  });

  it('clears the text', () => {
    renderCodeTable('pigpen');

    pressKeys(['O', 'K', 'Clear']);

    expect(getDecodedText()).toBe('');
  });

  it('restores a cleared text with Undo', () => {
    renderCodeTable('pigpen');

    pressKeys(['O', 'K', 'Clear', 'Undo']);

    expect(getDecodedText()).toBe('OK');
  });

  it('reads A as 1 after the Braille number sign', () => {
    renderCodeTable('braille');

    pressKeys(['A or 1', 'Number sign', 'A or 1']);

    expect(getDecodedText()).toBe('A1');
  });

  it('applies the letters/digits switch to the following symbols', async () => {
    renderCodeTable('moon-type');
    pressKeys('E');

    await pressControl('radio', 'Digits');
    pressKeys('8');

    expect(getDecodedText()).toBe('E8');
  });

  it('starts a seven-segment display on digits', () => {
    renderCodeTable('seven-segment');

    expect(screen.getByRole('radio', {name: 'Digits'})).toBeChecked();
  });

  it('changes the last symbol to its alternative', () => {
    renderCodeTable('theban');

    pressKeys(['I or J', 'I or J', 'Read the last symbol as J']);

    expect(getDecodedText()).toBe('IJ');
  });

  it('refuses a symbol past the limit', async () => {
    const keyPresses = Array(MAX_MESSAGE_LENGTH).fill('A').join('\n');
    const storage = createFakeStorage({
      'toolDrafts:v1': JSON.stringify([
        {toolId: 'decode:pigpen', values: {keyPresses}},
      ]),
    });
    await launchAppOnTable('pigpen', {storage});

    pressKeys('B');

    expect(screen.getByText(/^The limit is 2000 symbols/)).toBeOnTheScreen();
    expect(getDecodedText()).toBe('A'.repeat(MAX_MESSAGE_LENGTH));
  });
});

describe('the decoded text', () => {
  it('survives leaving the screen', async () => {
    await launchAppOnTable('pigpen');
    pressKeys('OAK');

    await pressButton('Back');
    await openCodeTable('pigpen');

    expect(getDecodedText()).toBe('OAK');
  });

  it('survives a relaunch', async () => {
    const services = await launchAppOnTable('pigpen');
    pressKeys('OAK');

    await relaunchApp(services);
    await openCodeTable('pigpen');

    expect(getDecodedText()).toBe('OAK');
  });

  it('belongs to its table', async () => {
    await launchAppOnTable('pigpen');
    pressKeys('OAK');

    await pressButton('Back');
    await openCodeTable('morse');
    pressKeys('E');

    expect(getDecodedText()).toBe('E');
  });
});

describe('a key press', () => {
  let pressableSpy;

  /** Returns the number of renders of each symbol key so far, by label. */
  function trackKeyRenders() {
    const reactNative = require('react-native');
    const {Pressable} = reactNative;
    const renderCounts = {};
    function CountingPressable(props) {
      if (props.testID === 'symbol-key') {
        const label = props['aria-label'];
        renderCounts[label] = (renderCounts[label] ?? 0) + 1;
      }
      return <Pressable {...props} />;
    }
    pressableSpy = jest
      .spyOn(reactNative, 'Pressable', 'get')
      .mockReturnValue(CountingPressable);
    return renderCounts;
  }

  afterEach(() => pressableSpy.mockRestore());

  it('re-renders no key', () => {
    const renderCounts = trackKeyRenders();
    renderCodeTable('braille');

    pressKeys(['M', 'Space', 'Number sign', 'A or 1', 'Backspace', 'Clear']);

    const keyCount = screen.getAllByTestId('symbol-key').length;
    expect(Object.values(renderCounts)).toEqual(Array(keyCount).fill(1));
  });
});

describe('encoding', () => {
  it('shows an example that fits the table', async () => {
    await renderEncodedText('maya-numerals', '');

    expect(screen.getByPlaceholderText('e.g. 0 1 2')).toBeVisible();
  });

  it('shows the number sign before a digit', async () => {
    await renderEncodedText('braille', '4');

    expect(screen.getByRole('img', {name: 'Number sign'})).toBeVisible();
  });

  it('clears the text and its symbols', async () => {
    await renderEncodedText('pigpen', 'OAK');

    await pressButton('Clear');

    expect(listEncodedSymbols()).toEqual([]);
  });

  it('explains grey characters', async () => {
    await renderEncodedText('pigpen', 'A1');

    expect(
      screen.getByText('Grey characters are not in this table.'),
    ).toBeVisible();
  });

  it('says how to type a number that has no symbol', async () => {
    await renderEncodedText('maya-numerals', '47');

    expect(screen.getByText(/Type the value of each symbol/)).toBeVisible();
  });

  it('renders only the first lines of the longest text', async () => {
    await renderEncodedText('pigpen', 'A'.repeat(MAX_MESSAGE_LENGTH));

    await advanceTime(1000);

    expect(listEncodedSymbols().length).toBeGreaterThan(50);
    expect(listEncodedSymbols().length).toBeLessThan(300);
  });

  it('refuses a text past the limit and keeps the previous one', async () => {
    await renderEncodedText('pigpen', 'OAK');

    await enterText('Your text', 'A'.repeat(MAX_MESSAGE_LENGTH + 1));

    expect(screen.getByRole('alert')).toHaveTextContent(/the limit is 2,?000/);
    expect(listEncodedSymbols()).toEqual([...'OAK']);
  });

  it('keeps the text across a relaunch', async () => {
    const services = await launchAppOnTable('pigpen');
    await pressControl('radio', 'Encode');
    await enterText('Your text', 'OAK');

    await relaunchApp(services);
    await openCodeTable('pigpen');
    await pressControl('radio', 'Encode');

    expect(listEncodedSymbols()).toEqual([...'OAK']);
  });
});

describe.each(['Decode', 'Encode'])('%s mode', mode => {
  it.each([
    ['note', 'braille', /^After the number sign/],
    ['reading direction', 'phoenician', 'Read from right to left.'],
    ['credit', 'aurebesh', 'Credit: Star Wars (Lucasfilm)'],
  ])('shows the %s of a table', async (_field, tableId, expectedText) => {
    renderCodeTable(tableId);

    await pressControl('radio', mode);

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});
