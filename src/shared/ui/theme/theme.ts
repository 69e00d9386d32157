import {createContext, useContext} from 'react';

import {darkColors, lightColors, type ColorRoles} from './colors';

export interface Theme {
  isDark: boolean;
  colors: ColorRoles;
}

export const lightTheme: Theme = {isDark: false, colors: lightColors};
export const darkTheme: Theme = {isDark: true, colors: darkColors};

/** Provide `lightTheme` or `darkTheme` directly to pin a subtree to one theme. */
export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
