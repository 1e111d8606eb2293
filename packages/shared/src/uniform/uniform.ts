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

export const COLOR_ROLES = ['primary', 'secondary', 'numberColor'] as const;

export type ColorRole = (typeof COLOR_ROLES)[number];

export function looksAlike(one: Uniform, other: Uniform): boolean {
    return one.pattern === other.pattern && COLOR_ROLES.every((role) => one[role] === other[role]);
}

/** A uniform altered by hand is no longer the preset that it began as. */
export function alterUniform(uniform: Uniform, change: Partial<Omit<Uniform, 'preset'>>): Uniform {
    const { pattern, primary, secondary, numberColor } = { ...uniform, ...change };
    const altered = { pattern, primary, secondary, numberColor };
    return looksAlike(altered, uniform) ? uniform : altered;
}
