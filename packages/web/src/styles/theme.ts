import { palettes, space, WIDE_LAYOUT_MIN, type Palette } from '@rosinbook/shared/theme';

const PAGE_WIDTH = 1120;

/** The palette as CSS variables, which follow the system's light or dark setting. */
export const color: Palette = {
    ...palettes.light,
    ...Object.fromEntries(Object.keys(palettes.light).map((name) => [name, `var(--${name})`])),
};

/** Text is sized in rem, so that it follows a reader's larger default. */
export const rem = (pixels: number): string => `${pixels / 16}rem`;

const CONDENSED = '"Barlow Condensed", system-ui, sans-serif';

export const font = {
    regular: { fontFamily: 'Barlow, system-ui, sans-serif', fontWeight: 500 },
    condensed: { fontFamily: CONDENSED, fontWeight: 600 },
    figure: { fontFamily: CONDENSED, fontWeight: 700 },
} as const;

export const media = {
    tiny: '@media (max-width: 374px)',
    wide: `@media (min-width: ${WIDE_LAYOUT_MIN}px)`,
    desktop: '@media (min-width: 960px)',
    /** A phone on its side, or a page zoomed far in: no room to pin anything. */
    short: '@media (max-height: 520px)',
    hover: '@media (hover: hover)',
} as const;

export const CJK = '&:lang(ko), &:lang(ja), &:lang(zh)';

/** The space at each side of the page: clear of a notch, and centring the content on a large screen. */
export const GUTTER = `max(clamp(${space.md}px, 3vw, ${space.xl}px), env(safe-area-inset-left), (100% - ${PAGE_WIDTH}px) / 2)`;
export const MASTHEAD_HEIGHT = 52;
export const TAB_BAR_HEIGHT = `calc(${rem(20)} + 44px + env(safe-area-inset-bottom))`;

export const oneLine = { overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap' } as const;
export const centered = { display: 'flex', alignItems: 'center', justifyContent: 'center' } as const;
