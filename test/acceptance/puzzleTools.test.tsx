import {screen} from '@testing-library/react-native';
import {enterText, openTool, pickOption, renderApp} from '../renderApp';

beforeEach(() => renderApp());

it('turns "Geocache" into "Trbpnpur" with ROT13', async () => {
  await openTool('Rotation');

  await enterText('Input', 'Geocache');

  expect(screen.getByText('Trbpnpur')).toBeVisible();
});

it('converts "zz" in base 36 to 1295 in base 10', async () => {
  await openTool('Number systems');
  await pickOption('From base', '36');

  await enterText('Number', 'zz');

  expect(screen.getByText('In base 10')).toBeVisible();
  expect(screen.getAllByText('1295')).toHaveLength(2);
});

it('factorises 600851475143', async () => {
  await openTool('Primes');

  await enterText('Number', '600851475143');

  expect(screen.getByText('71 × 839 × 1471 × 6857')).toBeVisible();
});

it('converts "MCMXCIV" to 1994', async () => {
  await openTool('Roman');

  await enterText('Roman numeral', 'MCMXCIV');

  expect(screen.getByLabelText('Number')).toHaveDisplayValue('1994');
});

it('shows an error for the Roman numeral "IIII"', async () => {
  await openTool('Roman');

  await enterText('Roman numeral', 'IIII');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Not a valid Roman numeral. 4 is written IV.',
  );
});
