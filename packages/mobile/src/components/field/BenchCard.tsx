import type { Player } from '@rosinbook/shared/roster';
import { radius, space } from '@rosinbook/shared/theme';
import type { Uniform } from '@rosinbook/shared/uniform';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { makeStyles } from '../../styles/theme';
import { AppText, Icon, PlayerToken, Touchable } from '../common';
import type { DragSession } from './drag/useDragSession';
import { usePlayerDrag } from './drag/usePlayerDrag';
import { BENCH_CARD_HEIGHT } from './editorLayout';
import { TokenBadge } from './TokenBadge';

const TOKEN_SIZE = 32;
const TOKEN_CENTER = { tokenX: space.sm + TOKEN_SIZE / 2, tokenY: BENCH_CARD_HEIGHT / 2 };

interface Props {
    player: Player;
    name?: string;
    uniform: Uniform;
    absent: boolean;
    locked?: boolean;
    restNote?: string;
    width: number;
    inScroller: boolean;
    session: DragSession;
    lifted: boolean;
    onPress: (player: Player) => void;
}

export const BenchCard = memo(function BenchCard(props: Props): ReactElement {
    const { player, name, uniform, absent, locked, restNote, width, inScroller, session, lifted, onPress } = props;
    const { t } = useTranslation();
    const styles = useStyles();
    const [drag, ref] = usePlayerDrag(session, { playerId: player.id, from: 'bench', inScroller, ...TOKEN_CENTER });
    const availability = locked ? t('lineup.marks.locked') : player.positions.join(' · ');
    const detail = absent ? t('lineup.marks.absent') : availability;

    return (
        <GestureDetector gesture={drag} touchAction={inScroller ? 'pan-x' : 'none'}>
            <View ref={ref} collapsable={false} style={[{ width }, lifted && styles.faded]}>
                <Touchable
                    aria-label={[player.name, detail, restNote].filter(Boolean).join(', ')}
                    onPress={() => lifted || onPress(player)}
                    style={[styles.card, absent && styles.absent]}
                >
                    <View style={absent && styles.faded}>
                        <PlayerToken label={player.number} photo={player.photo} uniform={uniform} size={TOKEN_SIZE} />
                        {locked && <TokenBadge kind="locked" tokenSize={TOKEN_SIZE} />}
                    </View>
                    <View style={styles.texts}>
                        <AppText variant="label" color={absent ? 'muted' : 'text'} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                            {name}
                        </AppText>
                        {detail || restNote ? (
                            <AppText variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
                                {restNote !== undefined && <Icon name="sleep" size={14} color="out" />}
                                {detail}
                            </AppText>
                        ) : null}
                    </View>
                </Touchable>
            </View>
        </GestureDetector>
    );
});

const useStyles = makeStyles((palette) => ({
    card: {
        height: BENCH_CARD_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingLeft: space.sm - 1,
        paddingRight: 2,
        borderRadius: radius.md,
        borderWidth: 1,
        borderColor: palette.hairline,
        backgroundColor: palette.surface,
    },
    absent: { borderStyle: 'dashed', borderColor: palette.outline, backgroundColor: palette.background },
    faded: { opacity: 0.35 },
    texts: { flex: 1, pointerEvents: 'none' },
}));
