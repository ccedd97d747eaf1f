import {fireEvent, screen} from '@testing-library/react-native';
import {flushPromises, pressButton} from './renderApp';

/** Opens the menu of the project list and presses the item named `title`. */
export async function pressListMenuItem(title) {
  await pressButton('Import and export');
  // The empty list, which precedes the sheet, has buttons of the same names.
  fireEvent.press(screen.getAllByRole('button', {name: title}).pop());
  await flushPromises();
}
