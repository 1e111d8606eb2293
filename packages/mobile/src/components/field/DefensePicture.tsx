import { FIELDER_MARK, FORMATION_POINTS, frameField, toPixels } from '@rosinbook/shared/field';
import { POSITIONS } from '@rosinbook/shared/roster';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Size } from '../../hooks/useMeasuredSize';
import { PlayerToken } from '../common';
import { holderOf, type Defense } from './defense';
import { Field } from './Field';
import { FielderMark, markBox } from './FielderMark';
import { ShiftTrails } from './ShiftTrails';

interface Props {
    defense: Defense;
    size: Size;
    minFontSize?: number;
    forExport?: boolean;
}

/** A non-interactive field with its fielders. */
export function DefensePicture({ defense, size, minFontSize, forExport }: Props): ReactElement {
    const { formation, uniform, names } = defense;
    const frame = frameField('whole', size.width, size.height);

    return (
        <>
            <Field view="whole" {...size} />
            <ShiftTrails formation={formation} frame={frame} {...size} />
            {POSITIONS.map((position) => {
                const player = holderOf(defense, position);
                return (
                    player && (
                        <View key={position} style={markBox(frame.scale, toPixels(frame, FORMATION_POINTS[formation][position]))}>
                            <FielderMark position={position} name={names[player.id]} scale={frame.scale} smallestText={minFontSize}>
                                <PlayerToken
                                    label={player.number}
                                    photo={player.photo}
                                    uniform={uniform}
                                    size={FIELDER_MARK.diameter * frame.scale}
                                    onField
                                    forExport={forExport}
                                />
                            </FielderMark>
                        </View>
                    )
                );
            })}
        </>
    );
}
