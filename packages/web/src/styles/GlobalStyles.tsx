import '@fontsource/barlow-condensed/latin-600.css';
import '@fontsource/barlow-condensed/latin-700.css';
import '@fontsource/barlow/latin-500.css';
import '@fontsource/barlow/latin-600.css';
import { css, Global } from '@emotion/react';
import { brand, palettes, type Palette } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { color, font } from './theme';

const variablesOf = (palette: Palette): Record<string, string> =>
    Object.fromEntries(Object.entries(palette).map(([name, value]) => [`--${name}`, value]));

const styles = css({
    ':root': variablesOf(palettes.light),
    '@media (prefers-color-scheme: dark)': { ':root': variablesOf(palettes.dark) },
    '*': { boxSizing: 'border-box', margin: 0, padding: 0, minWidth: 0 },
    body: {
        ...font.regular,
        lineHeight: 1.3,
        color: color.text,
        background: color.background,
        overflowWrap: 'break-word',
        textSizeAdjust: '100%',
        WebkitTapHighlightColor: 'transparent',
    },
    'body:lang(ja)': { lineBreak: 'strict' },
    'body:lang(ko)': { wordBreak: 'keep-all' },
    '#root': { display: 'flex', flexDirection: 'column', minHeight: '100dvh' },
    'h1, h2, h3, th, strong': { fontSize: 'inherit', fontWeight: 600 },
    'ol, ul': { listStyle: 'none' },
    table: { width: '100%', borderSpacing: 0, textAlign: 'center', fontVariantNumeric: 'tabular-nums' },
    button: { font: 'inherit', color: 'inherit', background: 'none', border: 0, cursor: 'pointer', touchAction: 'manipulation' },
    'button:active, a:active, summary:active': { opacity: 0.75 },
    '*:focus-visible': { outline: `3px solid ${color.primary}`, outlineOffset: 2 },
    '@media (prefers-reduced-motion: reduce)': {
        '*, *::before, *::after': { animation: 'none !important', transition: 'none !important' },
    },
});

export function GlobalStyles(): ReactElement {
    return (
        <>
            <meta name="theme-color" content={brand.navy} />
            <Global styles={styles} />
        </>
    );
}
