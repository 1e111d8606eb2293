import { brand, LOGO_PATHS } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

export function Logo({ size }: { size: number }): ReactElement {
    return (
        <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
            <Path d={LOGO_PATHS.join('')} fill={brand.accent} fillRule="evenodd" />
        </Svg>
    );
}
