import {act, fireEvent, screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';
import {FOUNTAINS} from '../../test/fixtures/projects';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
} from '../../test/renderApp';
import {focusField, pressKeys, renderProject} from '../../test/renderProjects';

/** A = 3, B = 1, C = 4. */
function renderFormula(template) {
  return renderProject({...FOUNTAINS, template});
}

describe('result', () => {
  it('names the missing variables and fills in the known digits', async () => {
    await renderProject(FOUNTAINS);

    expect(screen.getByText('Missing: D')).toBeVisible();
    expect(screen.getByText('N 47° 23.150 E 008° 32.6?8')).toBeVisible();
  });

  it('marks the range of an error with its values filled in', async () => {
    await renderFormula('N 47° 22.(B-C)50');

    expect(screen.getByText(/gives a negative number/)).toBeVisible();
    expect(screen.getByText('N 47° 22.(1-4)50')).toBeVisible();
  });

  it('copies a latitude alone', async () => {
    const {clipboard} = await renderFormula('N 47° 2A.B(C+1)0');

    await pressButton('Copy');

    expect(clipboard.text).toBe('N 47° 23.150');
  });

  it('says that the map needs a longitude', async () => {
    await renderFormula('N 47° 2A.B(C+1)0');

    await pressButton('Map');

    expect(screen.getByText(/needs a longitude/)).toBeOnTheScreen();
  });

  it('offers Copy for both readings of short decimals', async () => {
    const {clipboard} = await renderFormula('N 46° 12.(C×10+2) E 006° 09.734');

    const copiedTexts = screen
      .getAllByRole('button', {name: 'Copy'})
      .map(button => {
        fireEvent.press(button);
        return clipboard.text;
      });

    expect(copiedTexts).toEqual([
      'N 46° 12.420 E 006° 09.734',
      'N 46° 12.042 E 006° 09.734',
    ]);
  });

  it('offers Go only once a reading is picked', async () => {
    await renderFormula('N 46° 12.(C×10+2) E 006° 09.734');
    expect(screen.queryByRole('button', {name: 'Go'})).toBeNull();

    await pressControl('radio', /12\.042/);

    expect(screen.getByRole('button', {name: 'Go'})).toBeVisible();
  });

  it('flags a fourth decimal', async () => {
    await renderFormula('N 46° 12.(A×C)AB E 006° 09.734');

    expect(screen.getByText(/more than three decimals/)).toBeVisible();
  });

  it('offers Go for a fourth decimal only after a confirmation', async () => {
    await renderFormula('N 46° 12.(A×C)AB E 006° 09.734');
    expect(screen.queryByRole('button', {name: 'Go'})).toBeNull();

    await pressControl('radio', /12\.1231/);

    expect(screen.getByRole('button', {name: 'Go'})).toBeVisible();
  });

  it('turns 2A into a product with one tap', async () => {
    await renderFormula('N 46° 12.(2A+100)');
    expect(screen.getByText('2A was read as 23.')).toBeVisible();

    await pressButton('Make it 2×A');

    expect(screen.getByText('N 46° 12.106')).toBeVisible();
  });

  it('asks whether O is east or west', async () => {
    await renderFormula('N 48° 13.ABC O 003° 41.069');

    await pressButton('West');

    expect(screen.getByText('Solved')).toBeVisible();
    expect(screen.getByLabelText('Formula')).toHaveDisplayValue(/ABC W 003/);
  });
});

describe('fields', () => {
  it.each([
    ['Name', FOUNTAINS.name, 60],
    ['Formula', FOUNTAINS.template, 200],
    ['Notes', FOUNTAINS.notes, 2000],
  ])('refuses a paste that is too long for %s', async (label, value, limit) => {
    await renderProject(FOUNTAINS);

    await enterText(label, '1'.repeat(limit + 1));

    expect(screen.getByText(new RegExp(`limit is ${limit}\\.`))).toBeVisible();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(value);
  });

  it('falls back to the default name when the name is cleared', async () => {
    await renderProject(FOUNTAINS);

    await enterText('Name', '');

    expect(screen.getByText('New multi')).toBeVisible();
  });

  it('lists all variables, those in use first', async () => {
    await renderFormula('N 47° 22.XYZ');

    await pressButton('Show A–Z');
    const names = screen
      .getAllByLabelText(/^Value of/)
      .map(({props}) => props['aria-label'].slice(-1));

    expect(names.join('')).toBe('XYZABCDEFGHIJKLMNOPQRSTUVW');
  });
});

describe('keypad', () => {
  it('shows the value of a calculation', async () => {
    await renderProject(FOUNTAINS);

    focusField('Value of D');
    pressKeys(...'12×3+4');

    expect(screen.getByText('= 40')).toBeVisible();
  });

  it('replaces a calculation with its value', async () => {
    await renderProject(FOUNTAINS);

    focusField('Value of C');
    pressKeys('×', '2', 'Calculate');

    expect(screen.getByLabelText('Value of C')).toHaveDisplayValue('8');
  });

  it('inserts at the cursor', async () => {
    await renderFormula('N 47° 22.1');

    focusField('Formula');
    fireEvent(screen.getByLabelText('Formula'), 'selectionChange', {
      nativeEvent: {selection: {start: 9, end: 9}},
    });
    pressKeys('5', 'A–Z', 'B');

    expect(screen.getByLabelText('Formula')).toHaveDisplayValue('N 47° 22.5B1');
  });

  it('reports an unfinished calculation only after its field is left', async () => {
    await renderProject(FOUNTAINS);

    focusField('Value of C');
    pressKeys('×');
    expect(screen.queryByText(/^C: /)).toBeNull();
    pressKeys('Done');

    expect(screen.getByText(/^C: A number or letter is missing/)).toBeVisible();
  });

  it('gives way to the system keyboard in the notes', async () => {
    await renderProject(FOUNTAINS);

    focusField('Value of D');
    focusField('Notes');

    expect(screen.queryByTestId('keypad')).toBeNull();
  });

  it('replaces the system keyboard in the notes on request', async () => {
    await renderProject({...FOUNTAINS, notes: 'Steps: '});

    focusField('Notes');
    await pressButton('Calculator');
    pressKeys('7', '×', '6', 'Calculate');

    expect(screen.getByLabelText('Notes').props).toMatchObject({
      value: 'Steps: 42',
      showSoftInputOnFocus: false,
    });
  });

  it('focuses the field for the system keyboard only in a later frame', async () => {
    await renderProject(FOUNTAINS);
    const focusInput = jest.spyOn(TextInput.prototype, 'focus');
    focusField('Formula');
    focusInput.mockClear();

    pressKeys('Keyboard');
    expect(focusInput).not.toHaveBeenCalled();
    await advanceTime(100);

    expect(focusInput).toHaveBeenCalledTimes(1);
  });

  it('gives value fields the native view of the formula on iOS', async () => {
    await renderProject(FOUNTAINS);

    expect(screen.getByLabelText('Value of A').props).toMatchObject({
      multiline: true,
      submitBehavior: 'blurAndSubmit',
    });
  });

  it('refuses a key beyond the limit of the field', async () => {
    await renderFormula('1'.repeat(200));

    focusField('Formula');
    pressKeys('1');

    expect(screen.getByText(/limit is 200/)).toBeOnTheScreen();
  });

  it('closes on the back button', async () => {
    const {backButtonMonitor} = await renderProject(FOUNTAINS);

    focusField('Value of D');
    act(() => backButtonMonitor.emitPress());

    expect(screen.queryByTestId('keypad')).toBeNull();
  });
});
