import {createContext, useContext} from 'react';
import {useColorScheme} from 'react-native';

import {PALETTES} from './palettes';

const PaletteContext = createContext(PALETTES.light);

export function SystemTheme({children}) {
  const palette = PALETTES[useColorScheme()] ?? PALETTES.light;
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export const usePalette = () => useContext(PaletteContext);

/** Makes a hook for styles that depend on the palette, built once for each. */
export function themed(build) {
  const built = new Map();
  return function useStyles() {
    const palette = usePalette();
    if (!built.has(palette)) {
      built.set(palette, build(palette));
    }
    return built.get(palette);
  };
}
