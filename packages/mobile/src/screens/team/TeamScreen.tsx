import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { router } from 'expo-router';
import { AppBar, Fab, Screen } from '../../components/common';
import { ExportRosterAction } from '../../components/data/ExportRosterAction';
import { SettingsAction } from '../../components/settings/SettingsAction';
import { NoPlayers } from '../../components/team/NoPlayers';
import { RosterList } from '../../components/team/RosterList';
import { TeamsSheet } from '../../components/team/TeamsSheet';
import { TeamTools } from '../../components/team/TeamTools';
import { useActiveTeam, useTeamSelector } from '../../hooks/useActiveTeam';
import { selectAllPlayers } from '../../state/players/selectors';

export function TeamScreen(): ReactElement {
    const { t } = useTranslation();
    const { name, uniform } = useActiveTeam();
    const players = useTeamSelector(selectAllPlayers);
    const [isSwitching, setSwitching] = useState(false);

    return (
        <Screen>
            <AppBar
                title={name}
                subtitle={t('common.tabs.team')}
                titleAction={{ label: t('team.teams.switch', { name }), onPress: () => setSwitching(true) }}
                actions={
                    <>
                        <ExportRosterAction />
                        <SettingsAction />
                    </>
                }
            >
                <TeamTools />
            </AppBar>
            {players.length === 0 ? (
                <NoPlayers />
            ) : (
                <>
                    <RosterList players={players} uniform={uniform} />
                    <Fab label={t('team.addPlayer')} onPress={() => router.navigate('/player/new')} />
                </>
            )}
            {isSwitching && <TeamsSheet onClose={() => setSwitching(false)} />}
        </Screen>
    );
}
