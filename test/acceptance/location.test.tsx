import {screen} from '@testing-library/react-native';
import {createFakeLocationSource} from '../fakes/createFakeLocationSource';
import {enterText, openTool, pressButton, renderApp} from '../renderApp';

async function renderWithDeniedPermission() {
  await renderApp({
    locationSource: createFakeLocationSource({
      permission: 'requestable',
      permissionAfterRequest: 'requestable',
    }),
  });
  await pressButton('Allow location');
}

describe('with the location permission denied', () => {
  it('Location shows a message and Open Settings', async () => {
    await renderWithDeniedPermission();

    expect(screen.getByText('Location access is off')).toBeVisible();
    expect(screen.getByRole('button', {name: 'Open Settings'})).toBeVisible();
  });

  it('the tools still work', async () => {
    await renderWithDeniedPermission();

    await openTool('Roman');
    await enterText('Roman numeral', 'XLVII');

    expect(screen.getByDisplayValue('47')).toBeVisible();
  });
});
