import type { Player } from '@rosinbook/shared/roster';
import { brand, radius, withAlpha } from '@rosinbook/shared/theme';
import type { Uniform } from '@rosinbook/shared/uniform';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { PlayerToken } from '../../common';
import type { DragSession } from './useDragSession';

interface Props {
    player: Player;
    uniform: Uniform;
    size: number;
    session: DragSession;
}

/** The token under the finger. It is drawn over the whole editor, since field and bench each clip their own. */
export function CarriedToken({ player, uniform, size, session: { x, y, lift } }: Props): ReactElement {
    const carried = useAnimatedStyle(() => ({
        transform: [{ translateX: x.get() - size / 2 }, { translateY: y.get() - size / 2 }, { scale: 1 + 0.3 * lift.get() }],
    }));
    return (
        <Animated.View testID="carried-token" style={[styles.token, carried]}>
            <PlayerToken label={player.number} photo={player.photo} uniform={uniform} size={size} onField />
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    token: {
        position: 'absolute',
        left: 0,
        top: 0,
        borderRadius: radius.pill,
        boxShadow: `0 6px 12px ${withAlpha(brand.black, 0.45)}`,
        pointerEvents: 'none',
    },
});
