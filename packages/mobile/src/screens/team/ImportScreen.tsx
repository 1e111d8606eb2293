import type { Player } from '@rosinbook/shared/roster';
import type { RosterSheet } from '@rosinbook/shared/rosterImport';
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
    const showSnack = useSnackbar();
    const { name } = useActiveTeam();
    const [text, setText] = useState('');
    const [sheet, setSheet] = useState<RosterSheet>();
    const leave = useDiscardGuard(text !== '' || sheet !== undefined);

    const save = (players: Player[]): void => {
        dispatch(playersSaved(players));
        showSnack({ message: t('data.import.done', { count: players.length }) });
        leave(goBack);
    };

    return (
        <Screen>
            <AppBar back title={t('data.import.title')} subtitle={name} />
            {sheet ? (
                <ImportPreview sheet={sheet} onChange={setSheet} onImport={save} />
            ) : (
                <ImportSource text={text} onChangeText={setText} onRead={setSheet} />
            )}
        </Screen>
    );
}
