import type { Player } from '@rosinbook/shared/roster';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../hooks/useMessages';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { playerDeleted, playerSaved } from '../../state/players/playersSlice';
import { selectHasPlayed } from '../../state/players/selectHasPlayed';
import { bringBack } from '../../state/players/thunks';
import { Card, ListRow } from '../common';

/** Deletes a player or, once a game names them, archives them. `leave` closes the form, then runs the removal. */
export function RemovePlayerRow({ player, leave }: { player: Player; leave: (remove: () => void) => void }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const showSnack = useSnackbar();
    const hasPlayed = useAppSelector((state) => selectHasPlayed(state, player.id));

    const remove = (): void => {
        dispatch(hasPlayed ? playerSaved({ ...player, archived: true }) : playerDeleted(player.id));
        showSnack({
            message: t(hasPlayed ? 'team.archivedPlayer' : 'common.deleted', { name: player.name }),
            onUndo: () => dispatch(bringBack(player)),
        });
    };

    return (
        <Card rows>
            {hasPlayed ? (
                <ListRow
                    icon="archive-arrow-down-outline"
                    title={t('team.archivePlayer')}
                    detail={t('team.archiveHint')}
                    onPress={() => leave(remove)}
                />
            ) : (
                <ListRow icon="trash-can-outline" title={t('team.deletePlayer')} destructive onPress={() => leave(remove)} />
            )}
        </Card>
    );
}
