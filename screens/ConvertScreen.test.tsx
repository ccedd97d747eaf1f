import {act, fireEvent, screen} from '@testing-library/react-native';
import {createFakeLocationSource} from '../test/fakes/createFakeLocationSource';
import {
  enterText,
  openTab,
  pickOption,
  pressButton,
  relaunchApp,
  renderApp,
} from '../test/renderApp';

async function openConvert(serviceOverrides) {
  const services = await renderApp(serviceOverrides);
  await openTab('Convert');
  return services;
}

async function enterAngles(latitude, longitude) {
  await enterText('Latitude', latitude);
  await enterText('Longitude', longitude);
}

async function typeText(label, text) {
  for (let length = 1; length <= text.length; length++) {
    await enterText(label, text.slice(0, length));
  }
}

describe('typing in Convert', () => {
  it('shows the other formats', async () => {
    await openConvert();

    await enterAngles('47 22.327', '8 32.561');

    expect(
      screen.getByText('N 47° 22\' 19.620" E 008° 32\' 33.660"'),
    ).toBeVisible();
    expect(screen.getByText('32T E 465474 N 5246619')).toBeVisible();
  });

  it('replaces the result with the error of the field', async () => {
    await openConvert();
    await enterAngles('47 22.327', '8 32.561');

    await enterText('Latitude', '47 62.327');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Minutes must be under 60.',
    );
    expect(screen.queryByRole('button', {name: 'Map'})).toBeNull();
  });

  it('converts a whole coordinate without moving the typed text', async () => {
    await openConvert();

    await typeText('Latitude', '47.5, 8.25');

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('47.5, 8.25');
    expect(screen.getByText('47.50000, 8.25000')).toBeVisible();
  });

  it.each(['blur', 'submitEditing'])(
    'fills the form from a whole coordinate on %s',
    async eventName => {
      await openConvert();
      await typeText('Latitude', '47.5, 8.25');

      fireEvent(screen.getByLabelText('Latitude'), eventName);

      expect(screen.getByLabelText('Longitude')).toHaveDisplayValue(
        "008° 15.000'",
      );
    },
  );

  it.each([
    ['North, switch to South', '-47.50000, 8.25000'],
    ['East, switch to West', '47.50000, -8.25000'],
  ])('flips the hemisphere with "%s"', async (buttonName, expected) => {
    await openConvert();
    await enterAngles('47 30', '8 15');

    await pressButton(buttonName);

    expect(screen.getByText(expected)).toBeVisible();
  });

  it('converts the fields when the format changes', async () => {
    await openConvert();
    await enterAngles('47 22.327', '8 32.561');

    await pickOption('Format', 'lv95');

    expect(screen.getByLabelText('Easting (E)')).toHaveDisplayValue(
      '2 683 386',
    );
  });

  it('restores the input after a relaunch', async () => {
    const services = await openConvert();
    await enterAngles('47 30', '8 15');

    await relaunchApp(services);
    await openTab('Convert');

    expect(screen.getByText('47.50000, 8.25000')).toBeVisible();
  });
});

describe('ambiguous input in Convert', () => {
  it.each([
    ['East', '50.50000, 11.25000'],
    ['West', '50.50000, -11.25000'],
  ])('reads O as %s with one tap', async (buttonName, expected) => {
    await openConvert();
    await enterText('Latitude', 'N 50° 30.000 O 011° 15.000');

    await pressButton(buttonName);

    expect(screen.getByText(expected)).toBeVisible();
  });

  it('asks about O in the longitude field too', async () => {
    await openConvert();
    await enterAngles('50 30', 'O 11 15');

    await pressButton('West');

    expect(screen.getByText('50.50000, -11.25000')).toBeVisible();
  });

  it('lets the user choose one of several coordinates', async () => {
    await openConvert();
    await enterText(
      'Latitude',
      'Parking N 46° 30.000 E 007° 15.000, start N 46° 45.000 E 007° 30.000',
    );

    await pressButton("N 46° 45.000' E 007° 30.000'");

    expect(screen.getByText('46.75000, 7.50000')).toBeVisible();
  });
});

describe('Paste in Convert', () => {
  it('leaves the clipboard unread until it is pressed', async () => {
    const {clipboard} = await openConvert();

    expect(clipboard.readText).not.toHaveBeenCalled();
  });

  it('takes the copied location when the clipboard holds other text', async () => {
    const {clipboard} = await renderApp();
    await pressButton('Copy');
    clipboard.text = 'TFTC';
    await openTab('Convert');

    await pressButton('Paste');

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue("47° 22.327'");
  });

  it('takes a map link copied in another app', async () => {
    const {clipboard} = await openConvert();
    clipboard.text = 'https://maps.google.com/?q=-33.41286,-70.58931';

    await pressButton('Paste');

    expect(screen.getByText('-33.41286, -70.58931')).toBeVisible();
  });

  it('keeps the input when there is nothing to paste', async () => {
    await openConvert();
    await enterText('Latitude', '47 30');

    await pressButton('Paste');

    expect(
      screen.getByText('No coordinate to paste. Copy one first.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('47 30');
  });
});

describe('My location in Convert', () => {
  it('fills the form once and stops the GPS', async () => {
    const {locationSource} = await openConvert();

    await pressButton('My location');

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue("47° 22.327'");
    expect(locationSource.isWatching()).toBe(false);
  });

  it('ignores a fix that arrives after the user has typed', async () => {
    const {locationSource} = await openConvert({
      locationSource: createFakeLocationSource({initialFix: null}),
    });
    await pressButton('My location');
    await enterText('Latitude', '46 30');

    act(() => locationSource.emitFix());

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('46 30');
  });

  it('offers Open Settings without the permission', async () => {
    await openConvert({
      locationSource: createFakeLocationSource({permission: 'blocked'}),
    });

    await pressButton('My location');

    expect(screen.getByRole('button', {name: 'Open Settings'})).toBeVisible();
  });
});

describe('the actions of Convert', () => {
  it('copies a row with ordinary spaces', async () => {
    const {clipboard} = await openConvert();
    await enterAngles('47 22.327', '8 32.561');

    await pressButton('Copy Swiss grid CH1903+');

    expect(clipboard.text).toBe('E 2 683 386 / N 1 247 395');
  });

  it.each(['Projection', 'Distance, bearing'])(
    'uses the point as the start of %s',
    async toolTitle => {
      await openConvert();
      await enterAngles('46 30', '7 15');

      await pressButton('Use as start');
      await pressButton(toolTitle);

      expect(screen.getByLabelText('Start')).toHaveDisplayValue(
        "N 46° 30.000' E 007° 15.000'",
      );
    },
  );
});
