import { palettes, type Palette } from '@rosinbook/shared/theme';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

export const PaletteContext = createContext<Palette>(palettes.light);

export const usePalette = (): Palette => useContext(PaletteContext);

/** Makes a hook whose styles follow the theme. Each theme's sheet is built once. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
    build: (palette: Palette) => Styles & StyleSheet.NamedStyles<unknown>
): () => Styles {
    const sheets = new Map<Palette, Styles>();
    const sheetFor = (palette: Palette): Styles => {
        const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
        sheets.set(palette, sheet);
        return sheet;
    };
    return function useStyles(): Styles {
        return sheetFor(usePalette());
    };
}
