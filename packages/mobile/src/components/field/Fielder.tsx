import { FIELDER_MARK, FORMATION_POINTS, type FieldFrame } from '@rosinbook/shared/field';
import { isOutOfPosition } from '@rosinbook/shared/lineup';
import type { Player, Position } from '@rosinbook/shared/roster';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { PlayerToken, Touchable } from '../common';
import { fielderNotes, type Defense } from './defense';
import type { DragSession } from './drag/useDragSession';
import { usePlayerDrag } from './drag/usePlayerDrag';
import { FielderMark, markBox, markWidth } from './FielderMark';
import { Gliding } from './Gliding';
import { TokenBadge } from './TokenBadge';

interface Props {
    defense: Defense;
    player: Player;
    position: Position;
    frame: FieldFrame;
    session: DragSession;
    lifted: boolean;
    onPress: (position: Position) => void;
}

export const Fielder = memo(function Fielder({ defense, player, position, frame, session, lifted, onPress }: Props): ReactElement {
    const { t } = useTranslation();
    const { scale } = frame;
    const size = FIELDER_MARK.diameter * scale;
    const [drag, ref] = usePlayerDrag(session, {
        playerId: player.id,
        from: position,
        tokenX: markWidth(scale) / 2,
        tokenY: size / 2,
    });
    const label = t('lineup.field.holder', { position: t(`baseball.position.${position}`), name: player.name });

    return (
        <Gliding frame={frame} to={FORMATION_POINTS[defense.formation][position]} instant={lifted} style={markBox(scale)}>
            <GestureDetector gesture={drag}>
                <View ref={ref} collapsable={false} style={[styles.fill, lifted && styles.lifted]}>
                    <Touchable
                        aria-label={[label, ...fielderNotes(defense, player, position, t)].join(', ')}
                        // A mouse also clicks what it has just dragged.
                        onPress={() => lifted || onPress(position)}
                        style={styles.fill}
                    >
                        <FielderMark position={position} name={defense.names[player.id]} scale={scale}>
                            <PlayerToken label={player.number} photo={player.photo} uniform={defense.uniform} size={size} onField />
                            {defense.locked?.includes(position) && <TokenBadge kind="locked" tokenSize={size} />}
                            {isOutOfPosition(player, position) && <TokenBadge kind="outOfPosition" tokenSize={size} />}
                            {defense.restNotes?.[player.id] !== undefined && (
                                <TokenBadge kind={position === 'P' ? 'restingOnMound' : 'resting'} tokenSize={size} />
                            )}
                        </FielderMark>
                    </Touchable>
                </View>
            </GestureDetector>
        </Gliding>
    );
});

const styles = StyleSheet.create({ fill: { flex: 1 }, lifted: { opacity: 0.35 } });
