import { FIELDER_MARK, type FieldFrame, type Point } from '@rosinbook/shared/field';
import type { Position } from '@rosinbook/shared/roster';
import { brand, radius, withAlpha } from '@rosinbook/shared/theme';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Touchable } from '../common';
import { FielderMark, markBox } from './FielderMark';
import { Gliding } from './Gliding';

interface Props {
    position: Position;
    point: Point;
    frame: FieldFrame;
    /** A hole in a lineup that is under way, as against one of nine on a fresh field. */
    urgent: boolean;
    onPress: (position: Position) => void;
}

export const EmptySlot = memo(function EmptySlot({ position, point, frame, urgent, onPress }: Props): ReactElement {
    const { t } = useTranslation();
    const size = FIELDER_MARK.diameter * frame.scale;
    const color = urgent ? 'accent' : 'white';
    return (
        <Gliding frame={frame} to={point} style={markBox(frame.scale)}>
            <Touchable
                aria-label={t('lineup.field.vacant', { position: t(`baseball.position.${position}`) })}
                onPress={() => onPress(position)}
                style={styles.fill}
            >
                <FielderMark position={position} scale={frame.scale}>
                    <View style={[styles.ring, { width: size, height: size, borderColor: brand[color] }]}>
                        <Icon name="plus" size={size * 0.55} color={color} />
                    </View>
                </FielderMark>
            </Touchable>
        </Gliding>
    );
});

const styles = StyleSheet.create({
    fill: { flex: 1 },
    ring: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
        borderWidth: 1.5,
        borderStyle: 'dashed',
        backgroundColor: withAlpha(brand.navy, 0.5),
    },
});
