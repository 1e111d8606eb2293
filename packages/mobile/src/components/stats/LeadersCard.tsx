import { seasonLeaders, type Leader, type Season, type SeasonTables } from '@rosinbook/shared/stats';
import { radius, space } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../styles/theme';
import { AppText, Card, Touchable } from '../common';
import { useSeasonPlayers } from './useSeasonPlayers';

const MOST_NAMED = 2;

function LeaderTile({ leader: { head, figure, playerIds }, season }: { leader: Leader; season: Season }): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    const players = playerIds.map(useSeasonPlayers(season));
    const open = players.length === 1 ? players[0]?.onPress : undefined;
    const content = (
        <>
            <View style={styles.figureRow}>
                <AppText variant="small" color="muted">
                    {head(t)}
                </AppText>
                <AppText variant="figure" color="primary">
                    {figure}
                </AppText>
            </View>
            <AppText variant="bodyStrong" numberOfLines={1}>
                {players.length > MOST_NAMED
                    ? t('stats.tied', { players: players.length })
                    : players.map(({ name }) => name).join(', ')}
            </AppText>
        </>
    );
    return open ? (
        <Touchable onPress={open} style={styles.tile}>
            {content}
        </Touchable>
    ) : (
        <View accessible style={styles.tile}>
            {content}
        </View>
    );
}

export function LeadersCard({ tables, season }: { tables: SeasonTables; season: Season }): ReactElement | null {
    const { t } = useTranslation();
    const styles = useStyles();
    const leaders = seasonLeaders(tables);
    const groups = (['batting', 'pitching'] as const).filter((group) => leaders[group].length > 0);
    if (groups.length === 0) return null;
    return (
        <Card title={t('stats.leaders')} testID="leaders">
            <View style={styles.groups}>
                {groups.map((group) => (
                    <View key={group} style={styles.group}>
                        <AppText variant="label">{t(`baseball.${group}Title`)}</AppText>
                        {leaders[group].map((leader) => (
                            <LeaderTile key={leader.head(t)} leader={leader} season={season} />
                        ))}
                    </View>
                ))}
            </View>
            <AppText variant="caption" color="muted">
                {t('stats.minimum', leaders.minimum)}
            </AppText>
        </Card>
    );
}

const useStyles = makeStyles((palette) => ({
    groups: { flexDirection: 'row', gap: space.sm },
    group: { flex: 1, gap: space.sm },
    tile: { paddingHorizontal: space.md, paddingVertical: 6, borderRadius: radius.sm, backgroundColor: palette.background },
    figureRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
}));
