import { FORMATION_POINTS } from '@rosinbook/shared/field';
import type { Formation } from '@rosinbook/shared/lineup';
import { FIELD_POSITIONS } from '@rosinbook/shared/roster';
import { brand } from '@rosinbook/shared/theme';
import { memo, type ReactElement } from 'react';
import { Circle, G, Line } from 'react-native-svg';
import { FieldLayer, type FieldLayerProps } from './FieldLayer';

/** From where each fielder stands in Standard to where the shift puts him. */
export const ShiftTrails = memo(function ShiftTrails({
    formation,
    ...layer
}: FieldLayerProps & { formation: Formation }): ReactElement {
    return (
        <FieldLayer {...layer}>
            {FIELD_POSITIONS.map((position) => {
                const [from, to] = [FORMATION_POINTS.standard[position], FORMATION_POINTS[formation][position]];
                return from === to ? null : (
                    <G key={position} opacity={0.75} testID="shift-trail">
                        <Line
                            x1={from.x}
                            y1={from.y}
                            x2={to.x}
                            y2={to.y}
                            stroke={brand.white}
                            strokeWidth={0.45}
                            strokeDasharray="1 1"
                        />
                        <Circle cx={from.x} cy={from.y} r={1.1} fill={brand.white} />
                    </G>
                );
            })}
        </FieldLayer>
    );
});
