import { brand } from '../theme';
import type { Uniform } from '../uniform';

export const OPPONENT_UNIFORM: Uniform = {
    pattern: 'solid',
    primary: brand.navyOutline,
    secondary: brand.white,
    numberColor: brand.white,
};
