import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar, EmptyView, Fab, Screen } from '../../components/common';
import { GamesList } from '../../components/games/list/GamesList';
import { SettingsAction } from '../../components/settings/SettingsAction';
import { useActiveTeam, useTeamSelector } from '../../hooks/useActiveTeam';
import { selectFinalGames, selectUnfinishedGames } from '../../state/games/selectors';

export function GamesScreen(): ReactElement {
    const { t } = useTranslation();
    const { id, name } = useActiveTeam();
    const unfinished = useTeamSelector(selectUnfinishedGames);
    const finals = useTeamSelector(selectFinalGames);
    const create = { label: t('games.create'), icon: 'plus', onPress: () => router.navigate('/game/new') } as const;

    return (
        <Screen>
            <AppBar title={t('common.tabs.games')} subtitle={name} actions={<SettingsAction />} />
            {unfinished.length + finals.length === 0 ? (
                <EmptyView title={t('games.empty.title')} message={t('games.empty.message')} action={create} />
            ) : (
                <>
                    <GamesList key={id} unfinished={unfinished} finals={finals} />
                    <Fab {...create} />
                </>
            )}
        </Screen>
    );
}
