/** The same in light and dark: the app bar, the scoreboard and the ballpark. */
export const brand = {
    navy: '#0C1D35',
    navyDeep: '#071324',
    navyRaised: '#172C4B',
    navyGlow: '#1F3F66',
    navyOutline: '#4A5F7E',
    onNavy: '#FFFFFF',
    onNavyMuted: '#A9BAD1',
    accent: '#F7B032',
    chalk: '#F3F0E8',
    ballLamp: '#5FD38D',
    outLamp: '#FF7A70',
    lampOff: '#2E4363',
    live: '#C62F2A',
    grass: '#3B8A4B',
    dirt: '#CB9562',
    surround: '#17452B',
    /** Shows a white token on a white card, and a black one on a dark card. */
    tokenEdge: 'rgba(127, 140, 157, 0.55)',
    white: '#FFFFFF',
    black: '#000000',
} as const;

export interface Palette {
    background: string;
    surface: string;
    /** Menus and dialogs, which float above a surface. */
    surfaceRaised: string;
    hairline: string;
    /** The edge of an input: 3:1 against a surface. */
    outline: string;
    text: string;
    muted: string;
    primary: string;
    onPrimary: string;
    primaryTint: string;
    hit: string;
    hitTint: string;
    out: string;
    outTint: string;
    warning: string;
    warningTint: string;
    /** A chart's second series, and progress bars. */
    amber: string;
    scrim: string;
    shadow: string;
}

export type ColorScheme = 'light' | 'dark';

export const palettes: Record<ColorScheme, Palette> = {
    light: {
        background: '#F4F6F9',
        surface: '#FFFFFF',
        surfaceRaised: '#FFFFFF',
        hairline: '#DDE3EA',
        outline: '#7F8C9D',
        text: '#14202F',
        muted: '#566477',
        primary: '#1F3F66',
        onPrimary: '#FFFFFF',
        primaryTint: '#DFE9F5',
        hit: '#17703F',
        hitTint: '#DDF3E4',
        out: '#B3261E',
        outTint: '#FCE4E1',
        warning: '#8A5200',
        warningTint: '#FFF0CF',
        amber: '#DF9712',
        scrim: 'rgba(7, 19, 36, 0.55)',
        shadow: 'rgba(7, 19, 36, 0.25)',
    },
    dark: {
        background: '#0D1622',
        surface: '#182536',
        surfaceRaised: '#1F2F44',
        hairline: '#2B3B50',
        outline: '#70819A',
        text: '#F1F4F8',
        muted: '#A3B1C2',
        primary: '#A9C6EA',
        onPrimary: '#0C1D35',
        primaryTint: '#223956',
        hit: '#7FDCA0',
        hitTint: '#163D29',
        out: '#FFB0A8',
        outTint: '#4C1E1B',
        warning: '#FFCB6B',
        warningTint: '#443110',
        amber: '#F7B032',
        scrim: 'rgba(0, 0, 0, 0.62)',
        shadow: 'rgba(0, 0, 0, 0.5)',
    },
};

export type Tone = 'primary' | 'hit' | 'out' | 'warning';

/** A tone's text colour and the tint that it reads on. */
export function toneColors(palette: Palette, tone: Tone): { text: string; fill: string } {
    return { text: palette[tone], fill: palette[`${tone}Tint`] };
}
