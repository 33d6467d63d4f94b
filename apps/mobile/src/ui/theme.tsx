import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { darkPalette, lightPalette, type Palette } from './palettes';
import { useDarkMode } from './use-dark-mode';

const PaletteContext = createContext(lightPalette);

/** Follows the system's light or dark setting. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const palette = useDarkMode() ? darkPalette : lightPalette;
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

/** Gives its children the dark colours in either theme, for controls over a camera or a photo. */
export function OnDark({ when = true, children }: { when?: boolean; children: ReactNode }): ReactElement {
  const surrounding = useTheme();
  return <PaletteContext value={when ? darkPalette : surrounding}>{children}</PaletteContext>;
}

export function useTheme(): Palette {
  return useContext(PaletteContext);
}
