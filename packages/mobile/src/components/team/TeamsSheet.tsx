import type { Team } from '@rosinbook/shared/team';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveTeam } from '../../hooks/useActiveTeam';
import { useAsk } from '../../hooks/useMessages';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectRoster } from '../../state/players/selectors';
import { teamDeleted } from '../../state/records';
import { settingsChanged } from '../../state/settings/settingsSlice';
import { selectTeams } from '../../state/teams/selectors';
import { teamSaved } from '../../state/teams/teamsSlice';
import { addTeam } from '../../state/teams/thunks';
import { Button, Card, Icon, IconButton, ListRow, NameDialog, Sheet } from '../common';

interface RowProps {
    team: Team;
    isActive: boolean;
    onChoose: () => void;
    onRename: () => void;
}

function TeamRow({ team, isActive, onChoose, onRename }: RowProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const ask = useAsk();
    const count = useAppSelector((state) => selectRoster(state, team.id).length);
    const { name } = team;

    const remove = async (): Promise<void> => {
        const question = { title: t('team.teams.deleteTitle', { name }), message: t('team.teams.deleteMessage') };
        if (await ask({ ...question, confirmLabel: t('team.teams.delete'), destructive: true })) dispatch(teamDeleted(team.id));
    };

    return (
        <ListRow
            role="radio"
            aria-checked={isActive}
            leading={<Icon name={isActive ? 'radiobox-marked' : 'radiobox-blank'} color={isActive ? 'primary' : 'muted'} />}
            title={name}
            detail={t('team.teams.players', { count })}
            onPress={onChoose}
            action={
                <>
                    <IconButton icon="pencil-outline" label={t('team.teams.renameNamed', { name })} onPress={onRename} />
                    <IconButton icon="trash-can-outline" label={t('team.teams.deleteNamed', { name })} onPress={remove} />
                </>
            }
        />
    );
}

export function TeamsSheet({ onClose }: { onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const activeId = useActiveTeam().id;
    const teams = useAppSelector(selectTeams);
    const [naming, setNaming] = useState<Team | 'new'>();

    if (naming === 'new') {
        return (
            <NameDialog
                title={t('team.teams.new')}
                confirmLabel={t('onboarding.start')}
                onSubmit={(name) => dispatch(addTeam(name))}
                onClose={onClose}
            />
        );
    }
    if (naming) {
        return (
            <NameDialog
                title={t('team.teams.rename')}
                initialName={naming.name}
                onSubmit={(name) => dispatch(teamSaved({ ...naming, name }))}
                onClose={onClose}
            />
        );
    }

    const choose = (activeTeamId: string): void => {
        dispatch(settingsChanged({ activeTeamId }));
        onClose();
    };

    return (
        <Sheet title={t('team.teams.title')} onClose={onClose}>
            <Card rows>
                {teams.map((team) => (
                    <TeamRow
                        key={team.id}
                        team={team}
                        isActive={team.id === activeId}
                        onChoose={() => choose(team.id)}
                        onRename={() => setNaming(team)}
                    />
                ))}
            </Card>
            <Button kind="tonal" icon="plus" label={t('team.teams.new')} onPress={() => setNaming('new')} />
        </Sheet>
    );
}
