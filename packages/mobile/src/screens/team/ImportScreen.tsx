import type { Player } from '@rosinbook/shared/roster';
import type { RosterTable } from '@rosinbook/shared/rosterImport';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar, Screen } from '../../components/common';
import { ImportPreview } from '../../components/rosterImport/ImportPreview';
import { ImportSource } from '../../components/rosterImport/ImportSource';
import { goBack } from '../../hooks/goBack';
import { useActiveTeam } from '../../hooks/useActiveTeam';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSnackbar } from '../../hooks/useMessages';
import { useAppDispatch } from '../../state/hooks';
import { playersSaved } from '../../state/players/playersSlice';

export function ImportScreen(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const showSnackbar = useSnackbar();
    const { name } = useActiveTeam();
    const [text, setText] = useState('');
    const [table, setTable] = useState<RosterTable>();
    const navigateWithoutPrompt = useDiscardGuard(text !== '' || table !== undefined);

    const savePlayers = (players: Player[]): void => {
        dispatch(playersSaved(players));
        showSnackbar({ message: t('data.import.done', { count: players.length }) });
        navigateWithoutPrompt(goBack);
    };

    return (
        <Screen>
            <AppBar back title={t('data.import.title')} subtitle={name} />
            {table ? (
                <ImportPreview initialTable={table} onCancel={() => setTable(undefined)} onImport={savePlayers} />
            ) : (
                <ImportSource text={text} onChangeText={setText} onParsed={setTable} />
            )}
        </Screen>
    );
}
