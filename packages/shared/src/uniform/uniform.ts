export const JERSEY_PATTERNS = ['solid', 'vStripes', 'hStripe', 'sash', 'pinstripe'] as const;

export type JerseyPattern = (typeof JERSEY_PATTERNS)[number];

export interface Uniform {
    preset?: string;
    pattern: JerseyPattern;
    primary: string;
    secondary: string;
    numberColor: string;
}

export const DEFAULT_UNIFORM: Uniform = { pattern: 'solid', primary: '#B3202C', secondary: '#FFFFFF', numberColor: '#FFFFFF' };
