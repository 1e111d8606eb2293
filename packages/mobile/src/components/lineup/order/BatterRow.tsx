import type { Batter, BattingRole } from '@rosinbook/shared/lineup';
import { overallRating } from '@rosinbook/shared/roster';
import { radius, space, TOUCH_TARGET } from '@rosinbook/shared/theme';
import type { Uniform } from '@rosinbook/shared/uniform';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { makeStyles } from '../../../styles/theme';
import { AppText, Icon, PlayerToken, Touchable } from '../../common';
import { BatterFigures } from './BatterFigures';
import { SpotNumber } from './SpotNumber';

interface Props extends Batter {
    name?: string;
    uniform: Uniform;
    height: number;
    locked: boolean;
    reason?: BattingRole;
    onPress: (playerId: string) => void;
    onStep: (playerId: string, direction: -1 | 1) => void;
}

export const BatterRow = memo(function BatterRow(props: Props): ReactElement {
    const { player, position, spot, name, uniform, height, locked, reason, onPress, onStep } = props;
    const { t } = useTranslation();
    const styles = useStyles();
    const { con, pow, spd, eye } = player;
    const steps = (['moveUp', 'moveDown'] as const).map((step) => ({ name: step, label: t(`lineup.order.${step}`) }));

    return (
        <View testID="batter" style={[styles.row, { minHeight: height }]}>
            {spot > 0 && <View style={styles.rule} />}
            <Touchable
                accessibilityActions={locked ? [] : steps}
                onAccessibilityAction={({ nativeEvent }) => onStep(player.id, nativeEvent.actionName === 'moveUp' ? -1 : 1)}
                onPress={() => onPress(player.id)}
                style={styles.batter}
            >
                <SpotNumber spot={spot} />
                <PlayerToken label={player.number} photo={player.photo} uniform={uniform} size={36} />
                <View style={styles.fill}>
                    <View style={styles.line}>
                        <View style={styles.fill}>
                            <AppText testID="batter-name" variant="bodyStrong" numberOfLines={1} style={styles.name}>
                                {name}
                            </AppText>
                            <AppText variant="caption" color="muted" numberOfLines={1}>
                                {`${position ?? t('baseball.bench')} · ${t(`baseball.bats.${player.bats}`)}`}
                            </AppText>
                        </View>
                        <BatterFigures player={player} />
                    </View>
                    {reason && (
                        <AppText variant="small" color="hit">
                            {t(`lineup.reason.${reason}`, { con, pow, spd, eye, overall: overallRating(player) })}
                        </AppText>
                    )}
                </View>
            </Touchable>
            <Sortable.Handle mode={locked ? 'fixed-order' : 'draggable'} style={styles.handle}>
                <View
                    testID="batter-handle"
                    {...(locked && { accessible: true, role: 'img', 'aria-label': t('lineup.marks.locked') })}
                >
                    <Icon name={locked ? 'lock' : 'drag-horizontal-variant'} color={locked ? 'primary' : 'muted'} />
                </View>
            </Sortable.Handle>
        </View>
    );
});

const useStyles = makeStyles((palette) => ({
    row: { flexDirection: 'row', borderRadius: radius.md, backgroundColor: palette.surface },
    rule: { position: 'absolute', top: 0, left: space.md, right: space.md, height: 1, backgroundColor: palette.hairline },
    batter: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingLeft: space.sm,
        paddingVertical: space.xs,
    },
    fill: { flex: 1 },
    line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    name: { lineHeight: 18 },
    handle: { width: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
}));
