import {screen} from '@testing-library/react-native';
import {
  enterText,
  openTab,
  openTool,
  pickOption,
  pressButton,
  pressControl,
  renderApp,
} from '../renderApp';

it('converts degrees and minutes to decimal degrees and the Swiss grid', async () => {
  await renderApp();
  await openTab('Convert');

  await enterText('Latitude', "N 47° 22.327' E 8° 32.561'");

  expect(screen.getByText('47.37212, 8.54268')).toBeVisible();
  expect(screen.getByText('E 2 683 386 / N 1 247 395')).toBeVisible();
});

it('says that Paris is outside the Swiss grid', async () => {
  await renderApp();
  await openTab('Convert');
  await pickOption('Format', 'dd');

  await enterText('Latitude', '48.8566, 2.3522');

  expect(screen.getAllByText('Outside Swiss grid')).toHaveLength(2);
});

it('projects 1000 m at 1600 mils due east', async () => {
  await renderApp();
  await openTool('Projection');

  await enterText('Start', '47, 8');
  await pressControl('radio', 'mil');
  await enterText('Bearing', '1600');
  await enterText('Distance', '1000');

  expect(screen.getByText('47.00000, 8.01319')).toBeVisible();
});

it('shows the distance in feet and in German after the settings change', async () => {
  await renderApp();
  await openTab('Info');
  await pressControl('radio', 'Feet');
  await pickOption('Language', 'de');
  await openTab('Tools');
  await pressButton(/^Entfernung, Peilung/);

  await enterText('Start', '47, 8');
  await enterText('Ziel', '47.001, 8');

  expect(screen.getByText('364.8 ft')).toBeVisible();
  expect(screen.getByText('Entfernung')).toBeVisible();
});
