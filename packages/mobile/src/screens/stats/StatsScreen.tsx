import type { GameSummary } from '@rosinbook/shared/game';
import type { Season } from '@rosinbook/shared/stats';
import { router } from 'expo-router';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar, Columns, EmptyView, Notice, Screen, ScrollBody } from '../../components/common';
import { ExportSeasonAction } from '../../components/data/ExportSeasonAction';
import { LeadersCard } from '../../components/stats/LeadersCard';
import { PlayerTables } from '../../components/stats/PlayerTables';
import { RecordCard } from '../../components/stats/RecordCard';
import { SeasonSelector, useSeason } from '../../components/stats/SeasonSelector';
import { BattingTrend, RunsByGame, RunsByInning } from '../../components/stats/TeamCharts';
import { NoPlayers } from '../../components/team/NoPlayers';
import { useActiveTeam, useTeamSelector } from '../../hooks/useActiveTeam';
import { useWideLayout } from '../../hooks/useWideLayout';
import { selectRoster } from '../../state/players/selectors';
import { selectSeasonGames, selectSeasons, selectSeasonTables } from '../../state/stats/selectors';

function NoStats(): ReactElement {
    const { t } = useTranslation();
    if (useTeamSelector(selectRoster).length === 0) return <NoPlayers />;
    return (
        <EmptyView
            title={t('stats.emptyTitle')}
            message={t('stats.emptyMessage')}
            action={{ label: t('stats.createGame'), icon: 'plus', onPress: () => router.navigate('/game/new') }}
        />
    );
}

/** These charts start below the fold, so they render after the rest of the screen. */
function TrendCharts({ games, season }: { games: readonly GameSummary[]; season: Season }): ReactElement | null {
    const isAfterFirstRender = useDeferredValue(true, false);
    if (!isAfterFirstRender) return null;
    return <Columns key={season} left={<RunsByInning games={games} />} right={<BattingTrend games={games} />} />;
}

function SeasonStats({ season }: { season: Season }): ReactElement {
    const { t } = useTranslation();
    const isWide = useWideLayout();
    const games = useTeamSelector((state, teamId) => selectSeasonGames(state, teamId, season));
    const tables = useTeamSelector((state, teamId) => selectSeasonTables(state, teamId, season));
    const unscored = games.length - tables.scoredGames;
    const results = (
        <>
            <RecordCard games={games} />
            <RunsByGame key={season} games={games} />
            {unscored > 0 && <Notice message={t('stats.unscored', { count: unscored })} />}
        </>
    );
    if (tables.scoredGames === 0) return <ScrollBody narrow>{results}</ScrollBody>;

    const leaders = <LeadersCard tables={tables} season={season} />;
    return (
        <ScrollBody>
            {isWide ? <Columns left={results} right={leaders} /> : results}
            <PlayerTables tables={tables} season={season} />
            {!isWide && leaders}
            <TrendCharts games={games} season={season} />
        </ScrollBody>
    );
}

export function StatsScreen(): ReactElement {
    const { t } = useTranslation();
    const { name } = useActiveTeam();
    const seasons = useTeamSelector(selectSeasons);
    const [season, setSeason] = useSeason(seasons);
    const hasGames = seasons.length > 0;
    return (
        <Screen>
            <AppBar
                title={t('common.tabs.stats')}
                subtitle={name}
                actions={
                    hasGames && (
                        <>
                            <SeasonSelector seasons={seasons} value={season} onChange={setSeason} />
                            <ExportSeasonAction season={season} />
                        </>
                    )
                }
            />
            {hasGames ? <SeasonStats season={season} /> : <NoStats />}
        </Screen>
    );
}
