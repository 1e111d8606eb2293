import { brand } from '@rosinbook/shared/theme';
import type { Uniform } from '@rosinbook/shared/uniform';

export const OPPONENT_UNIFORM: Uniform = {
    pattern: 'solid',
    primary: brand.navyOutline,
    secondary: brand.white,
    numberColor: brand.white,
};
