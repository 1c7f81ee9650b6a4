import { createContext, useContext } from 'react';

export const ThemeContext = createContext(null);

/** Returns the result of `createTheme` for the current colour scheme. */
export function useAppTheme() {
  return useContext(ThemeContext);
}
