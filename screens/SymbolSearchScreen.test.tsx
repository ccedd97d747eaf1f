import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';
import {
  PIGPEN_X,
  RUNE_J,
  RUNE_O,
  SCRIBBLE,
  VERTICAL_LINE,
} from '../test/fixtures/drawings';
import {
  advanceTime,
  enterText,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../test/renderApp';

const PIGPEN_X_MATCH = 'Pigpen, reads as X';

async function openSymbolSearch() {
  await renderApp();
  await openTab('Code Tables');
  await pressButton('Draw');
}

/** Sends the events of a phone: a pan that does not move fails instead of ending. */
function drawStroke([firstPoint, ...points]) {
  const gesture = createGestureController('stroke-gesture');
  gesture.begin(firstPoint);
  if (points.length === 0) {
    gesture.fail();
    return;
  }
  gesture.activate(firstPoint);
  points.forEach(point => gesture.update(point));
  gesture.end();
}

async function drawSymbol(drawing) {
  for (const stroke of drawing) {
    await act(async () => drawStroke(stroke));
  }
}

async function drawSymbols(firstDrawing, ...drawings) {
  await drawSymbol(firstDrawing);
  for (const drawing of drawings) {
    await pressButton('Next symbol');
    await drawSymbol(drawing);
  }
}

function getBestMatch() {
  return screen.getAllByLabelText(/, reads as /)[0];
}

describe('SymbolSearchScreen', () => {
  beforeEach(openSymbolSearch);

  it('shows tips until the first stroke', () => {
    expect(screen.getByText('Simple lines are enough')).toBeVisible();
  });

  it('disables every editing button while the pad is empty', () => {
    for (const name of [
      'Undo',
      'Clear this symbol',
      'Clear all symbols',
      'Next symbol',
    ]) {
      expect(screen.getByRole('button', {name})).toBeDisabled();
    }
  });

  it('names the table and the letter of a symbol with a dot', async () => {
    await drawSymbol(PIGPEN_X);

    expect(getBestMatch()).toHaveAccessibleName(PIGPEN_X_MATCH);
  });

  it('announces the best match', async () => {
    await drawSymbol(PIGPEN_X);
    await advanceTime(1000);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Best match: Pigpen',
    );
  });

  it('ranks again after Undo removes the dot', async () => {
    await drawSymbol(PIGPEN_X);
    await pressButton('Undo');

    expect(screen.getByLabelText('Pigpen, reads as T')).toBeVisible();
  });

  it('ranks by all three symbols', async () => {
    await drawSymbols(VERTICAL_LINE, RUNE_O, RUNE_J);

    expect(getBestMatch()).toHaveAccessibleName(
      'Runes (Elder Futhark), reads as I, O, J',
    );
  });

  it('disables Next symbol after the third symbol', async () => {
    await drawSymbols(VERTICAL_LINE, RUNE_O, RUNE_J);

    expect(screen.getByRole('button', {name: 'Next symbol'})).toBeDisabled();
  });

  it('clears an earlier symbol and keeps the other', async () => {
    await drawSymbols(RUNE_O, PIGPEN_X);
    await pressControl('radio', 'Symbol 1, 1 stroke');
    await pressButton('Clear this symbol');

    expect(getBestMatch()).toHaveAccessibleName(PIGPEN_X_MATCH);
  });

  it('returns to the tips after Clear all symbols', async () => {
    await drawSymbols(RUNE_O, PIGPEN_X);
    await pressButton('Clear all symbols');

    expect(screen.getByText('Simple lines are enough')).toBeVisible();
  });

  it('asks for another symbol when many tables fit', async () => {
    await drawSymbol(VERTICAL_LINE);

    expect(
      screen.getByText('Many tables fit. Try another symbol.'),
    ).toBeVisible();
  });

  it('says so when nothing is close', async () => {
    await drawSymbol(SCRIBBLE);

    expect(
      screen.getByText('No close match. These come nearest.'),
    ).toBeVisible();
  });

  it('opens a match in Decode', async () => {
    await drawSymbol(PIGPEN_X);
    await pressButton(PIGPEN_X_MATCH);

    expect(screen.getByRole('heading', {name: 'Pigpen'})).toBeVisible();
    expect(screen.getByRole('radio', {name: 'Decode'})).toBeChecked();
  });

  it('keeps the drawing on return from a table', async () => {
    await drawSymbol(PIGPEN_X);
    await pressButton(PIGPEN_X_MATCH);
    await pressButton('Back');

    expect(getBestMatch()).toHaveAccessibleName(PIGPEN_X_MATCH);
  });

  it.each([
    ['Browse colour codes', 'Colours'],
    ['Browse flags and signals', 'Signals'],
  ])('opens the list from “%s” with %s selected', async (link, category) => {
    await pressButton(link);

    expect(screen.getByRole('radio', {name: category})).toBeChecked();
  });

  it('drops an earlier search text when it opens a category', async () => {
    await pressButton('Back');
    await enterText('Search tables', 'runes');
    await pressButton('Draw');
    await pressButton('Browse colour codes');

    expect(screen.getByLabelText('Search tables')).toHaveDisplayValue('');
  });
});
