import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Palette, palettes, type Scheme, type Surface, type SurfaceName } from './palettes';

export const SchemeContext = createContext<Scheme>('light');
export const SurfaceContext = createContext<SurfaceName>('sheet');

export function usePalette(): Palette {
  return palettes[use(SchemeContext)];
}

/** The colours of whatever the caller stands on, so one part serves header, sheet and card. */
export function useSurface(): Surface {
  return usePalette()[use(SurfaceContext)];
}

/** Makes a hook for styles that depend on colours. Each sheet is built once for a surface. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (surface: Surface, palette: Palette) => Styles,
): () => Styles {
  const sheets = new Map<Surface, Styles>();
  return function useStyles() {
    const palette = usePalette();
    const surface = useSurface();
    const sheet = sheets.get(surface) ?? StyleSheet.create(build(surface, palette));
    sheets.set(surface, sheet);
    return sheet;
  };
}
