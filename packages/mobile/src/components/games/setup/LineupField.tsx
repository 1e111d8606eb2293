import { battersInOrder, openPositions, type Lineup } from '@rosinbook/shared/lineup';
import { FIELD_POSITIONS } from '@rosinbook/shared/roster';
import { space } from '@rosinbook/shared/theme';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTeamSelector } from '../../../hooks/useActiveTeam';
import { selectRoster, selectShortNames } from '../../../state/players/selectors';
import { AppText, Card, Chip, ChipRow, Notice, SectionLabel, SwitchRow } from '../../common';
import { BatteryWarnings } from '../../pitching/BatteryWarnings';
import { AttendanceRow } from './AttendanceRow';
import type { LineupChoice } from './useLineupChoice';

const LINEUPS_AT_FIRST = 3;

function OrderPreview({ lineup }: { lineup: Lineup }): ReactElement {
    const names = useTeamSelector(selectShortNames);
    const batters = battersInOrder(lineup, useTeamSelector(selectRoster));
    const half = Math.ceil(batters.length / 2);
    return (
        <View style={styles.order}>
            {[batters.slice(0, half), batters.slice(half)].map((column, index) => (
                <View key={index} style={styles.fill}>
                    {column.map(({ player, spot, position }) => (
                        <View key={player.id} testID="setup-batter" style={styles.batter}>
                            <AppText variant="label" color="muted" align="right" style={styles.spot}>
                                {spot + 1}
                            </AppText>
                            <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
                                {names[player.id]}
                            </AppText>
                            <AppText variant="small" color="muted">
                                {position}
                            </AppText>
                        </View>
                    ))}
                </View>
            ))}
        </View>
    );
}

export function LineupField({ choice }: { choice: LineupChoice }): ReactElement {
    const { t } = useTranslation();
    const roster = useTeamSelector(selectRoster);
    const names = useTeamSelector(selectShortNames);
    const [showsAll, setShowsAll] = useState(false);
    const { chosen, saved, auto, choose, setEveryoneBats } = choice;
    const offered = saved.filter((lineup, index) => showsAll || index < LINEUPS_AT_FIRST || lineup.id === chosen.id);
    const open = openPositions(chosen);

    if (roster.length === 0) {
        return (
            <Notice
                tone="warning"
                message={t('games.setup.noPlayers')}
                action={{ label: t('team.addPlayers'), onPress: () => router.navigate('/player/new') }}
            />
        );
    }
    return (
        <Card rows>
            <View style={styles.body}>
                <SectionLabel>{t('common.tabs.lineup')}</SectionLabel>
                <ChipRow exclusive label={t('common.tabs.lineup')}>
                    {[...offered, auto].map((lineup) => (
                        <Chip
                            key={lineup.id}
                            exclusive
                            icon={lineup === auto ? 'auto-fix' : undefined}
                            label={lineup.name}
                            selected={lineup.id === chosen.id}
                            onPress={() => choose(lineup.id)}
                        />
                    ))}
                    {offered.length < saved.length && (
                        <Chip label={t('games.setup.moreLineups')} onPress={() => setShowsAll(true)} />
                    )}
                </ChipRow>
                {open.length > 0 && (
                    <Notice tone="warning" message={t('games.setup.openPositions', { positions: open.join(', ') })} />
                )}
                <BatteryWarnings slots={chosen.slots} marks={choice.marks} names={names} />
                <OrderPreview lineup={chosen} />
            </View>
            <AttendanceRow {...choice} />
            {chosen.id === auto.id && roster.length > FIELD_POSITIONS.length && (
                <SwitchRow
                    icon="baseball-bat"
                    title={t('games.setup.everyoneBats')}
                    value={auto.orderMode === 'everyone'}
                    onChange={setEveryoneBats}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    body: { padding: space.md, gap: space.md },
    order: { flexDirection: 'row', gap: space.md },
    fill: { flex: 1 },
    batter: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm, paddingVertical: 2 },
    spot: { minWidth: 16 },
    name: { flexShrink: 1 },
});
