import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Colors, type Scheme } from '@/constants/colors';

export const SchemeContext = createContext<Scheme>('dark');

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

export function useColors(): Colors {
  return PALETTES[useScheme()];
}

/** Makes a hook that gives the styles for the current scheme. Each sheet is built once, on first use. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (scheme: Scheme): Styles =>
    (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  return function useStyles(): Styles {
    return sheetFor(useScheme());
  };
}
