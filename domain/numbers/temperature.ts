import {createFailure, createSuccess, type Result} from '../result';

export const TEMPERATURE_SCALES = [
  'celsius',
  'fahrenheit',
  'kelvin',
  'rankine',
  'reaumur',
] as const;
type TemperatureScale = (typeof TEMPERATURE_SCALES)[number];
export type Temperatures = Record<TemperatureScale, number>;

interface TemperatureError {
  code: 'below-absolute-zero' | 'temperature-too-high';
  /** The limit that was passed, on the scale of the input. */
  limit: number;
}

const SCALE_DEFINITIONS: Record<
  TemperatureScale,
  {absoluteZero: number; degreesPerKelvin: number}
> = {
  celsius: {absoluteZero: -273.15, degreesPerKelvin: 1},
  fahrenheit: {absoluteZero: -459.67, degreesPerKelvin: 1.8},
  kelvin: {absoluteZero: 0, degreesPerKelvin: 1},
  rankine: {absoluteZero: 0, degreesPerKelvin: 1.8},
  reaumur: {absoluteZero: -218.52, degreesPerKelvin: 0.8},
};

const DECIMAL_COUNT = 4;
/** Up to this value, a double holds all `DECIMAL_COUNT` decimals of every result. */
const MAX_TEMPERATURE = 1e9;

/** Converts `value` on `scale` to every scale, rounded to four decimals. */
export function convertTemperature(
  value: number,
  scale: TemperatureScale,
): Result<Temperatures, TemperatureError> {
  const {absoluteZero, degreesPerKelvin} = SCALE_DEFINITIONS[scale];
  if (value < absoluteZero) {
    return createFailure({code: 'below-absolute-zero', limit: absoluteZero});
  }
  if (value > MAX_TEMPERATURE) {
    return createFailure({
      code: 'temperature-too-high',
      limit: MAX_TEMPERATURE,
    });
  }
  const kelvin = (value - absoluteZero) / degreesPerKelvin;
  const entries = TEMPERATURE_SCALES.map(targetScale => {
    const target = SCALE_DEFINITIONS[targetScale];
    const degrees = target.absoluteZero + kelvin * target.degreesPerKelvin;
    // Adding 0 turns -0 into 0.
    return [targetScale, Number(degrees.toFixed(DECIMAL_COUNT)) + 0];
  });
  return createSuccess(Object.fromEntries(entries));
}
