import {screen} from '@testing-library/react-native';
import {
  enterText,
  openTool,
  pickOption,
  pressButton,
  pressControl,
  renderApp,
} from '../../test/renderApp';

let services;

beforeEach(async () => {
  services = await renderApp();
});

describe('Primes', () => {
  beforeEach(() => openTool('Primes'));

  it.each([
    ['97', 'Prime'],
    ['91', 'Not prime'],
    ['0', /every other number divides it/],
    ['1', /exactly two divisors/],
    ['1000000000001', /from 0 to 1 000 000 000 000/],
  ])('answers %s with %s', async (text, expected) => {
    await enterText('Number', text);

    expect(screen.getByText(expected)).toBeVisible();
  });

  it('finds the next prime after the largest input', async () => {
    await pressControl('radio', 'Next');

    await enterText('Number', '1000000000000');

    expect(screen.getByText('1000000000039')).toBeVisible();
  });

  it('finds the millionth prime', async () => {
    await pressControl('radio', 'Nth');

    await enterText('Position n', '1000000');

    expect(screen.getByText('15485863')).toBeVisible();
  });
});

describe('Roman numerals', () => {
  beforeEach(() => openTool('Roman'));

  it('writes a number as a numeral', async () => {
    await enterText('Number', '1291');

    expect(screen.getByLabelText('Roman numeral')).toHaveDisplayValue('MCCXCI');
  });

  it('gives the range for 4000', async () => {
    await enterText('Number', '4000');

    expect(screen.getByRole('alert')).toHaveTextContent(/from 1 to 3999/);
  });
});

describe('Temperature', () => {
  beforeEach(() => openTool('Temperature'));

  it('fills the other fields from a value with a decimal comma', async () => {
    await enterText('Fahrenheit (°F)', '98,6');

    expect(screen.getByLabelText('Celsius (°C)')).toHaveDisplayValue('37');
  });

  it('does not reformat the field that is typed in', async () => {
    await enterText('Kelvin (K)', '05,0');

    expect(screen.getByLabelText('Kelvin (K)')).toHaveDisplayValue('05,0');
  });

  it('rejects a value below absolute zero and empties the other fields', async () => {
    await enterText('Celsius (°C)', '-273.16');

    expect(screen.getByRole('alert')).toHaveTextContent(/-273\.15 °C/);
    expect(screen.getByLabelText('Kelvin (K)')).toHaveDisplayValue('');
  });

  it('copies the value of one scale', async () => {
    await enterText('Celsius (°C)', '100');

    await pressButton('Copy Réaumur (°Ré)');

    expect(services.clipboard.text).toBe('80');
  });
});

describe('Number systems', () => {
  beforeEach(() => openTool('Number systems'));

  it('shows the common bases beneath the result', async () => {
    await enterText('Number', '11111111');

    expect(screen.getByText('377')).toBeVisible();
    expect(screen.getByText('FF')).toBeVisible();
  });

  it('names an invalid digit', async () => {
    await enterText('Number', '102');

    expect(screen.getByRole('alert')).toHaveTextContent(
      '“2” is not a digit in base 2. Use 0 to 1.',
    );
  });

  it('makes the result the input when the bases are swapped', async () => {
    await enterText('Number', '1010');

    await pressButton('Swap bases');

    expect(screen.getByLabelText('Number')).toHaveDisplayValue('10');
    expect(screen.getByText('In base 2')).toBeVisible();
  });

  it('keeps the input on a swap if the result has more than 64 digits', async () => {
    await pickOption('From base', '36');
    await enterText('Number', 'Z'.repeat(64));

    await pressButton('Swap bases');

    expect(screen.getByLabelText('Number')).toHaveDisplayValue('Z'.repeat(64));
  });
});
