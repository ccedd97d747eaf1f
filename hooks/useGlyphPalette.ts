import {LIGHT_PALETTE} from '../assets/palette';
import type {Palette} from '../assets/palette';
import {useTheme} from './useTheme';

/** Returns the colours for the glyphs of `table` and for the surface behind them. */
export function useGlyphPalette(table: {
  hasLightBackground?: boolean;
}): Palette {
  const {colors} = useTheme();
  return table.hasLightBackground ? LIGHT_PALETTE : colors;
}
