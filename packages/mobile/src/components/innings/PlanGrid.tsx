import { inningName } from '@rosinbook/shared/game';
import { countInningsByZone, getAllInnings, getPlannedInning, type Rotation, type Violation } from '@rosinbook/shared/innings';
import type { Player } from '@rosinbook/shared/roster';
import { ZONES } from '@rosinbook/shared/stats';
import { space, TOUCH_TARGET } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { fonts } from '../../styles/fonts';
import { AppText, Card, Icon, Touchable } from '../common';
import { getAssignmentName, PlanCell } from './PlanCell';

const MAX_FONT_SCALE = 1.2;
const PORTRAIT_TABLET_HEIGHT = 1000;
/** With less window width for each inning, a cell needs the smaller font. */
const MIN_WINDOW_WIDTH_PER_INNING = 42;

interface Props {
    rotation: Rotation;
    violations: readonly Violation[];
    /** Short names, by player id. */
    names: Record<string, string>;
    /** `inningNumber` is set when one cell of the row was pressed. */
    onPress: (playerId: string, inningNumber?: number) => void;
}

function HeaderRow({ rotation }: Pick<Props, 'rotation'>): ReactElement {
    const { t } = useTranslation();
    return (
        <View aria-hidden style={[styles.row, styles.header]}>
            <AppText
                variant="overline"
                color="muted"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={styles.player}
            >
                {t('baseball.player')}
            </AppText>
            {getAllInnings(rotation).map((_, index) => (
                <AppText
                    key={index}
                    variant="label"
                    color={index < rotation.playedInnings.length ? 'muted' : 'primary'}
                    align="center"
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    style={styles.inning}
                >
                    {index + 1}
                </AppText>
            ))}
            {ZONES.map((zone) => (
                <AppText key={zone} variant="small" color="muted" align="center" allowFontScaling={false} style={styles.total}>
                    {t(`innings.zoneShort.${zone}`)}
                </AppText>
            ))}
        </View>
    );
}

function PlayerRow({ player, spot, rotation, violations, names, onPress }: Props & { player: Player; spot: number }): ReactElement {
    const { t } = useTranslation();
    const { width, height } = useWindowDimensions();
    const innings = getAllInnings(rotation);
    const assignments = innings.map((inning) => inning[player.id]);
    const zoneCounts = countInningsByZone(innings, player.id);
    const accessibilityLabel = [
        player.name,
        ...assignments.flatMap((assignment, index) =>
            assignment ? `${inningName(index + 1, t)} ${getAssignmentName(assignment, t)}` : []
        ),
        ...ZONES.map((zone) => `${t(`stats.zones.${zone}`)} ${zoneCounts[zone]}`),
    ].join(', ');

    return (
        <Touchable
            testID="plan-row"
            aria-label={accessibilityLabel}
            onPress={() => onPress(player.id)}
            style={[styles.row, height >= PORTRAIT_TABLET_HEIGHT && styles.tallRow]}
        >
            <View style={[styles.player, styles.identity]}>
                <AppText variant="small" color="muted" align="right" allowFontScaling={false} style={styles.spot}>
                    {spot + 1}
                </AppText>
                <AppText numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.name}>
                    {names[player.id]}
                </AppText>
                {violations.some(({ playerId }) => playerId === player.id) && <Icon name="alert" size={14} color="warning" />}
            </View>
            {assignments.map((assignment, index) => (
                // The row is the accessible target. A cell only preselects its inning.
                <Pressable
                    key={index}
                    accessible={false}
                    tabIndex={-1}
                    onPress={() => onPress(player.id, index + 1)}
                    style={({ pressed }) => [styles.inning, styles.cell, pressed && styles.pressed]}
                >
                    <PlanCell
                        assignment={assignment}
                        isNarrow={width / innings.length < MIN_WINDOW_WIDTH_PER_INNING}
                        isPlayed={index < rotation.playedInnings.length}
                        isLocked={getPlannedInning(rotation, index + 1)?.locked.includes(player.id)}
                    />
                </Pressable>
            ))}
            {ZONES.map((zone) => (
                <AppText key={zone} variant="label" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.total}>
                    {zoneCounts[zone]}
                </AppText>
            ))}
        </Touchable>
    );
}

/** Players in batting order by innings, with each player's totals. */
export function PlanGrid(props: Props): ReactElement {
    const { t } = useTranslation();
    return (
        <Card rows testID="plan-grid">
            <HeaderRow rotation={props.rotation} />
            {props.rotation.players.map((player, spot) => (
                <PlayerRow key={player.id} {...props} player={player} spot={spot} />
            ))}
            <AppText variant="caption" color="muted" style={styles.legend}>
                {t('innings.legend')}
            </AppText>
        </Card>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
    tallRow: { minHeight: 60 },
    header: { minHeight: 32 },
    player: { flexBasis: 62, flexGrow: 1, flexShrink: 0, minWidth: 0, paddingLeft: 2 },
    identity: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    spot: { width: 13 },
    name: { flexShrink: 1, fontFamily: fonts.condensed, fontSize: 16 },
    inning: { flex: 1, minWidth: 0 },
    cell: { alignSelf: 'stretch' },
    pressed: { opacity: 0.6 },
    total: { flexBasis: 14, flexGrow: 0.3, flexShrink: 0, minWidth: 0 },
    legend: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
