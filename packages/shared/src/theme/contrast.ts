import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

export const contrastRatio = (one: string, other: string): number => colord(one).contrast(other);

/** WCAG AA for body text. */
export const isReadable = (text: string, ground: string): boolean => contrastRatio(text, ground) >= 4.5;

export function mostReadable(ground: string, candidates: readonly [string, ...string[]]): string {
    return candidates.reduce((best, color) => (contrastRatio(color, ground) > contrastRatio(best, ground) ? color : best));
}

export const withAlpha = (color: string, alpha: number): string => colord(color).alpha(alpha).toRgbString();
