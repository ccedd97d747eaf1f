import {useColorScheme} from 'react-native';
import {DARK_PALETTE, LIGHT_PALETTE} from '../assets/palette';
import type {Palette} from '../assets/palette';

interface Theme {
  colors: Palette;
  isDark: boolean;
}

const LIGHT_THEME: Theme = {colors: LIGHT_PALETTE, isDark: false};
const DARK_THEME: Theme = {colors: DARK_PALETTE, isDark: true};

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
