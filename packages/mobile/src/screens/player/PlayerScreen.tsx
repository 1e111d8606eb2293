import type { Player } from '@rosinbook/shared/roster';
import {
    BATTING_COLUMNS,
    gameLog,
    gamesIn,
    lineIn,
    PITCHING_COLUMNS,
    seasonsOf,
    ZONE_COLUMNS,
    type Season,
} from '@rosinbook/shared/stats';
import type { Uniform } from '@rosinbook/shared/uniform';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar, AppBarAction, AppText, Card, Columns, Screen, ScrollBody } from '../../components/common';
import { RestNotice } from '../../components/pitching/RestNotice';
import { GameLog } from '../../components/player/GameLog';
import { InningsMap } from '../../components/player/InningsMap';
import { LastOuting } from '../../components/player/LastOuting';
import { LineCard } from '../../components/player/LineCard';
import { PlayerHero } from '../../components/player/PlayerHero';
import { RatingHistory } from '../../components/player/RatingHistory';
import { RatingsCard } from '../../components/player/RatingsCard';
import { SeasonSelector, useSeason } from '../../components/stats/SeasonSelector';
import { useAppSelector } from '../../state/hooks';
import { selectPlayerGames, selectSeasonTables } from '../../state/stats/selectors';
import { MissingScreen } from '../recovery/MissingScreen';

interface Props {
    player: Player;
    uniform: Uniform;
    firstSeason: Season;
}

function PlayerDetail({ player, uniform, firstSeason }: Props): ReactElement {
    const { t } = useTranslation();
    const games = useAppSelector((state) => selectPlayerGames(state, player));
    const seasons = seasonsOf(games);
    const [season, setSeason] = useSeason(seasons, firstSeason);
    const tables = useAppSelector((state) => selectSeasonTables(state, player.teamId, season));
    const log = gameLog(gamesIn(games, season), player.id);
    const batting = lineIn(tables.batting, player.id);
    const pitching = lineIn(tables.pitching, player.id);
    const innings = lineIn(tables.innings, player.id);

    const actions = (
        <>
            {seasons.length > 0 && <SeasonSelector seasons={seasons} value={season} onChange={setSeason} />}
            <AppBarAction
                icon="pencil-outline"
                label={t('team.editPlayer')}
                onPress={() => router.navigate(`/player/${player.id}/edit`)}
            />
        </>
    );
    const figures = (
        <>
            <RatingsCard player={player} uniform={uniform} />
            {batting && <LineCard title={t('baseball.battingTitle')} columns={BATTING_COLUMNS} line={batting} />}
            {pitching && (
                <LineCard title={t('baseball.pitchingTitle')} columns={PITCHING_COLUMNS} line={pitching}>
                    <LastOuting player={player} />
                </LineCard>
            )}
        </>
    );
    const history = (
        <>
            <RatingHistory key={season} log={log} />
            {innings && (
                <LineCard title={t('player.playingTime')} columns={ZONE_COLUMNS} line={innings}>
                    <InningsMap line={innings} />
                </LineCard>
            )}
            <GameLog log={log} />
        </>
    );
    const noGames = (
        <Card title={t('common.tabs.stats')}>
            <AppText color="muted">{t('player.noGames')}</AppText>
        </Card>
    );

    return (
        <Screen>
            <AppBar back actions={actions}>
                <PlayerHero player={player} uniform={uniform} />
            </AppBar>
            <ScrollBody narrow={log.length === 0}>
                <RestNotice player={player} />
                <Columns stacked={log.length === 0} left={figures} right={log.length > 0 ? history : noGames} />
            </ScrollBody>
        </Screen>
    );
}

export function PlayerScreen(): ReactElement {
    const { id, season } = useLocalSearchParams<{ id: string; season?: string }>();
    const player = useAppSelector((state) => state.players.records[id]);
    const team = useAppSelector((state) => state.teams.records[player?.teamId ?? '']);
    if (!player || !team) return <MissingScreen />;
    return (
        <PlayerDetail key={id} player={player} uniform={team.uniform} firstSeason={season === 'all' ? season : Number(season)} />
    );
}
