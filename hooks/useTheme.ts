import {createContext, useContext} from 'react';
import {useColorScheme} from 'react-native';
import {DARK_PALETTE, LIGHT_PALETTE} from '../assets/palette';
import type {Palette} from '../assets/palette';

interface Theme {
  colors: Palette;
  isDark: boolean;
}

const LIGHT_THEME: Theme = {colors: LIGHT_PALETTE, isDark: false};
const DARK_THEME: Theme = {colors: DARK_PALETTE, isDark: true};

export const ThemeContext = createContext(LIGHT_THEME);

/** Subscribes to the system's colour scheme. Only the provider of `ThemeContext` calls it. */
export function useSystemTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
