import {act, screen} from '@testing-library/react-native';
import {createFakeLocationSource} from '../../test/fakes/createFakeLocationSource';
import {
  enterText,
  openTab,
  openTool,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../test/renderApp';

async function openWithInputs(toolTitle, textsByLabel, serviceOverrides) {
  const services = await renderApp(serviceOverrides);
  await openTool(toolTitle);
  await enterTexts(textsByLabel);
  return services;
}

async function enterTexts(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await enterText(label, text);
  }
}

describe.each([
  'Projection',
  'Distance, bearing',
  'Midpoint',
  'Intersection',
  'Reverse Wherigo',
])('%s', toolTitle => {
  it('has an example with a result, which Clear removes', async () => {
    await openWithInputs(toolTitle, {});

    await pressButton(/example/);
    expect(screen.getByRole('button', {name: 'Map'})).toBeVisible();

    await pressButton('Clear');
    expect(screen.queryByRole('button', {name: 'Map'})).toBeNull();
  });
});

describe('Projection', () => {
  it('follows the current location by default', async () => {
    const {locationSource} = await openWithInputs('Projection', {
      Bearing: '0',
      Distance: '1853.25',
    });

    act(() => locationSource.emitFix({lat: 46, lon: 7}));

    expect(screen.getByText("N 46° 01.000' E 007° 00.000'")).toBeVisible();
  });

  it('starts from the new location after a relaunch', async () => {
    const services = await openWithInputs('Projection', {
      Bearing: '0',
      Distance: '1853.25',
    });

    await relaunchApp(services, {
      locationSource: createFakeLocationSource({initialFix: {lat: 46, lon: 7}}),
    });
    await openTool('Projection');

    expect(screen.getByText("N 46° 01.000' E 007° 00.000'")).toBeVisible();
  });

  it('projects a typed point without the location permission', async () => {
    await openWithInputs(
      'Projection',
      {Start: '47, 8', Bearing: '90', Distance: '1000'},
      {locationSource: createFakeLocationSource({permission: 'blocked'})},
    );

    expect(screen.getByText("N 47° 00.000' E 008° 00.791'")).toBeVisible();
  });

  it('stops the GPS for a typed start', async () => {
    const {locationSource} = await openWithInputs('Projection', {
      Start: '47, 8',
    });

    expect(locationSource.isWatching()).toBe(false);
  });

  it('adds the ellipsoid result when its digits differ', async () => {
    await openWithInputs('Projection', {
      Start: '47, 8',
      Bearing: '90',
      Distance: '1000',
    });

    expect(screen.getByText('On the WGS84 ellipsoid · 3 m away')).toBeVisible();
    expect(screen.getByText("N 47° 00.000' E 008° 00.789'")).toBeVisible();
  });

  it('omits the ellipsoid result when its digits are the same', async () => {
    await openWithInputs('Projection', {
      Start: '47, 8',
      Bearing: '90',
      Distance: '10',
    });

    expect(screen.queryByText(/ellipsoid/)).toBeNull();
  });

  it('keeps the unit of a typed distance when the setting changes', async () => {
    await openWithInputs('Projection', {Distance: '100'});

    await openTab('Info');
    await pressControl('radio', 'Feet');
    await openTab('Tools');

    expect(screen.getByRole('radio', {name: 'm'})).toBeChecked();
  });

  it('rejects a distance above 20,000 km', async () => {
    await openWithInputs('Projection', {Bearing: '0', Distance: '20000001'});

    expect(screen.getByRole('alert')).toHaveTextContent(
      'The distance must be between 0 and 20,000 km.',
    );
  });
});

describe('Distance, bearing', () => {
  it('shows metres, kilometres and the bearing', async () => {
    await openWithInputs('Distance, bearing', {
      Start: 'N 47 01 E 8 00',
      Destination: '47, 8',
    });

    expect(screen.getByText('1853.3 m')).toBeVisible();
    expect(screen.getByText('1.853 km')).toBeVisible();
    expect(screen.getByText('180.0°')).toBeVisible();
  });

  it('has no bearing for equal points', async () => {
    await openWithInputs('Distance, bearing', {
      Start: '47, 8',
      Destination: '47, 8',
    });

    expect(screen.getByText(/there is no bearing/)).toBeVisible();
  });

  it('pastes only the coordinate of a longer text', async () => {
    const {clipboard} = await openWithInputs('Distance, bearing', {});
    clipboard.text = 'The box is at N 46° 51.284 E 007° 38.907. Bring a pen!';

    await pressButton('Paste: Destination');

    expect(screen.getByLabelText('Destination')).toHaveDisplayValue(
      "N 46° 51.284' E 007° 38.907'",
    );
  });

  it('resolves the letter O with one tap', async () => {
    await openWithInputs('Distance, bearing', {
      Start: 'N 48° 13.572 O 003° 41.069',
    });

    await pressButton('West');

    expect(screen.getByLabelText('Start')).toHaveDisplayValue(
      "N 48° 13.572' W 003° 41.069'",
    );
  });
});

describe('Midpoint', () => {
  it('shows the point halfway', async () => {
    await openWithInputs('Midpoint', {'Point A': '46, 8', 'Point B': '47, 8'});

    expect(screen.getByText('46.50000, 8.00000')).toBeVisible();
  });

  it('explains that antipodes have none', async () => {
    await openWithInputs('Midpoint', {
      'Point A': '47, 8',
      'Point B': '-47, -172',
    });

    expect(screen.getByRole('alert')).toHaveTextContent(
      /opposite sides of the Earth/,
    );
  });
});

describe('Intersection', () => {
  const POINTS = {'Point A': '0, 0', 'Point B': '0, 0.02'};

  it('shows where two bearings cross', async () => {
    await openWithInputs('Intersection', {
      ...POINTS,
      'Bearing from A': '45',
      'Bearing from B': '315',
    });

    expect(screen.getByText('0.01000, 0.01000')).toBeVisible();
  });

  it('shows both crossings of two circles', async () => {
    await openWithInputs('Intersection', POINTS);

    await pressControl('radio', 'Circles');
    await enterTexts({
      'Radius around A': '1572.5',
      'Radius around B': '1572.5',
    });

    expect(screen.getByText('0.01000, 0.01000')).toBeVisible();
    expect(screen.getByText('-0.01000, 0.01000')).toBeVisible();
  });

  it('says when the bearing misses the circle', async () => {
    await openWithInputs('Intersection', POINTS);

    await pressControl('radio', 'One of each');
    await enterTexts({'Bearing from A': '0', 'Radius around B': '100'});

    expect(screen.getByRole('alert')).toHaveTextContent(/misses the circle/);
  });
});

describe('Reverse Wherigo', () => {
  it('decodes 18 digits pasted into one field', async () => {
    await openWithInputs('Reverse Wherigo', {'Code 1': '253187489402768210'});

    expect(screen.getByLabelText('Code 3')).toHaveDisplayValue('768210');
    expect(screen.getByText('47.37212, 8.54268')).toBeVisible();
  });

  it('labels a result of the 10-year edition', async () => {
    await openWithInputs('Reverse Wherigo', {'Code 1': '376533 447222 724070'});

    expect(screen.getByText(/10-year edition/)).toBeVisible();
  });

  it('rejects a code of five digits', async () => {
    await openWithInputs('Reverse Wherigo', {'Code 2': '48940'});

    expect(screen.getByRole('alert')).toHaveTextContent(
      'A code has exactly 6 digits.',
    );
  });

  it('rejects codes whose check digit is wrong', async () => {
    await openWithInputs('Reverse Wherigo', {'Code 1': '353187 489402 768210'});

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Codes do not form a valid coordinate',
    );
  });
});
